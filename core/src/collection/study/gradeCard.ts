import { clamp } from 'ts-fsrs';
import type { QuestionMode, Review } from '../../model/review';
import type { Grade, Schedule } from '../../model/schedule';
import { getOutcome, type ScheduledCard } from '../../schedule/outcomes';
import { MINUTE_MS } from '../../schedule/studyDay';
import { isDeleted } from '../../sync/merge';
import type { Transaction } from '../storage/transaction';
import type { Showing } from './studySession';

/** A longer answer time means that the learner was away, and would distort the exam plan's estimates. */
const MAX_ELAPSED_MS = MINUTE_MS;

/** Returns false and writes nothing if the card was answered or deleted after `card` was read. */
export async function saveReview(
  transaction: Transaction,
  card: ScheduledCard,
  schedule: Schedule,
  { grade, mode, elapsedMs }: Pick<Review, 'grade' | 'mode' | 'elapsedMs'>,
): Promise<boolean> {
  const previous = card.schedule;
  let isUnchanged = false;
  await transaction.updateEach('card', [card.id], (row) => {
    const stored = row.fields.schedule;
    isUnchanged =
      !isDeleted(row) && stored?.reps === previous.reps && stored.lastReviewedAt === previous.lastReviewedAt;
    return isUnchanged ? { schedule } : {};
  });
  if (!isUnchanged) return false;

  const review: Review = {
    cardId: card.id,
    grade,
    reviewedAt: transaction.moment.time,
    prevState: previous.state,
    prevInterval: previous.intervalDays,
    newInterval: schedule.intervalDays,
    elapsedMs: clamp(Math.round(elapsedMs), 0, MAX_ELAPSED_MS),
    mode,
    imported: false,
    stability: schedule.stability,
  };
  await transaction.insert('reviewLog', [{ id: transaction.createId(), fields: { review, undone: false } }]);
  return true;
}

/** Returns false and writes nothing if `showing` is stale, as it is after its first grade. */
export function gradeCard(
  transaction: Transaction,
  { card, scheduler, calibration }: Omit<Showing, 'outcomes'>,
  answer: { grade: Grade; mode: QuestionMode; elapsedMs: number },
): Promise<boolean> {
  const { schedule } = getOutcome(card, answer.grade, { moment: transaction.moment, scheduler, calibration });
  return saveReview(transaction, card, schedule, answer);
}
