import { clamp, computeDecayFactor, default_w, FSRSAlgorithm, S_MIN } from 'ts-fsrs';
import { MAX_EASE, MIN_EASE, type Grade, type Schedule } from '../model/schedule';
import { defaultCalibration, getFsrsParameters, type Calibration } from './calibration';
import { getStudyDay, type Moment, type TimeZone } from './studyDay';

export interface MemoryState {
  /** Days until the recall probability falls to 0.9. */
  stability: number;
  /** From 1 to 10. */
  difficulty: number;
}

const { decay, factor } = computeDecayFactor(default_w);
const algorithms = new WeakMap<Calibration, FSRSAlgorithm>();

function getAlgorithm(calibration: Calibration): FSRSAlgorithm {
  let algorithm = algorithms.get(calibration);
  if (!algorithm) {
    algorithm = new FSRSAlgorithm({ w: getFsrsParameters(calibration) });
    algorithms.set(calibration, algorithm);
  }
  return algorithm;
}

/** The FSRS forgetting curve. The library's own function recomputes `factor` on every call. */
export function getRecallProbability(stability: number, elapsedDays: number): number {
  return (1 + (factor * elapsedDays) / stability) ** decay;
}

/** The inverse of `getRecallProbability`. */
export function getDaysUntilRecall(stability: number, recallProbability: number): number {
  return (stability * (recallProbability ** (1 / decay) - 1)) / factor;
}

/** `memory` is null before the first review. `elapsedDays` counts study days since the last one. */
export function getNextMemoryState(
  memory: MemoryState | null,
  elapsedDays: number,
  grade: Grade,
  calibration = defaultCalibration,
): MemoryState {
  const recallProbability = memory ? getRecallProbability(memory.stability, elapsedDays) : undefined;
  return getAlgorithm(calibration).next_state(memory, elapsedDays, grade, recallProbability);
}

/** The memory state after each of one card's `reviews`, which must be in chronological order. */
export function replayHistory(
  reviews: readonly { grade: Grade; reviewedAt: number }[],
  zone: TimeZone,
): MemoryState[] {
  let memory: MemoryState | null = null;
  let previousDay = Infinity;
  return reviews.map(({ grade, reviewedAt }) => {
    const day = getStudyDay({ time: reviewedAt, zone });
    memory = getNextMemoryState(memory, Math.max(0, day - previousDay), grade);
    previousDay = day;
    return memory;
  });
}

/** For a card imported with a schedule but no history. Maps the ease range onto difficulties 10 to 3. */
export function estimateMemoryState({
  intervalDays,
  ease,
}: Pick<Schedule, 'intervalDays' | 'ease'>): MemoryState {
  const easeFraction = clamp((ease - MIN_EASE) / (MAX_EASE - MIN_EASE), 0, 1);
  return { stability: Math.max(1, intervalDays), difficulty: 10 - 7 * easeFraction };
}

/** The memory state of a card that is not new. */
export function getMemoryState(
  schedule: Pick<Schedule, 'stability' | 'difficulty' | 'intervalDays' | 'ease'>,
): MemoryState {
  const { stability, difficulty } = schedule;
  if (stability === null || difficulty === null) return estimateMemoryState(schedule);
  return { stability: Math.max(S_MIN, stability), difficulty };
}

/** Study days since the last review. Never negative, although another device's clock may be ahead. */
export function getElapsedDays(
  { lastReviewedAt, dueDay, intervalDays }: Pick<Schedule, 'lastReviewedAt' | 'dueDay' | 'intervalDays'>,
  moment: Moment,
): number {
  const today = getStudyDay(moment);
  const lastReviewDay =
    lastReviewedAt === null
      ? (dueDay ?? today) - Math.round(intervalDays)
      : getStudyDay({ time: lastReviewedAt, zone: moment.zone });
  return Math.max(0, today - lastReviewDay);
}

/** The probability that the learner recalls the card today; 0 for a new card. */
export function getCurrentRecall(schedule: Schedule, moment: Moment): number {
  if (schedule.state === 'new') return 0;
  return getRecallProbability(getMemoryState(schedule).stability, getElapsedDays(schedule, moment));
}
