import { EASY, type Schedule } from '../model/schedule';
import { getCardRandom } from './fuzz';
import { getNextMemoryState } from './memory';
import type { ScheduledCard } from './outcomes';
import { getStudyDay, type Moment } from './studyDay';

const MIN_KNOWN_INTERVAL_DAYS = 30;
const MAX_KNOWN_INTERVAL_DAYS = 90;

/** The schedule of a new card that the learner already knows. Intervals vary, so that a list returns gradually. */
export function getKnownSchedule({ id, schedule }: ScheduledCard, moment: Moment): Schedule {
  const spreadDays = (MAX_KNOWN_INTERVAL_DAYS - MIN_KNOWN_INTERVAL_DAYS) * getCardRandom(id, schedule.reps);
  const intervalDays = MIN_KNOWN_INTERVAL_DAYS + Math.round(spreadDays);
  return {
    ...schedule,
    state: 'review',
    dueDay: getStudyDay(moment) + intervalDays,
    intervalDays,
    reps: schedule.reps + 1,
    lastGrade: EASY,
    lastReviewedAt: moment.time,
    stability: intervalDays,
    difficulty: getNextMemoryState(null, 0, EASY).difficulty,
  };
}
