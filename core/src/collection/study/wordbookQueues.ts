import type { ExamPlan } from '../../model/wordbook';
import { getActivePlan } from '../../schedule/dailyShare';
import { LEARN_AHEAD_MS } from '../../schedule/queueOrder';
import { getStudyDay } from '../../schedule/studyDay';
import { getRemainingShare } from '../plan/remainingShare';
import type { Reader } from '../storage/database';
import { IS_LEARNING, IS_NEW, IS_REVIEW } from './conditions';
import type { DailyAllowance } from './dailyAllowance';

/** What one wordbook offers today. Each count is within the daily allowance, unless `plan` is exempt. */
export interface WordbookQueue {
  wordbookId: string;
  /** Null unless the wordbook has an active exam plan. */
  plan: ExamPlan | null;
  newCount: number;
  learningCount: number;
  reviewCount: number;
  /** The first of the `reviewCount` cards. */
  nextReviewId: string | null;
}

// A loose index scan: it seeks each distinct ease in ascending order and reads only that ease's due
// cards, so the cost depends on the daily limit and not on the size of the wordbook.
const DUE_REVIEWS = `
  WITH RECURSIVE eases (value) AS (
    SELECT 0
    UNION ALL
    SELECT (SELECT min(ease) FROM cards WHERE wordbook_id = wordbooks.id AND ${IS_REVIEW} AND ease > value)
    FROM eases WHERE value IS NOT NULL
  )
  SELECT cards.id FROM eases CROSS JOIN cards
  WHERE wordbook_id = wordbooks.id AND ${IS_REVIEW} AND ease = value AND due_day <= ?`;

async function applyPlan(
  reader: Reader,
  queue: WordbookQueue,
  plan: ExamPlan,
  allowance: DailyAllowance,
): Promise<WordbookQueue> {
  const share = await getRemainingShare(reader, queue.wordbookId, plan, allowance.limits);
  const cap = plan.isExemptFromLimits ? share : allowance;
  return {
    ...queue,
    plan,
    newCount: Math.min(share.newCount, cap.newCount),
    reviewCount: Math.min(share.reviewCount, cap.reviewCount),
    nextReviewId: share.nextReviewId,
  };
}

/** `wordbookId` is null for all wordbooks. */
export async function listWordbookQueues(
  reader: Reader,
  wordbookId: string | null,
  allowance: DailyAllowance,
): Promise<WordbookQueue[]> {
  const { moment } = reader;
  const today = getStudyDay(moment);
  const records = await reader.query<Omit<WordbookQueue, 'plan'> & { planJson: string | null }>(
    `SELECT id AS wordbookId, exam_plan AS planJson,
       (SELECT count(*) FROM (SELECT 1 FROM cards INDEXED BY new_cards
                              WHERE wordbook_id = wordbooks.id AND ${IS_NEW} LIMIT ?)) AS newCount,
       (SELECT count(*) FROM cards
        WHERE wordbook_id = wordbooks.id AND ${IS_LEARNING} AND due_at <= ?) AS learningCount,
       (SELECT count(*) FROM (SELECT 1 FROM (${DUE_REVIEWS}) LIMIT ?)) AS reviewCount,
       (${DUE_REVIEWS} LIMIT 1) AS nextReviewId
     FROM wordbooks WHERE deleted_at IS NULL AND id = coalesce(?, id)`,
    [allowance.newCount, moment.time + LEARN_AHEAD_MS, today, allowance.reviewCount, today, wordbookId],
  );
  const queues: WordbookQueue[] = [];
  for (const { planJson, ...record } of records) {
    const queue = { ...record, plan: null };
    const plan = planJson === null ? null : getActivePlan(JSON.parse(planJson) as ExamPlan, today);
    queues.push(plan ? await applyPlan(reader, queue, plan, allowance) : queue);
  }
  return queues;
}
