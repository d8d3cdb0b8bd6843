import { initialPosition, type SyncPosition } from '../../sync/protocol';
import { rowKinds } from '../../sync/row';
import { tables } from '../../sync/tables';
import type { Reader } from '../storage/database';
import { getLocalState, setLocalState } from '../storage/localState';
import type { Transaction } from '../storage/transaction';

const POSITION_KEY = 'syncPosition';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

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

/** Makes the next sync upload and download every row, for a server that has lost data. */
export async function resetSyncState(transaction: Transaction): Promise<void> {
  for (const kind of rowKinds) {
    await transaction.query(`UPDATE ${tables[kind].name} SET pending_writes = 1 WHERE pending_writes = 0`);
  }
  await transaction.query('DELETE FROM rejected_rows');
  await setSyncPosition(transaction, initialPosition);
}
