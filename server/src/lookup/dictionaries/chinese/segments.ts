import type { Cedict } from './cedict';
import { listReadings } from './readings';

const MAX_SEGMENT_LENGTH = 6;

/** Splits `text` into the longest headwords from left to right. Any other character is its own segment. */
export function splitIntoSegments(cedict: Cedict, text: string): string[] {
  const characters = [...text];
  const segments: string[] = [];
  while (characters.length > 0) {
    let length = Math.min(characters.length, MAX_SEGMENT_LENGTH);
    while (length > 1 && !cedict.hasHeadword(characters.slice(0, length).join(''))) length--;
    segments.push(characters.splice(0, length).join(''));
  }
  return segments;
}

export function convertToTraditional(cedict: Cedict, text: string): string {
  return splitIntoSegments(cedict, text)
    .map((segment) => listReadings(cedict, segment)[0]?.record.traditional ?? segment)
    .join('');
}
