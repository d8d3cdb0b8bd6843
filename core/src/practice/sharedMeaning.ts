import { toTermKey } from '../model/text';
import { findOccurrences } from './inflection/findOccurrences';
import type { PracticeCard } from './question';
import { getSpellings } from './spellings';

export type ChoiceCard = Pick<PracticeCard, 'term' | 'phonetic' | 'meaning' | 'pos' | 'synonyms'>;

const ANNOTATION =
  /\([^)]*\)|\[[^\]]*\]|【[^】]*】|〈[^〉]*〉|《[^》]*》|\b(?:n|v[ti]?|a|adj|adv|prep|conj)\.|\d+[.)]\s/g;
const GLOSS_SEPARATOR = /[;,/、。・|]/;
const LEADING_FUNCTION_WORDS = /^(?:(?:to|be|an?|the) )+/;
const UNSPACED_LETTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/gu;

/** Words between single spaces, so that `includes` matches whole words. A Han character is a word. */
function toGlossKey(gloss: string): string {
  const words = gloss.replace(UNSPACED_LETTER, ' $& ').match(/[\p{L}\p{M}\p{N}\p{S}]+/gu) ?? [];
  return ` ${words.join(' ').replace(LEADING_FUNCTION_WORDS, '')} `;
}

function getGlossKeys(meaning: string): string[] {
  return meaning
    .split('\n')
    .flatMap((sense) => toTermKey(sense).replace(ANNOTATION, ' ').split(GLOSS_SEPARATOR))
    .map(toGlossKey)
    .filter((key) => key.trim() !== '');
}

/** "big" is shared by "large, big" and "very big". */
function sharesGloss(first: ChoiceCard, second: ChoiceCard): boolean {
  const secondKeys = getGlossKeys(second.meaning);
  return getGlossKeys(first.meaning).some((key) =>
    secondKeys.some((otherKey) => key.includes(otherKey) || otherKey.includes(key)),
  );
}

function getSynonymKeys({ term, synonyms }: ChoiceCard): string[] {
  return [term, ...synonyms].flatMap(getSpellings).map((word) => toGlossKey(toTermKey(word)));
}

/** Whether the meaning of one card could be a right answer for the other. Errs toward true. */
export function mayShareMeaning(first: ChoiceCard, second: ChoiceCard, language: string): boolean {
  const secondSynonymKeys = getSynonymKeys(second);
  return (
    getSynonymKeys(first).some((key) => secondSynonymKeys.includes(key)) ||
    sharesGloss(first, second) ||
    findOccurrences(first.meaning, second, language).length > 0 ||
    findOccurrences(second.meaning, first, language).length > 0
  );
}
