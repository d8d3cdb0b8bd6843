import { groupBy } from '@flashcard/core/model/arrays';
import { countSharedStems, hasContext, listContentStems } from '../contextRanking';
import { bundledCredits } from '../credits';
import { emptyEntry, sortByScore, type DictionaryEntry, type EntryRequest } from '../dictionary';
import type { Cedict, CedictRecord } from './cedict';
import {
  findGlossLabels,
  isDefinition,
  listEquivalents,
  toEquivalentKey,
  type ChineseScript,
} from './glosses';
import { inferPos } from './partOfSpeech';
import { isName, scoreRecord } from './readings';

const MAX_WORDS_PER_MEANING = 3;
/** Only this many candidates, the best by frequency and gloss position, are compared with the English sense. */
const SHORTLIST_LENGTH = 10;
const MAX_SCORE_GAP = 2.5;
/** The lead that a part of speech gets for being that of the first English sense. */
const POS_MATCH_SCORE = 3;
/** Beyond this count a word is simply common. Single characters pass it on the strength of their other senses. */
const MAX_COUNT = 8000;

interface Candidate {
  record: CedictRecord;
  isVerb: boolean;
  score: number;
}
export const w = {
  f: 0.6,
  gi: 1,
  ei: 0.6,
  n: 0.4,
  one: 1,
  reg: 2.5,
  par: 0.5,
  ov: 0.5,
  rd: 0.6,
  tag: 0.7,
  cl: 0.7,
  bf: 1.5,
};

/** Prefers a common word whose first and only gloss is exactly the query. */
function createCandidates(
  cedict: Cedict,
  record: CedictRecord,
  { query, englishSense }: EntryRequest,
): Candidate[] {
  const key = query.toLowerCase();
  const definitions = record.english.filter(isDefinition);
  const statistics = cedict.statistics.get(record.simplified);
  const wordScore =
    w.f * Math.log(Math.min(statistics?.count ?? 0, MAX_COUNT) + 3) -
    w.n * Math.log(definitions.length) -
    (record.simplified.length === 1 ? w.one : 0) -
    (isName(record) === (query !== key) ? 0 : 3) +
    (record.english.some((gloss) => gloss.includes('CL:')) ? w.cl : 0);
  return definitions.flatMap((gloss, glossIndex) => {
    if (!gloss.toLowerCase().includes(key)) return [];
    const equivalentIndex = listEquivalents(gloss).findIndex(
      (equivalent) => toEquivalentKey(equivalent) === key,
    );
    const { registers, regions } = findGlossLabels(gloss);
    if (equivalentIndex === -1 || registers.includes('offensive')) return [];
    const isVerb = gloss.includes(`to ${key}`);
    const score =
      wordScore -
      w.gi * Math.log(glossIndex + 1) -
      w.ei * Math.log(equivalentIndex + 1) -
      (registers.length + regions.length > 0 ? w.reg : 0) -
      (gloss.includes('(bound form)') ? w.bf : 0) -
      (/\((?!CL:)/.test(gloss) ? w.par : 0) +
      (inferPos(gloss, statistics?.tag) === englishSense?.pos ? w.tag : 0) +
      (isVerb === (englishSense?.pos === 'verb') ? POS_MATCH_SCORE : 0);
    return { record, isVerb, score };
  });
}

/** The count of a headword belongs to its everyday reading, so the other readings lose score. */
function measureReadingPenalty(cedict: Cedict, record: CedictRecord): number {
  const homographs = cedict.findByHeadword(record.simplified);
  if (homographs.length === 1) return 0;
  return (
    Math.max(...homographs.map((homograph) => scoreRecord(cedict, homograph))) - scoreRecord(cedict, record)
  );
}

function rankCandidates(cedict: Cedict, request: EntryRequest): Candidate[] {
  const { query, englishSense } = request;
  const candidates = cedict
    .findByEquivalent(query.toLowerCase())
    .flatMap((record) => createCandidates(cedict, record, request));
  if (candidates.length < 2) return candidates;
  const senseStems = listContentStems([englishSense?.gloss, ...(englishSense?.synonyms ?? [])].join(' '));
  for (const stem of listContentStems(query)) senseStems.delete(stem);
  const overlapWeight = hasContext(request) ? 4 : w.ov;
  const shortlist = sortByScore(candidates, ({ score }) => score).slice(
    0,
    hasContext(request) ? undefined : SHORTLIST_LENGTH,
  );
  for (const candidate of shortlist) {
    const overlap = countSharedStems(senseStems, listContentStems(candidate.record.english.join(' ')));
    candidate.score +=
      overlapWeight * Math.min(overlap, 2) - w.rd * measureReadingPenalty(cedict, candidate.record);
  }
  return sortByScore(shortlist, ({ score }) => score);
}

/** Reads CC-CEDICT backwards. Verbs and other words get one meaning each. */
export function findChineseTranslation(
  cedict: Cedict,
  request: EntryRequest,
  script: ChineseScript,
): DictionaryEntry | null {
  const candidates = rankCandidates(cedict, request).filter(
    (candidate, index, all) =>
      all.findIndex(({ record }) => record.simplified === candidate.record.simplified) === index,
  );
  const [best] = candidates;
  if (!best) return null;
  const selected = candidates.filter(
    ({ score, isVerb }) =>
      score >= best.score - MAX_SCORE_GAP - (isVerb === best.isVerb ? 0 : POS_MATCH_SCORE),
  );
  const senses = [...groupBy(selected, ({ isVerb }) => isVerb)].map(([isVerb, group]) => ({
    pos: isVerb ? 'verb' : '',
    gloss: group
      .slice(0, MAX_WORDS_PER_MEANING)
      .map(({ record }) => record[script])
      .join('；'),
  }));
  return {
    ...emptyEntry,
    headword: request.query,
    meanings: senses.map(({ pos, gloss }) => (pos && senses.length > 1 ? `v. ${gloss}` : gloss)),
    senses,
    credits: [bundledCredits.cedict],
  };
}
