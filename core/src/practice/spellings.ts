import { collapseWhitespace } from '../model/text';

const BRACKETED_TEXT = /\([^)]*\)|（[^）]*）|\[[^\]]*\]|【[^】]*】/g;
// Parentheses that touch a letter hold an optional part, as in "colo(u)r" or "勉強(する)".
const OPTIONAL_PART = /(?<=\p{L})[(（]([^)）]*)[)）]/gu;
// A slash between short parts belongs to the term, as in "km/h", "and/or" or "sb/sth".
const ALTERNATIVE_SEPARATOR = /[;；|｜／]|\s\/\s|(?<=^\p{L}{3,})\/(?=\p{L}{3,}$)/u;
const LISTED_ENDING = /,\s*["¨]?[-–].*$/;
const AFFIX_MARK = /^[~～〜]|[~～〜]$/g;

/** Articles and infinitive markers that word lists put before a headword. */
const citationPrefixes: Record<string, string[]> = {
  da: ['at ', 'en ', 'et '],
  de: ['der ', 'die ', 'das ', 'sich '],
  en: ['to ', 'a ', 'an ', 'the '],
  es: ['el ', 'la ', 'los ', 'las ', 'un ', 'una '],
  fr: ['le ', 'la ', 'les ', "l'", 'un ', 'une ', 'se ', "s'"],
  it: ['il ', 'lo ', 'la ', 'i ', 'gli ', 'le ', "l'", 'un ', 'uno ', 'una '],
  nb: ['å ', 'en ', 'ei ', 'et '],
  nl: ['de ', 'het ', 'zich '],
  pt: ['o ', 'a ', 'os ', 'as ', 'um ', 'uma '],
  sv: ['att ', 'en ', 'ett '],
};

/** The ways to write `term` without its annotations: "colo(u)r (n.)" gives "color" and "colour". */
export function getSpellings(term: string): string[] {
  const spellings = [term, term.replace(OPTIONAL_PART, '$1')]
    .flatMap((text) => text.replace(BRACKETED_TEXT, '').trim().split(ALTERNATIVE_SEPARATOR))
    .map((text) => collapseWhitespace(text.replace(LISTED_ENDING, '')).replace(AFFIX_MARK, ''))
    .filter(Boolean);
  return spellings.length > 0 ? [...new Set(spellings)] : [term];
}

export function removeCitationPrefix(spelling: string, languageTag: string): string {
  const key = spelling.toLowerCase().replace('’', "'");
  const prefix = citationPrefixes[languageTag]?.find((candidate) => key.startsWith(candidate));
  return spelling.slice(prefix?.length);
}
