import { groupBy } from '@flashcard/core/model/arrays';
import { sortByScore } from '../dictionary';
import type { Cedict, CedictRecord } from './cedict';
import { hasRestrictedUse, isCrossReference, isDefinition, listReferences } from './glosses';

/** Model-written: frequent words whose reading on their own is not the one that their compounds suggest. */
const everydayReadings = new Set(
  '吧ba5 差cha4 都dou1 教jiao1 累lei4 重zhong4 更geng4 為wei4 切qie1 呀ya5 啦la5 薄bao2 幹gan4 地di4 得de2 長chang2 只zhi3 裡li3'.split(
    ' ',
  ),
);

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
  const freeDefinitionCount = definitions.filter((gloss) => !hasRestrictedUse(gloss)).length;
  return (
    (everydayReadings.has(record.traditional + record.pinyin) ? 10 : 0) +
    (definitions.length === 0 ? -10 : 0) +
    (isName(record) ? -3 : 0) +
    (record.pinyin.endsWith('5') ? (record.simplified.length === 1 ? 1.5 : 0.3) : 0) +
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
    group[0]
      ? {
          record: group[0],
          glosses: group
            .filter((record, index) => index === 0 || !isName(record) || record.simplified.length > 1)
            .flatMap((record) => resolveGlosses(cedict, record)),
        }
      : [],
  );
}
