import { containsScriptOf } from '@flashcard/core/model/languages';
import type { Language } from '@flashcard/core/model/languageTable';

/** Below one half, because a usage note quotes words and collocations of the studied language. */
const MIN_WORD_SHARE = 0.3;
/** A Japanese phrase with more Han characters than this contains kana; a Chinese one does not. */
const MAX_JAPANESE_LENGTH_WITHOUT_KANA = 12;
const MAX_KANA_PER_CHINESE_CHARACTER = 0.4;
/** Acronyms and brand names, such as DNA and iPhone, are written in Latin letters in any language. */
const INTERNATIONAL_WORD = /^\w+[A-Z]\w*$/;
const QUOTATION = /"[^"]*"|“[^”]*”|«[^»]*»|「[^」]*」|『[^』]*』/g;
const LETTER = /\p{L}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const HAN = /\p{Script=Han}/gu;
// Frequent characters that only one of the two Chinese scripts uses.
const SIMPLIFIED =
  /[这们说对时为来个会过发经动现开关长东车书见语词义与还样点学问间应实气话让给从头边电买卖钱银暂体无较强调写国爱医处]/gu;
const TRADITIONAL =
  /[這們說對時為來個會過發經動現開關長東車書見語詞義與還樣點學問間應實氣話讓給從頭邊電買賣錢銀暫體無較強調寫國愛醫處]/gu;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Distinguishes the languages that share Han characters. */
function usesOtherHanScript(language: Language, text: string): boolean {
  if (language.tag === 'ja') {
    const isTooLong = (phrase: string) => countMatches(phrase, HAN) > MAX_JAPANESE_LENGTH_WITHOUT_KANA;
    return countMatches(text, KANA) === 0 && text.split(/[\n、・;；]/).some(isTooLong);
  }
  if (!language.scripts.includes('Hani')) return false;
  if (countMatches(text, KANA) > countMatches(text, HAN) * MAX_KANA_PER_CHINESE_CHARACTER) return true;
  const simplifiedExcess = countMatches(text, SIMPLIFIED) - countMatches(text, TRADITIONAL);
  return language.tag === 'zh-Hans' ? simplifiedExcess < 0 : simplifiedExcess > 0;
}

function findWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment).filter(
    (word) => LETTER.test(word) && !INTERNATIONAL_WORD.test(word),
  );
}

/** Compares scripts only: it cannot distinguish French from English. Text without words passes. */
export function isWrittenIn(language: Language, text: string): boolean {
  const unquotedText = text.replace(QUOTATION, ' ');
  const prose = LETTER.test(unquotedText) ? unquotedText : text;
  const words = findWords(prose);
  const matchCount = words.filter((word) => containsScriptOf(language, word)).length;
  return matchCount >= words.length * MIN_WORD_SHARE && !usesOtherHanScript(language, prose);
}

/** Kana for Japanese; otherwise the Latin and Greek letters of IPA, pinyin and Jyutping. */
export function isPhoneticNotationOf(language: Language, text: string): boolean {
  const foreignLetter =
    language.phonetic === 'kana'
      ? /[^\P{L}\p{Lm}\p{Script=Hiragana}\p{Script=Katakana}]/u
      : /[^\P{L}\p{Lm}\p{Script=Latin}\p{Script=Greek}]/u;
  return !foreignLetter.test(text);
}
