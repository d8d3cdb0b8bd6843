import { listDistinct, type SenseLabels } from '../dictionary';
import { findPointers, type Synset } from './synset';
import type { WordNet } from './wordnet';

const registerByUsageDomain: Record<string, string> = {
  colloquialism: 'informal',
  slang: 'slang',
  archaism: 'old-fashioned',
  formality: 'formal',
  trope: 'figurative',
  wit: 'humorous',
  dialect: 'dialect',
  regionalism: 'dialect',
  disparagement: 'offensive',
  obscenity: 'offensive',
  'ethnic slur': 'offensive',
};

/** Many synsets state their register in the definition only. */
const registerPatterns: [RegExp, string][] = [
  [
    /(offensive|obscene|vulgar|derogatory|disparaging|pejorative|insulting)\)? (terms?|names?|words?|slang)\b|^\([^)]*(offensive|vulgar|slur)|^slang for (sexual|fellatio|masturbation)/,
    'offensive',
  ],
  [/^(informal (terms?|names?)|\([^)]*(informal|colloquial))/, 'informal'],
  [/^(slang |\([^)]*slang)/, 'slang'],
  [/^\([^)]*(archaic|obsolete|old-fashioned)/, 'old-fashioned'],
  [/^\((literary|poetic)\)/, 'literary'],
  [/^\(formal\)/, 'formal'],
];

/** Other region pointers give the place that a concept belongs to, not where the word is used. */
const ENGLISH_SPEAKING_REGIONS = [
  'United Kingdom',
  'United States',
  'Scotland',
  'Ireland',
  'Canada',
  'Australia',
];

/** A synset with a note such as "`scotch' is used only informally" has that register for one word only. */
function hasNoteOnSynonym({ words, definition, exampleText }: Synset, wordNumber: number): boolean {
  const notedWords = words.filter((word) => `${definition}${exampleText}`.includes(`\`${word}'`));
  return notedWords.length > 0 && !notedWords.includes(words[wordNumber - 1] ?? '');
}

export function findSenseLabels(wordnet: WordNet, synset: Synset, wordNumber: number): SenseLabels {
  const statedRegisters = registerPatterns
    .filter(([pattern]) => pattern.test(synset.definition))
    .map(([, register]) => register);
  if (!synset.header.includes(';')) return { registers: statedRegisters, subjects: [], regions: [] };
  const findDomains = (relation: 'usage' | 'subject' | 'region') =>
    listDistinct(
      findPointers(synset, relation, wordNumber).map((pointer) => wordnet.readSynset(pointer).words[0]),
    );
  const pointedRegisters = findDomains('usage')
    .map((domain) => registerByUsageDomain[domain])
    .filter((register) => register === 'offensive' || !hasNoteOnSynonym(synset, wordNumber));
  return {
    registers: listDistinct([...pointedRegisters, ...statedRegisters]),
    subjects: findDomains('subject'),
    regions: findDomains('region').filter((region) => ENGLISH_SPEAKING_REGIONS.includes(region)),
  };
}
