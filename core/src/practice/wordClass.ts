export type WordClass = 'noun' | 'verb' | 'adjective' | 'adverb';

// Labels come from dictionaries, the model and imported files, so they are free text.
const labelPatterns: [WordClass, RegExp][] = [
  ['noun', /\b(noun|n|nf|nm)\b|^名[詞词]?$|^명사$/i],
  ['verb', /\b(verb|v|vt|vi|v[15]\w*)\b|^[自他]?[動动][詞词]?$|^동사$/i],
  ['adjective', /\b(adjective|adj)\b|^a\.?$|^形(容動?[詞词])?$|^형용사$/i],
  ['adverb', /\b(adverb|adv)\b|^副[詞词]?$|^부사$/i],
];

/** Empty when no label is recognised. */
export function getWordClasses(posLabels: readonly string[]): WordClass[] {
  return labelPatterns
    .filter(([, pattern]) => posLabels.some((label) => pattern.test(label)))
    .map(([wordClass]) => wordClass);
}
