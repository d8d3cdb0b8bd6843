import type { SenseLabels } from '../dictionary';
import type { RankedSense } from '../types';
import { everydaySenses } from './data/everydaySenses';
import { describeInflection, type Inflection } from './morphology';
import { getProfanityRating } from './profanity';
import { findSenseLabels } from './senseLabels';
import { findSupplementSenses, isFunctionWord } from './supplement';
import { findPointers, type Synset } from './synset';
import type { SenseAddress, WordNet } from './wordnet';

/** High enough that senses which the corpus lacks are not shown beside a promoted one. */
const MIN_EVERYDAY_WEIGHT = 10;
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

/** Among equal counts, sense numbers decide, except that a banana or a cucumber comes before its plant. */
function weighSense({ tagCount, senseNumber }: SenseAddress, { isPlant }: Synset): number {
  return tagCount + 1 - senseNumber / 100 - (isPlant ? 0.015 : 0);
}

export function isExplicit({ labels, gloss }: EnglishSense): boolean {
  return labels.registers.includes('offensive') || EXPLICIT_DEFINITION_PATTERN.test(gloss);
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
    weight: weighSense(address, synset) * (isPerson ? 0.01 : isUntaggedName ? 0.1 : 1),
    labels,
    synset,
    wordNumber: wordIndex + 1,
  };
}

/** An ordinary word loses its offensive and explicit side senses. A profanity keeps them, as a warning. */
function omitUnsuitableSenses(lemma: string, senses: EnglishSense[]): EnglishSense[] {
  if (getProfanityRating(lemma) > 0) return senses;
  const suitableSenses = senses.filter((sense, index) =>
    index === 0 ? !sense.labels.registers.includes('offensive') : !isExplicit(sense),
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

/** Puts the model-written and model-chosen senses of `lemma` before the rest of `senses`. */
function promoteEverydaySenses(lemma: string, senses: EnglishSense[]): EnglishSense[] {
  const supplementSenses = findSupplementSenses(lemma);
  const everydayPhrases = everydaySenses.get(lemma) ?? [];
  if (supplementSenses.length + everydayPhrases.length === 0) return senses;

  const otherSenses = [...senses];
  function takeSense(phrase: string | undefined): EnglishSense | undefined {
    const index = otherSenses.findIndex(({ gloss }) => phrase && gloss.includes(phrase));
    return index === -1 ? undefined : otherSenses.splice(index, 1)[0];
  }
  const weight = Math.max(senses[0]?.weight ?? 0, MIN_EVERYDAY_WEIGHT);
  const promotedSenses = [
    ...supplementSenses.map((sense) => ({
      wordNumber: 0,
      ...takeSense(sense.replacedPhrase),
      ...sense,
      labels: noLabels,
    })),
    ...everydayPhrases.flatMap((phrase) => takeSense(phrase) ?? []),
  ];
  return [...promotedSenses.map((sense) => ({ ...sense, weight })), ...otherSenses];
}

/** Every sense of `lemma`, the everyday one first, with one sense for each of `inflections`. */
export function listSenses(wordnet: WordNet, lemma: string, inflections: Inflection[]): EnglishSense[] {
  // WordNet's entries for function words are other words: helium for "he", Oregon for "or".
  const senses = isFunctionWord(lemma)
    ? []
    : wordnet.findSenses(lemma).map((address) => readSense(wordnet, lemma, address));
  for (const inflection of inflections)
    if (!senses.some(({ gloss }) => gloss.includes(`of \`${inflection.lemma}'`)))
      senses.push(createInflectionSense(wordnet, lemma, inflection));
  senses.sort((a, b) => b.weight - a.weight);
  return omitUnsuitableSenses(lemma, promoteEverydaySenses(lemma, senses));
}
