import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Capabilities, LookupRequest, LookupResult, ModelStatus } from '@flashcard/core/model/lookup';
import { createCacheKey, type EntryCache } from './cache/entryCache';
import type { Dictionaries, DictionaryRequest } from './dictionaries/types';
import { createEntryLoader } from './entry/entryLoader';
import { mergeEntry } from './entry/mergeEntry';
import type { ModelEntry } from './entry/modelEntry';
import { selectHomograph } from './entry/selectHomograph';
import type { LanguageModel, ModelCall } from './model/languageModel';
import { normalizeRequest } from './normalizeRequest';

export interface LookupService {
  capabilities: Capabilities;
  /** Returns the final result. `onSnapshot` receives the intermediate ones of a call to the model. */
  lookUp(
    request: LookupRequest,
    call: ModelCall,
    onSnapshot?: (snapshot: LookupResult) => void,
  ): Promise<LookupResult>;
  /** One dictionary result per request, completed from the cache where possible. Uses no quota. */
  lookUpCached(requests: DictionaryRequest[]): Promise<LookupResult[]>;
}

export interface LookupServiceOptions {
  dictionaries: Pick<Dictionaries, 'lookUp' | 'credits'>;
  model: LanguageModel | null;
  entryCache: EntryCache;
}

export function createLookupService({
  dictionaries,
  model,
  entryCache,
}: LookupServiceOptions): LookupService {
  const loadEntry = model && createEntryLoader(model, entryCache);

  async function createFinalResult(
    request: DictionaryRequest,
    result: LookupResult,
    entry: ModelEntry,
    status: ModelStatus,
  ) {
    return mergeEntry(await selectHomograph(dictionaries, request, result, entry), entry, status);
  }

  return {
    capabilities: { hasModel: model !== null, dictionaries: dictionaries.credits },

    async lookUp(request, call, onSnapshot) {
      const answer = await dictionaries.lookUp(request);
      if (!loadEntry) return answer.result;

      let deliveredEntry: ModelEntry = {};
      const { status, entry } = await loadEntry({
        request: normalizeRequest(request, answer.result),
        answer,
        call,
        onProgress(partialEntry) {
          if (!onSnapshot) return;
          deliveredEntry = partialEntry;
          onSnapshot(mergeEntry(answer.result, partialEntry, 'streaming'));
        },
      });
      // A failure does not retract the fields that the client has received.
      const finalEntry = status === 'complete' ? entry : { ...entry, ...deliveredEntry };
      return createFinalResult(request, answer.result, finalEntry, status);
    },

    async lookUpCached(requests) {
      const lookups = [];
      for (const request of requests) {
        await yieldToEventLoop();
        const { result } = await dictionaries.lookUp(request);
        const isCacheable = model && !request.sentence;
        const key = isCacheable ? createCacheKey(model.name, normalizeRequest(request, result)) : null;
        lookups.push({ request, result, key });
      }
      const entries = await entryCache.readEntries(lookups.flatMap(({ key }) => key ?? []));
      return Promise.all(
        lookups.map(({ request, result, key }) => {
          const entry = key && entries.get(key);
          return entry ? createFinalResult(request, result, entry, 'complete') : result;
        }),
      );
    },
  };
}
