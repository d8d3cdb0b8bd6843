import { toTermKey } from '../../model/text';
import { getMatchSpan, type Occurrence, type Span } from './occurrence';

// Han, kana and Hangul end a word, as in "runの". A trailing 't is kept so that "won't" is not "won".
const WORD =
  /(?:(?![\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}])[\p{L}\p{M}\p{N}])+(?:['’]t\b)?/gu;
const SENTENCE_BREAK = /[.!?;]\s|\n/;
// Cyrillic stress marks, Hebrew points and Arabic vowel signs appear in headwords but rarely in sentences.
const DICTIONARY_MARKS = /\u0301|[\u0591-\u05c7]|[\u064b-\u065f]/g;

export interface Token extends Span {
  key: string;
}

interface WordPattern {
  forms: string[];
  /** How many other words may come between the previous word of the phrase and this one. */
  maxWordsBefore: number;
}

export type PhrasePattern = WordPattern[];

export function tokenizeWords(text: string): Token[] {
  return Array.from(text.matchAll(WORD), (match) => ({
    ...getMatchSpan(match),
    key: toTermKey(match[0]).replace(DICTIONARY_MARKS, '').replace('’', "'"),
  }));
}

function matchPhraseAt(tokens: Token[], startIndex: number, pattern: PhrasePattern): Occurrence | null {
  const spans: Span[] = [];
  let index = startIndex;
  for (const { forms, maxWordsBefore } of pattern) {
    const previous = spans.at(-1);
    const candidates = tokens.slice(index, index + 1 + (previous ? maxWordsBefore : 0));
    const skippedCount = candidates.findIndex(({ key }) => forms.includes(key));
    const token = candidates[skippedCount];
    if (!token) return null;
    if (previous && skippedCount === 0) previous.end = token.end;
    else spans.push({ start: token.start, end: token.end });
    index += skippedCount + 1;
  }
  return spans;
}

function skipsSentenceBreak(text: string, spans: Occurrence): boolean {
  return spans.slice(1).some((span, index) => SENTENCE_BREAK.test(text.slice(spans[index]?.end, span.start)));
}

/** Matches whole words only, so "cat" is never found in "category". */
export function findPhraseOccurrences(text: string, patterns: PhrasePattern[]): Occurrence[] {
  const tokens = tokenizeWords(text);
  return tokens
    .flatMap((_, index) => patterns.map((pattern) => matchPhraseAt(tokens, index, pattern)))
    .filter((spans) => spans !== null)
    .filter((spans) => spans.length > 0 && !skipsSentenceBreak(text, spans));
}
