import { readFile } from 'node:fs/promises';
import { toSearchKey } from '@flashcard/core/model/text';
import { listDistinct } from '../dictionary';
import { indexRecords } from '../recordIndex';
import { openDictzip } from './dictzip';

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
/** Bounds the chunks inflated for one lookup. */
const MAX_ARTICLE_COUNT = 64;
/** Objects in headwords such as "etw. verstehen" and "abandon sth.". The index has them without punctuation. */
const PLACEHOLDER_PATTERN = /^(?:(?:etw|jd[mns]?|sich)+ )+| (?:sb|sth)+\b/g;

/** A dictd database: an index of "headword, offset, length" lines, and the articles. */
export interface DictdDatabase {
  /** Ignores case, accents, punctuation and placeholder objects. */
  findArticles(headword: string, limit?: number): string[];
}

export function toDictdKey(headword: string): string {
  return toSearchKey(headword).replace(/\p{P}/gu, '');
}

function parseBase64Number(digits: string): number {
  return [...digits].reduce((value, digit) => value * 64 + BASE64_DIGITS.indexOf(digit), 0);
}

export async function openDictd(indexPath: string): Promise<DictdDatabase> {
  const readText = openDictzip(await readFile(indexPath.replace(/index$/, 'dict.dz')));
  const bytes = await readFile(indexPath);
  if (!/^[^\t\n]*(\t[\w+/]+){2}\s/.test(bytes.toString('utf8', 0, bytes.indexOf('\n') + 1)))
    throw new Error('The first line is not a dictd index line');
  const index = await indexRecords(bytes, {
    parse: (start, end) => bytes.toString('utf8', start, end).split('\t'),
    getKeys: ([headword = '']) =>
      listDistinct([headword, headword.replace(PLACEHOLDER_PATTERN, '')]).map(toSearchKey),
  });
  return {
    findArticles: (headword, limit = MAX_ARTICLE_COUNT) =>
      index
        .find(toDictdKey(headword), limit)
        .map(([, offset = '', length = '']) =>
          readText(parseBase64Number(offset), parseBase64Number(length)),
        ),
  };
}
