/** The combining marks of pinyin tones 1 to 4. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

const NUMBERED_SYLLABLE = /([a-zü:]{1,7})([1-5])/gi;
/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel. */
const MARKED_VOWEL = /[ae]|o(?=u)|[iouü](?![aeiouü])/i;

/** Converts numbered pinyin: `lu:3xing2` becomes `lǚxíng`. */
export function addToneMarks(pinyin: string): string {
  return pinyin
    .replace(/(?<=[1-5])(?=[aeo])/g, "'")
    .replace(NUMBERED_SYLLABLE, (_match, syllable: string, tone: string) =>
      syllable.replace(/u:|v/, 'ü').replace(MARKED_VOWEL, `$&${TONE_MARKS[Number(tone) - 1] ?? ''}`),
    )
    .normalize('NFC');
}
