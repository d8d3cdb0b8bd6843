import { basename } from 'node:path';
import type { Credit } from '@flashcard/core/model/lookup';
import { toSearchKey } from '@flashcard/core/model/text';
import type { Dictionary } from '../dictionary';
import { openDictd, type DictdDatabase } from './dictd';
import { parseLanguageCode, type DictionaryFile } from './dictionaryFile';
import { parseFreeDictArticle } from './freedictArticle';
import { findFreeDictEntry } from './freedictEntry';
import { listSimilarKeys } from './similarKeys';

export const FREEDICT_FILE_PATTERN = /^(?:freedict-)?([a-z]{3})-([a-z]{3})\.index$/;

const licensePatterns: [RegExp, string][] = [
  [/GNU\s+General\s+Public|\bGPL/, 'GPL'],
  [/Affero/, 'AGPL'],
  [/Free\s+Documentation/, 'GFDL'],
  [/Attribution-Share\s?Alike|CC.BY.SA/i, 'CC BY-SA'],
];

/** dictd keeps a database's title and terms as articles with reserved headwords. */
function readCredit(database: DictdDatabase, path: string): Credit {
  const title = database.findArticles('00databaseshort')[0]?.trim().split('\n').at(-1)?.trim();
  const terms = database.findArticles('00databaseinfo')[0] ?? '';
  return {
    name: title ?? basename(path, '.index'),
    license: licensePatterns
      .filter(([pattern]) => pattern.test(terms))
      .map(([, license]) => license)
      .join(', '),
    url: 'https://freedict.org',
  };
}

export async function readFreeDict(
  path: string,
  operatorCredit: Credit | undefined,
): Promise<DictionaryFile> {
  const [, sourceCode = '', meaningCode = ''] = FREEDICT_FILE_PATTERN.exec(basename(path)) ?? [];
  const sourceLang = parseLanguageCode(sourceCode).tag;
  const meaningLang = parseLanguageCode(meaningCode).tag;
  const database = await openDictd(path);
  const credit = operatorCredit ?? readCredit(database, path);
  const dictionary: Dictionary = {
    sourceLang,
    meaningLang,
    findEntry: (request) => findFreeDictEntry({ database, meaningLang, credit }, request),
    suggestHeadwords: async (query) =>
      listSimilarKeys(toSearchKey(query))
        .flatMap((key) => database.findArticles(key, 1))
        .map((text) => parseFreeDictArticle(text).headword.replace('…', '')),
  };
  return { credit, dictionary };
}
