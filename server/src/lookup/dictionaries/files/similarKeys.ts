const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** No ending, then the infinitive endings of Spanish, French and German. */
const LEMMA_ENDINGS = ['', 'ar', 'er', 'ir', 're', 'en'];
const MAX_KEY_LENGTH = 40;
const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 3;

/** Keys to try for a misspelt or inflected `key`: other endings, then every key one edit away. */
export function listSimilarKeys(key: string): string[] {
  if (key.length > MAX_KEY_LENGTH || key.length <= MIN_STEM_LENGTH) return [];
  const keys: string[] = [];
  for (
    let length = key.length - 1;
    length >= Math.max(key.length - MAX_ENDING_LENGTH, MIN_STEM_LENGTH);
    length--
  )
    keys.push(...LEMMA_ENDINGS.map((ending) => key.slice(0, length) + ending));
  for (let index = key.length; index >= 0; index--) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    keys.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) keys.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return [...new Set(keys)];
}
