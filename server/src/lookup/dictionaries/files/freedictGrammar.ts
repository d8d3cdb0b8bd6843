import { toSearchKey } from '@flashcard/core/model/text';
import { distance } from 'fastest-levenshtein';
import { sortByScore } from '../dictionary';
import type { FreeDictArticle } from './freedictArticle';

const genderNames: Record<string, string> = { masc: 'masculine', fem: 'feminine', neut: 'neuter' };
/** French takes the indefinite article, because "l'" hides the gender. */
const determinersByLanguage: Record<string, Record<string, string>> = {
  de: { masc: 'der', fem: 'die', neut: 'das' },
  fr: { masc: 'un', fem: 'une' },
};
const LEADING_DETERMINER_PATTERN = /^(?:(?:der|die|das|eine?|l[ea]s?|los|el|un[ea]?) |l['’])/i;
const GERMAN_PLURAL_ENDINGS = ['', 'e', 'n', 'en', 'er', 's', 'nen', 'se'];

function findGermanPlural(
  article: FreeDictArticle,
  findArticles: (headword: string) => FreeDictArticle[],
): string | undefined {
  const pluralKeys = GERMAN_PLURAL_ENDINGS.map((ending) => toSearchKey(article.headword) + ending);
  return article.references.find(
    (reference) =>
      pluralKeys.includes(toSearchKey(reference)) &&
      findArticles(reference).some(({ headword, tags }) => headword === reference && tags.includes('pl')),
  );
}

/** Such as "das Haus, die Häuser" or "une maison". Empty where the data has no gender. */
export function formatNounGrammar(
  article: FreeDictArticle,
  languageTag: string,
  findArticles: (headword: string) => FreeDictArticle[],
): string {
  const gender = article.tags.find((tag) => Object.hasOwn(genderNames, tag));
  if (!gender) return '';
  const determiner = determinersByLanguage[languageTag]?.[gender];
  if (!determiner) return genderNames[gender] ?? '';
  const plural = languageTag === 'de' ? findGermanPlural(article, findArticles) : undefined;
  return `${determiner} ${article.headword}${plural ? `, die ${plural}` : ''}`;
}

/**
 * The lemma of an article about a plural or a conjugated form. Its references open with the lemmas of the
 * form and of each synonym, in no fixed order, so the most similar of those is taken.
 */
export function findReferencedLemma({
  headword,
  tags,
  synonyms,
  references,
}: FreeDictArticle): string | undefined {
  if (tags.length > 0 && !tags.includes('pl')) return undefined;
  const key = toSearchKey(headword);
  const initials = [key[0], key.replace(/^ge/, '')[0]];
  const lemmas = references
    .slice(0, synonyms.length + 1)
    .filter((lemma) => /^\p{L}+$/u.test(lemma) && initials.includes(toSearchKey(lemma)[0]));
  return sortByScore(lemmas, (lemma) => -distance(toSearchKey(lemma), key))[0];
}

/** Learners type nouns as they memorise them: "die Katze", "l'eau". */
export function removeLeadingDeterminer(query: string): string {
  return query.replace(LEADING_DETERMINER_PATTERN, '');
}

/** The German data writes -er, eu and r with symbols that dictionaries do not use. */
export function normalizePhonetic(phonetic: string, languageTag: string): string {
  if (languageTag !== 'de') return phonetic;
  return phonetic.replaceAll('ɜ', 'ɐ').replaceAll('ɔø', 'ɔʏ').replaceAll('ɾ', 'r').replaceAll('ɑ', 'a');
}
