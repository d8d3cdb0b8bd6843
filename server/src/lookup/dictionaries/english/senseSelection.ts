import { createContextScorer, hasContext, type SenseText } from '../contextRanking';
import { MAX_MEANING_COUNT, sortByScore } from '../dictionary';
import type { DictionaryRequest } from '../types';
import { findLemmas, toEnglishKey, type HeadwordMatch } from './headwords';
import type { EnglishSense } from './senses';
import { findPointers } from './synset';
import type { WordNet } from './wordnet';

/** A further sense is shown if its weight is at least this share of the commonest sense's. */
const MIN_WEIGHT_SHARE = 0.11;
/** The lower share that suffices for the first sense of another part of speech. */
const MIN_POS_WEIGHT_SHARE = 0.04;
/** The weight of a sense that the corpus has at least once. */
const ATTESTED_WEIGHT = 1.5;
const POS_MATCH_SCORE = 4;
const NOUN_CUE_PATTERN = /^(a|an|the|my|your|his|its|our|their|every|no|of|in|on|at|for|with)$/;
const VERB_CUE_PATTERN =
  /^(to|i|you|he|she|we|they|please|will|would|can|could|should|must|may|might|let's|\w+n't|\w+'ll)$/;

/** The parts of speech that fit the word before `lemma` in `sentence`. */
function inferPartsOfSpeech(wordnet: WordNet, lemma: string, sentence: string): string[] {
  const words: string[] = toEnglishKey(sentence).match(/[a-z']+/g) ?? [];
  const previousWord = words[words.findIndex((word) => findLemmas(wordnet, word).includes(lemma)) - 1] ?? '';
  if (NOUN_CUE_PATTERN.test(previousWord)) return ['noun', 'adjective'];
  return VERB_CUE_PATTERN.test(previousWord) ? ['verb'] : [];
}

function describeSense(
  wordnet: WordNet,
  { gloss, spelling, synset, labels, example }: EnglishSense,
): SenseText {
  if (!synset) return { definition: gloss, subjects: [], related: example };
  const neighbors = (['hypernym', 'similar', 'derivation', 'hyponym'] as const)
    .flatMap((relation) => findPointers(synset, relation).slice(0, 3))
    .map((pointer) => wordnet.readSynset(pointer));
  return {
    definition: [gloss, synset.definition, ...synset.words.filter((word) => word !== spelling)].join(' '),
    subjects: [...labels.subjects, /^\(([^)]*)\)/.exec(gloss)?.[1] ?? ''],
    related: [
      synset.exampleText,
      ...labels.subjects,
      ...neighbors.flatMap(({ words, definition }) => [...words, definition]),
    ].join(' '),
  };
}

/** Reorders `senses` by the form of the query and the context of the request. */
export function rankSenses(
  wordnet: WordNet,
  senses: EnglishSense[],
  match: HeadwordMatch,
  request: DictionaryRequest,
): EnglishSense[] {
  if (senses.length < 2) return senses;
  const scoreContext = hasContext(request) ? createContextScorer(request) : undefined;
  const sentencePos = request.sentence ? inferPartsOfSpeech(wordnet, match.lemma, request.sentence) : [];
  const expectedPos: (string | undefined)[] = sentencePos.length > 0 ? sentencePos : [match.pos];
  return sortByScore(senses, (sense) => {
    // Keyboards capitalise the first letter unasked, so only further capitals are strong evidence.
    const isCaseMatch = sense.spelling !== match.lemma && sense.spelling === request.query;
    const caseScore = /.[A-Z]/.test(sense.spelling) ? 10 : 2.5;
    return (
      Math.log(sense.weight) +
      (isCaseMatch ? caseScore : 0) +
      (expectedPos.includes(sense.pos) ? POS_MATCH_SCORE : 0) +
      (scoreContext?.(describeSense(wordnet, sense)) ?? 0)
    );
  });
}

function isDerivedFrom(sense: EnglishSense, { synset, wordNumber }: EnglishSense): boolean {
  return (
    synset !== undefined &&
    findPointers(synset, 'derivation', wordNumber).some(({ offset }) => offset === sense.synset?.offset)
  );
}

/** The few senses worth learning, in the order of `rankedSenses`. */
export function selectSenses(rankedSenses: EnglishSense[], query: string): EnglishSense[] {
  const [firstSense, ...otherSenses] = rankedSenses;
  if (!firstSense) return [];
  const topWeight = Math.max(...rankedSenses.map(({ weight }) => weight));
  const isCommon = (sense: EnglishSense) =>
    sense.spelling === firstSense.spelling &&
    sense.weight >= topWeight * MIN_WEIGHT_SHARE &&
    (sense.pos === firstSense.pos ||
      sense.weight > ATTESTED_WEIGHT ||
      topWeight < ATTESTED_WEIGHT ||
      isDerivedFrom(sense, firstSense));
  const isFirstOfPos = (sense: EnglishSense) => sense === rankedSenses.find(({ pos }) => pos === sense.pos);
  const candidates = new Set([
    firstSense,
    rankedSenses.find(({ labels }) => labels.registers.includes('offensive')),
    rankedSenses.find(({ spelling, weight }) => spelling === query && weight >= topWeight / 100),
    ...otherSenses.filter((sense) => sense.inflectedLemma).slice(0, 1),
    ...otherSenses.filter((sense) => sense.weight === topWeight),
    ...otherSenses.filter(
      (sense) => isFirstOfPos(sense) && sense.weight > 2 * ATTESTED_WEIGHT + topWeight * MIN_POS_WEIGHT_SHARE,
    ),
    ...otherSenses.filter(isCommon),
  ]);
  const selectedSenses = [...candidates].filter(Boolean).slice(0, MAX_MEANING_COUNT);
  return rankedSenses.filter((sense) => selectedSenses.includes(sense));
}
