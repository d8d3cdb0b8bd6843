import { groupBy } from '@flashcard/core/model/arrays';
import { sortByScore } from '../dictionary';
import type { Cedict, CedictRecord } from './cedict';
import { isCrossReference, isDefinition, listReferences } from './glosses';

const RESTRICTED_USE_PATTERN = /^\((?:bound form|literary|archaic|old|dialect|classical|Tw)\)/;

/** Model-written: frequent words whose reading on their own is not the one that their compounds suggest. */
const everydayReadings = new Set<string>([]);

/** The records of one headword that share a pronunciation. */
export interface Reading {
  record: CedictRecord;
  glosses: string[];
}

export function isName({ pinyin }: CedictRecord): boolean {
  return /^[A-Z][a-z:]*\d/.test(pinyin);
}

/** A log-scale estimate of how often a headword is used as `record` and not as its homographs. */
export function scoreRecord({ readingCounts }: Cedict, record: CedictRecord): number {
  const definitions = record.english.filter(isDefinition);
  const freeDefinitionCount = definitions.filter((gloss) => !RESTRICTED_USE_PATTERN.test(gloss)).length;
  return (
    (everydayReadings.has(record.traditional + record.pinyin) ? 10 : 0) +
    (definitions.length === 0 ? -10 : 0) +
    (isName(record) ? -3 : 0) +
    (record.pinyin.endsWith('5') ? 1.5 : 0) +
    (record.english.some((gloss) => gloss.includes('CL:')) ? 1 : 0) +
    Math.log(freeDefinitionCount + 0.3) +
    Math.log(readingCounts.get(record.traditional + record.pinyin) ?? 1)
  );
}

/** A record that only says "variant of 一點[yi1 dian3]" takes the glosses of that word. */
function resolveGlosses(cedict: Cedict, { english }: CedictRecord): string[] {
  const [target] = english.some(isDefinition) ? [] : listReferences(english.find(isCrossReference) ?? '');
  if (!target) return english;
  const targetGlosses = cedict
    .findByHeadword(target.traditional)
    .filter(
      ({ traditional, pinyin }) =>
        traditional === target.traditional &&
        pinyin.replaceAll(' ', '') === target.pinyin.replaceAll(' ', ''),
    )
    .flatMap((record) => record.english);
  return targetGlosses.some(isDefinition) ? targetGlosses : english;
}

/** The pronunciations of `headword`, the everyday one first. */
export function listReadings(cedict: Cedict, headword: string): Reading[] {
  const records = cedict.findByHeadword(headword);
  const rankedRecords =
    records.length > 1 ? sortByScore(records, (record) => scoreRecord(cedict, record)) : records;
  return [...groupBy(rankedRecords, ({ pinyin }) => pinyin.toLowerCase()).values()].flatMap((group) =>
    group[0] ? { record: group[0], glosses: group.flatMap((record) => resolveGlosses(cedict, record)) } : [],
  );
}
