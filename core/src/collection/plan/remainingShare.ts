import type { ExamPlan } from '../../model/wordbook';
import type { DailyLimits, DailyShare } from '../../schedule/dailyShare';
import { getStudyDay } from '../../schedule/studyDay';
import type { Reader } from '../storage/database';
import { IS_REVIEW } from '../study/conditions';
import { getDayBounds, IS_ANSWERED_TODAY } from '../study/dailyAllowance';
import { queryRow, writeCache } from '../study/queries';
import { getCompletedShare } from './answerTotals';
import { buildDayPlan, countNewCards, type DayPlan } from './buildDayPlan';

/** Planning reads every card of the wordbook, so it is cached, and today's own answers do not invalidate it. */
async function getDayPlan(
  reader: Reader,
  wordbookId: string,
  plan: ExamPlan,
  limits: DailyLimits,
): Promise<DayPlan> {
  const today = getStudyDay(reader.moment);
  const { cachedFingerprint, cachedPlan, lastCardRowId, otherLogCount } = await queryRow<{
    cachedFingerprint: string | null;
    cachedPlan: string | null;
    lastCardRowId: number;
    otherLogCount: number;
  }>(
    reader,
    `SELECT fingerprint AS cachedFingerprint, plan AS cachedPlan,
       (SELECT coalesce(max(rowid), 0) FROM cards) AS lastCardRowId,
       (SELECT coalesce(max(rowid), 0) FROM review_logs) - answer_count AS otherLogCount
     FROM (SELECT count(*) AS answer_count FROM review_logs WHERE ${IS_ANSWERED_TODAY})
     LEFT JOIN day_plans ON wordbook_id = ? AND day = ?`,
    [...getDayBounds(reader.moment), wordbookId, today],
  );
  const fingerprint = JSON.stringify([plan, limits, lastCardRowId, otherLogCount]);
  if (cachedPlan !== null && cachedFingerprint === fingerprint) return JSON.parse(cachedPlan) as DayPlan;

  const dayPlan = await buildDayPlan(reader, wordbookId, plan, limits);
  // The previous day is kept because this also runs for tomorrow, to count its cards.
  await writeCache(reader, 'DELETE FROM day_plans WHERE day < ?', [today - 1]);
  await writeCache(reader, 'INSERT OR REPLACE INTO day_plans VALUES (?, ?, ?, ?)', [
    wordbookId,
    today,
    fingerprint,
    JSON.stringify(dayPlan),
  ]);
  return dayPlan;
}

/** What is left of the cards that `plan` assigns to today. */
export async function getRemainingShare(
  reader: Reader,
  wordbookId: string,
  plan: ExamPlan,
  limits: DailyLimits,
): Promise<DailyShare & { nextReviewId: string | null }> {
  const dayPlan = await getDayPlan(reader, wordbookId, plan, limits);
  const completed = await getCompletedShare(reader, wordbookId);
  const [dayStart] = getDayBounds(reader.moment);
  // With min(), SQLite takes cards.id from the row of the lowest key, which is the first in study order.
  const { pendingCount, nextReviewId } = await queryRow<{
    pendingCount: number;
    nextReviewId: string | null;
  }>(
    reader,
    `SELECT count(*) AS pendingCount, min(planned.key), cards.id AS nextReviewId
     FROM json_each(?) AS planned CROSS JOIN cards ON cards.id = planned.value
     WHERE ${IS_REVIEW} AND (due_day <= ? OR coalesce(last_reviewed_at, 0) < ?)`,
    [JSON.stringify(dayPlan.reviewCardIds), getStudyDay(reader.moment), dayStart],
  );
  return {
    newCount: await countNewCards(reader, wordbookId, Math.max(0, dayPlan.newCount - completed.newCount)),
    reviewCount: Math.min(pendingCount, Math.max(0, dayPlan.reviewCount - completed.reviewCount)),
    nextReviewId,
  };
}
