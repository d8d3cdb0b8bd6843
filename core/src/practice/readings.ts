import { TONE_MARKS } from '../model/pinyin';
import { toSearchKey } from '../model/text';

const HAN = /\p{Script=Han}/u;
const KANA_READING = /^[\p{Script=Hiragana}\p{Script=Katakana}ー\s]+$/u;
const ROMANIZED_READING = /^[a-z][a-z\u0300-\u030c\d:'’\s-]*$/i;
const NEUTRAL_TONES = ['0', '5'];

export function isKanaReading(reading: string): boolean {
  return KANA_READING.test(reading);
}

/** The kana, pinyin or jyutping readings of a term written in Han characters. IPA is not a reading. */
export function getReadings({ term, phonetic }: { term: string; phonetic: string }): string[] {
  if (!HAN.test(term)) return [];
  return phonetic
    .normalize('NFKC')
    .replace(/[~〜・.]/g, '')
    .split(/[/,;、|()[\]【】]/)
    .map((reading) => reading.trim())
    .filter((reading) => isKanaReading(reading) || ROMANIZED_READING.test(reading.normalize('NFD')));
}

/** Keyboards write pinyin's ü as v or u:, so all three fold to u. */
export function toTonelessKey(reading: string): string {
  return toSearchKey(reading).replace(/[\d:]/g, '').replace(/v/g, 'u');
}

function getTones(reading: string): string[] {
  return Array.from(reading.normalize('NFKD')).flatMap((character) => {
    if (TONE_MARKS.includes(character)) return String(TONE_MARKS.indexOf(character) + 1);
    return /\d/.test(character) && !NEUTRAL_TONES.includes(character) ? character : [];
  });
}

/** Tones may be omitted, but those that are typed, as marks or numbers, must be the reading's. */
export function hasMatchingTones(typedText: string, reading: string): boolean {
  const [typedTones, expectedTones] = [getTones(typedText).join(), getTones(reading).join()];
  return typedTones === '' || expectedTones === '' || typedTones === expectedTones;
}
