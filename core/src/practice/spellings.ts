import { collapseWhitespace } from '../model/text';

const BRACKETED_TEXT = /\([^)]*\)|（[^）]*）|\[[^\]]*\]|【[^】]*】/g;
// Parentheses that touch a letter hold an optional part, as in "colo(u)r" or "勉強(する)".
const OPTIONAL_PART = /(?<=\p{L})[(（]([^)）]*)[)）]/gu;
// A slash between short parts belongs to the term, as in "km/h", "and/or" or "sb/sth".
const ALTERNATIVE_SEPARATOR = /[;；|｜／]|\s\/\s|(?<=^\p{L}{3,})\/(?=\p{L}{3,}$)/u;
const LISTED_ENDING = /,\s*["¨]?[-–].*$/;
const AFFIX_MARK = /^[~～〜]|[~～〜]$/g;

/** Articles and infinitive markers that word lists put before a headword. */
const citationPrefixes: Record<string, RegExp> = {
  da: /^(at|en|et) /i,
  de: /^(der|die|das|sich) /i,
  en: /^(to|an?|the) /i,
  es: /^(el|la|los|las|una?) /i,
  fr: /^((le|la|les|une?|se) |[ls]['’])/i,
  it: /^((il|lo|la|i|gli|le|un[oa]?) |l['’])/i,
  nb: /^(å|en|ei|et) /i,
  nl: /^(de|het|zich) /i,
  pt: /^(os?|as?|uma?) /i,
  sv: /^(att|en|ett) /i,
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
  const prefix = citationPrefixes[languageTag];
  return prefix ? spelling.replace(prefix, '') : spelling;
}
