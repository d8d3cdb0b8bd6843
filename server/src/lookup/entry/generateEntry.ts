import type { LookupRequest } from '@flashcard/core/model/lookup';
import type { DictionaryAnswer } from '../dictionaries/types';
import type { LanguageModel, ModelCall, StreamReply } from '../model/languageModel';
import { ModelError, type ModelErrorCode } from '../model/modelError';
import { retryInvalidReply } from '../model/replyValidation';
import { createEntryPrompt } from './entryPrompt';
import { extractMeaningText } from './meaningText';
import type { ModelEntry } from './modelEntry';
import { parseCompleteEntry, parsePartialEntry } from './parseEntry';
import { createProgressReporter } from './progressReporter';

export interface EntryOutcome {
  status: 'complete' | ModelErrorCode;
  entry: ModelEntry;
}

export interface EntryTask {
  request: LookupRequest;
  answer: DictionaryAnswer;
  call: ModelCall;
  /** First called with an empty entry, as soon as the call has passed the quota check. */
  onProgress(entry: ModelEntry): void;
}

/** Asks the model for one entry. Reports a model failure as the outcome's `status`. */
export async function generateEntry(model: LanguageModel, task: EntryTask): Promise<EntryOutcome> {
  const { request, answer, call } = task;
  const prompt = createEntryPrompt(request, answer);
  const reportProgress = createProgressReporter(task.onProgress);
  let meaningText: string[] = [];

  async function runAttempt(streamReply: StreamReply): Promise<ModelEntry> {
    let reply = '';
    try {
      for await (reply of streamReply(prompt)) {
        const entry = parsePartialEntry(reply, request);
        if (entry.meanings?.length === 0) {
          // Stops early: the schema would make the model invent examples for an unknown word.
          if (answer.senses.length === 0 && meaningText.length === 0) return { meanings: [] };
          throw new ModelError('invalid', 'The reply has no meanings for a known word');
        }
        reportProgress(entry);
      }
      return parseCompleteEntry(reply, request);
    } catch (error) {
      if (meaningText.length === 0)
        meaningText = extractMeaningText(reply, request.targetLang, answer.result);
      throw error;
    }
  }

  try {
    const entry = await model.runCall(
      call,
      (streamReply) => retryInvalidReply(() => runAttempt(streamReply)),
      () => task.onProgress({}),
    );
    return { status: 'complete', entry };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return { status: error.code, entry: meaningText.length > 0 ? { meanings: meaningText } : {} };
  }
}
