import { limits } from '@flashcard/core/model/limits';
import type { Entry, LookupResult, ModelStatus } from '@flashcard/core/model/lookup';
import { toTermKey } from '@flashcard/core/model/text';
import type { ModelEntry } from './modelEntry';

/** The dictionary keeps its facts, the model's prose replaces the dictionary's, and word lists are joined. */
export function mergeEntry(
  dictionaryResult: LookupResult,
  entry: ModelEntry,
  modelStatus: ModelStatus,
): LookupResult {
  const result = { ...dictionaryResult, origins: { ...dictionaryResult.origins }, modelStatus };
  if (!entry.meanings?.length) {
    const isUnknownToModel = entry.meanings !== undefined && result.missReason !== null;
    return isUnknownToModel ? { ...result, missReason: 'unknownWord' } : result;
  }

  function setModelField<Field extends keyof Entry>(field: Field, value: Entry[Field] | undefined): void {
    if (!value?.length) return;
    Object.assign(result, { [field]: value });
    result.origins[field] = 'model';
  }

  if (dictionaryResult.missReason && !dictionaryResult.phonetic) setModelField('headword', entry.headword);
  for (const field of ['phonetic', 'pos', 'grammar'] as const) {
    if (dictionaryResult[field].length === 0) setModelField(field, entry[field]);
  }
  for (const field of ['meanings', 'nuance', 'examples'] as const) setModelField(field, entry[field]);
  for (const field of ['synonyms', 'antonyms'] as const) {
    const knownKeys = new Set([result.headword, ...result.synonyms, ...result.antonyms].map(toTermKey));
    const newWords = entry[field]?.filter((word) => !knownKeys.has(toTermKey(word))) ?? [];
    if (newWords.length === 0) continue;
    setModelField(field, [...result[field], ...newWords].slice(0, limits.relatedWordCount));
  }
  if (entry.sourceLang) result.sourceLang = entry.sourceLang;
  return { ...result, meaningLang: null, missReason: null, suggestions: [] };
}
