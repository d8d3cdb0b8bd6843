import { groupBy } from '@flashcard/core/model/arrays';
import { bundledCredits } from '../credits';
import { emptyEntry, type DictionaryEntry, type EntryRequest } from '../dictionary';
import { basicTranslations } from './basicTranslations';
import type { Cedict } from './cedict';
import type { ChineseScript } from './glosses';
import { convertToTraditional } from './segments';
import { POS_MATCH_SCORE, rankTranslationCandidates } from './translationCandidates';

const MAX_WORDS_PER_MEANING = 3;
const MAX_SCORE_GAP = 2;
/** Below this score, a match in a side gloss is as often a figure of speech as a translation. */
const MIN_CONFIDENT_SCORE = 5;

/** Reads CC-CEDICT backwards. Verbs and other words get one meaning each. */
function listReverseMeanings(cedict: Cedict, request: EntryRequest, script: ChineseScript): string[] {
  const candidates = rankTranslationCandidates(cedict, request);
  const [best] = candidates;
  if (!best) return [];
  const selected = candidates.filter(
    ({ score, isVerb }) =>
      score >= best.score - MAX_SCORE_GAP - (isVerb === best.isVerb ? 0 : POS_MATCH_SCORE),
  );
  const groups = [...groupBy(selected, ({ isVerb }) => isVerb)];
  const meanings = groups.map(([isVerb, group]) => {
    const words = group.slice(0, MAX_WORDS_PER_MEANING).map(({ record }) => record[script]);
    return `${isVerb && groups.length > 1 ? 'v. ' : ''}${words.join('；')}`;
  });
  const { englishSense } = request;
  // Where the Chinese may miss the sense, the English definition goes with it.
  const isApproximate =
    !englishSense?.isEverydaySense || (!best.isFirstGloss && best.score < MIN_CONFIDENT_SCORE);
  return englishSense && isApproximate ? [...meanings, englishSense.gloss] : meanings;
}

function listBasicMeanings(
  cedict: Cedict,
  { query, englishSense }: EntryRequest,
  script: ChineseScript,
): string[] | undefined {
  const text = englishSense?.isEverydaySense && basicTranslations.get(query);
  if (!text) return undefined;
  return (script === 'traditional' ? convertToTraditional(cedict, text) : text).split('/');
}

export function findChineseTranslation(
  cedict: Cedict,
  request: EntryRequest,
  script: ChineseScript,
): DictionaryEntry | null {
  const basicMeanings = listBasicMeanings(cedict, request, script);
  const meanings = basicMeanings ?? listReverseMeanings(cedict, request, script);
  if (meanings.length === 0) return null;
  return {
    ...emptyEntry,
    headword: request.query,
    meanings,
    senses: meanings.map((gloss) => ({ pos: '', gloss })),
    credits: [basicMeanings ? bundledCredits.supplement : bundledCredits.cedict],
  };
}
