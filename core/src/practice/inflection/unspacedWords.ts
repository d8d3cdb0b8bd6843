import { escapeRegExp } from '../../model/text';
import { findPatternOccurrences, getMatchSpan, type Occurrence } from './occurrence';

const TWO_HAN_CHARACTERS = /^(\p{Script=Han})(\p{Script=Han})$/u;
/** Aspect markers and quantities that split a Chinese verb-object compound, as in 睡了一觉. */
const COMPOUND_INFIX = '[了过過着著完个個一两兩几幾次不得]{1,4}';
const ELLIPSIS = /…+|\.{3,}/;
const CLAUSE = '[^。！？]{1,30}?';

function findSplitOccurrences(text: string, first: string, infix: string, second: string): Occurrence[] {
  const pattern = new RegExp(escapeRegExp(first) + infix + escapeRegExp(second), 'g');
  return Array.from(text.matchAll(pattern), getMatchSpan).map(({ start, end }) => [
    { start, end: start + first.length },
    { start: end - second.length, end },
  ]);
}

/** For Chinese, Thai and other languages that neither inflect words nor separate them with spaces. */
export function findUnspacedOccurrences(text: string, headword: string): Occurrence[] {
  const [opening = headword, closing] = headword.split(ELLIPSIS).filter(Boolean);
  if (closing) return findSplitOccurrences(text, opening, CLAUSE, closing);
  const [, verb, object] = TWO_HAN_CHARACTERS.exec(opening) ?? [];
  return [
    ...findPatternOccurrences(text, escapeRegExp(opening)),
    ...(verb && object ? findSplitOccurrences(text, verb, COMPOUND_INFIX, object) : []),
  ];
}
