import type { LookupResult } from '@flashcard/core/model/lookup';
import type { Dictionaries, DictionaryRequest } from '../dictionaries/types';
import type { ModelEntry } from './modelEntry';

/**
 * The dictionary's result for the word that `entry` explains, which the context can make another lemma
 * ("leave" for "left") or reading (还 huán, not hái). The model only selects among the data's own values.
 */
export async function selectHomograph(
  dictionaries: Pick<Dictionaries, 'lookUp'>,
  request: DictionaryRequest,
  defaultResult: LookupResult,
  entry: ModelEntry,
): Promise<LookupResult> {
  const otherLemma = defaultResult.otherLemmas.find((lemma) => lemma === entry.headword);
  const hasContext = Boolean(request.sentence || request.subject);
  const selectsReading = hasContext && !request.reading && Boolean(entry.phonetic);
  if (defaultResult.missReason || (!otherLemma && !selectsReading)) return defaultResult;

  const { result } = await dictionaries.lookUp({
    ...request,
    sourceLang: defaultResult.sourceLang,
    query: otherLemma ?? request.query,
    reading: selectsReading ? entry.phonetic : request.reading,
  });
  return result;
}
