import { getStudyDay } from '../../schedule/studyDay';
import { IN_LIVE_WORDBOOK } from '../cardList';
import { queryCount, type Reader } from '../storage/database';
import { IS_LEARNING, IS_REVIEW } from '../study/conditions';

const FORECAST_DAYS = 30;

/**
 * The number of cards due on each of the next 30 study days, before daily limits. Index 0 is today and
 * includes overdue and learning cards.
 */
export async function getDueForecast(reader: Reader, wordbookId: string | null): Promise<number[]> {
  const today = getStudyDay(reader.moment);
  const inScope = wordbookId ? 'wordbook_id = ?' : IN_LIVE_WORDBOOK;
  const scopeParameters = wordbookId ? [wordbookId] : [];
  const rows = await reader.query<{ daysUntilDue: number; count: number }>(
    `SELECT max(due_day - ?, 0) AS daysUntilDue, count(*) AS count FROM cards INDEXED BY review_cards
     WHERE ${IS_REVIEW} AND due_day < ? AND ${inScope} GROUP BY daysUntilDue`,
    [today, today + FORECAST_DAYS, ...scopeParameters],
  );
  const learningCount = await queryCount(
    reader,
    `SELECT count(*) AS count FROM cards INDEXED BY learning_cards WHERE ${IS_LEARNING} AND ${inScope}`,
    scopeParameters,
  );
  const reviewCounts = new Map(rows.map((row) => [row.daysUntilDue, row.count]));
  return Array.from(
    { length: FORECAST_DAYS },
    (_, index) => (reviewCounts.get(index) ?? 0) + (index === 0 ? learningCount : 0),
  );
}
