import type { Schedule } from '../model/schedule';
import type { ScheduledCard } from './outcomes';
import { getStudyDayStart, MINUTE_MS, type Moment } from './studyDay';

/** When nothing else is due, a learning card is shown this long before its due time. */
export const LEARN_AHEAD_MS = 20 * MINUTE_MS;

function getDueTime({ dueAt, dueDay }: Schedule, { zone }: Moment): number {
  return dueAt ?? getStudyDayStart(dueDay ?? 0, zone);
}

/** The `cards` that are due: relearning cards first, then the lowest ease, then the oldest due. */
export function sortDueCards<Card extends ScheduledCard>(cards: readonly Card[], moment: Moment): Card[] {
  return cards
    .filter(({ schedule }) => getDueTime(schedule, moment) <= moment.time)
    .sort(
      ({ schedule: a }, { schedule: b }) =>
        Number(b.state === 'relearning') - Number(a.state === 'relearning') ||
        a.ease - b.ease ||
        getDueTime(a, moment) - getDueTime(b, moment),
    );
}

/** Of the two learning cards due soonest, the one answered longer ago, so that no card repeats at once. */
export function pickLearnAheadCard<Card extends ScheduledCard>(cards: readonly Card[]): Card | undefined {
  return [...cards]
    .sort((a, b) => (a.schedule.dueAt ?? 0) - (b.schedule.dueAt ?? 0))
    .slice(0, 2)
    .sort((a, b) => (a.schedule.lastReviewedAt ?? 0) - (b.schedule.lastReviewedAt ?? 0))[0];
}
