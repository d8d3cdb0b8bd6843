import { detectLanguage } from '../../model/detectLanguage';
import { findLanguage } from '../../model/languages';
import { getSpellings, removeCitationPrefix } from '../spellings';
import { getWordClasses } from '../wordClass';
import { findJapaneseOccurrences } from './japanese';
import { findKoreanOccurrences } from './korean';
import type { Occurrence } from './occurrence';
import { findSpacedOccurrences } from './spacedWords';
import { findUnspacedOccurrences } from './unspacedWords';

const ALPHANUMERIC = /[\p{L}\p{N}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}\p{Script=Tibetan}]/u;

interface Word {
  term: string;
  pos: string[];
}

function findHeadword(text: string, headword: string, languageTag: string, pos: string[]): Occurrence[] {
  if (HANGUL.test(headword)) return findKoreanOccurrences(text, headword);
  if (KANA.test(headword)) return findJapaneseOccurrences(text, headword);
  if (ALPHANUMERIC.test(headword) && !UNSPACED_SCRIPT.test(headword)) {
    return findSpacedOccurrences(text, headword, languageTag, getWordClasses(pos));
  }
  return languageTag === 'ja'
    ? findJapaneseOccurrences(text, headword)
    : findUnspacedOccurrences(text, headword);
}

const getStart = (occurrence: Occurrence) => occurrence[0]?.start ?? 0;
const getEnd = (occurrence: Occurrence) => occurrence.at(-1)?.end ?? 0;

/** Every use of the word in `text`, inflected or not, in text order and without overlaps. */
export function findOccurrences(text: string, { term, pos }: Word, language: string): Occurrence[] {
  const languageTag = findLanguage(language)?.tag ?? detectLanguage(text)?.tag ?? 'en';
  const candidates = getSpellings(term)
    .map((spelling) => removeCitationPrefix(spelling, languageTag))
    .filter(Boolean)
    .flatMap((headword) => findHeadword(text, headword, languageTag, pos))
    .sort((a, b) => getStart(a) - getStart(b) || getEnd(b) - getEnd(a));
  // A split candidate that encloses a whole occurrence has paired the wrong words: "give and give up".
  const enclosesAnother = (outer: Occurrence) =>
    outer.length > 1 &&
    candidates.some((inner) => getStart(inner) > getStart(outer) && getEnd(inner) <= getEnd(outer));
  const occurrences: Occurrence[] = [];
  for (const candidate of candidates) {
    const overlapsPrevious = getStart(candidate) < getEnd(occurrences.at(-1) ?? []);
    if (!overlapsPrevious && !enclosesAnother(candidate)) occurrences.push(candidate);
  }
  return occurrences;
}
