import { findOccurrences } from './inflection/findOccurrences';
import type { Span } from './inflection/occurrence';
import type { PracticeCard, SentencePart } from './question';
import { getReadings, isKanaReading, toTonelessKey } from './readings';

export const MASK = '____';

type MaskedWord = Pick<PracticeCard, 'term' | 'phonetic' | 'pos'>;

/** `gaps` must be in text order and must not overlap. */
export function splitAtGaps(text: string, gaps: Span[]): SentencePart[] {
  const parts = gaps.flatMap(({ start, end }, index) => [
    { text: text.slice(gaps[index - 1]?.end ?? 0, start), isGap: false },
    { text: text.slice(start, end), isGap: true },
  ]);
  return [...parts, { text: text.slice(gaps.at(-1)?.end ?? 0), isGap: false }].filter((part) => part.text);
}

function maskOccurrences(text: string, word: MaskedWord, language: string): string {
  return splitAtGaps(text, findOccurrences(text, word, language).flat())
    .map((part) => (part.isGap ? MASK : part.text))
    .join('');
}

/** Masks the reading however its tones and syllable breaks are written. */
function maskRomanization(text: string, reading: string): string {
  const tone = '[\\u0300-\\u030c\\d:]*';
  const letters = Array.from(toTonelessKey(reading)).join(`${tone}[ '’]?`);
  const pattern = new RegExp(`(?<![a-z\\u0300-\\u030c])${letters}${tone}(?![a-z\\u0300-\\u030c\\d])`, 'gi');
  return text.normalize('NFD').replace(pattern, MASK).normalize('NFC');
}

/** Replaces the term, its inflections and its readings, each of which would give the answer away. */
export function maskTerm(text: string, word: MaskedWord, language: string): string {
  return getReadings(word).reduce(
    (masked, reading) =>
      isKanaReading(reading)
        ? maskOccurrences(masked, { ...word, term: reading }, language)
        : maskRomanization(masked, reading),
    maskOccurrences(text, word, language),
  );
}

/** The card's senses with the term masked, without those of which nothing remains. May be empty. */
export function getMaskedMeaning(card: MaskedWord & { meaning: string }, language: string): string {
  return maskTerm(card.meaning, card, language)
    .split('\n')
    .filter((sense) => (sense.includes(MASK) ? /\p{L}/u.test(sense) : sense.trim() !== ''))
    .join('\n');
}
