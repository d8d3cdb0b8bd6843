import {
  UnknownMarkError,
  type PullResponse,
  type SyncBackend,
  type SyncResponse,
} from '../../sync/protocol';
import { rowKinds } from '../../sync/row';
import { countWireRows, decodeWireRow, groupWireRows } from '../../sync/wireRow';
import type { Collection } from '../collection';
import type { Transaction } from '../storage/transaction';
import { promoteGuestSettings } from './guestSettings';
import { mergeIncomingRows } from './mergeIncomingRows';
import { acknowledgeBatch, countPendingRows, readPendingBatch, type PendingRow } from './pendingRows';
import { recoverParents } from './recoverParents';
import { clearRejections, recordRejections } from './rejectedRows';
import { getSyncPosition, resetSyncState, setSyncPosition, updateLastSyncedAt } from './syncState';

/** Network latency makes a finer offset meaningless, and each new value costs a commit. */
const CLOCK_OFFSET_PRECISION_MS = 1000;

/** Rows pushed and pulled in one run. `totalCount` is an estimate that can grow. */
export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncContext {
  collection: Collection;
  backend: SyncBackend;
  /** The most rows in one request or response, up to `MAX_BATCH_ROWS`. */
  rowLimit: number;
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
}

/** Commits the effect of `applyRows` together with the position that it corresponds to. */
async function commitResponse(
  collection: Collection,
  response: SyncResponse,
  applyRows: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const offsetMs = await collection.write(async (transaction) => {
    await applyRows(transaction);
    await setSyncPosition(transaction, response.next);
    if (response.remaining === 0) {
      await recoverParents(transaction);
      await promoteGuestSettings(transaction);
      await updateLastSyncedAt(transaction);
    }
    return response.serverTime - transaction.moment.time;
  });
  await collection.setClockOffset(
    Math.round(offsetMs / CLOCK_OFFSET_PRECISION_MS) * CLOCK_OFFSET_PRECISION_MS,
  );
}

async function pushBatch(
  { collection, backend, signal }: SyncContext,
  batch: PendingRow[],
): Promise<SyncResponse> {
  const position = await collection.read(getSyncPosition);
  const response = await backend.push({ ...position, rows: groupWireRows(batch) }, signal);
  await commitResponse(collection, response, async (transaction) => {
    await acknowledgeBatch(transaction, batch);
    await recordRejections(transaction, response.rejected);
  });
  return response;
}

async function pullPage({ collection, backend, rowLimit, signal }: SyncContext): Promise<PullResponse> {
  const position = await collection.read(getSyncPosition);
  const response = await backend.pull({ ...position, limit: rowLimit }, signal);
  await commitResponse(collection, response, async (transaction) => {
    for (const kind of rowKinds) {
      const rows = response.rows[kind]?.map((wireRow) => decodeWireRow(kind, wireRow));
      if (!rows) continue;
      await mergeIncomingRows(transaction, kind, rows, 'server');
      await clearRejections(transaction, kind, rows);
    }
  });
  return response;
}

// A push reports whether anything is left to pull, so a device that was up to date needs one request.
async function exchangeRows(context: SyncContext): Promise<void> {
  const { collection, rowLimit, signal, onProgress } = context;
  const initialPendingCount = await collection.read(countPendingRows);
  let pushedCount = 0;
  let pulledCount = 0;
  // Null until the server has answered.
  let remaining: number | null = null;
  while (!signal?.aborted) {
    // Catching up comes first, because the server sends a device that is behind its own rows back.
    const batch: PendingRow[] = remaining
      ? []
      : await collection.read((reader) => readPendingBatch(reader, rowLimit));
    if (batch.length === 0 && remaining === 0) return;
    if (batch.length > 0) {
      remaining = (await pushBatch(context, batch)).remaining;
      pushedCount += batch.length;
    } else {
      const page = await pullPage(context);
      remaining = page.remaining;
      pulledCount += countWireRows(page.rows);
    }
    onProgress?.({
      completedCount: pushedCount + pulledCount,
      totalCount: Math.max(pushedCount, initialPendingCount) + pulledCount + remaining,
    });
  }
}

/**
 * Pushes and pulls until neither side has anything left. The collection is free during every request.
 * Runs on one collection must not overlap, which `startSyncScheduler` ensures.
 */
export async function runSync(context: SyncContext): Promise<void> {
  try {
    await exchangeRows(context);
  } catch (error) {
    if (!(error instanceof UnknownMarkError)) throw error;
    await resetSyncState(context.collection);
    await exchangeRows(context);
  }
}
