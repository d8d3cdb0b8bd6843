import type { LookupResult } from '@flashcard/core/model/lookup';
import type { ProposedWord } from '@flashcard/core/model/wordlist';
import type { LookupService } from '../../lookup/lookupService';
import type { ListedWord, Wordlist } from './wordlist';

/** The list's meaning replaces the dictionary's in the same language, and joins those in the learner's. */
function selectMeanings(list: Wordlist, meaning: string, entry: LookupResult, targetLang: string) {
  const isTranslated = entry.meanings.length > 0 && entry.meaningLang === null;
  if (list.meaningLang === targetLang) return { meanings: [meaning], meaningLang: null, keepsMeaning: true };
  if (!isTranslated) return { meanings: [meaning], meaningLang: list.meaningLang };
  // A bilingual dictionary, unlike the model, does not know the subject.
  const isListSenseFirst = list.summary.category === 'professional' && entry.origins.meanings !== 'model';
  return { meanings: isListSenseFirst ? [meaning, ...entry.meanings] : [...entry.meanings, meaning] };
}

function mergeListedWord(
  list: Wordlist,
  word: ListedWord,
  entry: LookupResult,
  targetLang: string,
): ProposedWord {
  const { name, source, license, origin } = list.summary;
  const textOrigin = origin === 'modelWritten' ? 'model' : 'dictionary';
  // The model's examples have translations, which the list's lacks.
  const usesListExample = word.example !== '' && entry.origins.examples !== 'model';
  return {
    ...entry,
    ...(word.meaning && { ...selectMeanings(list, word.meaning, entry, targetLang), missReason: null }),
    headword: word.term,
    reading: word.reading || undefined,
    phonetic: word.reading || entry.phonetic,
    examples: usesListExample ? [{ src: word.example, tgt: '' }] : entry.examples,
    origins: {
      ...entry.origins,
      ...(word.meaning && { meanings: entry.origins.meanings === 'model' ? 'model' : textOrigin }),
      ...(usesListExample && { examples: textOrigin }),
    },
    credits: [...entry.credits, { name: `${name} (${source})`, license, url: '' }],
  };
}

/** One entry per word, in the list's order, from the dictionaries and the shared cache. Uses no quota. */
export async function fillWordlist(
  lookups: LookupService,
  list: Wordlist,
  targetLang: string,
): Promise<ProposedWord[]> {
  const { language: sourceLang, subject } = list.summary;
  const options = { sourceLang, targetLang, subject, skipsSuggestions: true };
  const entries = await lookups.lookUpCached(
    list.words.map(({ term, reading, meaning }) => ({
      ...options,
      query: term,
      reading,
      glossHint: list.meaningLang === 'en' ? meaning : '',
    })),
  );
  return list.words.flatMap((word, index) => {
    const entry = entries[index];
    return entry ? [mergeListedWord(list, word, entry, targetLang)] : [];
  });
}
