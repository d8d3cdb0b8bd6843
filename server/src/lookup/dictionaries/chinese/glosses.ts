import { listDistinct, type SenseLabels } from '../dictionary';
import { isSubjectName } from '../subjectKeywords';
import { formatPinyin } from './pinyin';

export type ChineseScript = 'simplified' | 'traditional';

/** "書|书[shu1]" or "本[ben3]": the traditional form, the simplified form if it differs, and the pinyin. */
const REFERENCE_PATTERN = /([^\s|[\](),:;"]+)(?:\|([^\s|[\](),:;"]+))?\[([^\]]+)\]/g;
const SCRIPT_PAIR_PATTERN = /([^\s|(),:;"]+)\|([^\s|(),:;"]+)/g;
const MEASURE_WORDS_PATTERN = / ?\(?CL: ?((?:[^\]]+\],? ?)+)\)?/;
const PRONUNCIATION_NOTE_PATTERN = /^(?:\w+\.? ){1,2}pr\. .*| ?\([^()]*\bpr\. [^)]*\)/g;
const CROSS_REFERENCE_PATTERN =
  /^(?:\([^)]*\) )?(?:(?:\w+ )?(?:variant|form) of|see|see also|same as|also written) [^a-z]/;
const NOTE_PATTERN =
  /^(?:CL:|surname |used in [^a-z]|\(?used in \w+ names|(?:\w+\.? ){1,2}pr\. )|\(surname\)/;

const plainWordings: [RegExp, string][] = [
  [/\bsb\b/g, 'someone'],
  [/\bsth\b/g, 'something'],
  [/\bcoll\./g, 'informal'],
  [/\bderog\./g, 'disapproving'],
  [/\bTw\b/g, 'Taiwan'],
  [/\babbr\. (?:for|of)\b/g, 'short for'],
  [/(?<=^|; )(lit|fig)\. (?!and)/g, '($1.) '],
  [/\blit\./g, 'literally'],
  [/\bfig\./g, 'figuratively'],
  [/\bonom\./g, 'sound'],
  [/\bbound form\b/g, 'in compounds'],
  [/\bclassifier\b/g, 'measure word'],
];

const registerPatterns: [RegExp, string][] = [
  [/coll\./, 'informal'],
  [/slang/, 'slang'],
  [/\bformal/, 'formal'],
  [/literary/, 'literary'],
  [/archaic|\(old\)/, 'old-fashioned'],
  [/\(polite|honorific|courteous/, 'polite'],
  [/\(humble/, 'humble'],
  [/dialect|Cantonese/, 'dialect'],
  [/derog/, 'disapproving'],
  [/vulgar|offensive|slur|taboo/, 'offensive'],
];

export function isCrossReference(gloss: string): boolean {
  return CROSS_REFERENCE_PATTERN.test(gloss);
}

/** False for cross-references, surnames and notes. */
export function isDefinition(gloss: string): boolean {
  return !isCrossReference(gloss) && !NOTE_PATTERN.test(gloss);
}

export function hasRestrictedUse(gloss: string): boolean {
  return /^\((?:bound form|literary|archaic|old|dialect|classical|Tw)\)/.test(gloss);
}

export function listReferences(text: string): Record<ChineseScript | 'pinyin', string>[] {
  return [...text.matchAll(REFERENCE_PATTERN)].map(
    ([, traditional = '', simplified = traditional, pinyin = '']) => ({ traditional, simplified, pinyin }),
  );
}

function formatReferences(text: string, script: ChineseScript): string {
  if (!/[|[]/.test(text)) return text;
  return text
    .replace(/ ?\[([^\]]*\d[^\]]*)\]/g, (_, pinyin: string) => ` (${formatPinyin(pinyin)})`)
    .replace(SCRIPT_PAIR_PATTERN, script === 'traditional' ? '$1' : '$2');
}

/** Removes CC-CEDICT's markup and abbreviations. Empty for a gloss that is only a note. */
export function formatGloss(gloss: string, script: ChineseScript): string {
  const text = formatReferences(
    gloss.replace(MEASURE_WORDS_PATTERN, '').replace(PRONUNCIATION_NOTE_PATTERN, ''),
    script,
  );
  return plainWordings
    .reduce((wording, [pattern, replacement]) => wording.replace(pattern, replacement), text)
    .trim();
}

/** Such as "本 (běn)". */
export function findMeasureWords(glosses: string[], script: ChineseScript): string[] {
  const references = glosses.flatMap((gloss) => listReferences(MEASURE_WORDS_PATTERN.exec(gloss)?.[1] ?? ''));
  return listDistinct(
    references.map((reference) => `${reference[script]} (${formatPinyin(reference.pinyin)})`),
  );
}

export function findGlossLabels(gloss: string): SenseLabels {
  const notes: string[] = gloss.match(/\([^()]{1,24}\)/g) ?? [];
  return {
    registers: registerPatterns
      .filter(([pattern]) => notes.some((note) => pattern.test(note)))
      .map(([, register]) => register),
    subjects: notes.map((note) => note.replace(/[().]/g, '')).filter(isSubjectName),
    regions: notes.includes('(Tw)') ? ['Taiwan'] : [],
  };
}

/** The equivalents that a gloss lists, without notes: "to give up (smoking); to quit" has two. */
export function listEquivalents(gloss: string): string[] {
  return gloss
    .replace(/\([^)]*\)|[!?]/g, '')
    .split(';')
    .map((equivalent) => equivalent.trim());
}

export function toEquivalentKey(equivalent: string): string {
  return equivalent.replace(/^(?:to be|to|an?|the) (?=\w)| (?:sb|sth)$/g, '').toLowerCase();
}
