import type { WordClass } from '../wordClass';
import { paradigmTable } from './paradigmTable';

const MIN_STEM_LENGTH = 2;
/** Shorter generated forms collide with function words, such as German "an" and Spanish "se". */
const MIN_FORM_LENGTH = 3;

/** Spelling changes that a stem undergoes before some endings. */
const stemChangeTable: Record<string, [RegExp, string][]> = {
  es: [
    [/e(?=[^aeiou]+$)/, 'ie'],
    [/e(?=[^aeiou]+$)/, 'i'],
    [/[ou](?=[^aeiou]+$)/, 'ue'],
    [/c$/, 'qu'],
    [/g$/, 'gu'],
    [/z$/, 'c'],
  ],
  fr: [
    [/[eé](?=[^aeiou]+$)/, 'è'],
    [/(?<=e)[lt]$/, '$&$&'],
    [/c$/, 'ç'],
  ],
  nl: [
    [/(?<=[^aeiou])[aeou](?=[^aeiou]$)/, '$&$&'],
    [/(.)\1$/, '$1'],
  ],
};

function parseEndings(list: string): string[] {
  return list.split(' ').map((ending) => (ending === '-' ? '' : ending));
}

function getStems(word: string, headwordEndings: string): string[] {
  return parseEndings(headwordEndings)
    .filter((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH)
    .map((ending) => word.slice(0, word.length - ending.length));
}

function getVerbStemVariants(stem: string, languageTag: string): string[] {
  const changes = stemChangeTable[languageTag] ?? [];
  return [...new Set([stem, ...changes.map(([pattern, replacement]) => stem.replace(pattern, replacement))])];
}

/** Overgenerates: a form that does not exist never occurs in a sentence, so it does no harm. */
export function getRegularForms(word: string, languageTag: string, wordClasses: WordClass[]): string[] {
  return (paradigmTable[languageTag] ?? [])
    .filter(([, , wordClass]) => !wordClass || wordClasses.length === 0 || wordClasses.includes(wordClass))
    .flatMap(([headwordEndings, inflectedEndings, wordClass]) =>
      getStems(word, headwordEndings)
        .flatMap((stem) => (wordClass === 'verb' ? getVerbStemVariants(stem, languageTag) : stem))
        .flatMap((stem) => parseEndings(inflectedEndings).map((ending) => stem + ending)),
    )
    .filter((form) => form.length >= MIN_FORM_LENGTH);
}
