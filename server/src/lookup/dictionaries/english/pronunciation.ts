import { listDistinct, sortByScore } from '../dictionary';
import { convertArpabetToIpa } from './arpabet';
import type { EnglishData } from './englishData';

/** Model-written: the phoneme that marks the verb, for heteronyms that stress does not tell apart. */
const verbPhonemes = new Map(
  Object.entries({
    abuse: 'Z',
    bow: 'AW1',
    close: 'Z',
    excuse: 'Z',
    house: 'Z',
    lead: 'IY1',
    live: 'IH1',
    misuse: 'Z',
    read: 'IY1',
    sow: 'OW1',
    tear: 'EH1',
    use: 'Z',
    wind: 'AY1',
  }),
);

/** Verbs have the later stress ("record") and a full vowel in -ate ("estimate"). */
function scoreAsVerb(word: string, arpabet: string): number {
  const verbPhoneme = verbPhonemes.get(word);
  if (verbPhoneme) return Number(arpabet.includes(verbPhoneme));
  return arpabet.replace(/\D/g, '').indexOf('1') + Number(arpabet.endsWith('EY2 T'));
}

function rankVariants(data: EnglishData, word: string, pos: string): string[] {
  const variants = data.pronunciations.find(word).map(({ arpabet }) => arpabet);
  if (variants.length < 2 || !data.wordnet.hasLemma(word, 'verb')) return variants;
  return sortByScore(variants, (arpabet) => (pos === 'verb' ? 1 : -1) * scoreAsVerb(word, arpabet));
}

/** Every American pronunciation of `headword` in IPA, that of `pos` first. Empty if any word is unknown. */
export function findPronunciation(data: EnglishData, headword: string, pos: string): string {
  const variants = rankVariants(data, headword, pos);
  if (variants.length > 0)
    return listDistinct(variants.map((arpabet) => `/${convertArpabetToIpa(arpabet)}/`)).join(', ');
  const words = headword
    .split(/[ -]/)
    .map((word, index) => rankVariants(data, word, index === 0 ? pos : 'noun')[0] ?? '');
  return words.includes('') ? '' : `/${words.map(convertArpabetToIpa).join(' ')}/`;
}
