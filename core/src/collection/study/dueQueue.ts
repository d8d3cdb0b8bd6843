import type { Card } from '../../model/card';
import { LEARN_AHEAD_MS, pickDueCard, pickLearnAheadCard } from '../../schedule/queueOrder';
import { getCards } from '../cards';
import type { Reader, SqlValue } from '../storage/database';
import { IN_JSON_ARRAY, selectEntities } from '../storage/rowStore';
import { IS_LEARNING, IS_NEW } from './conditions';
import type { DailyAllowance } from './dailyAllowance';
import { sumDueCounts, type DueCounts } from './dueCounts';
import { listWordbookQueues, type WordbookQueue } from './wordbookQueues';

export interface QueueHead {
  card: Card | undefined;
  /** Includes `card`. */
  remaining: DueCounts;
}

/** Runs no statement when `queues` is empty. */
async function selectCards(
  reader: Reader,
  queues: WordbookQueue[],
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Card[]> {
  if (queues.length === 0) return [];
  return selectEntities(
    reader,
    'card',
    `WHERE rowid IN (SELECT rowid FROM cards WHERE wordbook_id ${IN_JSON_ARRAY} AND ${clauses})`,
    [JSON.stringify(queues.map((queue) => queue.wordbookId)), ...parameters],
  );
}

async function findDueCard(reader: Reader, queues: WordbookQueue[]): Promise<Card | undefined> {
  const learningCards = await selectCards(
    reader,
    queues.filter((queue) => queue.learningCount > 0),
    `${IS_LEARNING} AND due_at <= ? ORDER BY state = 'relearning' DESC, ease, due_at LIMIT 1`,
    [reader.moment.time],
  );
  const reviewIds = queues.flatMap((queue) => (queue.reviewCount > 0 && queue.nextReviewId) || []);
  const reviewCards = reviewIds.length > 0 ? await getCards(reader, reviewIds) : [];
  return pickDueCard([...learningCards, ...reviewCards], reader.moment);
}

async function findNewCard(reader: Reader, queues: WordbookQueue[]): Promise<Card | undefined> {
  const [card] = await selectCards(
    reader,
    queues.filter((queue) => queue.newCount > 0),
    `${IS_NEW} ORDER BY created_at, position LIMIT 1`,
  );
  return card;
}

async function findLearnAheadCard(reader: Reader, queues: WordbookQueue[]): Promise<Card | undefined> {
  const cards = await selectCards(
    reader,
    queues.filter((queue) => queue.learningCount > 0),
    `${IS_LEARNING} AND due_at <= ? ORDER BY due_at LIMIT 2`,
    [reader.moment.time + LEARN_AHEAD_MS],
  );
  return pickLearnAheadCard(cards);
}

export async function getDueQueueHead(
  reader: Reader,
  wordbookId: string | null,
  allowance: DailyAllowance,
): Promise<QueueHead> {
  const queues = await listWordbookQueues(reader, wordbookId, allowance);
  const card =
    (await findDueCard(reader, queues)) ??
    (await findNewCard(reader, queues)) ??
    (await findLearnAheadCard(reader, queues));
  return { card, remaining: sumDueCounts(queues, allowance) };
}
