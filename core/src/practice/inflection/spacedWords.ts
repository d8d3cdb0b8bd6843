import type { WordClass } from '../wordClass';
import { getEnglishForms, PHRASAL_PARTICLES } from './english';
import { getDutchForms, getGermanForms, getSeparableVerbPatterns } from './germanic';
import type { Occurrence } from './occurrence';
import { getRegularForms } from './paradigms';
import { findPhraseOccurrences, tokenizeWords, type PhrasePattern } from './phrasePattern';

/** The longest object that is recognised inside a phrase: "turn the old radio off". */
const MAX_OBJECT_WORDS = 3;
// The words by which dictionaries mark where a phrase takes an object or a possessive.
const PLACEHOLDER =
  /(?<![\p{L}])(?:(?:sb|sth|somebody|someone|something|oneself|etw|jd[mn]|qn|qch)(?:['’]s)?|one['’]s)(?![\p{L}])|\.{3}|[…~～]/iu;

function getWordForms(word: string, languageTag: string, wordClasses: WordClass[]): string[] {
  if (languageTag === 'en') return getEnglishForms(word, wordClasses);
  if (languageTag === 'de') return getGermanForms(word, wordClasses);
  if (languageTag === 'nl') return getDutchForms(word, wordClasses);
  return getRegularForms(word, languageTag, wordClasses);
}

/** The runs of words between placeholders. A headword that is only a placeholder is an ordinary word. */
function splitAtPlaceholders(headword: string): string[][] {
  const getWords = (text: string) => tokenizeWords(text).map((token) => token.key);
  const runs = headword.split(PLACEHOLDER).map(getWords);
  return runs.flat().length > 0 ? runs : [getWords(headword)];
}

/** Finds `headword` and its inflections in a language that separates words with spaces. */
export function findSpacedOccurrences(
  text: string,
  headword: string,
  languageTag: string,
  wordClasses: WordClass[],
): Occurrence[] {
  const runs = splitAtPlaceholders(headword);
  const [firstWord = '', secondWord, thirdWord] = runs.flat();
  const isPhrasalVerb = languageTag === 'en' && PHRASAL_PARTICLES.has(secondWord ?? '') && !thirdWord;
  const pattern: PhrasePattern = runs.flatMap((words) =>
    words.map((word, index) => ({
      forms: [word, ...getWordForms(word, languageTag, wordClasses)],
      maxWordsBefore: index === 0 || isPhrasalVerb ? MAX_OBJECT_WORDS : 0,
    })),
  );
  const separablePatterns = languageTag === 'de' && !secondWord ? getSeparableVerbPatterns(firstWord) : [];
  return findPhraseOccurrences(text, [pattern, ...separablePatterns]);
}
