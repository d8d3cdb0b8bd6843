export type WordNetPos = 'noun' | 'verb' | 'adjective' | 'adverb';

/** Some of the lexicographer files listed in lexnames(5WN). */
const categoryByFileNumber: Record<string, Synset['category']> = {
  '05': 'animal',
  '13': 'food',
  '18': 'person',
  '20': 'plant',
};
const posBySymbol: Record<string, WordNetPos> = {
  n: 'noun',
  v: 'verb',
  a: 'adjective',
  s: 'adjective',
  r: 'adverb',
};
const pointerSymbols = {
  antonym: '!',
  hypernym: '@',
  instanceOf: '@i',
  hyponym: '~',
  similar: '&',
  derivation: '+',
  subject: ';c',
  region: ';r',
  usage: ';u',
};

export interface SynsetAddress {
  pos: WordNetPos;
  offset: number;
}

interface Pointer extends SynsetAddress {
  /** One-based indexes into `Synset.words`; 0 means the whole synset. */
  sourceWordNumber: number;
  targetWordNumber: number;
}

/** A set of synonyms with their definition: one line of a WordNet data file, described in wndb(5WN). */
export interface Synset extends SynsetAddress {
  /** An adjective that is clustered around a head adjective, which holds the antonyms. */
  isSatellite: boolean;
  category?: 'animal' | 'food' | 'person' | 'plant';
  words: string[];
  /** The unparsed fields before the gloss. */
  header: string;
  definition: string;
  /** The rest of the gloss, with the examples in quotation marks. */
  exampleText: string;
}

export function parseSynset({ pos, offset }: SynsetAddress, line: string): Synset {
  const glossOffset = line.indexOf('| ');
  const header = line.slice(0, glossOffset);
  const wordCount = parseInt(header.slice(14, 16), 16);
  const gloss = line.slice(glossOffset + 2);
  const exampleOffset = gloss.search(/[;:] *"/);
  return {
    pos,
    offset,
    isSatellite: header[12] === 's',
    category: categoryByFileNumber[header.slice(9, 11)],
    words: header
      .slice(17)
      .split(' ', wordCount * 2)
      .filter((_, index) => index % 2 === 0)
      .map((word) => (/[_(]/.test(word) ? word.replace(/\(\w+\)$/, '').replaceAll('_', ' ') : word)),
    header,
    definition: exampleOffset === -1 ? gloss.trim() : gloss.slice(0, exampleOffset).trim(),
    exampleText: exampleOffset === -1 ? '' : gloss.slice(exampleOffset),
  };
}

/** With `wordNumber`, pointers that belong to another word of the synset are left out. */
export function findPointers(
  { header }: Synset,
  relation: keyof typeof pointerSymbols,
  wordNumber?: number,
): Pointer[] {
  const marker = ` ${pointerSymbols[relation]} `;
  const pointers: Pointer[] = [];
  for (let index = header.indexOf(marker); index !== -1; index = header.indexOf(marker, index + 1)) {
    const fields = /^(\d{8}) (\w) (\w\w)(\w\w)/.exec(header.slice(index + marker.length));
    const [, offset, symbol = '', source = '', target = ''] = fields ?? [];
    const pos = posBySymbol[symbol];
    const sourceWordNumber = parseInt(source, 16);
    if (pos && (wordNumber === undefined || sourceWordNumber === 0 || sourceWordNumber === wordNumber))
      pointers.push({
        pos,
        offset: Number(offset),
        sourceWordNumber,
        targetWordNumber: parseInt(target, 16),
      });
  }
  return pointers;
}

/** WordNet is ASCII: it quotes words `like this' and writes a dash as two hyphens. */
export function formatPunctuation(text: string): string {
  return text.replace(/`([^']*)'/g, '‘$1’').replace(/ ?-- ?/g, ' – ');
}

export function listExamples(exampleText: string): string[] {
  return exampleText.split('"').filter((_, index, parts) => index % 2 === 1 && index < parts.length - 1);
}
