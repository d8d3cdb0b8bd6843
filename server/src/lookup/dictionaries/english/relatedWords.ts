import { listDistinct, MAX_RELATED_WORD_COUNT } from '../dictionary';
import type { EnglishData } from './englishData';
import { containsProfanity } from './profanity';
import { findSenseLabels } from './senseLabels';
import type { EnglishSense } from './senses';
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

/** The words of `synset` that a learner can safely use. */
function listUsableWords({ wordnet, frequencies }: EnglishData, synset: Synset): string[] {
  const isFamiliar = (word: string) =>
    (frequencies.scowlSizes.get(word) ?? Infinity) <= MAX_FAMILIAR_SCOWL_SIZE;
  return synset.words.filter(
    (word, index) =>
      word.split(/[ -]/).every(isFamiliar) &&
      !containsProfanity(word) &&
      !findSenseLabels(wordnet, synset, index + 1).registers.includes('offensive'),
  );
}

/** Other spellings of the headword, such as "colour" for "color". */
export function findVariantSpellings({ synset, spelling }: EnglishSense): string[] {
  return (synset?.words ?? []).filter(
    (word) => word[0] === spelling[0] && word !== spelling && toSpellingKey(word) === toSpellingKey(spelling),
  );
}

/** Common adjectives whose main sense WordNet lists as similar: "lovely" for "beautiful". */
function findSimilarAdjectives(data: EnglishData, synset: Synset): string[] {
  return findPointers(synset, 'similar').flatMap((pointer) =>
    listUsableWords(data, data.wordnet.readSynset(pointer)).filter(
      (word) =>
        data.wordnet.countTags(word, 'adjective') > 0 &&
        data.wordnet
          .findSenses(word, 'adjective')
          .some(({ offset, senseNumber }) => offset === pointer.offset && senseNumber === 1),
    ),
  );
}

export function findSynonyms(data: EnglishData, sense: EnglishSense): string[] {
  if (!sense.synset) return [];
  const spellings = [sense.spelling.toLowerCase(), ...findVariantSpellings(sense)];
  return listUsableWords(data, sense.synset).filter((word) => !spellings.includes(word));
}

export function collectSynonyms(data: EnglishData, senses: EnglishSense[]): string[] {
  const synonyms = senses.flatMap((sense, index) => {
    const senseSynonyms = findSynonyms(data, sense);
    return index === 0 && sense.synset && senseSynonyms.length === 0
      ? findSimilarAdjectives(data, sense.synset).slice(0, 3)
      : senseSynonyms;
  });
  return listDistinct(synonyms)
    .filter((word) => word !== senses[0]?.spelling)
    .slice(0, MAX_RELATED_WORD_COUNT);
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
    return listUsableWords(data, target).filter(
      (word) => word === target.words[pointer.targetWordNumber - 1],
    );
  });
}

export function collectAntonyms(data: EnglishData, senses: EnglishSense[]): string[] {
  return listDistinct(senses.flatMap((sense) => findAntonyms(data, sense))).slice(0, MAX_RELATED_WORD_COUNT);
}
