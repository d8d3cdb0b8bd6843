import { listDistinct, MAX_RELATED_WORD_COUNT, sortByScore } from '../dictionary';
import type { EnglishData } from './englishData';
import { containsProfanity, getProfanityRating } from './profanity';
import { findSenseLabels } from './senseLabels';
import { isExplicit, type EnglishSense } from './senses';
import { findPointers, type Synset } from './synset';

const MAX_FAMILIAR_SCOWL_SIZE = 40;

/** Equal for British and American spellings, and for open, hyphenated and closed compounds. */
function toSpellingKey(word: string): string {
  return word
    .toLowerCase()
    .replace(/[ .-]|(?<=..o)u(?=r)|(?<=l)l|[ao](?=e.)|(?<=og)ue$|(?<=m)me$|(?<=dg)e(?=m)/g, '')
    .replace(/(?<=[iy])z|(?<=en|ti)c(?=e$)/g, 's')
    .replace(/re$/, 'er')
    .replace('grey', 'gray');
}

/** Whether a learner is likely to meet `word`, a member of `synset`, and can safely use it. */
function isUsableWord({ wordnet, frequencies }: EnglishData, synset: Synset, word: string): boolean {
  return (
    word
      .split(/[ -]/)
      .every((part) => (frequencies.scowlSizes.get(part) ?? Infinity) <= MAX_FAMILIAR_SCOWL_SIZE) &&
    !containsProfanity(word) &&
    !findSenseLabels(wordnet, synset, synset.words.indexOf(word) + 1).registers.includes('offensive')
  );
}

/** Rules out synonyms that usually mean something else, such as "cut" for "turn off". */
function hasMainSense({ wordnet }: EnglishData, word: string, synset: Synset): boolean {
  return wordnet.isNumberedSense(word, synset, 1) || wordnet.isNumberedSense(word, synset, 2);
}

/** Other spellings of the headword, such as "colour" for "color". */
export function findVariantSpellings({ synset, spelling }: EnglishSense): string[] {
  return (synset?.words ?? []).filter(
    (word) =>
      word[0] === spelling[0] &&
      word !== spelling &&
      !word.endsWith('.') &&
      toSpellingKey(word) === toSpellingKey(spelling),
  );
}

/** Common adjectives whose first sense WordNet lists as similar: "lovely" for "beautiful". */
function findSimilarAdjectives(data: EnglishData, synset: Synset): string[] {
  const countTags = (word: string) => data.wordnet.countTags(word, 'adjective');
  const words = findPointers(synset, 'similar').flatMap((pointer) => {
    const similar = data.wordnet.readSynset(pointer);
    return similar.words.filter(
      (word) =>
        countTags(word) > 0 &&
        data.wordnet.isNumberedSense(word, similar, 1) &&
        isUsableWord(data, similar, word),
    );
  });
  return sortByScore(words, countTags);
}

function findSynonyms(data: EnglishData, sense: EnglishSense, isFirstSense: boolean): string[] {
  const { synset } = sense;
  if (!synset || isExplicit(sense) || (sense.pos === 'noun' && getProfanityRating(sense.spelling) === 2))
    return [];
  const spellings = [sense.spelling.toLowerCase(), ...findVariantSpellings(sense)];
  const synonyms = synset.words.filter(
    (word) =>
      !spellings.includes(word) &&
      word.split(' ').length <= 2 &&
      hasMainSense(data, word, synset) &&
      isUsableWord(data, synset, word),
  );
  if (synonyms.length > 0 || !isFirstSense) return synonyms;
  return findSimilarAdjectives(data, synset).filter((word) => !spellings.includes(word));
}

/** The list does not say which sense a word belongs to, so it keeps to two senses of one part of speech. */
export function collectSynonyms(data: EnglishData, senses: EnglishSense[]): string[] {
  const synonyms = senses
    .filter(({ pos }) => pos === senses[0]?.pos)
    .slice(0, 2)
    .flatMap((sense, index) =>
      sortByScore(findSynonyms(data, sense, index === 0), (word) => -word.split(' ').length).slice(
        0,
        index === 0 ? 4 : 2,
      ),
    );
  return listDistinct(synonyms).slice(0, MAX_RELATED_WORD_COUNT);
}

function findAntonyms(data: EnglishData, { synset, wordNumber }: EnglishSense): string[] {
  if (!synset) return [];
  const pointers = synset.isSatellite
    ? findPointers(synset, 'similar').flatMap((head) =>
        findPointers(data.wordnet.readSynset(head), 'antonym'),
      )
    : findPointers(synset, 'antonym', wordNumber);
  return pointers.flatMap((pointer) => {
    const target = data.wordnet.readSynset(pointer);
    const word = target.words[pointer.targetWordNumber - 1];
    // Every number is a satellite of "cardinal" or "ordinal", which are not its opposites.
    return word && !(synset.isSatellite && /^(card|ord)inal$/.test(word)) && isUsableWord(data, target, word)
      ? word
      : [];
  });
}

export function collectAntonyms(data: EnglishData, senses: EnglishSense[]): string[] {
  return listDistinct(senses.flatMap((sense) => findAntonyms(data, sense))).slice(0, MAX_RELATED_WORD_COUNT);
}
