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
  /sexual(ly)? (intercourse|arous|attract|promisc|relation|activit|stimul)|stimulate sexually|orgasm|\bgenital|penis|prostitut|masturbat|(unattractive|ugly).* woman/;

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
  /** Whether the supplement or `everydaySenses` put this sense first. */
  isPromoted?: boolean;
  isModelWritten?: boolean;
  example?: string;
  /** Present where the sense only says that the headword is a form of this lemma. */
  inflectedLemma?: string;
}

export const noLabels: SenseLabels = { registers: [], subjects: [], regions: [] };

/** Sense numbers break ties, but a specialists' sense follows general ones, and a plant follows its fruit. */
function weighSense(
  { tagCount, senseNumber }: SenseAddress,
  { category }: Synset,
  { subjects }: SenseLabels,
): number {
  const position = senseNumber + (category === 'plant' ? 1.5 : 0) + (subjects.length > 0 ? 1.5 : 0);
  return tagCount + 1 - position / 100;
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
  const isPerson =
    synset.category === 'person' && findPointers(synset, 'instanceOf').length > 0 && isUntaggedName;
  return {
    pos: address.pos,
    gloss: synset.definition,
    spelling: synset.words[wordIndex] ?? lemma,
    weight: weighSense(address, synset, labels) * (isPerson ? 0.01 : isUntaggedName ? 0.1 : 1),
    labels,
    synset,
    wordNumber: wordIndex + 1,
  };
}

function readSenses(wordnet: WordNet, lemma: string): EnglishSense[] {
  return wordnet.findSenses(lemma).map((address) => readSense(wordnet, lemma, address));
}

/** Drops explicit and insulting side senses. A possible profanity keeps those labelled offensive, as a warning. */
function omitUnsuitableSenses(lemma: string, senses: EnglishSense[]): EnglishSense[] {
  // WordNet seldom labels the names of animals and foods that insult people, such as "cow".
  const namesAnimalOrFood = ['animal', 'food'].includes(senses[0]?.synset?.category ?? '');
  const suitableSenses = senses.filter((sense, index) => {
    if (sense.labels.registers.includes('offensive')) return getProfanityRating(lemma) > 0;
    const isInsult =
      namesAnimalOrFood &&
      sense.synset?.category === 'person' &&
      sense.spelling === lemma &&
      sense.weight < 1;
    return index === 0 || !(isInsult || isExplicit(sense));
  });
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
      isModelWritten: true,
      labels: noLabels,
    })),
    ...everydayPhrases.flatMap((phrase) => takeSense(phrase) ?? []),
  ];
  return [...promotedSenses.map((sense) => ({ ...sense, weight, isPromoted: true })), ...otherSenses];
}

/** Every sense of `lemma`, the everyday one first, with one sense for each of `inflections`. */
export function listSenses(wordnet: WordNet, lemma: string, inflections: Inflection[]): EnglishSense[] {
  // WordNet's entries for function words are other words: helium for "he", Oregon for "or".
  const senses = isFunctionWord(lemma) ? [] : readSenses(wordnet, lemma);
  for (const inflection of inflections)
    if (!senses.some(({ gloss }) => gloss.includes(`of \`${inflection.lemma}'`)))
      senses.push(createInflectionSense(wordnet, lemma, inflection));
  senses.sort((a, b) => b.weight - a.weight);
  return omitUnsuitableSenses(lemma, promoteEverydaySenses(lemma, senses));
}

/** The senses of an abbreviation that is spelled like a function word, such as "US" or "IT". */
export function listAbbreviationSenses(wordnet: WordNet, lemma: string, query: string): EnglishSense[] {
  if (!isFunctionWord(lemma) || !/^[A-Z]{2,}$/.test(query)) return [];
  return readSenses(wordnet, lemma).filter(({ spelling }) => spelling === query);
}
