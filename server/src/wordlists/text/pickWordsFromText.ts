import { extractSubtitleText } from '@flashcard/core/formats/subtitles';
import { limits } from '@flashcard/core/model/limits';
import type { LookupResult } from '@flashcard/core/model/lookup';
import { toTermKey } from '@flashcard/core/model/text';
import type { ProposedWord, TextRequest } from '@flashcard/core/model/wordlist';
import type { Dictionaries, DictionaryRequest } from '../../lookup/dictionaries/types';
import type { Analyzer } from './languages/analyzer';
import { loadAnalyzer } from './languages/loadAnalyzer';
import { isBelowLevel, rankCandidates } from './rankCandidates';
import { splitSentences } from './sentences';
import { iterateInTimeSlices } from './timeSlices';

const MAX_CANDIDATE_COUNT = 3000;

/** The dictionaries capitalise a name: its headword in English, and its pinyin in Chinese. */
function isProperName({ sourceLang, headword, phonetic }: LookupResult): boolean {
  return /^\p{Lu}/u.test(sourceLang === 'en' ? headword : phonetic);
}

async function lookUpLemma(
  dictionaries: Dictionaries,
  analyzer: Analyzer,
  request: DictionaryRequest,
): Promise<LookupResult> {
  const { result } = await dictionaries.lookUp(request);
  const [baseForm] = result.otherLemmas;
  if (analyzer.findsLemmas || !baseForm) return result;
  return (await dictionaries.lookUp({ ...request, query: baseForm })).result;
}

/**
 * The words worth learning, most important first, each with the sentence that it came from. In a
 * language without a dictionary they have no meanings. Nothing of `text` is cached or sent to the model.
 */
export async function pickWordsFromText(
  dictionaries: Dictionaries,
  { text, sourceLang, targetLang, level }: TextRequest,
): Promise<ProposedWord[]> {
  const analyzer = await loadAnalyzer(dictionaries, sourceLang);
  const candidates = await rankCandidates(analyzer, splitSentences(extractSubtitleText(text)), level);
  const options = { sourceLang: sourceLang.tag, targetLang: targetLang.tag, skipsSuggestions: true };

  const wordsByKey = new Map<string, ProposedWord>();
  for await (const { lemma, reading, sentence } of iterateInTimeSlices(
    candidates.slice(0, MAX_CANDIDATE_COUNT),
  )) {
    if (lemma.length > limits.termLength) continue;
    const result = await lookUpLemma(dictionaries, analyzer, { ...options, query: lemma, reading, sentence });
    const key = toTermKey(result.headword);
    if (result.missReason === 'unknownWord' || isProperName(result) || wordsByKey.has(key)) continue;
    const spellings = [result.headword, ...(result.usageFacts?.variants ?? [])];
    if (spellings.some((spelling) => isBelowLevel(analyzer, spelling, level))) continue;
    wordsByKey.set(key, { ...result, sentence, reading });
  }
  return [...wordsByKey.values()];
}
