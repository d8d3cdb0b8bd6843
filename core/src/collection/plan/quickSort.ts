import type { Card } from '../../model/card';
import { EASY } from '../../model/schedule';
import { getKnownSchedule } from '../../schedule/knownCard';
import { queryCount, type Reader } from '../storage/database';
import { getLocalState, setLocalState } from '../storage/localState';
import { selectEntities } from '../storage/rowStore';
import type { Operation, Transaction } from '../storage/transaction';
import { IS_NEW } from '../study/conditions';
import { saveReview } from '../study/gradeCard';
import { queryRow } from '../study/queries';
import { undoOperations } from '../undo';
import { countNewCards } from './buildDayPlan';

/** The index key of the last card sorted. "Learn it" changes no card, so this is how a sort resumes. */
interface SortCursor {
  createdAt: number;
  position: number;
  rowId: number;
}

const START_CURSOR: SortCursor = { createdAt: -1, position: 0, rowId: 0 };

export interface QuickSortState {
  /** Null when every new card has been sorted. */
  card: Card | null;
  /** Includes `card`. */
  remainingCount: number;
  /** Whether a restart would offer any card. */
  hasNewCards: boolean;
}

/** What `undoSortDecision` needs. */
export interface SortDecision {
  wordbookId: string;
  isKnown: boolean;
  previousCursor: SortCursor;
  operations: readonly Operation[];
}

async function getCursor(reader: Reader, wordbookId: string): Promise<SortCursor> {
  return (await getLocalState<SortCursor>(reader, `quickSort:${wordbookId}`)) ?? START_CURSOR;
}

async function setCursor(transaction: Transaction, wordbookId: string, cursor: SortCursor): Promise<void> {
  await setLocalState(transaction, `quickSort:${wordbookId}`, cursor);
  transaction.markChanged('card');
}

export async function getQuickSortState(reader: Reader, wordbookId: string): Promise<QuickSortState> {
  const { createdAt, position, rowId } = await getCursor(reader, wordbookId);
  const unsorted = `INDEXED BY new_cards WHERE wordbook_id = ? AND ${IS_NEW} AND (created_at, position, rowid) > (?, ?, ?)`;
  const parameters = [wordbookId, createdAt, position, rowId];
  const [card] = await selectEntities(
    reader,
    'card',
    `${unsorted} ORDER BY created_at, position, rowid LIMIT 1`,
    parameters,
  );
  const remainingCount = await queryCount(
    reader,
    `SELECT count(*) AS count FROM cards ${unsorted}`,
    parameters,
  );
  const hasNewCards = remainingCount > 0 || (await countNewCards(reader, wordbookId, 1)) > 0;
  return { card: card ?? null, remainingCount, hasNewCards };
}

/** Returns null and writes nothing if `card` has just been sorted, or was answered after it was read. */
export async function sortCard(
  transaction: Transaction,
  card: Card,
  isKnown: boolean,
): Promise<SortDecision | null> {
  const { wordbookId } = card;
  const previousCursor = await getCursor(transaction, wordbookId);
  const cursor = await queryRow<SortCursor>(
    transaction,
    'SELECT created_at AS createdAt, position, rowid AS rowId FROM cards WHERE id = ?',
    [card.id],
  );
  if (cursor.rowId === previousCursor.rowId) return null;
  if (isKnown) {
    const schedule = getKnownSchedule(card, transaction.moment);
    const isSaved = await saveReview(transaction, card, schedule, {
      grade: EASY,
      mode: 'triage',
      elapsedMs: 0,
    });
    if (!isSaved) return null;
  }
  await setCursor(transaction, wordbookId, cursor);
  return { wordbookId, isKnown, previousCursor, operations: transaction.operations };
}

export async function undoSortDecision(transaction: Transaction, decision: SortDecision): Promise<void> {
  await undoOperations(transaction, decision.operations);
  await setCursor(transaction, decision.wordbookId, decision.previousCursor);
}

/** Offers the cards that are still new again. */
export function restartQuickSort(transaction: Transaction, wordbookId: string): Promise<void> {
  return setCursor(transaction, wordbookId, START_CURSOR);
}
