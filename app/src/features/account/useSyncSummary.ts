import { countPendingRows } from '@flashcard/core/collection/sync/pendingRows';
import { listRejectedRows } from '@flashcard/core/collection/sync/rejectedRows';
import { getLastSyncedAt } from '@flashcard/core/collection/sync/syncState';
import { rowKinds } from '@flashcard/core/sync/row';
import { useCollectionQuery } from '../profile/useCollectionQuery';

export function useSyncSummary() {
  const { data } = useCollectionQuery(['syncSummary'], [...rowKinds, 'syncState'], async (reader) => ({
    pendingCount: await countPendingRows(reader),
    rejectedRows: await listRejectedRows(reader),
    lastSyncedAt: await getLastSyncedAt(reader),
  }));
  return data ?? { pendingCount: 0, rejectedRows: [], lastSyncedAt: null };
}
