import type { Review } from '../../model/review';
import { getCurrentRecall } from '../../schedule/memory';
import { getStudyDay } from '../../schedule/studyDay';
import { findCard } from '../cards';
import type { Reader } from '../storage/database';

export type PastReview = Pick<Review, 'reviewedAt' | 'grade' | 'mode'> & { id: string };

export interface CardHistory {
  /** The chance of being remembered today; null for a new card. */
  recallProbability: number | null;
  /** The study day of the next review, which is today if overdue; null for a new or suspended card. */
  dueDay: number | null;
  today: number;
  /** Latest first, without undone reviews. */
  reviews: PastReview[];
}

/** Null if the card does not exist. */
export async function getCardHistory(reader: Reader, cardId: string): Promise<CardHistory | null> {
  const card = await findCard(reader, cardId);
  if (!card) return null;
  const reviews = await reader.query<PastReview>(
    `SELECT id, reviewed_at AS reviewedAt, grade, mode FROM review_logs
     WHERE card_id = ? AND undone = 0 ORDER BY reviewed_at DESC, id DESC`,
    [cardId],
  );
  const today = getStudyDay(reader.moment);
  const isNew = card.schedule.state === 'new';
  return {
    recallProbability: isNew ? null : getCurrentRecall(card.schedule, reader.moment),
    dueDay: isNew || card.suspended ? null : Math.max(today, card.schedule.dueDay ?? today),
    today,
    reviews,
  };
}
