import type { UsageFacts } from '@flashcard/core/model/lookup';
import { listDistinct, sortByScore } from '../dictionary';
import type { EnglishData } from './englishData';
import { getFrequencyBand } from './frequency';
import { containsProfanity } from './profanity';
import { findVariantSpellings } from './relatedWords';
import { isExplicit, type EnglishSense } from './senses';
import { findPointers } from './synset';

const MAX_FAMILY_SIZE = 3;

function isCommonBand(band: UsageFacts['frequency']): boolean {
  return band === 'common' || band === 'veryCommon';
}

/** For an uncommon word, the everyday word of its synset or adjective cluster: "temporary" for "ephemeral". */
export function findCommonerWords(
  { wordnet, frequencies }: EnglishData,
  sense: EnglishSense,
  band: UsageFacts['frequency'],
): string[] {
  const { synset } = sense;
  if (!synset || !band || isCommonBand(band) || isExplicit(sense)) return [];
  const heads = synset.isSatellite ? findPointers(synset, 'similar').map(wordnet.readSynset) : [];
  const words = [synset, ...heads].flatMap((candidate) =>
    candidate.words.filter(
      (word) =>
        isCommonBand(getFrequencyBand(frequencies, word)) &&
        wordnet.isNumberedSense(word, candidate, 1) &&
        2 * wordnet.countTags(word, candidate.pos) > wordnet.countTags(word),
    ),
  );
  return words
    .filter((word) => !containsProfanity(word) && !findVariantSpellings(sense).includes(word))
    .slice(0, 1);
}

/** Words derived from this sense or it from them: "decision" and "decisive" for "decide". */
export function findWordFamily(
  { wordnet, frequencies }: EnglishData,
  { synset, wordNumber, spelling }: EnglishSense,
): string[] {
  const words = (synset ? findPointers(synset, 'derivation', wordNumber) : []).map(
    (pointer) => wordnet.readSynset(pointer).words[pointer.targetWordNumber - 1],
  );
  const familiarWords = listDistinct(words).filter(
    (word) => word !== spelling && frequencies.formCounts.has(word) && !containsProfanity(word),
  );
  return sortByScore(familiarWords, (word) => frequencies.formCounts.get(word) ?? 0).slice(
    0,
    MAX_FAMILY_SIZE,
  );
}
