import { groupBy } from '@flashcard/core/model/arrays';
import { distance } from 'fastest-levenshtein';
import { listDistinct, sortByScore } from '../dictionary';
import { createLazyLoader } from '../loading';
import { loadEnglishData } from './englishData';
import { findLemmas, matchHeadword, toEnglishKey } from './headwords';
import { containsProfanity } from './profanity';
import { isFunctionWord } from './supplement';

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_SUGGESTION_LENGTH = 3;
/** Candidates that score this far below the best one are noise. */
const MAX_SCORE_GAP = 1;

/** One bit for each letter that `word` contains. */
function createLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << word.charCodeAt(index);
  return mask;
}

/** Whether two letter sets differ in at most three letters. `bits & (bits - 1)` clears one bit. */
function hasSimilarLetters(mask: number, otherMask: number): boolean {
  let bits = mask ^ otherMask;
  for (let count = 0; count < 3; count++) bits &= bits - 1;
  return bits === 0;
}

const loadFormsByLength = createLazyLoader(async () => {
  const { formCounts, scowlSizes } = (await loadEnglishData()).frequencies;
  const groups = groupBy(new Set([...formCounts.keys(), ...scowlSizes.keys()]), ({ length }) => length);
  return new Map(
    [...groups].map(([length, forms]) => [length, { forms, letterMasks: forms.map(createLetterMask) }]),
  );
});

/** Comparing letter sets first spares nearly all of the distance computations. */
async function findSimilarForms(word: string): Promise<string[]> {
  const formsByLength = await loadFormsByLength();
  const maxDistance = word.length < 9 ? 2 : 3;
  const wordMask = createLetterMask(word);
  const similarForms: string[] = [];
  for (let length = Math.max(word.length - 2, MIN_SUGGESTION_LENGTH); length <= word.length + 2; length++) {
    const { forms = [], letterMasks = [] } = formsByLength.get(length) ?? {};
    for (let index = 0; index < letterMasks.length; index++) {
      const form = hasSimilarLetters(wordMask, letterMasks[index] ?? 0) && forms[index];
      if (form && distance(word, form) <= maxDistance) similarForms.push(form);
    }
  }
  return similarForms;
}

/** Equal for words that differ only in vowels, doubled letters or letters that sound alike. */
function toSoundKey(word: string): string {
  return word
    .replaceAll('ph', 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1/g, '$1');
}

/** The edit distance, reduced for the slips that people make most. */
function measureSpellingCost(word: string, candidate: string): number {
  const isTransposition = [...word].sort().join('') === [...candidate].sort().join('');
  const isDoubling = word.replace(/(.)\1/g, '$1') === candidate.replace(/(.)\1/g, '$1');
  const editCost = isTransposition || isDoubling ? 0.7 : distance(word, candidate);
  if (toSoundKey(word) === toSoundKey(candidate)) return editCost * 0.4;
  return word[0] === candidate[0] ? editCost : editCost + 0.5;
}

async function correctWord(word: string): Promise<string[]> {
  const { wordnet, frequencies } = await loadEnglishData();
  const candidates = (await findSimilarForms(word))
    .filter((form) => findLemmas(wordnet, form).length > 0 && !containsProfanity(form))
    .map((form) => ({
      form,
      score: Math.log10(frequencies.formCounts.get(form) ?? 1) / 4 - measureSpellingCost(word, form),
    }));
  const ranked = sortByScore(candidates, ({ score }) => score);
  const minScore = (ranked[0]?.score ?? 0) - MAX_SCORE_GAP;
  return ranked.filter(({ score }) => score >= minScore).map(({ form }) => form);
}

/** Corrections of a word or phrase, best first. A phrase without any gets its parts. */
export async function suggestEnglishHeadwords(query: string): Promise<string[]> {
  const { wordnet } = await loadEnglishData();
  const words: string[] = toEnglishKey(query).match(/[a-z][a-z']*/g) ?? [];
  const unknownWord = words.find((word) => findLemmas(wordnet, word).length === 0);
  const corrections =
    unknownWord && !containsProfanity(unknownWord) && words.length <= MAX_PHRASE_WORD_COUNT
      ? await correctWord(unknownWord)
      : [];
  const phrases = corrections
    .map((correction) => words.map((word) => (word === unknownWord ? correction : word)).join(' '))
    .filter((phrase) => matchHeadword(wordnet, phrase));
  if (phrases.length > 0) return phrases;
  const shorterPhrase =
    words.length > 2 ? matchHeadword(wordnet, words.slice(0, -1).join(' '))?.lemma : undefined;
  const contentWords = words.filter((word) => !isFunctionWord(word));
  return listDistinct([shorterPhrase, ...contentWords.map((word) => findLemmas(wordnet, word)[0])]);
}
