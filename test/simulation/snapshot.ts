import type { Reader } from '@flashcard/core/collection/storage/database';
import { selectRows } from '@flashcard/core/collection/storage/rowStore';
import type { Topic } from '@flashcard/core/collection/storage/transaction';
import { getRowKey, isDeletableKind, rowKinds, type Row } from '@flashcard/core/sync/row';

/** `isLive` is what the device's screens go by: its `deleted_at` column. */
export type SnapshotRow = Row & { isLive: boolean };

/** Every row of one device, by row key. */
export type Snapshot = Map<string, SnapshotRow>;

/** Copies `previous` and reads the kinds in `changedTopics` again. */
export async function refreshSnapshot(
  reader: Reader,
  previous: Snapshot,
  changedTopics: ReadonlySet<Topic>,
): Promise<Snapshot> {
  const snapshot = new Map([...previous].filter(([, row]) => !changedTopics.has(row.kind)));
  for (const kind of rowKinds) {
    if (!changedTopics.has(kind)) continue;
    const isDeletable = isDeletableKind(kind);
    const liveRows = await selectRows(reader, kind, isDeletable ? 'WHERE deleted_at IS NULL' : '');
    const deletedRows = isDeletable ? await selectRows(reader, kind, 'WHERE deleted_at IS NOT NULL') : [];
    for (const row of liveRows) snapshot.set(getRowKey(row), { ...row, isLive: true });
    for (const row of deletedRows) snapshot.set(getRowKey(row), { ...row, isLive: false });
  }
  return snapshot;
}

export function takeSnapshot(reader: Reader): Promise<Snapshot> {
  return refreshSnapshot(reader, new Map(), new Set(rowKinds));
}
