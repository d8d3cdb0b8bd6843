import { groupBy } from '@flashcard/core/model/arrays';
import { bundledCredits } from '../credits';
import { emptyEntry, type DictionaryEntry, type EntryRequest } from '../dictionary';
import type { Cedict } from './cedict';
import type { ChineseScript } from './glosses';
import { POS_MATCH_SCORE, rankTranslationCandidates } from './translationCandidates';

const MAX_WORDS_PER_MEANING = 3;
const MAX_SCORE_GAP = 2;
/** Below this score, a match in a side gloss is as often a figure of speech as a translation. */
const MIN_CONFIDENT_SCORE = 5;

/** Reads CC-CEDICT backwards. Verbs and other words get one meaning each. */
export function findChineseTranslation(
  cedict: Cedict,
  request: EntryRequest,
  script: ChineseScript,
): DictionaryEntry | null {
  const candidates = rankTranslationCandidates(cedict, request);
  const [best] = candidates;
  if (!best) return null;
  const selected = candidates.filter(
    ({ score, isVerb }) =>
      score >= best.score - MAX_SCORE_GAP - (isVerb === best.isVerb ? 0 : POS_MATCH_SCORE),
  );
  const groups = [...groupBy(selected, ({ isVerb }) => isVerb)];
  const meanings = groups.map(([isVerb, group]) => {
    const words = group.slice(0, MAX_WORDS_PER_MEANING).map(({ record }) => record[script]);
    return `${isVerb && groups.length > 1 ? 'v. ' : ''}${words.join('；')}`;
  });
  const isApproximate = Boolean(request.sentence) || (!best.isFirstGloss && best.score < MIN_CONFIDENT_SCORE);
  if (isApproximate && request.englishSense) meanings.push(request.englishSense.gloss);
  return {
    ...emptyEntry,
    headword: request.query,
    meanings,
    senses: meanings.map((gloss) => ({ pos: '', gloss })),
    credits: [bundledCredits.cedict],
  };
}
