import { sortByScore, type SenseLabels } from '../dictionary';
import type { RankedSense } from '../types';
import { everydaySenses } from './data/everydaySenses';
import { describeInflection, type Inflection } from './morphology';
import { getProfanityRating } from './profanity';
import { findSenseLabels } from './senseLabels';
import { findSupplementSenses, isFunctionWord } from './supplement';
import { findPointers, type Synset } from './synset';
import type { SenseAddress, WordNet } from './wordnet';

const EXPLICIT_DEFINITION_PATTERN =
  /sexual(ly)? (intercourse|arous|attract|promisc|relation|activit|stimul)|orgasm|genital|penis|prostitut|masturbat|(unattractive|ugly).* woman/;

export interface EnglishSense extends RankedSense {
  /** The headword as this sense capitalises it. */
  spelling: string;
  /** Proportional to how often the headword has this sense. */
  weight: number;
  labels: SenseLabels;
  /** Absent where the sense is not from WordNet. */
  synset?: Synset;
  /** The one-based index of the headword in `synset.words`. */
  wordNumber: number;
  /** Present where the sense is from the supplement. */
  example?: string;
  /** Present where the sense only says that the headword is a form of this lemma. */
  inflectedLemma?: string;
}

const noLabels: SenseLabels = { registers: [], subjects: [], regions: [] };

/** Sense numbers break ties, which are the rule among untagged senses. */
function weighAddress({ tagCount, senseNumber }: SenseAddress): number {
  return tagCount + 1 - senseNumber / 100;
}

function readSense(wordnet: WordNet, lemma: string, address: SenseAddress): EnglishSense {
  const synset = wordnet.readSynset(address);
  const exactIndex = synset.words.indexOf(lemma);
  const wordIndex =
    exactIndex === -1 ? synset.words.findIndex((word) => word.toLowerCase() === lemma) : exactIndex;
  const labels = findSenseLabels(wordnet, synset, wordIndex + 1);
  const isUntaggedName = exactIndex === -1 && address.tagCount === 0;
  // People are the named things whose definitions end in years.
  const isPerson =
    exactIndex === -1 &&
    findPointers(synset, 'instanceOf').length > 0 &&
    /\d\)$|BC\)$/.test(synset.definition);
  return {
    pos: address.pos,
    gloss: synset.definition,
    spelling: synset.words[wordIndex] ?? lemma,
    weight: weighAddress(address) * (isPerson ? 0.01 : isUntaggedName ? 0.1 : 1),
    labels,
    synset,
    wordNumber: wordIndex + 1,
  };
}

/** An ordinary word loses its offensive and explicit side senses. A profanity keeps them, as a warning. */
function omitUnsuitableSenses(lemma: string, senses: EnglishSense[]): EnglishSense[] {
  if (getProfanityRating(lemma) > 0) return senses;
  const suitableSenses = senses.filter(
    ({ labels, gloss }, index) =>
      !labels.registers.includes('offensive') && (index === 0 || !EXPLICIT_DEFINITION_PATTERN.test(gloss)),
  );
  return suitableSenses.length > 0 ? suitableSenses : senses;
}

function createInflectionSense(
  wordnet: WordNet,
  form: string,
  { lemma, pos, weight }: Inflection,
): EnglishSense {
  const lemmaSense = listSenses(wordnet, lemma, []).find((sense) => sense.pos === pos);
  const gloss = `${describeInflection(form, pos)} of ‘${lemma}’${lemmaSense ? `: ${lemmaSense.gloss}` : ''}`;
  return { pos, gloss, spelling: form, weight, labels: noLabels, wordNumber: 0, inflectedLemma: lemma };
}

/** Every sense of `lemma`, the everyday one first, with one sense for each of `inflections`. */
export function listSenses(wordnet: WordNet, lemma: string, inflections: Inflection[]): EnglishSense[] {
  // WordNet's entries for function words are other words: helium for "he", Oregon for "or".
  const addresses = isFunctionWord(lemma) ? [] : wordnet.findSenses(lemma);
  const senses = sortByScore(
    [
      ...addresses.map((address) => readSense(wordnet, lemma, address)),
      ...inflections.map((inflection) => createInflectionSense(wordnet, lemma, inflection)),
    ],
    ({ weight }) => weight,
  );
  const topWeight = Math.max(senses[0]?.weight ?? 0, 2);
  const leadingSenses = [
    ...findSupplementSenses(lemma).map((sense) => ({ ...sense, labels: noLabels, wordNumber: 0 })),
    ...(everydaySenses.get(lemma) ?? []).flatMap(
      (phrase) => senses.find(({ gloss }) => gloss.includes(phrase)) ?? [],
    ),
  ];
  return omitUnsuitableSenses(lemma, [
    ...leadingSenses.map((sense) => ({ ...sense, weight: topWeight })),
    ...senses.filter((sense) => !leadingSenses.includes(sense)),
  ]);
}
