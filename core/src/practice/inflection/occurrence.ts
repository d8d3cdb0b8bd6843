export interface Span {
  start: number;
  end: number;
}

/** One use of a term in a text. It has several spans when other words intervene: "gave it up". */
export type Occurrence = Span[];

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** `source` is the source of a regular expression that cannot match the empty string. */
export function findPatternOccurrences(text: string, source: string): Occurrence[] {
  return Array.from(text.matchAll(new RegExp(source, 'gi')), (match) => [getMatchSpan(match)]);
}
