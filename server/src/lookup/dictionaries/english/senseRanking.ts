import { createContextScorer, hasContext, type SenseText } from '../contextRanking';
import { sortByScore } from '../dictionary';
import type { DictionaryRequest } from '../types';
import { findLemmas, toEnglishKey, type HeadwordMatch } from './headwords';
import type { EnglishSense } from './senses';
import { isFunctionWord } from './supplement';
import { findPointers } from './synset';
import type { WordNet } from './wordnet';

const POS_MATCH_SCORE = 4;
const NOUN_CUE_PATTERN = /^(a|an|the|my|your|his|its|our|their|every|no|of|in|on|at|for|with)$/;
const VERB_CUE_PATTERN =
  /^(to|i|you|he|she|we|they|please|will|would|can|could|should|must|may|might|let's|\w+n't|\w+'ll)$/;

/** The parts of speech that fit the form of `lemma` in `sentence` and the word before it. */
function inferPartsOfSpeech(wordnet: WordNet, lemma: string, sentence: string): string[] {
  const words: string[] = toEnglishKey(sentence).match(/[a-z']+/g) ?? [];
  const index = words.findIndex((word) => findLemmas(wordnet, word).includes(lemma));
  const form = words[index] ?? lemma;
  const previousWord = words[index - 1] ?? '';
  const followsAdjective =
    !isFunctionWord(previousWord) &&
    wordnet.hasLemma(previousWord, 'adjective') &&
    2 * wordnet.countTags(previousWord, 'adjective') >= wordnet.countTags(previousWord);
  if (followsAdjective || NOUN_CUE_PATTERN.test(previousWord)) return ['noun', 'adjective'];
  return VERB_CUE_PATTERN.test(previousWord) || (form !== lemma && /(ed|ing)$/.test(form)) ? ['verb'] : [];
}

function describeSense(
  wordnet: WordNet,
  { gloss, spelling, synset, labels, example }: EnglishSense,
  hasSentence: boolean,
): SenseText {
  if (!synset) return { definition: gloss, subjects: [], related: example };
  // A sentence rarely repeats the words of a definition, so it is compared with more neighbours.
  const neighbors = (
    hasSentence ? (['hypernym', 'similar', 'derivation', 'hyponym'] as const) : (['hypernym'] as const)
  )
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
      (scoreContext?.(describeSense(wordnet, sense, Boolean(request.sentence))) ?? 0)
    );
  });
}
