import {
  capabilitiesSchema,
  LOOKUP_STREAM_TYPE,
  lookupResultSchema,
  type Capabilities,
  type LookupRequest,
  type LookupResult,
} from '@flashcard/core/model/lookup';
import { createParser } from 'eventsource-parser';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

const LOOKUP_TIMEOUT_MS = 20_000;

export interface TranslateOptions {
  signal?: AbortSignal;
  /** Receives each incomplete result while the model is writing. */
  onPartialResult?: (result: LookupResult) => void;
}

export interface Translator {
  translate(request: LookupRequest, options?: TranslateOptions): Promise<LookupResult>;
  getCapabilities(): Promise<Capabilities>;
}

export function createHttpTranslator(api: ApiClient): Translator {
  return {
    async translate(request, { signal, onPartialResult } = {}) {
      let finalResult: LookupResult | undefined;
      const parser = createParser({
        onEvent({ data }) {
          const result = lookupResultSchema.parse(JSON.parse(data));
          if (result.modelStatus === 'streaming') onPartialResult?.(result);
          else finalResult = result;
        },
      });
      await api.sendAsLearner({
        path: 'translate',
        method: 'post',
        json: request,
        accept: LOOKUP_STREAM_TYPE,
        timeoutMs: LOOKUP_TIMEOUT_MS,
        signal,
        onText: parser.feed,
      });
      if (!finalResult) throw new ApiError('unreachable');
      return finalResult;
    },

    async getCapabilities() {
      return capabilitiesSchema.parse(JSON.parse(await api.sendAnonymously({ path: 'capabilities' })));
    },
  };
}
