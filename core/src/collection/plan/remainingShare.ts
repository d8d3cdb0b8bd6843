import type { ExamPlan } from '../../model/wordbook';
import type { DailyLimits, DailyShare } from '../../schedule/dailyShare';
import { getStudyDay } from '../../schedule/studyDay';
import type { Reader } from '../storage/database';
import { IS_REVIEW } from '../study/conditions';
import { getDayBounds, IS_ANSWERED_TODAY } from '../study/dailyAllowance';
import { queryRow } from '../study/queryRow';
import { getCompletedShare } from './answerTotals';
import { buildDayPlan, countNewCards } from './buildDayPlan';

/**
 * Replans unless `day_plans` is current. Planning reads every card of the wordbook, so today's own
 * answers must not trigger it. The table is only a cache, which is why a reader may write to it.
 */
async function refreshDayPlan(
  reader: Reader,
  wordbookId: string,
  plan: ExamPlan,
  limits: DailyLimits,
): Promise<void> {
  const today = getStudyDay(reader.moment);
  // Rows are never removed, so the highest rowid is a row count that needs no scan.
  const { storedFingerprint, ...rowCounts } = await queryRow<{ storedFingerprint: string | null }>(
    reader,
    `SELECT (SELECT fingerprint FROM day_plans WHERE wordbook_id = ? AND day = ?) AS storedFingerprint,
       (SELECT max(rowid) FROM cards) AS cardCount,
       coalesce((SELECT max(rowid) FROM review_logs), 0)
         - (SELECT count(*) FROM review_logs WHERE ${IS_ANSWERED_TODAY}) AS otherLogCount`,
    [wordbookId, today, ...getDayBounds(reader.moment)],
  );
  const fingerprint = JSON.stringify([plan, limits, rowCounts]);
  if (fingerprint === storedFingerprint) return;

  const { newCount, reviewCount, reviewCardIds } = await buildDayPlan(reader, wordbookId, plan, limits);
  // The previous day is kept because this also runs for tomorrow, to count its cards.
  await reader.query('DELETE FROM day_plans WHERE day < ?', [today - 1]);
  await reader.query('INSERT OR REPLACE INTO day_plans VALUES (?, ?, ?, ?, ?, ?)', [
    wordbookId,
    today,
    fingerprint,
    newCount,
    reviewCount,
    JSON.stringify(reviewCardIds),
  ]);
}

/** What is left of the cards that `plan` assigns to today. */
export async function getRemainingShare(
  reader: Reader,
  wordbookId: string,
  plan: ExamPlan,
  limits: DailyLimits,
): Promise<DailyShare & { nextReviewId: string | null }> {
  await refreshDayPlan(reader, wordbookId, plan, limits);
  const completed = await getCompletedShare(reader, wordbookId);
  const today = getStudyDay(reader.moment);
  const [dayStart] = getDayBounds(reader.moment);
  // With min(), SQLite takes cards.id from the row of the lowest key, which is the first in study order.
  const { pendingCount, nextReviewId, ...share } = await queryRow<
    DailyShare & { pendingCount: number; nextReviewId: string | null }
  >(
    reader,
    `WITH day_plan AS (SELECT * FROM day_plans WHERE wordbook_id = ? AND day = ?)
     SELECT new_count AS newCount, review_count AS reviewCount, pendingCount, nextReviewId
     FROM day_plan, (
       SELECT count(*) AS pendingCount, min(planned.key), cards.id AS nextReviewId
       FROM day_plan, json_each(review_card_ids) AS planned CROSS JOIN cards ON cards.id = planned.value
       WHERE ${IS_REVIEW} AND (due_day <= ? OR coalesce(last_reviewed_at, 0) < ?))`,
    [wordbookId, today, today, dayStart],
  );
  return {
    newCount: await countNewCards(reader, wordbookId, Math.max(0, share.newCount - completed.newCount)),
    reviewCount: Math.min(pendingCount, Math.max(0, share.reviewCount - completed.reviewCount)),
    nextReviewId,
  };
}
