import type { Review } from '../../model/review';
import type { Schedule } from '../../model/schedule';
import { IN_LIVE_WORDBOOK } from '../cardList';
import type { Reader } from '../storage/database';

const CARDS_PER_PAGE = 500;
const REVIEWS_PER_PAGE = 2000;
/** Sorts after every UUID. */
export const END_ID = 'g';

type ReviewTuple = [reviewedAt: number, grade: Review['grade'], stability: number | null, isTriage: 0 | 1];

export interface CardWithHistory extends Pick<
  Schedule,
  'state' | 'dueDay' | 'intervalDays' | 'ease' | 'lapses' | 'lastReviewedAt' | 'stability' | 'difficulty'
> {
  id: string;
  isLive: 0 | 1;
  isSuspended: 0 | 1;
  /** In chronological order, without undone reviews and without the imported reviews of a deleted card. */
  reviews: ReviewTuple[];
}

async function findPageEndId(reader: Reader, afterId: string): Promise<string> {
  const [row] = await reader.query<{ endId: string | null }>(
    `SELECT min(id) AS endId FROM (
       SELECT (SELECT id FROM cards WHERE id > ? ORDER BY id LIMIT 1 OFFSET ${CARDS_PER_PAGE}) AS id
       UNION ALL
       SELECT (SELECT card_id FROM review_logs WHERE card_id > ? ORDER BY card_id LIMIT 1 OFFSET ${REVIEWS_PER_PAGE}))`,
    [afterId, afterId],
  );
  return row?.endId ?? END_ID;
}

/**
 * The cards with ids in `(afterId, endId]`, deleted ones included. The range is chosen so that the work
 * is bounded however long the histories are. `endId` is `END_ID` on the last page.
 */
export async function readHistoryPage(
  reader: Reader,
  wordbookId: string | null,
  afterId: string,
): Promise<{ cards: CardWithHistory[]; endId: string }> {
  const endId = await findPageEndId(reader, afterId);
  const records = await reader.query<Omit<CardWithHistory, 'reviews'> & { reviews: string }>(
    `SELECT *, (SELECT json_group_array(json_array(reviewed_at, grade, review_logs.stability, mode = 'triage'))
                FROM review_logs WHERE card_id = card.id AND undone = 0 AND (isLive OR imported = 0)) AS reviews
     FROM (SELECT id, state, due_day AS dueDay, interval_days AS intervalDays, ease, lapses,
             last_reviewed_at AS lastReviewedAt, stability, difficulty, suspended AS isSuspended,
             deleted_at IS NULL AND ${IN_LIVE_WORDBOOK} AS isLive
           FROM cards WHERE id > ? AND id <= ? AND (? IS NULL OR wordbook_id = ?)) AS card`,
    [afterId, endId, wordbookId, wordbookId],
  );
  const cards = records.map((record) => ({
    ...record,
    reviews: (JSON.parse(record.reviews) as ReviewTuple[]).sort((a, b) => a[0] - b[0]),
  }));
  return { cards, endId };
}
