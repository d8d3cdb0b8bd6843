import { createHash } from 'node:crypto';
import type { LookupRequest } from '@flashcard/core/model/lookup';
import { PROMPT_VERSION } from '../entry/entryPrompt';
import type { ModelEntry } from '../entry/modelEntry';

/** Complete, valid model entries, shared by all learners. */
export interface EntryCache {
  readEntries(keys: string[]): Promise<Map<string, ModelEntry>>;
  /** Keeps the existing entry if `key` has one. */
  writeEntry(key: string, entry: ModelEntry): Promise<void>;
}

/** Covers every learner-supplied value of the prompt except `sentence`, which bypasses the cache. */
export function createCacheKey(modelName: string, request: LookupRequest): string {
  const { query, sourceLang, targetLang, subject, reading } = request;
  const parts = [query, sourceLang, targetLang, subject, reading, modelName, PROMPT_VERSION];
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
