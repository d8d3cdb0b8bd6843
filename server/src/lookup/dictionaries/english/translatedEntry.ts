import { MAX_MEANING_COUNT, type Dictionary, type DictionaryEntry } from '../dictionary';
import type { DictionaryRequest } from '../types';
import type { EnglishEntry } from './englishEntry';

/** `entry` with its meanings from a bilingual dictionary, or null if that lacks the word. */
export async function translateEntry(
  entry: EnglishEntry,
  dictionary: Dictionary,
  request: DictionaryRequest,
): Promise<DictionaryEntry | null> {
  const translations: DictionaryEntry[] = [];
  for (const translationQuery of entry.translationQueries) {
    const isHeadword = translationQuery.query === entry.headword;
    let translation = await dictionary.findEntry({ ...request, ...translationQuery });
    for (const query of isHeadword ? entry.usageFacts.variants : [])
      translation ??= await dictionary.findEntry({ ...request, ...translationQuery, query });
    const label = isHeadword ? '' : `(${translationQuery.query}) `;
    if (translation)
      translations.push({ ...translation, meanings: translation.meanings.map((meaning) => label + meaning) });
  }
  const [translation, ...otherTranslations] = translations;
  if (!translation) return null;
  const otherMeanings = otherTranslations.flatMap(({ meanings }) => meanings.slice(0, 1));
  return {
    ...entry,
    meanings: [...translation.meanings.slice(0, MAX_MEANING_COUNT), ...otherMeanings],
    examples: translation.examples.length > 0 ? translation.examples : entry.examples,
    credits: [...new Set([...translation.credits, ...entry.credits])],
  };
}
