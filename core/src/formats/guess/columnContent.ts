import { sumBy } from '../../model/arrays';
import { toSearchKey } from '../../model/text';
import { isLanguageName } from './languageNames';
import { findMaxBy, findMode, getShare } from './statistics';

const MIN_MATCH_SHARE = 0.8;
/** With fewer values, repetition says nothing about a column. */
const MIN_CATEGORY_VALUE_COUNT = 4;

const NUMBER_OR_DATE = /^[^\p{L}]*\d([^\p{L}]|[年月日TZ])*$/u;
const IDENTIFIER = /^((\p{L}{1,2}|\p{L}{1,12}[-_#.])\d[\d._-]*|(?=.*\d)[0-9a-f-]{8,})$/iu;
/** Anki's base 91: ten characters with a digit, symbol or capital between two others. */
const ANKI_GUID = /^(?=.+[\dA-Z#$%&*+<=>@^`{|}~].)(?=.*[a-z])[!-~]{9,10}$/;
const REFERENCE = /^(https?:\/\/\S+|.+\.(mp3|wav|ogg|m4a|jpe?g|png|gif|svg|webp)|true|false)$/i;
const PART_OF_SPEECH =
  /^(\(?(n|v[ti]?|a|ad[jv]?|prep|conj|pron|int(erj)?|num|art|det|aux|noun|nom|nomen|verbe?|adjecti(ve|f)|adverbe?|pronoun|preposition|conjunction|interjection|determiner|phrase|\p{sc=Han}{1,4}[詞词])\.?\)?([,/;& ]+|$))+$/iu;
const IPA = /^[/[].*[/\]]$|[ˈˌːɪʊɛɔʌɑɒɜʃʒʁɐ]/;
const KANA = /^[\p{sc=Hiragana}\p{sc=Katakana}ー\P{L}]+$/u;
const ROMANIZED_SYLLABLES = {
  pinyin:
    /(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?(?:[iu]?(?:ang|eng|ong|ai|ao|ei|ou|an|en|a|e|o)|ing|in|un|iu|ui|ve|i|u|v)(?![aeiou])|r|\P{L}/gu,
  romaji: /(?:[kstpc]?(?:sh|ch|ts|[kgnhbpmr]y|[kgszjtdnhfbpmyrw]))?[aeiou]|n|\P{L}/gu,
};
const scriptPatterns = {
  cjk: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
  other: /(?![\p{sc=Latin}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{Lm}])\p{L}/u,
};

export type ContentKind =
  'empty' | 'number' | 'identifier' | 'language' | 'pos' | 'ipa' | 'category' | 'text';
export type Script = 'latin' | keyof typeof scriptPatterns;

export interface ColumnContent {
  /** One trimmed value per sampled row. */
  values: string[];
  filledValues: string[];
  fillShare: number;
  meanLength: number;
  kind: ContentKind;
  script: Script;
}

export function isNumeric(value: string): boolean {
  return value.length <= 40 && NUMBER_OR_DATE.test(value);
}

export function detectScript(values: readonly string[]): Script {
  const getScriptShare = (script: keyof typeof scriptPatterns) =>
    getShare(values, (value) => scriptPatterns[script].test(value));
  const script = findMaxBy(['cjk', 'other'] as const, getScriptShare);
  return script && getScriptShare(script) >= 0.5 ? script : 'latin';
}

function detectKind(values: string[]): ContentKind {
  const isTypical = (matches: (value: string) => boolean) => getShare(values, matches) >= MIN_MATCH_SHARE;
  const isRepetitive =
    values.length >= MIN_CATEGORY_VALUE_COUNT && new Set(values).size <= values.length * 0.4;
  if (values.length === 0) return 'empty';
  if (isTypical(isNumeric)) return 'number';
  const identifierPatterns = isRepetitive ? [REFERENCE] : [IDENTIFIER, ANKI_GUID, REFERENCE];
  if (isTypical((value) => identifierPatterns.some((pattern) => pattern.test(value)))) {
    return 'identifier';
  }
  if (getShare(values, isLanguageName) > 0.5) return 'language';
  if (isTypical((value) => PART_OF_SPEECH.test(value))) return 'pos';
  if (getShare(values, (value) => IPA.test(value) && !scriptPatterns.cjk.test(value)) >= 0.7) return 'ipa';
  return isRepetitive ? 'category' : 'text';
}

export function describeContent(values: string[]): ColumnContent {
  const filledValues = values.filter(Boolean);
  return {
    values,
    filledValues,
    fillShare: getShare(values, Boolean),
    meanLength: sumBy(filledValues, (value) => value.length) / Math.max(1, filledValues.length),
    kind: detectKind(filledValues),
    script: detectScript(filledValues),
  };
}

export function isNearlyConstant({ values, filledValues }: ColumnContent): boolean {
  const usualValue = findMode(filledValues);
  return getShare(values, (value) => value === usualValue) > 0.9;
}

/** Whether the values start with a part of speech, as a dictionary's meanings do: "vt.放弃". */
export function hasDictionaryLabels({ filledValues }: ColumnContent): boolean {
  return getShare(filledValues, (value) => /^(n|v[ti]?|ad[jv]?)\./.test(value)) >= 0.5;
}

/** The pairs of values from the rows in which both columns are filled. */
function pairValues(column: ColumnContent, term: ColumnContent): [value: string, term: string][] {
  return column.values.flatMap((value, index) => {
    const termValue = term.values[index];
    return value && termValue ? [[value, termValue] as [string, string]] : [];
  });
}

/** Whether `column` holds the kana, pinyin or romaji of the Japanese or Chinese words in `term`. */
export function isReadingOf(column: ColumnContent, term: ColumnContent): boolean {
  if (term.script !== 'cjk' || column.kind !== 'text') return false;
  if (column.script === 'cjk') {
    const isKana = (value: string) => KANA.test(value);
    return getShare(column.filledValues, isKana) >= 0.9 && getShare(term.filledValues, isKana) < 0.9;
  }
  return Object.values(ROMANIZED_SYLLABLES).some(
    (syllable) =>
      getShare(
        column.filledValues,
        (value) => toSearchKey(value.replace(/[\s']/g, '.')).replace(syllable, '') === '',
      ) >= MIN_MATCH_SHARE,
  );
}

/** Whether the values are sentences that contain their row's term, perhaps inflected. */
export function isExampleOf(column: ColumnContent, term: ColumnContent): boolean {
  const containsTerm = ([value, termValue]: [string, string]) => {
    const word = findMaxBy(termValue.toLowerCase().split(/[\s,(]+/), (part) => part.length) ?? '';
    const stem = word.slice(0, Math.ceil(word.length * 0.6));
    return (
      value.length >= termValue.length + 4 && /[\s。！？]/.test(value) && value.toLowerCase().includes(stem)
    );
  };
  return column.script === term.script && getShare(pairValues(column, term), containsTerm) >= 0.6;
}

/** Whether the values mostly repeat the terms, for example without accents or in traditional characters. */
export function isVariantOf(column: ColumnContent, term: ColumnContent): boolean {
  const pairs = pairValues(column, term);
  return getShare(pairs, ([value, termValue]) => toSearchKey(value) === toSearchKey(termValue)) >= 0.3;
}
