import type { Collection } from '@flashcard/core/collection/collection';
import { completeCard } from '@flashcard/core/collection/lookup/completeCard';
import {
  dequeueCompletion,
  findNextCompletion,
  type Completion,
} from '@flashcard/core/collection/lookup/completionQueue';
import { findStoredLookup } from '@flashcard/core/collection/lookup/lookupHistory';
import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { hasHttpStatus } from '../../services/apiError';
import type { Translator } from '../../services/translator';
import { classifyError, classifyResult, isFinalResult, type LookupFailure } from '../translate/lookupFailure';

const RETRY_DELAY_MS = MINUTE_MS / 2;
const QUOTA_RETRY_DELAY_MS = 15 * MINUTE_MS;

interface CompletionWorkerOptions {
  collection: Collection;
  translate: Translator['translate'];
  hasModel: boolean;
  /** Reports why the queue is waiting, or null when it is not. */
  onFailure: (failure: LookupFailure | null) => void;
}

/** Completes queued cards one at a time. A card stays queued until its lookup succeeds. Returns a stop function. */
export function startCompletionWorker({
  collection,
  translate,
  hasModel,
  onFailure,
}: CompletionWorkerOptions): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;

  async function processCompletion(completion: Completion): Promise<LookupFailure | null> {
    try {
      const cached = (await collection.read((reader) => findStoredLookup(reader, completion.request)))
        ?.result;
      const result =
        cached && isFinalResult(cached, hasModel) ? cached : await translate(completion.request, { signal });
      // An invalid reply would be invalid again, so it must not hold up the cards behind it.
      const failure = result.modelStatus === 'invalid' ? null : classifyResult(result);
      if (!failure) await collection.write((transaction) => completeCard(transaction, completion, result));
      return failure;
    } catch (error) {
      if (!hasHttpStatus(error, 400)) throw error;
      await collection.write((transaction) => dequeueCompletion(transaction, completion.cardId));
      return null;
    }
  }

  async function drainQueue(): Promise<LookupFailure | null> {
    while (!signal.aborted) {
      const completion = await collection.read((reader) => findNextCompletion(reader, hasModel));
      if (!completion) break;
      const failure = await processCompletion(completion);
      if (failure) return failure;
      onFailure(null);
    }
    return null;
  }

  async function runQueue(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    const failure = await drainQueue().catch((error: unknown) => classifyError(error, true));
    isRunning = false;
    if (signal.aborted) return;
    onFailure(failure);
    if (failure)
      retryTimer = setTimeout(runQueue, failure === 'quotaExceeded' ? QUOTA_RETRY_DELAY_MS : RETRY_DELAY_MS);
  }

  const unsubscribe = collection.subscribe(({ topics }) => {
    if (topics.has('completion')) void runQueue();
  });
  void runQueue();
  return () => {
    controller.abort();
    unsubscribe();
    clearTimeout(retryTimer);
  };
}
