import { MAX_MEANING_COUNT } from '../dictionary';
import type { EnglishSense } from './senses';
import { findPointers } from './synset';

/** A further sense is shown if its weight is at least this share of the commonest sense's. */
const MIN_WEIGHT_SHARE = 0.15;
/** The lower share that suffices for the first sense of another part of speech. */
const MIN_POS_WEIGHT_SHARE = 0.04;
/** Above this weight, the corpus has the sense at least once. */
const ATTESTED_WEIGHT = 1.5;
/** Below this weight, the corpus has too few uses to tell a common sense from a rare one. */
const RELIABLE_WEIGHT = 3;

function isDerivedFrom(sense: EnglishSense, { synset, wordNumber }: EnglishSense): boolean {
  return (
    synset !== undefined &&
    findPointers(synset, 'derivation', wordNumber).some(({ offset }) => offset === sense.synset?.offset)
  );
}

/** The senses that the corpus shows to be common, led by the first of each part of speech. */
function listCommonSenses(
  senses: EnglishSense[],
  firstSense: EnglishSense,
  topWeight: number,
): EnglishSense[] {
  const leadsCommonPos = (sense: EnglishSense) =>
    sense.weight > RELIABLE_WEIGHT + topWeight * MIN_POS_WEIGHT_SHARE &&
    sense === senses.find(({ pos }) => pos === sense.pos);
  const hasLikelyPos = (sense: EnglishSense) =>
    sense.pos === firstSense.pos ||
    sense.weight > ATTESTED_WEIGHT ||
    topWeight < ATTESTED_WEIGHT ||
    isDerivedFrom(sense, firstSense);
  const isCommon = (sense: EnglishSense) =>
    sense.weight >= topWeight * MIN_WEIGHT_SHARE &&
    sense.spelling === firstSense.spelling &&
    sense.synset?.category !== 'plant' &&
    (sense.weight > ATTESTED_WEIGHT || sense.labels.subjects.length + sense.labels.registers.length === 0) &&
    hasLikelyPos(sense);
  return [...senses.filter(leadsCommonPos), ...senses.filter(isCommon)];
}

/** The few senses worth learning, in the order of `rankedSenses`. */
export function selectSenses(rankedSenses: EnglishSense[], query: string): EnglishSense[] {
  const [firstSense] = rankedSenses;
  if (!firstSense) return [];
  const topWeight = Math.max(...rankedSenses.map(({ weight }) => weight));
  const promotedSenses = rankedSenses.filter(({ isPromoted }) => isPromoted);
  const selectedSenses = new Set([
    firstSense,
    ...promotedSenses,
    rankedSenses.find(({ labels }) => labels.registers.includes('offensive')) ?? firstSense,
    rankedSenses.find(({ spelling, weight }) => spelling === query && weight >= topWeight / 100) ??
      firstSense,
    rankedSenses.find(({ inflectedLemma }) => inflectedLemma) ?? firstSense,
  ]);
  const targetCount = promotedSenses.length > 0 ? 2 : topWeight < RELIABLE_WEIGHT ? 3 : MAX_MEANING_COUNT;
  for (const sense of listCommonSenses(rankedSenses, firstSense, topWeight))
    if (selectedSenses.size < targetCount) selectedSenses.add(sense);
  return rankedSenses.filter((sense) => selectedSenses.has(sense));
}
