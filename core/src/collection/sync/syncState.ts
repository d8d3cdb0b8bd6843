import { initialPosition, type SyncPosition } from '../../sync/protocol';
import { rowKinds } from '../../sync/row';
import { tables } from '../../sync/tables';
import type { Collection } from '../collection';
import { queryCount, type Reader } from '../storage/database';
import { getLocalState, setLocalState } from '../storage/localState';
import type { Transaction } from '../storage/transaction';

const POSITION_KEY = 'syncPosition';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';
/** Keeps each transaction of a reset short, so that studying can continue. */
const ROWS_PER_TRANSACTION = 5000;

export async function getSyncPosition(reader: Reader): Promise<SyncPosition> {
  return (await getLocalState<SyncPosition>(reader, POSITION_KEY)) ?? initialPosition;
}

export async function setSyncPosition(transaction: Transaction, position: SyncPosition): Promise<void> {
  await setLocalState(transaction, POSITION_KEY, position);
  transaction.markChanged('syncState');
}

/** The device time at which this device last held everything on the server; null before the first sync. */
export async function getLastSyncedAt(reader: Reader): Promise<number | null> {
  return (await getLocalState<number>(reader, LAST_SYNCED_AT_KEY)) ?? null;
}

export function updateLastSyncedAt(transaction: Transaction): Promise<void> {
  return setLocalState(transaction, LAST_SYNCED_AT_KEY, transaction.moment.time);
}

async function flagAllRowsPending(collection: Collection, table: string): Promise<void> {
  const lastRowid = await collection.read((reader) =>
    queryCount(reader, `SELECT max(rowid) AS count FROM ${table}`),
  );
  for (let rowid = 0; rowid < lastRowid; rowid += ROWS_PER_TRANSACTION) {
    await collection.write((transaction) =>
      transaction.query(
        `UPDATE ${table} SET pending_writes = 1 WHERE pending_writes = 0 AND rowid > ? AND rowid <= ?`,
        [rowid, rowid + ROWS_PER_TRANSACTION],
      ),
    );
  }
}

/**
 * Makes the next sync upload and download every row, for a server that has lost data. The position is
 * cleared last, so an interrupted reset is answered with another 409 and starts again.
 */
export async function resetSyncState(collection: Collection): Promise<void> {
  for (const kind of rowKinds) await flagAllRowsPending(collection, tables[kind].name);
  await collection.write((transaction) => setSyncPosition(transaction, initialPosition));
}
