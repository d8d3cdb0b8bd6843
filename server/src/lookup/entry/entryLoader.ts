import { createCacheKey, type EntryCache } from '../cache/entryCache';
import type { LanguageModel } from '../model/languageModel';
import { createCallJoiner } from './callJoiner';
import { generateEntry, type EntryOutcome, type EntryTask } from './generateEntry';

/** Loads an entry from the cache, an identical call in flight, or a new call. The loader never rejects. */
export function createEntryLoader(model: LanguageModel, cache: EntryCache) {
  async function readThroughCache(key: string, task: EntryTask): Promise<EntryOutcome> {
    const cachedEntry = (await cache.readEntries([key])).get(key);
    if (cachedEntry) return { status: 'complete', entry: cachedEntry };
    const outcome = await generateEntry(model, task);
    if (outcome.status === 'complete' && outcome.entry.meanings?.length) {
      await cache.writeEntry(key, outcome.entry).catch(task.call.logError);
    }
    return outcome;
  }

  const joinCall = createCallJoiner({ runTask: readThroughCache, prioritizeCall: model.prioritizeCall });

  return async function loadEntry(task: EntryTask): Promise<EntryOutcome> {
    try {
      // A reply can quote the learner's sentence, so nobody else may receive it.
      if (task.request.sentence) return await generateEntry(model, task);
      return await joinCall(createCacheKey(model.name, task.request), task);
    } catch (error) {
      if (!task.call.signal.aborted) task.call.logError(error);
      return { status: 'unavailable', entry: {} };
    }
  };
}
