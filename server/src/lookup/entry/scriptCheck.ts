import { containsScriptOf } from '@flashcard/core/model/languages';
import type { Language } from '@flashcard/core/model/languageTable';

/** Below one half, because a usage note quotes words and collocations of the studied language. */
const MIN_WORD_SHARE = 0.3;
/** A Japanese phrase with more Han characters than this contains kana; a Chinese one does not. */
const MAX_JAPANESE_LENGTH_WITHOUT_KANA = 12;
/** Acronyms and brand names, such as DNA and iPhone, are written in Latin letters in any language. */
const INTERNATIONAL_WORD = /^\w+[A-Z]\w*$/;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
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
    return !KANA.test(text) && text.split(/[\n、・;；]/).some(isTooLong);
  }
  const simplifiedExcess = countMatches(text, SIMPLIFIED) - countMatches(text, TRADITIONAL);
  if (language.tag === 'zh-Hans') return simplifiedExcess < 0;
  return language.tag === 'zh-Hant' && simplifiedExcess > 0;
}

/** Compares scripts only: it cannot distinguish French from English. Text without words passes. */
export function isWrittenIn(language: Language, text: string): boolean {
  const words = Array.from(wordSegmenter.segment(text), ({ segment }) => segment).filter(
    (word) => /\p{L}/u.test(word) && !INTERNATIONAL_WORD.test(word),
  );
  const matchCount = words.filter((word) => containsScriptOf(language, word)).length;
  return matchCount >= words.length * MIN_WORD_SHARE && !usesOtherHanScript(language, text);
}

/** Kana for Japanese; otherwise the Latin and Greek letters of IPA, pinyin and Jyutping. */
export function isPhoneticNotationOf(language: Language, text: string): boolean {
  const foreignLetter =
    language.phonetic === 'kana'
      ? /[^\P{L}\p{Lm}\p{Script=Hiragana}\p{Script=Katakana}]/u
      : /[^\P{L}\p{Lm}\p{Script=Latin}\p{Script=Greek}]/u;
  return !foreignLetter.test(text);
}
