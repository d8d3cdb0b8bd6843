import { listDistinct } from '../dictionary';
import type { EnglishSense } from './senses';

const MAX_PATTERN_COUNT = 3;

/** Complements by WordNet's verb frame number (wninput(5WN)), the most instructive first. */
const complementsByFrame: [frameNumber: number, complement: string][] = [
  [28, 'to do something'],
  [33, 'doing something'],
  [24, 'someone to do something'],
  [25, 'someone do something'],
  [30, 'someone into doing something'],
  [26, 'that + clause'],
  [29, 'whether to do something'],
  [14, 'someone something'],
  [15, 'something to someone'],
  [16, 'something from someone'],
  [17, 'someone with something'],
  [18, 'someone of something'],
  [19, 'something on someone'],
  [31, 'something with something'],
  [12, 'to someone'],
  [27, 'to someone'],
  [13, 'on something'],
  [8, 'something'],
  [11, 'something'],
  [9, 'someone'],
  [10, 'someone'],
];

/** The constructions of a verb sense, such as "enjoy doing something". */
export function findPatterns({ synset, spelling, wordNumber }: EnglishSense): string[] {
  // The frames of an idiom are those of its one-word synonyms.
  if (synset?.pos !== 'verb' || spelling.split(' ').length > 2) return [];
  const frameNumbers = [...synset.header.matchAll(/\+ (\d\d) (\w\w)(?= )/g)]
    .filter(([, , frameWordNumber = '']) => [0, wordNumber].includes(parseInt(frameWordNumber, 16)))
    .map(([, frameNumber]) => Number(frameNumber));
  const complements = complementsByFrame.filter(([frameNumber]) => frameNumbers.includes(frameNumber));
  return listDistinct(complements.map(([, complement]) => `${spelling} ${complement}`)).slice(
    0,
    MAX_PATTERN_COUNT,
  );
}
