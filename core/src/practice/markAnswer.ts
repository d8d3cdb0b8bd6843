import { diffArrays } from 'diff/lib/diff/array.js';
import { distance } from 'fastest-levenshtein';
import { AGAIN, GOOD, HARD, type Grade } from '../model/schedule';
import { collapseWhitespace, toHiragana, toSearchKey, toTermKey } from '../model/text';
import type { ExpectedAnswer, QuestionOf } from './question';
import { hasMatchingTones, toTonelessKey } from './readings';
import { removeCitationPrefix } from './spellings';

export interface DiffPart {
  text: string;
  isDifferent: boolean;
}

interface Mark {
  verdict: 'correct' | 'wrong';
  suggestedGrade: Grade;
}

interface NearMiss {
  verdict: 'nearMiss';
  suggestedGrade: Grade;
  typed: DiffPart[];
  expected: DiffPart[];
}

export type TypedMark = Mark | NearMiss;

const CORRECT: Mark = { verdict: 'correct', suggestedGrade: GOOD };
const WRONG: Mark = { verdict: 'wrong', suggestedGrade: AGAIN };

const LETTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;
const IGNORED_PUNCTUATION = /[\s!?¡¿;"“”«»。、・~〜]|[.,:–-](?!\d)/g;
// After NFKC, these remain only as Cyrillic stress marks, the dot of a lower-cased İ, Hebrew points and
// Arabic vowel signs, none of which people type.
const UNTYPED_MARKS = /\u0301|\u0307|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** Folds case, width, kana type, spacing and sentence punctuation. Accents are spelling, so they stay. */
function toAnswerKey(text: string): string {
  // Upper-casing first equates ß with SS and the Turkish ı with I.
  const key = toHiragana(toTermKey(text.toUpperCase())).replace(/[’‘]/g, "'").replace(UNTYPED_MARKS, '');
  return key.replace(IGNORED_PUNCTUATION, '') || key;
}

function hasOneTransposition(typedKey: string, expectedKey: string): boolean {
  const index = typedKey.split('').findIndex((letter, position) => letter !== expectedKey[position]);
  const swapped = typedKey.charAt(index + 1) + typedKey.charAt(index);
  return typedKey.slice(0, index) + swapped + typedKey.slice(index + 2) === expectedKey;
}

function isTypo(typedKey: string, expectedKey: string): boolean {
  const allowedCount = Math.min(MAX_TYPO_COUNT, Math.floor(expectedKey.length / LETTERS_PER_TYPO));
  if (distance(typedKey, expectedKey) <= allowedCount) return true;
  return allowedCount > 0 && hasOneTransposition(typedKey, expectedKey);
}

function createNearMiss(typedText: string, expectedText: string): NearMiss {
  // A combining mark stays with its letter, because it cannot be highlighted alone.
  const splitLetters = (text: string) => collapseWhitespace(text).match(/\P{M}\p{M}*/gu) ?? [];
  const isSameLetter = (a: string, b: string) => toAnswerKey(a) === toAnswerKey(b);
  const changes = diffArrays(splitLetters(typedText), splitLetters(expectedText), {
    comparator: isSameLetter,
  });
  const toPart = ({ value, added, removed }: (typeof changes)[number]) => ({
    text: value.join(''),
    isDifferent: added || removed,
  });
  return {
    verdict: 'nearMiss',
    suggestedGrade: HARD,
    typed: changes.filter((change) => !change.added).map(toPart),
    expected: changes.filter((change) => !change.removed).map(toPart),
  };
}

export function markTypedAnswer(expected: ExpectedAnswer, typedText: string): TypedMark {
  const typedKey = toAnswerKey(typedText);
  if (typedKey === '') return WRONG;
  const isSpelling = (spelling: string) => toAnswerKey(spelling) === typedKey;
  const isReading = (reading: string) =>
    toTonelessKey(reading) === toTonelessKey(typedKey) && hasMatchingTones(typedText, reading);
  if (expected.spellings.some(isSpelling) || expected.readings.some(isReading)) return CORRECT;
  if (expected.otherForms.some(isSpelling)) return createNearMiss(typedText, expected.text);

  const removeArticle = (text: string) => removeCitationPrefix(text.trim(), expected.languageTag);
  if (expected.spellings.map(toAnswerKey).includes(toAnswerKey(removeArticle(typedText)))) {
    // An article can be wrong only if the card states one.
    return removeArticle(expected.text) === expected.text
      ? CORRECT
      : createNearMiss(typedText, expected.text);
  }

  const nearAnswer =
    expected.spellings.find((spelling) =>
      isTypo(toSearchKey(typedKey), toSearchKey(toAnswerKey(spelling))),
    ) ?? expected.readings.find((reading) => isTypo(toTonelessKey(typedKey), toTonelessKey(reading)));
  return nearAnswer ? createNearMiss(typedText, nearAnswer) : WRONG;
}

export function markChoice(question: QuestionOf<'choice'>, chosenIndex: number): Mark {
  return chosenIndex === question.correctIndex ? CORRECT : WRONG;
}
