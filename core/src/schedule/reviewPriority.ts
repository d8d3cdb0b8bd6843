import { AGAIN, GOOD, type Schedule } from '../model/schedule';
import { getElapsedDays, getMemoryState, getNextMemoryState, getRecallProbability } from './memory';
import type { SchedulingContext } from './outcomes';
import { getStudyDay } from './studyDay';

/** A card above this recall probability is not reviewed before it is due, however much time is spare. */
const MAX_EARLY_RECALL = 0.97;
const DISTANT_EXAM_DAYS = 90;

export type PrioritySchedule = Pick<
  Schedule,
  'dueDay' | 'intervalDays' | 'ease' | 'lastReviewedAt' | 'stability' | 'difficulty'
>;

type RankingContext = Pick<SchedulingContext, 'moment' | 'calibration'>;

interface RankedCard<Card> {
  card: Card;
  priority: number;
}

/** The gain in recall on `examDay` per expected answer of a review now. Null if the review should wait. */
function getReviewPriority(
  schedule: PrioritySchedule,
  examDay: number,
  { moment, calibration }: RankingContext,
): number | null {
  const today = getStudyDay(moment);
  const memory = getMemoryState(schedule);
  const elapsedDays = getElapsedDays(schedule, moment);
  const recall = getRecallProbability(memory.stability, elapsedDays);
  if (recall > MAX_EARLY_RECALL && (schedule.dueDay ?? today) > today) return null;

  const daysLeft = examDay - today;
  const passed = getNextMemoryState(memory, elapsedDays, GOOD, calibration);
  const relearned = getNextMemoryState(
    getNextMemoryState(memory, elapsedDays, AGAIN, calibration),
    0,
    GOOD,
    calibration,
  );
  const failureRate = 1 - recall;
  const gain =
    recall * getRecallProbability(passed.stability, daysLeft) +
    failureRate * getRecallProbability(relearned.stability, daysLeft) -
    getRecallProbability(memory.stability, elapsedDays + daysLeft);
  const expectedAnswerCount = 1 + failureRate;
  // A well-remembered card offers much the same gain later, so it ranks lower while the exam is far away.
  const urgency = (failureRate ** 2 / Math.max(1, elapsedDays)) ** Math.min(1, daysLeft / DISTANT_EXAM_DAYS);
  return (gain / expectedAnswerCount) * urgency;
}

export function compareByPriority(a: { priority: number }, b: { priority: number }): number {
  return b.priority - a.priority;
}

/** The `cards` worth reviewing now for an exam on `examDay`, most valuable first. None may be new. */
export function rankReviewCards<Card extends { schedule: PrioritySchedule }>(
  cards: readonly Card[],
  examDay: number,
  context: RankingContext,
): RankedCard<Card>[] {
  const rankedCards: RankedCard<Card>[] = [];
  for (const card of cards) {
    const priority = getReviewPriority(card.schedule, examDay, context);
    if (priority !== null) rankedCards.push({ card, priority });
  }
  return rankedCards.sort(compareByPriority);
}
