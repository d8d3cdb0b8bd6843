export interface Token {
  /** The dictionary form, as far as the analyzer can tell. */
  lemma: string;
  reading?: string;
  /** `ambiguous` is a capitalised word in a position where any word would be capitalised. */
  kind: 'word' | 'name' | 'ambiguous';
}

export interface Analyzer {
  /** False if `Token.lemma` may be an inflected form. */
  findsLemmas: boolean;
  /** Omits numbers and punctuation. */
  tokenize(sentence: string): Token[];
  /** 1 for the commonest word; `Infinity` for a word that is too rare to be ranked. */
  getFrequencyRank(lemma: string): number;
}
