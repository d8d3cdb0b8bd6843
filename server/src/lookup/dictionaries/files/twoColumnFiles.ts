import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Credit } from '@flashcard/core/model/lookup';
import { toSearchKey, toTermKey } from '@flashcard/core/model/text';
import { rankByContext } from '../contextRanking';
import { emptyEntry, listDistinct, MAX_MEANING_COUNT, sortByScore, type Dictionary } from '../dictionary';
import { indexRecords, type RecordIndex } from '../recordIndex';
import { parseLanguageCode, type DictionaryFile } from './dictionaryFile';
import { listSimilarKeys } from './similarKeys';

const LANGUAGE_CODE = '([a-z]{2,3}(?:_[A-Za-z]{2,4}|-Han[st])?)';
export const GLOSS_FILE_PATTERN = new RegExp(`^${LANGUAGE_CODE}-${LANGUAGE_CODE}\\.(?:tsv|txt)$`);
export const PRONUNCIATION_FILE_PATTERN = new RegExp(`^${LANGUAGE_CODE}(?:-ipa)?\\.(?:tsv|txt)$`);

interface Row {
  headwords: string[];
  value: string;
}

function createFileCredit(path: string): Credit {
  return { name: basename(path), license: '', url: '' };
}

async function indexRows(path: string): Promise<RecordIndex<Row>> {
  const bytes = await readFile(path);
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Error('The file is not UTF-8 text');
  if (!bytes.includes('\t')) throw new Error('No line has two tab-separated columns');
  return indexRecords(bytes, {
    parse(start, end) {
      const [headwords = '', value = ''] = bytes.toString('utf8', start, end).split('\t');
      return { headwords: headwords.split(',').map((headword) => headword.trim()), value: value.trim() };
    },
    getKeys: ({ headwords, value }) => (value ? headwords.map(toSearchKey) : []),
  });
}

/** The rows whose headword is `query`, else those that differ from it in case only. */
function findExactRows(index: RecordIndex<Row>, query: string): Row[] {
  const rows = index
    .find(toSearchKey(query))
    .filter(({ headwords }) => headwords.map(toTermKey).includes(toTermKey(query)));
  const sameCaseRows = rows.filter(({ headwords }) => headwords.includes(query));
  return sameCaseRows.length > 0 ? sameCaseRows : rows;
}

/** EJDict puts the core senses in 『』, and writes "=color line" to refer to another headword. */
function listGlosses(index: RecordIndex<Row>, rows: Row[]): string[] {
  const splitRows = (someRows: Row[]) => someRows.flatMap(({ value }) => value.split(' / '));
  const glosses = splitRows(rows).flatMap((gloss) => {
    const referencedGlosses = gloss.startsWith('=') ? splitRows(findExactRows(index, gloss.slice(1))) : [];
    return referencedGlosses.length > 0 ? referencedGlosses : gloss;
  });
  return listDistinct(
    sortByScore(glosses, (gloss) => Number(gloss.includes('『'))).map((gloss) =>
      gloss.replace(/[『』]/g, '').trim(),
    ),
  );
}

export async function readGlossFile(path: string, credit = createFileCredit(path)): Promise<DictionaryFile> {
  const [, sourceCode = '', meaningCode = ''] = GLOSS_FILE_PATTERN.exec(basename(path)) ?? [];
  const sourceLang = parseLanguageCode(sourceCode).tag;
  const meaningLang = parseLanguageCode(meaningCode).tag;
  const index = await indexRows(path);
  const dictionary: Dictionary = {
    sourceLang,
    meaningLang,
    async findEntry(request) {
      const rows = findExactRows(index, request.query);
      const glosses = rankByContext(listGlosses(index, rows), request, (gloss) => ({
        definition: gloss,
        subjects: [],
      }));
      const headword = rows[0]?.headwords.find(
        (candidate) => toTermKey(candidate) === toTermKey(request.query),
      );
      if (!headword || glosses.length === 0) return null;
      const senses = glosses.map((gloss) => ({ pos: '', gloss }));
      return {
        ...emptyEntry,
        headword,
        meanings: glosses.slice(0, MAX_MEANING_COUNT),
        senses,
        credits: [credit],
      };
    },
    suggestHeadwords: async (query) =>
      [toSearchKey(query), ...listSimilarKeys(toSearchKey(query))].flatMap((key) =>
        index.find(key).flatMap(({ headwords }) => headwords.slice(0, 1)),
      ),
  };
  return { credit, dictionary };
}

export async function readPronunciationFile(
  path: string,
  credit = createFileCredit(path),
): Promise<DictionaryFile> {
  const language = parseLanguageCode(PRONUNCIATION_FILE_PATTERN.exec(basename(path))?.[1] ?? '');
  if (language.phonetic)
    throw new Error(`${language.englishName} pronunciations are shown in ${language.phonetic}, not IPA`);
  const index = await indexRows(path);
  const findPronunciation = (headword: string) =>
    listDistinct(findExactRows(index, headword).map(({ value }) => value)).join(', ');
  return { credit, pronunciations: { sourceLang: language.tag, credit, findPronunciation } };
}
