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
