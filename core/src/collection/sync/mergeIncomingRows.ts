import { hasNewerData, mergeRows, toPushedRow } from '../../sync/merge';
import type { Row, RowKind } from '../../sync/row';
import type { StoredRow } from '../storage/rowCodec';
import { getRowsById, insertRows, updateRows, type RowChange } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { saveEarlierVersions } from './earlierVersions';

/** A changed row is pending unless `source` is the server and the server holds all of it. */
export async function mergeIncomingRows(
  transaction: Transaction,
  kind: RowKind,
  incomingRows: Row[],
  source: 'server' | 'guest' | 'backup',
): Promise<void> {
  const ids = incomingRows.map((row) => row.id);
  const storedRows = await getRowsById(transaction, kind, ids);
  const newRows: StoredRow[] = [];
  const changes: RowChange[] = [];
  for (const incoming of incomingRows) {
    const before = storedRows.get(incoming.id);
    if (!before) {
      newRows.push({ ...incoming, pendingWrites: source === 'server' ? 0 : 1 });
      continue;
    }
    const merged = mergeRows(before, incoming);
    if (source !== 'server' && merged === before) continue;
    const isSynced = source === 'server' && !hasNewerData(toPushedRow(merged), incoming);
    const pendingWrites = isSynced ? 0 : before.pendingWrites + 1;
    if (merged !== before || pendingWrites !== before.pendingWrites) {
      changes.push({ before, after: { ...merged, pendingWrites } });
    }
  }
  await insertRows(transaction, kind, newRows);
  await updateRows(transaction, kind, changes);
  if (kind === 'card') await saveEarlierVersions(transaction, changes);
  if (newRows.length + changes.length > 0) transaction.markChanged(kind);
}
