import { groupBy } from '@flashcard/core/model/arrays';
import { auxiliaries } from './data/auxiliaries';
import { connectives } from './data/connectives';
import { missingWords } from './data/missingWords';
import { phrases } from './data/phrases';
import { plainNouns } from './data/plainNouns';
import { plainVerbsAndModifiers } from './data/plainVerbsAndModifiers';
import { pronouns } from './data/pronouns';

interface SupplementSense {
  spelling: string;
  pos: string;
  gloss: string;
  example: string;
  /** A phrase from the WordNet definition that this sense rewords, whose related words it keeps. */
  replacedPhrase?: string;
}

/** Each line of `table` is one sense, with the fields of `SupplementSense` separated by " | ". */
function parseTable(table: string): Map<string, SupplementSense[]> {
  const senses = table
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [spelling = '', pos = '', gloss = '', example = '', replacedPhrase] = line.split(' | ');
      return { spelling, pos, gloss, example, replacedPhrase };
    });
  return groupBy(senses, ({ spelling }) => spelling.toLowerCase());
}

const functionWordSenses = parseTable(pronouns + connectives + auxiliaries);
export const contentWordSenses = parseTable(missingWords + phrases + plainNouns + plainVerbsAndModifiers);

export function isFunctionWord(key: string): boolean {
  return functionWordSenses.has(key);
}

/** The model-written senses of `key`, which go before WordNet's. */
export function findSupplementSenses(key: string): SupplementSense[] {
  return functionWordSenses.get(key) ?? contentWordSenses.get(key) ?? [];
}
