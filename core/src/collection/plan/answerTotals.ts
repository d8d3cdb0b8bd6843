import { AGAIN } from '../../model/schedule';
import type { DailyShare } from '../../schedule/dailyShare';
import { estimateStudyPace, type AnswerTotals, type StudyPace } from '../../schedule/studyPace';
import type { Reader } from '../storage/database';
import { IS_ANSWER } from '../study/conditions';
import {
  getDayBounds,
  IS_ANSWERED_TODAY,
  NEW_ANSWER_COUNT,
  REVIEW_ANSWER_COUNT,
} from '../study/dailyAllowance';
import { queryRow } from '../study/queries';

const RECENT_ANSWER_COUNT = 1000;

/** `wordbookId` is null for all wordbooks. Leaves out today, so that a day's share is fixed at its start. */
function sumRecentAnswers(reader: Reader, wordbookId: string | null): Promise<AnswerTotals> {
  const [dayStart] = getDayBounds(reader.moment);
  return queryRow<AnswerTotals>(
    reader,
    `SELECT ${NEW_ANSWER_COUNT} AS newCount, ${REVIEW_ANSWER_COUNT} AS reviewCount,
       count(*) FILTER (WHERE prev_state = 'new' AND grade = ${AGAIN}) AS failedNewCount,
       total(elapsed_ms) FILTER (WHERE prev_state IN ('new', 'learning')) AS learningMs,
       total(elapsed_ms) FILTER (WHERE prev_state IN ('review', 'relearning')) AS reviewMs
     FROM (SELECT card_id, prev_state, grade, elapsed_ms FROM review_logs
           WHERE reviewed_at < ? AND ${IS_ANSWER} AND undone = 0 ORDER BY reviewed_at DESC LIMIT ?)
     CROSS JOIN cards ON cards.id = card_id WHERE wordbook_id = coalesce(?, wordbook_id)`,
    [dayStart, RECENT_ANSWER_COUNT, wordbookId],
  );
}

/** The learner's pace in this wordbook, or in the others while this one has few answers. */
export async function getStudyPace(reader: Reader, wordbookId: string): Promise<StudyPace> {
  const overallPace = estimateStudyPace(await sumRecentAnswers(reader, null));
  return estimateStudyPace(await sumRecentAnswers(reader, wordbookId), overallPace);
}

/** Takes the two parameters that `getDayBounds` returns, then a wordbook id. */
const TODAYS_ANSWERS = `review_logs CROSS JOIN cards ON cards.id = card_id
  WHERE ${IS_ANSWERED_TODAY} AND undone = 0 AND prev_state IN ('new', 'review') AND wordbook_id = ?`;

export function getCompletedShare(reader: Reader, wordbookId: string): Promise<DailyShare> {
  return queryRow<DailyShare>(
    reader,
    `SELECT ${NEW_ANSWER_COUNT} AS newCount, ${REVIEW_ANSWER_COUNT} AS reviewCount FROM ${TODAYS_ANSWERS}`,
    [...getDayBounds(reader.moment), wordbookId],
  );
}

/** One id per review done today in the wordbook, in chronological order. */
export async function listReviewedCardIds(reader: Reader, wordbookId: string): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT card_id AS id FROM ${TODAYS_ANSWERS} AND prev_state = 'review' ORDER BY reviewed_at`,
    [...getDayBounds(reader.moment), wordbookId],
  );
  return rows.map((row) => row.id);
}
