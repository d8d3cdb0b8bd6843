const NON_ASCII = /[^\x20-\x7e]/;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Kana voicing marks and
// Indic or Thai vowel signs are kept, because they distinguish letters.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;
const SEARCH_SEPARATORS = /[\s'’·ˈˌ-]/g;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The key that identifies duplicate terms, wordbook names and tag names. */
export function toTermKey(text: string): string {
  return collapseWhitespace(text.normalize('NFKC')).toLowerCase();
}

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

/** Folds case, width, accents, tone marks, kana type and spacing: `nihao` matches `nǐ hǎo`. */
export function toSearchKey(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase().replace(SEARCH_SEPARATORS, '');
  return toHiragana(text.normalize('NFKD').toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßæœøđłıς]/g, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
    .replace(SEARCH_SEPARATORS, '')
    .normalize('NFC');
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Truncates to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
