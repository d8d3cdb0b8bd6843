import { sortByScore, type Dictionary, type DictionaryEntry } from './dictionary';
import { loadEnglishData } from './english/englishData';
import { findEnglishEntry } from './english/englishEntry';
import { translateEntry } from './english/translatedEntry';
import type { DictionaryRequest } from './types';

interface FoundEntry {
  entry: DictionaryEntry;
  meaningLang: string;
}

async function findFirstEntry(
  dictionaries: Dictionary[],
  find: (dictionary: Dictionary) => Promise<DictionaryEntry | null>,
): Promise<FoundEntry | null> {
  for (const dictionary of dictionaries) {
    const entry = await find(dictionary);
    if (entry) return { entry, meaningLang: dictionary.meaningLang };
  }
  return null;
}

/**
 * Prefers meanings in the target language. Both tags of `request` are from the language table.
 * An English word always gets its other fields from WordNet.
 */
export async function findEntry(
  dictionaries: Dictionary[],
  request: DictionaryRequest,
): Promise<FoundEntry | null> {
  const { sourceLang, targetLang } = request;
  const candidates = sortByScore(
    dictionaries.filter((dictionary) => dictionary.sourceLang === sourceLang),
    ({ meaningLang }) => Number(meaningLang === targetLang),
  );
  const englishEntry = sourceLang === 'en' ? findEnglishEntry(await loadEnglishData(), request) : null;
  if (!englishEntry) return findFirstEntry(candidates, (dictionary) => dictionary.findEntry(request));
  const translated = await findFirstEntry(candidates, (dictionary) =>
    translateEntry(englishEntry, dictionary, request),
  );
  return translated ?? { entry: englishEntry, meaningLang: 'en' };
}
