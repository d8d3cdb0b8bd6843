import type { EnglishLexicon } from '../types';
import { loadEnglishData } from './englishData';
import { findLemmas, isHeadword, isPhrasalVerb, toEnglishKey } from './headwords';
import { isFunctionWord } from './supplement';

export async function loadEnglishLexicon(): Promise<EnglishLexicon> {
  const { wordnet, frequencies } = await loadEnglishData();
  return {
    findLemmas: (form) => findLemmas(wordnet, toEnglishKey(form)),
    hasHeadword: (term) => isHeadword(wordnet, toEnglishKey(term)),
    getFrequencyRank(term) {
      const key = toEnglishKey(term);
      return (
        frequencies.lemmaRanks.get(key) ??
        frequencies.lemmaRanks.get(findLemmas(wordnet, key)[0] ?? '') ??
        null
      );
    },
    isPhrasalVerb: (term) => isPhrasalVerb(wordnet, toEnglishKey(term)),
    isFunctionWord: (term) => isFunctionWord(toEnglishKey(term)),
  };
}
