import type { EnglishVerbsIrregular } from 'english-verbs-irregular';
import { createLazyLoader, readPackageJson } from '../loading';
import { loadFrequencies, type Frequencies } from './frequency';
import { findLemmas } from './headwords';
import { loadWordNet, type WordNet } from './wordnet';

export interface EnglishData {
  wordnet: WordNet;
  frequencies: Frequencies;
  /** The second variant of "read" has the key "read(2)". */
  arpabetByWord: Record<string, string>;
  /** Pairs of past tense and past participle, by infinitive. */
  irregularVerbs: Map<string, string[][]>;
}

export const loadEnglishData = createLazyLoader(async (): Promise<EnglishData> => {
  const wordnet = await loadWordNet();
  const frequencies = await loadFrequencies((form) => findLemmas(wordnet, form)[0]);
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const verbs = await readPackageJson<EnglishVerbsIrregular>('english-verbs-irregular/dist/verbs.json');
  return { wordnet, frequencies, arpabetByWord: dictionary, irregularVerbs: new Map(Object.entries(verbs)) };
});
