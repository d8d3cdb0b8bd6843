import { splitIntoChunks } from '../../model/arrays';
import { createTimeSlicer } from '../../model/timeSlices';
import type { ExamPlan } from '../../model/wordbook';
import { getDailyShare, type DailyLimits, type DailyShare } from '../../schedule/dailyShare';
import { compareByPriority, rankReviewCards, type PrioritySchedule } from '../../schedule/reviewPriority';
import { getStudyDay, MINUTE_MS } from '../../schedule/studyDay';
import { queryCount, type Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import { IS_NEW, IS_REVIEW } from '../study/conditions';
import { queryRow } from '../study/queries';
import { getCalibration } from '../study/storedCalibration';
import { getCompletedShare, getStudyPace, listReviewedCardIds } from './answerTotals';

/** Bounds the time for which ranking blocks the JavaScript thread. */
const CARDS_PER_CHUNK = 500;
/** SQLite treats a negative LIMIT as none. */
const NO_LIMIT = -1;

export interface DayPlan extends DailyShare {
  /** In study order. Starts with those already reviewed today, so that undoing a grade shows its card again. */
  reviewCardIds: string[];
}

export function countNewCards(reader: Reader, wordbookId: string, maxCount = NO_LIMIT): Promise<number> {
  return queryCount(
    reader,
    `SELECT count(*) AS count
     FROM (SELECT 1 FROM cards INDEXED BY new_cards WHERE wordbook_id = ? AND ${IS_NEW} LIMIT ?)`,
    [wordbookId, maxCount],
  );
}

async function listMostValuableCardIds(
  reader: Reader,
  wordbookId: string,
  examDay: number,
  maxCount: number,
): Promise<string[]> {
  const { rowIds } = await queryRow<{ rowIds: string }>(
    reader,
    'SELECT json_group_array(rowid) AS rowIds FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL',
    [wordbookId],
  );
  const context = { moment: reader.moment, calibration: await getCalibration(reader) };
  let best: { id: string; priority: number }[] = [];
  const yieldIfDue = createTimeSlicer();
  for (const chunk of splitIntoChunks(JSON.parse(rowIds) as number[], CARDS_PER_CHUNK)) {
    await yieldIfDue();
    const records = await reader.query<PrioritySchedule & { id: string }>(
      `SELECT id, due_day AS dueDay, interval_days AS intervalDays, ease, last_reviewed_at AS lastReviewedAt,
         stability, difficulty
       FROM cards WHERE rowid ${IN_JSON_ARRAY} AND ${IS_REVIEW}`,
      [JSON.stringify(chunk)],
    );
    const cards = records.map((record) => ({ id: record.id, schedule: record }));
    const ranked = rankReviewCards(cards, examDay, context).map(({ card, priority }) => ({
      id: card.id,
      priority,
    }));
    best = best.concat(ranked).sort(compareByPriority).slice(0, maxCount);
  }
  return best.map((card) => card.id);
}

/** Plans the whole of today, the part already done included, so that replanning at any hour agrees. */
export async function buildDayPlan(
  reader: Reader,
  wordbookId: string,
  plan: ExamPlan,
  limits: DailyLimits,
): Promise<DayPlan> {
  const pace = await getStudyPace(reader, wordbookId);
  const completed = await getCompletedShare(reader, wordbookId);
  const maxReviewCount = Math.ceil((plan.minutesPerDay * MINUTE_MS) / pace.msPerReview);
  const cardIds = [
    ...(await listReviewedCardIds(reader, wordbookId)),
    ...(await listMostValuableCardIds(reader, wordbookId, plan.examDay, maxReviewCount)),
  ];
  const available = {
    newCount: completed.newCount + (await countNewCards(reader, wordbookId)),
    reviewCount: cardIds.length,
  };
  const share = getDailyShare({ plan, day: getStudyDay(reader.moment), available, pace, limits });
  return { ...share, reviewCardIds: [...new Set(cardIds.slice(0, share.reviewCount))] };
}
