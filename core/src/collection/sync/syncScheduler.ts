import { MINUTE_MS } from '../../schedule/studyDay';
import { MAX_BATCH_ROWS, type SyncBackend } from '../../sync/protocol';
import { rowKinds } from '../../sync/row';
import type { Collection } from '../collection';
import { createPrefetchingBackend } from './prefetchingBackend';
import { runSync, type SyncProgress } from './runSync';

/** Edits made within this time of the first one share a run. */
const EDIT_DELAY_MS = 2000;
const MIN_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 10 * MINUTE_MS;
/** On a slow connection a full batch would exceed the request timeout on every retry. */
const RETRY_BATCH_ROWS = 100;

export type SyncStatus =
  | { state: 'idle' }
  | { state: 'syncing'; progress: SyncProgress | null }
  | { state: 'failed'; error: unknown; retryDelayMs: number };

export interface SyncScheduler {
  /** Syncs without waiting for a backoff. Resolves when a run begun after the call ends, even if it fails. */
  requestSync(): Promise<void>;
  /** Aborts the current request. Once it resolves, the collection can be closed. */
  stop(): Promise<void>;
}

interface SchedulerOptions {
  collection: Collection;
  backend: SyncBackend;
  onStatus: (status: SyncStatus) => void;
}

/** Syncs immediately, after local edits, on request, and after a failure with exponential backoff. */
export function startSyncScheduler({ collection, backend, onStatus }: SchedulerOptions): SyncScheduler {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function reportStatus(status: SyncStatus): void {
    if (!signal.aborted) onStatus(status);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRun(delayMs: number): void {
    cancelTimer();
    if (!signal.aborted) timer = setTimeout(requestSync, delayMs);
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    cancelTimer();
    reportStatus({ state: 'syncing', progress: null });
    try {
      const onProgress = (progress: SyncProgress) => reportStatus({ state: 'syncing', progress });
      const rowLimit = failureCount === 0 ? MAX_BATCH_ROWS : RETRY_BATCH_ROWS;
      await runSync({ collection, backend: createPrefetchingBackend(backend), rowLimit, signal, onProgress });
      failureCount = 0;
      reportStatus({ state: 'idle' });
    } catch (error) {
      const retryDelayMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
      failureCount++;
      scheduleRun(retryDelayMs);
      reportStatus({ state: 'failed', error, retryDelayMs });
    }
  }

  function requestSync(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(executeRun);
    isRunQueued = true;
    return lastRun;
  }

  const unsubscribe = collection.subscribe(({ topics }) => {
    // Every write made by a sync run also changes 'syncState'.
    const isLocalEdit = !topics.has('syncState') && rowKinds.some((kind) => topics.has(kind));
    if (isLocalEdit && timer === undefined) scheduleRun(EDIT_DELAY_MS);
  });
  void requestSync();

  return {
    requestSync,
    stop() {
      abortController.abort();
      unsubscribe();
      cancelTimer();
      return lastRun;
    },
  };
}
