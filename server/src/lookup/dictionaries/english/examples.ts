import { listDistinct, MAX_EXAMPLE_COUNT, sortByScore } from '../dictionary';
import { findBaseForm } from './morphology';
import { containsProfanity } from './profanity';
import { isExplicit, type EnglishSense } from './senses';
import { formatPunctuation, listExamples, type WordNetPos } from './synset';
import type { WordNet } from './wordnet';

/** Examples of other entries are borrowed only if one sense has this share of the word's uses. */
const MIN_DOMINANT_SHARE = 0.8;
const MAX_EXAMPLE_LENGTH = 120;

/** Each word of a phrase may be inflected or apart from the others: "gave it up" uses "give up". */
function usesLemma(wordnet: WordNet, example: string, lemma: string, pos: WordNetPos): boolean {
  const forms = example.toLowerCase().split(/[^a-z0-9]+/);
  const hasInflectionOf = (word: string) =>
    pos !== 'adverb' &&
    forms.some((form) => form[0] === word[0] && findBaseForm(wordnet, form, pos) === word);
  return lemma
    .replace(/ one(?:'s|self)/, '')
    .split(/[^a-z0-9]+/)
    .every((word) => forms.includes(word) || hasInflectionOf(word));
}

function selectExamples(wordnet: WordNet, sense: EnglishSense, candidates: string[]): string[] {
  const { synset, spelling } = sense;
  if (!synset || candidates.length === 0 || isExplicit(sense)) return [];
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

function hasDominantSense(wordnet: WordNet, { spelling, synset }: EnglishSense): boolean {
  const addresses = wordnet.findSenses(spelling);
  const address = addresses.find(({ offset }) => offset === synset?.offset);
  // Each sense gets half a tag, so that untagged senses count too.
  return (
    address !== undefined &&
    address.tagCount + 0.5 >= MIN_DOMINANT_SHARE * (wordnet.countTags(spelling) + addresses.length / 2)
  );
}

function findSenseExamples(wordnet: WordNet, sense: EnglishSense, isOnlySense: boolean): string[] {
  const examples = listDistinct([
    sense.example,
    ...selectExamples(wordnet, sense, listExamples(sense.synset?.exampleText ?? '')),
  ]);
  if (examples.length > 1 || !isOnlySense || !hasDominantSense(wordnet, sense)) return examples;
  return listDistinct([...examples, ...selectExamples(wordnet, sense, wordnet.findExamples(sense.spelling))]);
}

/** Examples that contain the headword: one for each sense before a second for any. */
export function collectExamples(wordnet: WordNet, senses: EnglishSense[]): string[] {
  const examples = senses.flatMap((sense) =>
    findSenseExamples(wordnet, sense, senses.length === 1).map((text, index) => ({ text, index })),
  );
  const selected = sortByScore(examples, ({ index }) => -index).slice(0, MAX_EXAMPLE_COUNT);
  return listDistinct(examples.filter((example) => selected.includes(example)).map(({ text }) => text));
}
