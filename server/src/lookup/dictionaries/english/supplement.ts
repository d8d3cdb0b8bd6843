import { groupBy } from '@flashcard/core/model/arrays';
import { auxiliaries } from './data/auxiliaries';
import { connectives } from './data/connectives';
import { contentWords } from './data/contentWords';
import { pronouns } from './data/pronouns';

interface SupplementSense {
  spelling: string;
  pos: string;
  gloss: string;
  example: string;
}

/** Each line of `table` is one sense: "headword | part of speech | definition | example". */
function parseTable(table: string): Map<string, SupplementSense[]> {
  const senses = table
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [spelling = '', pos = '', gloss = '', example = ''] = line.split(' | ');
      return { spelling, pos, gloss, example };
    });
  return groupBy(senses, ({ spelling }) => spelling.toLowerCase());
}

const functionWordSenses = parseTable(pronouns + connectives + auxiliaries);
const contentWordSenses = parseTable(contentWords);

export function isFunctionWord(key: string): boolean {
  return functionWordSenses.has(key);
}

/** The model-written senses of `key`, which WordNet lacks. */
export function findSupplementSenses(key: string): SupplementSense[] {
  return functionWordSenses.get(key) ?? contentWordSenses.get(key) ?? [];
}
