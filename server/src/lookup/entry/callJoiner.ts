import type { ModelCall } from '../model/languageModel';
import type { EntryOutcome, EntryTask } from './generateEntry';
import type { ModelEntry } from './modelEntry';

interface SharedCall {
  call: ModelCall;
  outcome: Promise<EntryOutcome>;
  subscribe(task: EntryTask): void;
}

interface CallJoinerOptions {
  runTask(key: string, task: EntryTask): Promise<EntryOutcome>;
  prioritizeCall(call: ModelCall): void;
}

/** Runs concurrent tasks of one key as one call, which is aborted when its last subscriber aborts. */
export function createCallJoiner({ runTask, prioritizeCall }: CallJoinerOptions) {
  const sharedCalls = new Map<string, SharedCall>();

  function startCall(key: string, firstTask: EntryTask): SharedCall {
    const controller = new AbortController();
    const call = { ...firstTask.call, signal: controller.signal };
    const subscribers = new Set<EntryTask>();
    let latestEntry: ModelEntry | undefined;

    function onProgress(entry: ModelEntry): void {
      latestEntry = entry;
      for (const subscriber of subscribers) subscriber.onProgress(entry);
    }

    function unregisterCall(): void {
      if (sharedCalls.get(key)?.call === call) sharedCalls.delete(key);
    }

    function subscribe(task: EntryTask): void {
      subscribers.add(task);
      if (latestEntry) task.onProgress(latestEntry);
      if (!task.call.isBackground) prioritizeCall(call);
      task.call.signal.addEventListener('abort', () => {
        subscribers.delete(task);
        if (subscribers.size > 0) return;
        unregisterCall();
        controller.abort();
      });
    }

    const outcome = runTask(key, { ...firstTask, call, onProgress }).finally(unregisterCall);
    return { call, outcome, subscribe };
  }

  return async function joinCall(key: string, task: EntryTask): Promise<EntryOutcome> {
    task.call.signal.throwIfAborted();
    const existingCall = sharedCalls.get(key);
    const sharedCall = existingCall ?? startCall(key, task);
    sharedCalls.set(key, sharedCall);
    sharedCall.subscribe(task);
    const outcome = await sharedCall.outcome;
    // The exhausted quota was that of the caller who started the call.
    return existingCall && outcome.status === 'quotaExceeded' ? joinCall(key, task) : outcome;
  };
}
