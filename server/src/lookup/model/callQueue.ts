import { randomUUID } from 'node:crypto';
import PQueue from 'p-queue';
import type { ModelConfig } from './modelConfig';
import { ModelError } from './modelError';

/** Background calls are refused first, so that they cannot fill the queue. */
const FOREGROUND = { priority: 1, maxQueueSize: 64 };
const BACKGROUND = { priority: 0, maxQueueSize: 32 };

export interface QueuedCall {
  isBackground: boolean;
  signal: AbortSignal;
}

export interface CallQueue {
  run<Result>(call: QueuedCall, task: () => Promise<Result>): Promise<Result>;
  /** Gives a background call foreground priority, before or after it was queued. */
  prioritize(call: QueuedCall): void;
}

export function createCallQueue({
  concurrency,
  timeoutMs,
}: Pick<ModelConfig, 'concurrency' | 'timeoutMs'>): CallQueue {
  const queue = new PQueue({ concurrency });
  const waitingIds = new Map<QueuedCall, string>();
  const prioritizedCalls = new WeakSet<QueuedCall>();

  return {
    async run(call, task) {
      const isBackground = call.isBackground && !prioritizedCalls.has(call);
      const { priority, maxQueueSize } = isBackground ? BACKGROUND : FOREGROUND;
      if (queue.size >= maxQueueSize) throw new ModelError('unavailable', 'The model queue is full');

      const waitController = new AbortController();
      const waitTimer = setTimeout(() => {
        waitController.abort(new ModelError('unavailable', `The call was queued for ${timeoutMs} ms`));
      }, timeoutMs);
      const signal = AbortSignal.any([call.signal, waitController.signal]);
      const id = randomUUID();
      waitingIds.set(call, id);
      const stopWaiting = () => {
        clearTimeout(waitTimer);
        waitingIds.delete(call);
      };
      const startTask = () => {
        stopWaiting();
        return task();
      };
      return queue.add(startTask, { id, priority, signal }).finally(stopWaiting);
    },

    prioritize(call) {
      prioritizedCalls.add(call);
      const id = waitingIds.get(call);
      if (id) queue.setPriority(id, FOREGROUND.priority);
    },
  };
}
