import { sumBy } from '../../model/arrays';
import type { Reader } from '../storage/database';
import { getDailyAllowance, getDayBounds, type DailyAllowance } from './dailyAllowance';
import { listWordbookQueues, type WordbookQueue } from './wordbookQueues';

export interface DueCounts {
  newCount: number;
  /** Learning and relearning cards. */
  learningCount: number;
  reviewCount: number;
  totalCount: number;
}

export interface HomeCounts {
  /** The limits span all wordbooks, so this can be less than the sum over `byWordbookId`. */
  due: DueCounts;
  byWordbookId: Record<string, { cardCount: number; due: DueCounts }>;
}

export function sumDueCounts(queues: readonly WordbookQueue[], allowance: DailyAllowance): DueCounts {
  const sumWithinAllowance = (key: 'newCount' | 'reviewCount') => {
    const exemptCount = sumBy(queues, (queue) => (queue.plan?.isExemptFromLimits ? queue[key] : 0));
    const totalCount = sumBy(queues, (queue) => queue[key]);
    return Math.min(totalCount, exemptCount + allowance[key]);
  };
  const newCount = sumWithinAllowance('newCount');
  const reviewCount = sumWithinAllowance('reviewCount');
  const learningCount = sumBy(queues, (queue) => queue.learningCount);
  return { newCount, learningCount, reviewCount, totalCount: newCount + learningCount + reviewCount };
}

export async function getHomeCounts(reader: Reader): Promise<HomeCounts> {
  const allowance = await getDailyAllowance(reader);
  const queues = await listWordbookQueues(reader, null, allowance);
  const wordbooks = await reader.query<{ id: string; cardCount: number }>(
    `SELECT id, coalesce(card_count, 0) AS cardCount FROM wordbooks LEFT JOIN card_counts ON wordbook_id = id
     WHERE deleted_at IS NULL`,
  );
  const entries = wordbooks.map(({ id, cardCount }) => {
    const ownQueues = queues.filter((queue) => queue.wordbookId === id);
    return [id, { cardCount, due: sumDueCounts(ownQueues, allowance) }] as const;
  });
  return { due: sumDueCounts(queues, allowance), byWordbookId: Object.fromEntries(entries) };
}

/** What Home will show at the start of the next study day. `wordbookId` is null for all wordbooks. */
export async function getTomorrowCounts(reader: Reader, wordbookId: string | null): Promise<DueCounts> {
  const [, time] = getDayBounds(reader.moment);
  const tomorrowReader = { query: reader.query, moment: { time, zone: reader.moment.zone } };
  const allowance = await getDailyAllowance(tomorrowReader);
  return sumDueCounts(await listWordbookQueues(tomorrowReader, wordbookId, allowance), allowance);
}
