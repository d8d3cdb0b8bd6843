import type { UsageFacts } from '@flashcard/core/model/lookup';
import { toSearchKey } from '@flashcard/core/model/text';
import { rankByContext } from '../contextRanking';
import { bundledCredits } from '../credits';
import {
  emptyEntry,
  emptyUsageFacts,
  listDistinct,
  MAX_MEANING_COUNT,
  omitOffensiveSenses,
  sortByScore,
  type DictionaryEntry,
} from '../dictionary';
import type { DictionaryRequest } from '../types';
import type { Cedict } from './cedict';
import {
  findGlossLabels,
  findMeasureWords,
  formatGloss,
  hasRestrictedUse,
  isDefinition,
  type ChineseScript,
} from './glosses';
import { inferPos } from './partOfSpeech';
import { formatPinyin, toReadingKey } from './pinyin';
import { listReadings, type Reading } from './readings';

const MAX_PACKED_MEANING_LENGTH = 45;
const MAX_OTHER_READING_COUNT = 2;

function getFrequencyBand(rank: number | undefined): UsageFacts['frequency'] {
  // jieba counted written text, which underrates spoken words, so a low rank says nothing.
  if (rank === undefined || rank > 8000) return null;
  return rank <= 2000 ? 'veryCommon' : 'common';
}

/** Older entries list each near-synonym as a gloss of its own, so short glosses share a line. */
function packGlosses(senses: { gloss: string }[], lineCount: number): string[] {
  const glosses = senses.map(({ gloss }) => gloss);
  if (glosses.length <= lineCount) return glosses;
  const lines: string[] = [];
  for (const gloss of glosses) {
    const joinedLine = `${lines.at(-1)}; ${gloss}`;
    const fits =
      lines.length > 0 &&
      joinedLine.length <= MAX_PACKED_MEANING_LENGTH &&
      inferPos(joinedLine) === inferPos(gloss);
    if (fits) lines[lines.length - 1] = joinedLine;
    else lines.push(gloss);
  }
  return lines.slice(0, lineCount);
}

function listSenses({ glosses }: Reading, script: ChineseScript) {
  const definitions = glosses.some(isDefinition) ? glosses.filter(isDefinition) : glosses;
  const everydayFirst = sortByScore(listDistinct(definitions), (gloss, index) =>
    Number(index === 0 || !hasRestrictedUse(gloss)),
  );
  const senses = everydayFirst.map((gloss) => ({
    gloss: formatGloss(gloss, script),
    ...findGlossLabels(gloss),
  }));
  return omitOffensiveSenses(senses.filter(({ gloss }) => gloss));
}

/** Tones are compared first, then ignored, because word lists write tone changes such as "yíxià". */
function findReading(readings: Reading[], pinyin: string): Reading | undefined {
  const key = toReadingKey(pinyin);
  return (
    readings.find(({ record }) => toReadingKey(record.pinyin) === key) ??
    readings.find(({ record }) => toSearchKey(toReadingKey(record.pinyin)) === toSearchKey(key))
  );
}

function formatOtherReadings(readings: Reading[], script: ChineseScript): string[] {
  return readings
    .filter(({ glosses }) => glosses.some(isDefinition))
    .slice(0, MAX_OTHER_READING_COUNT)
    .flatMap((reading) =>
      packGlosses(listSenses(reading, script), 1).map(
        (gloss) => `(read ${formatPinyin(reading.record.pinyin)}) ${gloss}`,
      ),
    );
}

export function findChineseEntry(
  cedict: Cedict,
  request: DictionaryRequest,
  preferredScript: ChineseScript,
): DictionaryEntry | null {
  const headword = cedict.hasHeadword(request.query)
    ? request.query
    : request.query.normalize('NFKC').replace(/[\p{P}\s]/gu, '');
  const readings = rankByContext(listReadings(cedict, headword), request, ({ glosses }) => ({
    definition: glosses.join(' '),
    subjects: [],
  }));
  const requestedReading =
    request.reading && readings.length > 1 ? findReading(readings, request.reading) : undefined;
  const [reading, ...otherReadings] = requestedReading ? [requestedReading] : readings;
  if (!reading) return null;

  const { record } = reading;
  const otherScript = preferredScript === 'simplified' ? 'traditional' : 'simplified';
  const script = record[preferredScript] === headword ? preferredScript : otherScript;
  const senses = rankByContext(listSenses(reading, script), request, ({ gloss, subjects }) => ({
    definition: gloss,
    subjects,
  }));
  if (!senses[0]) return null;

  const { registers, subjects, regions } = senses[0];
  const statistics = cedict.statistics.get(record.simplified);
  const measureWords = findMeasureWords(reading.glosses, script);
  const tag = measureWords.length > 0 ? 'n' : reading === readings[0] ? statistics?.tag : undefined;
  const rankedSenses = senses.map(({ gloss }, index) => ({
    pos: inferPos(gloss, index === 0 ? tag : ''),
    gloss,
  }));
  const meanings = packGlosses(senses, MAX_MEANING_COUNT);
  const otherMeanings = formatOtherReadings(otherReadings, script);
  return {
    ...emptyEntry,
    headword,
    phonetic: formatPinyin(record.pinyin),
    pos: listDistinct([
      rankedSenses[0]?.pos,
      ...meanings.map((meaning) => inferPos(meaning)),
      measureWords.length > 0 ? 'noun' : '',
    ]),
    meanings: [...meanings, ...otherMeanings],
    grammar: measureWords.length > 0 ? `measure word: ${measureWords.join(', ')}` : '',
    senses: [...rankedSenses, ...otherMeanings.map((gloss) => ({ pos: '', gloss }))],
    usageFacts: {
      ...emptyUsageFacts,
      frequency: getFrequencyBand(statistics?.rank),
      registers,
      subjects,
      regions,
      variants: listDistinct([record.simplified, record.traditional]).filter((form) => form !== headword),
    },
    credits: [bundledCredits.cedict],
  };
}
