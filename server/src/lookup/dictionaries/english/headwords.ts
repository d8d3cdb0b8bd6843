import { toTermKey } from '@flashcard/core/model/text';
import { listDistinct, sortByScore } from '../dictionary';
import { findBaseForm, findInflections, hasPos } from './morphology';
import { findSupplementSenses, isFunctionWord } from './supplement';
import type { WordNetPos } from './synset';
import type { WordNet } from './wordnet';

const AUXILIARY_LEMMAS = ['be', 'have', 'do'];
const PARTICLES = new Set(
  'about across after against ahead along apart around aside at away back behind by down for forward from in into of off on out over round through to together under up upon with without'.split(
    ' ',
  ),
);
const PLACEHOLDER_PATTERN = / \(?(?:someone|somebody|something|sb|sth)\b\.?\)?(?!')/g;
const POSSESSIVE_PATTERN = /\b(?:my|your|his|her|its|our|their|someone's|somebody's|sb's)(?= )/;
const REFLEXIVE_PATTERN = /\b(?:my|your|him|her|it|our|them)sel(?:f|ves)\b/;
/** An object, then a particle. "Part in" and "an interest in" are not objects of "take in". */
const SEPARATED_PARTICLE_PATTERN =
  /^(?!an? .* [io]n$)(?:it|me|you|him|her|us|them|this|that|these|those|the|an?|my|your|his|our|their|some|every\w*|things)(?: \w+){0,2} (apart|around|aside|away|back|down|in|off|on|out|over|together|up)$/;

export interface HeadwordMatch {
  lemma: string;
  /** The part of speech that the form of the query implies: a verb for "booked" or "to book". */
  pos?: WordNetPos;
}

/** Folds case, accents and typographic apostrophes. */
export function toEnglishKey(text: string): string {
  if (/^[a-z]+$/.test(text)) return text;
  return toTermKey(text).normalize('NFD').replace(/\p{M}/gu, '').replace(/[‘’]/g, "'");
}

export function isHeadword(wordnet: WordNet, key: string): boolean {
  return findSupplementSenses(key).length > 0 || wordnet.hasLemma(key);
}

export function isPhrasalVerb(wordnet: WordNet, key: string): boolean {
  const particles = key.split(' ').slice(1);
  return (
    particles.length > 0 && particles.every((word) => PARTICLES.has(word)) && hasPos(wordnet, key, 'verb')
  );
}

/** The headwords that the word `form` is or inflects, likeliest first. */
export function findLemmas(wordnet: WordNet, form: string): string[] {
  const inflections = findInflections(wordnet, form);
  if (isFunctionWord(form))
    return [
      ...inflections.map(({ lemma }) => lemma).filter((lemma) => AUXILIARY_LEMMAS.includes(lemma)),
      form,
    ];
  const candidates = isHeadword(wordnet, form)
    ? [{ lemma: form, weight: wordnet.countTags(form) + 1 }, ...inflections]
    : inflections;
  return listDistinct(sortByScore(candidates, ({ weight }) => weight).map(({ lemma }) => lemma));
}

/** Matches "gave up", "made up her mind" and "turned the light off". */
function matchVerbPhrase(wordnet: WordNet, key: string): HeadwordMatch | undefined {
  const [firstWord = '', ...rest] = key.replace(PLACEHOLDER_PATTERN, '').split(' ');
  const tail = rest.join(' ');
  const tails = [tail, tail.replace(POSSESSIVE_PATTERN, "one's").replace(REFLEXIVE_PATTERN, 'oneself')];
  const particle = SEPARATED_PARTICLE_PATTERN.exec(tail)?.[1];
  if (particle) tails.push(particle);
  const verbs = listDistinct([firstWord, findBaseForm(wordnet, firstWord, 'verb')]);
  const lemma = tails
    .flatMap((ending) => verbs.map((verb) => `${verb} ${ending}`.trim()))
    .find((candidate) => hasPos(wordnet, candidate, 'verb'));
  return lemma ? { lemma, pos: 'verb' } : undefined;
}

function matchForm(wordnet: WordNet, key: string): HeadwordMatch | undefined {
  if (isHeadword(wordnet, key)) return { lemma: key };
  const [lemma] = findLemmas(wordnet, key);
  if (lemma) return { lemma, pos: findInflections(wordnet, key)[0]?.pos };
  return key.includes(' ') ? matchVerbPhrase(wordnet, key) : undefined;
}

/** Finds the headword for a query as learners type or paste it. */
export function matchHeadword(wordnet: WordNet, key: string): HeadwordMatch | undefined {
  const bareKey = key.replace(/^[\p{P} ]+|[\p{P} ]+$/gu, '');
  // A final full stop belongs to the word only in abbreviations such as "a.m.".
  const directMatch = matchForm(wordnet, bareKey.includes('.') ? key : bareKey);
  if (directMatch) return directMatch;

  const spellings = [
    key,
    `${key}.`,
    bareKey.replaceAll('-', ' '),
    bareKey.replaceAll(' ', '-'),
    bareKey.replace(/[ -]/, ''),
    bareKey.replace(/'s$/, ''),
  ];
  for (const spelling of listDistinct(spellings)) {
    const match = matchForm(wordnet, spelling);
    if (match) return match;
  }
  const [, marker, markedKey] = /^(to|an?|the) (.+)/.exec(bareKey) ?? [];
  const markedMatch = markedKey ? matchForm(wordnet, markedKey) : undefined;
  return markedMatch && { lemma: markedMatch.lemma, pos: marker === 'to' ? 'verb' : 'noun' };
}
