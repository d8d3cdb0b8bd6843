const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];
/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel. */
const MARKED_LETTER_PATTERN = /[ae]|o(?=u)|[iouü](?![aeiouü])|^[mn](?=g?$)/i;

/** Converts CC-CEDICT's "nu:3 hai2 r5" to "nǚ háir". */
export function formatPinyin(numberedPinyin: string): string {
  return numberedPinyin
    .replaceAll('u:', 'ü')
    .replaceAll(' r5', 'r5')
    .replaceAll(' ,', ',')
    .replace(/([a-zü]+)([1-5])/gi, (_, syllable: string, tone: string) =>
      syllable.replace(MARKED_LETTER_PATTERN, (letter) => letter + TONE_MARKS[Number(tone) - 1]),
    )
    .normalize('NFC');
}

/** Folds case, spacing and tone notation, but keeps the tones. */
export function toReadingKey(pinyin: string): string {
  return formatPinyin(pinyin.toLowerCase()).replace(/[^\p{L}]/gu, '');
}
