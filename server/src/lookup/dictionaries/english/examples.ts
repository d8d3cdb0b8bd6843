import { listDistinct, MAX_EXAMPLE_COUNT, sortByScore } from '../dictionary';
import { findBaseForm } from './morphology';
import { containsProfanity } from './profanity';
import type { EnglishSense } from './senses';
import { formatPunctuation, listExamples, type WordNetPos } from './synset';
import type { WordNet } from './wordnet';

/** Examples of other entries are borrowed only if one sense has this share of the word's uses. */
const MIN_DOMINANT_SHARE = 0.8;
const MAX_EXAMPLE_LENGTH = 120;

function usesLemma(wordnet: WordNet, example: string, lemma: string, pos: WordNetPos): boolean {
  const exampleWords = example.toLowerCase().split(/[^a-z0-9]+/);
  const isFormOf = (form: string, word: string) =>
    form === word ||
    (pos !== 'adverb' &&
      (form[0] === word[0] || form === 'went') &&
      findBaseForm(wordnet, form, pos) === word);
  return lemma
    .replace(/ one(?:'s|self)/, '')
    .split(/[^a-z0-9]+/)
    .every((word) => exampleWords.some((form) => isFormOf(form, word)));
}

function selectExamples(
  wordnet: WordNet,
  { synset, spelling, labels }: EnglishSense,
  candidates: string[],
): string[] {
  if (!synset || labels.registers.includes('offensive')) return [];
  const lemma = spelling.toLowerCase();
  const examples: string[] = [];
  for (const example of candidates) {
    if (examples.length === MAX_EXAMPLE_COUNT) break;
    const isReadable =
      example.length <= MAX_EXAMPLE_LENGTH && example.length > lemma.length + 2 && /^[\w`]/.test(example);
    if (isReadable && usesLemma(wordnet, example, lemma, synset.pos) && !containsProfanity(example, lemma))
      examples.push(formatPunctuation(example));
  }
  return examples;
}

function borrowExamples(wordnet: WordNet, sense: EnglishSense): string[] {
  const addresses = wordnet.findSenses(sense.spelling);
  const tagCount = addresses.find(({ offset }) => offset === sense.synset?.offset)?.tagCount ?? 0;
  const share = (tagCount + 0.5) / (wordnet.countTags(sense.spelling) + addresses.length / 2);
  if (addresses.length === 0 || share < MIN_DOMINANT_SHARE) return [];
  return selectExamples(wordnet, sense, wordnet.findExamples(sense.spelling));
}

/** Examples that contain the headword: one for each sense before a second for any. */
export function collectExamples(wordnet: WordNet, senses: EnglishSense[]): string[] {
  const examples = senses.flatMap((sense, senseIndex) => {
    const texts = [
      sense.example ?? [],
      selectExamples(wordnet, sense, listExamples(sense.synset?.exampleText ?? '')),
    ].flat();
    if (senseIndex === 0 && texts.length < 2) texts.push(...borrowExamples(wordnet, sense));
    return listDistinct(texts).map((text, index) => ({ text, index }));
  });
  const selected = sortByScore(examples, ({ index }) => -index).slice(0, MAX_EXAMPLE_COUNT);
  return listDistinct(examples.filter((example) => selected.includes(example)).map(({ text }) => text));
}
