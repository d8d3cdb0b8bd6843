import type { Card } from '../../model/card';
import { LEARN_AHEAD_MS, pickLearnAheadCard, sortDueCards } from '../../schedule/queueOrder';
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

async function getNextReviewCards(reader: Reader, queues: WordbookQueue[]): Promise<Card[]> {
  const ids = queues.filter((queue) => queue.reviewCount > 0).flatMap((queue) => queue.nextReviewId ?? []);
  return ids.length > 0 ? getCards(reader, ids) : [];
}

/** A plan orders its own reviews, so its queue contributes only learning cards here. */
async function findDueCard(reader: Reader, queues: WordbookQueue[]): Promise<Card | undefined> {
  const learningCards = await selectCards(
    reader,
    queues.filter((queue) => queue.learningCount > 0),
    `${IS_LEARNING} AND due_at <= ? ORDER BY state = 'relearning' DESC, ease, due_at LIMIT 1`,
    [reader.moment.time],
  );
  const reviewCards = await getNextReviewCards(
    reader,
    queues.filter((queue) => !queue.plan),
  );
  return sortDueCards([...learningCards, ...reviewCards], reader.moment)[0];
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

/** The queue of the nearest exam whose share is unfinished. It has first claim on the daily limits. */
function findPlannedQueue(queues: WordbookQueue[]): WordbookQueue | undefined {
  return queues
    .filter((queue) => queue.plan && queue.newCount + queue.reviewCount > 0)
    .sort((a, b) => (a.plan?.examDay ?? 0) - (b.plan?.examDay ?? 0))[0];
}

async function findNextCard(reader: Reader, queues: WordbookQueue[]): Promise<Card | undefined> {
  const plannedQueue = findPlannedQueue(queues);
  if (plannedQueue) {
    // New cards precede reviews, so that a sitting cut short still advances through the list.
    return (
      (await findDueCard(reader, [plannedQueue])) ??
      (await findNewCard(reader, [plannedQueue])) ??
      (await getNextReviewCards(reader, [plannedQueue]))[0]
    );
  }
  return (
    (await findDueCard(reader, queues)) ??
    (await findNewCard(reader, queues)) ??
    (await findLearnAheadCard(reader, queues))
  );
}

export async function getDueQueueHead(
  reader: Reader,
  wordbookId: string | null,
  allowance: DailyAllowance,
): Promise<QueueHead> {
  const queues = await listWordbookQueues(reader, wordbookId, allowance);
  return { card: await findNextCard(reader, queues), remaining: sumDueCounts(queues, allowance) };
}
