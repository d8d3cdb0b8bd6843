import type { EnglishVerbsIrregular } from 'english-verbs-irregular';
import { createLazyLoader, readPackageJson } from '../loading';
import type { RecordIndex } from '../recordIndex';
import { loadCmudict, type Pronunciation } from './cmudict';
import { loadFrequencies, type Frequencies } from './frequency';
import { findLemmas } from './headwords';
import { loadWordNet, type WordNet } from './wordnet';

export interface EnglishData {
  wordnet: WordNet;
  frequencies: Frequencies;
  pronunciations: RecordIndex<Pronunciation>;
  /** Pairs of past tense and past participle, by infinitive. */
  irregularVerbs: Map<string, string[][]>;
}

export const loadEnglishData = createLazyLoader(async (): Promise<EnglishData> => {
  const wordnet = await loadWordNet();
  const frequencies = await loadFrequencies((form) => findLemmas(wordnet, form)[0]);
  const pronunciations = await loadCmudict();
  const verbs = await readPackageJson<EnglishVerbsIrregular>('english-verbs-irregular/dist/verbs.json');
  return { wordnet, frequencies, pronunciations, irregularVerbs: new Map(Object.entries(verbs)) };
});
