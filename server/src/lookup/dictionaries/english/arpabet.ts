// prettier-ignore
const ipaByPhoneme: Record<string, string> = {
  AA: 'ɑː', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔː', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɜː', ER0: 'ə', EY: 'eɪ',
  IH: 'ɪ', IY: 'iː', IY0: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'uː', UW0: 'u',
  CH: 'tʃ', DH: 'ð', G: 'ɡ', HH: 'h', JH: 'dʒ', NG: 'ŋ', SH: 'ʃ', TH: 'θ', Y: 'j', ZH: 'ʒ',
};

/** The consonant clusters with which an English syllable can start. */
const ONSET_PATTERN =
  /^(?:(?!NG)[A-Z]+|(?:S )?(?:[PTK] R|[PK] [LY]|K W)|[BGF] [RLY]|(?:D|TH|SH) R|[TDG] W|(?:M|V|HH) Y|S [PTKMNLWF])$/;

function findSyllableStart(phonemes: string[], vowelIndex: number): number {
  let start = vowelIndex;
  while (start > 0 && ONSET_PATTERN.test(phonemes.slice(start - 1, vowelIndex).join(' '))) start--;
  return start;
}

/** Converts "IH0 F EH1 M ER0 AH0 L" to "ɪˈfɛmərəl", in the style of learners' dictionaries. */
export function convertArpabetToIpa(arpabet: string): string {
  // The r of ER is a phoneme of its own, because it can start the next syllable, as in "arrive".
  const phonemes = arpabet
    .replace(/IY2(?=$| AH0)/, 'IY0')
    .replace(/(ER\d)(?! R)/g, '$1 R')
    .split(' ');
  const symbols = phonemes.map(
    (phoneme) => ipaByPhoneme[phoneme] ?? ipaByPhoneme[phoneme.slice(0, 2)] ?? phoneme.toLowerCase(),
  );
  const isMonosyllable = !/\d.*\d/.test(arpabet);
  if (isMonosyllable) return symbols.join('');

  const primaryIndex = phonemes.findLastIndex((phoneme) => phoneme.endsWith('1'));
  for (const [index, phoneme] of phonemes.slice(0, primaryIndex + 1).entries()) {
    if (!/[12]$/.test(phoneme)) continue;
    const start = findSyllableStart(phonemes, index);
    symbols[start] = `${index === primaryIndex ? 'ˈ' : 'ˌ'}${symbols[start]}`;
  }
  return symbols.join('');
}
