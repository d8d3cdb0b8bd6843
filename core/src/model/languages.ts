import { languages, type Language } from './languageTable';

export const AUTO_LANGUAGE = 'auto';

export interface LanguagePair {
  sourceLang: string;
  targetLang: string;
}

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];
const LEGACY_TAGS: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil' };
const languagesByTag = new Map(languages.map((language) => [language.tag, language]));

/** Resolves any BCP 47 tag to its table row: `en-GB` to English, `zh-TW` to Traditional Chinese. */
export function findLanguage(tag: string): Language | undefined {
  const [primary = '', ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primary !== 'zh' && primary !== 'cmn') return languagesByTag.get(LEGACY_TAGS[primary] ?? primary);
  const isTraditional = ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '');
  return languagesByTag.get(isTraditional ? 'zh-Hant' : 'zh-Hans');
}

const scriptPatterns = new Map<string, RegExp>();

function getScriptPattern(script: string): RegExp {
  const pattern = scriptPatterns.get(script) ?? new RegExp(`\\p{Script=${script}}`, 'u');
  scriptPatterns.set(script, pattern);
  return pattern;
}

/** Whether `text` contains at least one character of the language's scripts. */
export function containsScriptOf(language: Language, text: string): boolean {
  return language.scripts.some((script) => getScriptPattern(script).test(text));
}

export function isRightToLeftLanguage(tag: string): boolean {
  return findLanguage(tag)?.scripts.some((script) => RIGHT_TO_LEFT_SCRIPTS.includes(script)) ?? false;
}

/** The first letter sets the direction, as in the Unicode bidirectional algorithm. */
export function isRightToLeftText(text: string): boolean {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_SCRIPTS.some((script) => getScriptPattern(script).test(firstLetter));
}
