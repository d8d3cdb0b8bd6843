import { readBackupFile } from '../../formats/backupFile';
import type { SourceFile } from '../../formats/sourceFile';
import { isDeleted } from '../../sync/merge';
import { isDeletableKind, type DeletableKind, type Row } from '../../sync/row';
import { getRowsById } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { mergeIncomingRows } from '../sync/mergeIncomingRows';
import { recoverParents } from '../sync/recoverParents';

/** How many rows of each kind were missing or deleted before the restore. */
export type RestoredCounts = Record<DeletableKind, number>;

/** Merges `rows` and returns the ids of those that are live in the backup but were not live here. */
async function restoreDeletableRows(
  transaction: Transaction,
  kind: DeletableKind,
  rows: Row[],
): Promise<string[]> {
  const liveIds = rows.filter((row) => !isDeleted(row)).map((row) => row.id);
  const storedRows = await getRowsById(transaction, kind, liveIds);
  const lostIds = liveIds.filter((id) => {
    const storedRow = storedRows.get(id);
    return !storedRow || isDeleted(storedRow);
  });
  await mergeIncomingRows(transaction, kind, rows, 'backup');

  // A missing row is stamped too, because the server may hold a deletion that has not been pulled yet.
  const mergedRows = await getRowsById(transaction, kind, lostIds);
  await transaction.update(
    kind,
    Array.from(mergedRows.values(), ({ id, fields }) => ({ id, fields: { restored: !fields.restored } })),
  );
  return lostIds;
}

/** Links a restored card or tag as in the backup, because deleting a tag removes its links. */
function restoreLinks(transaction: Transaction, rows: Row[], restoredIds: Set<string>): Promise<void> {
  const links = rows.filter(
    ({ id, fields }) => fields.linked && id.split(':').some((part) => restoredIds.has(part)),
  );
  return transaction.update(
    'cardTag',
    links.map(({ id }) => ({ id, fields: { linked: true } })),
  );
}

/** Undoing an import marks its cards' reviews as undone. */
function restoreReviews(
  transaction: Transaction,
  rows: Row<'reviewLog'>[],
  restoredIds: Set<string>,
): Promise<void> {
  const logs = rows.filter(({ fields }) => !fields.undone && restoredIds.has(fields.review?.cardId ?? ''));
  return transaction.update(
    'reviewLog',
    logs.map(({ id }) => ({ id, fields: { undone: false } })),
  );
}

/**
 * Merges a backup into the collection field by field, so later edits and reviews are kept. Whatever is live
 * in the backup is live afterwards, even if it has been deleted since. Rejects with `FormatError`.
 */
export async function restoreBackup(transaction: Transaction, file: SourceFile): Promise<RestoredCounts> {
  const counts: RestoredCounts = { wordbook: 0, tag: 0, card: 0 };
  const restoredIds = new Set<string>();
  await readBackupFile(file, async (kind, rows) => {
    if (isDeletableKind(kind)) {
      const ids = await restoreDeletableRows(transaction, kind, rows);
      for (const id of ids) restoredIds.add(id);
      counts[kind] += ids.length;
      return;
    }
    await mergeIncomingRows(transaction, kind, rows, 'backup');
    if (kind === 'cardTag') await restoreLinks(transaction, rows, restoredIds);
    if (kind === 'reviewLog') await restoreReviews(transaction, rows as Row<'reviewLog'>[], restoredIds);
  });
  await recoverParents(transaction);
  return counts;
}
