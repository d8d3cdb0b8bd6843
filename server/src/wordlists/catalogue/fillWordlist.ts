import { setImmediate } from 'node:timers/promises';
import { splitIntoChunks } from '@flashcard/core/model/arrays';
import type { LookupResult } from '@flashcard/core/model/lookup';
import type { ProposedWord } from '@flashcard/core/model/wordlist';
import type { LookupService } from '../../lookup/lookupService';
import type { ListedWord, Wordlist } from './wordlist';

const WORDS_PER_BATCH = 200;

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
  const { name, source, license } = list.summary;
  return {
    ...entry,
    ...(word.meaning && { ...selectMeanings(list, word.meaning, entry, targetLang), missReason: null }),
    headword: word.term,
    reading: word.reading || undefined,
    phonetic: entry.phonetic || word.reading,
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
  const filledWords: ProposedWord[] = [];
  for (const words of splitIntoChunks(list.words, WORDS_PER_BATCH)) {
    const entries = await lookups.lookUpCached(
      words.map(({ term, reading, meaning }) => ({
        query: term,
        sourceLang,
        targetLang,
        subject,
        reading,
        glossHint: meaning,
      })),
    );
    for (const [index, word] of words.entries()) {
      const entry = entries[index];
      if (entry) filledWords.push(mergeListedWord(list, word, entry, targetLang));
    }
    await setImmediate();
  }
  return filledWords;
}
