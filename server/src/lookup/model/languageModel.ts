import { getQuotaCounters, type QuotaOwner } from '../quota/quotaCounters';
import { getQuotaDay, type QuotaStore } from '../quota/quotaStore';
import { createCallQueue, type QueuedCall } from './callQueue';
import { createChatClient, type Prompt } from './chatClient';
import type { ModelConfig } from './modelConfig';
import { QuotaExceededError } from './modelError';
import { parseReplyJson, retryInvalidReply, validateReply } from './replyValidation';

export interface ModelCall extends QueuedCall {
  quotaOwner: QuotaOwner;
  logError(error: unknown): void;
}

/** Sends one request and yields the accumulated reply after each chunk. */
export type StreamReply = (prompt: Prompt) => AsyncIterable<string>;

/** The only path to the model: every call is queued and counted. Failures are `ModelError`s. */
export interface LanguageModel {
  name: string;
  /**
   * Runs `task` in one queue slot for one unit of quota, which is refunded if `task` fails.
   * `onAccepted` runs after the quota check and before the wait in the queue.
   */
  runCall<Result>(
    call: ModelCall,
    task: (streamReply: StreamReply) => Promise<Result>,
    onAccepted?: () => void,
  ): Promise<Result>;
  generateJson<Reply>(prompt: Prompt<Reply>, call: ModelCall): Promise<Reply>;
  prioritizeCall(call: ModelCall): void;
}

interface LanguageModelOptions {
  config: ModelConfig;
  quota: QuotaStore;
  getTime(): number;
}

export function createLanguageModel({ config, quota, getTime }: LanguageModelOptions): LanguageModel {
  const streamChat = createChatClient(config);
  const queue = createCallQueue(config);

  const runCall: LanguageModel['runCall'] = async (call, task, onAccepted) => {
    const day = getQuotaDay(getTime());
    const counters = getQuotaCounters(call.quotaOwner, call.isBackground);
    if (!(await quota.consume(day, counters))) throw new QuotaExceededError();

    onAccepted?.();

    let hasOutput = false;
    async function* streamReply(prompt: Prompt) {
      for await (const text of streamChat(prompt, call.signal)) {
        hasOutput = true;
        yield text;
      }
    }

    try {
      return await queue.run(call, () => task(streamReply));
    } catch (error) {
      if (!call.signal.aborted) call.logError(error);
      // Refunding this case would let a client read replies for free by disconnecting before their end.
      const isCancelledAfterOutput = call.signal.aborted && hasOutput;
      if (!isCancelledAfterOutput) await quota.refund(day, counters);
      throw error;
    }
  };

  return {
    name: config.name,
    runCall,
    prioritizeCall: queue.prioritize,
    generateJson: (prompt, call) =>
      runCall(call, (streamReply) =>
        retryInvalidReply(async () => {
          let reply = '';
          for await (const text of streamReply(prompt)) reply = text;
          return validateReply(prompt.replySchema, parseReplyJson(reply));
        }),
      ),
  };
}
