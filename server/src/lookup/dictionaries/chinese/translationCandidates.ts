import { countSharedStems, hasContext, listContentStems } from '../contextRanking';
import { listDistinctBy, sortByScore, type EntryRequest } from '../dictionary';
import type { Cedict, CedictRecord } from './cedict';
import { findGlossLabels, isDefinition, listEquivalents, toEquivalentKey } from './glosses';
import { inferPos } from './partOfSpeech';
import { isName, scoreRecord } from './readings';

/** The lead that a candidate gets for having the part of speech of the first English sense. */
export const POS_MATCH_SCORE = 3;
/** Only this many candidates are compared with their homographs. */
const SHORTLIST_LENGTH = 8;
/** Above this count, a word is common enough. */
const MAX_COUNT = 8000;

interface TranslationCandidate {
  record: CedictRecord;
  isVerb: boolean;
  /** Whether the query is the first thing that the record's glosses say. */
  isFirstGloss: boolean;
  /** On a natural-log scale. */
  score: number;
}

/**
 * A character owes its count to its first gloss, so it is trusted only there and only for basic English
 * words: 吃 for "eat". Other English words have equivalents of two characters.
 */
function scoreWord(cedict: Cedict, record: CedictRecord, isBasicMatch: boolean): number {
  const count = (cedict.statistics.get(record.simplified)?.count ?? 0) + 3;
  const measureWordScore = record.english.some((gloss) => gloss.includes('CL:')) ? 0.7 : 0;
  const characterPenalty = isBasicMatch ? 0.2 : 2;
  return (
    measureWordScore +
    0.6 * Math.log(Math.min(count, MAX_COUNT)) -
    (record.simplified.length === 1 ? characterPenalty : 0)
  );
}

/** Any note narrows a gloss. A register, a region or use in compounds only narrows it most. */
function measureNotePenalty(gloss: string): number {
  if (!/\((?!CL:)/.test(gloss)) return 0;
  const { registers, regions } = findGlossLabels(gloss);
  if (registers.includes('offensive')) return Infinity;
  if (registers.length + regions.length > 0) return 3;
  return gloss.includes('(bound form)') ? 2 : 0.5;
}

function createCandidates(
  cedict: Cedict,
  record: CedictRecord,
  { query, englishSense }: EntryRequest,
): TranslationCandidate[] {
  const key = query.toLowerCase();
  const definitions = record.english.filter(isDefinition);
  const recordPenalty =
    0.4 * Math.log(definitions.length) + (isName(record) === /^[A-Z]./.test(query) ? 0 : 3);
  return definitions.flatMap((gloss, glossIndex) => {
    if (!gloss.toLowerCase().includes(key)) return [];
    const equivalentIndex = listEquivalents(gloss).findIndex(
      (equivalent) => toEquivalentKey(equivalent) === key,
    );
    const isVerb = gloss.includes(`to ${key}`);
    const isBasicMatch = glossIndex === 0 && englishSense?.isVeryCommon === true;
    const score =
      scoreWord(cedict, record, isBasicMatch) -
      recordPenalty -
      Math.log((glossIndex + 1) * (equivalentIndex + 1)) -
      measureNotePenalty(gloss) -
      (definitions.slice(0, glossIndex + 1).some((earlier) => earlier.startsWith('fig. ')) ? 2 : 0) +
      (inferPos(gloss, cedict.statistics.get(record.simplified)?.tag) === englishSense?.pos ? 0.4 : 0) +
      (isVerb === (englishSense?.pos === 'verb') ? POS_MATCH_SCORE : 0);
    return equivalentIndex !== -1 && Number.isFinite(score)
      ? { record, isVerb, isFirstGloss: glossIndex === 0, score }
      : [];
  });
}

/** The count of a headword belongs to its everyday reading, so the other readings lose score. */
function measureReadingPenalty(cedict: Cedict, record: CedictRecord): number {
  if (record.simplified.length > 1) return 0;
  const homographScores = cedict
    .findByHeadword(record.simplified)
    .map((homograph) => scoreRecord(cedict, homograph));
  return 0.6 * (Math.max(...homographScores) - scoreRecord(cedict, record));
}

/** Rewards records whose other glosses repeat words of the context or of the English sense that it chose. */
function addContextScores(candidates: TranslationCandidate[], request: EntryRequest): void {
  const { query, englishSense, sentence, subject, glossHint } = request;
  const stems = listContentStems(
    [englishSense?.gloss, englishSense?.synonyms, sentence, subject, glossHint].join(' '),
  );
  for (const stem of listContentStems(query)) stems.delete(stem);
  for (const candidate of candidates)
    candidate.score +=
      2 * Math.min(countSharedStems(stems, listContentStems(candidate.record.english.join(' '))), 2);
}

/** The Chinese words that have the query as a gloss, best first: common words whose first gloss it is. */
export function rankTranslationCandidates(cedict: Cedict, request: EntryRequest): TranslationCandidate[] {
  const candidates = cedict
    .findByEquivalent(request.query.toLowerCase())
    .flatMap((record) => createCandidates(cedict, record, request));
  if (hasContext(request) && candidates.length > 1) addContextScores(candidates, request);
  const shortlist = sortByScore(candidates, ({ score }) => score).slice(0, SHORTLIST_LENGTH);
  for (const candidate of shortlist) candidate.score -= measureReadingPenalty(cedict, candidate.record);
  return listDistinctBy(
    sortByScore(shortlist, ({ score }) => score),
    ({ record }) => record.simplified,
  );
}
