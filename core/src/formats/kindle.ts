import type { SqlDatabase } from '../collection/storage/database';
import { groupBy } from '../model/arrays';
import { collapseWhitespace } from '../model/text';
import { FormatError } from './formatError';
import { assertRowCount, type Source, type SourceRow } from './source';
import { countRecords, forEachRecord } from './sqliteFile';

type Text = string | null;

async function readLookups(database: SqlDatabase, signal?: AbortSignal) {
  const lookups: { wordId: Text; sentence: string; book: string }[] = [];
  const columns = 'word_key, usage, (SELECT title FROM BOOK_INFO WHERE BOOK_INFO.id = book_key)';
  await forEachRecord<[Text, Text, Text]>(
    database,
    { table: 'LOOKUPS', columns, signal },
    ([wordId, usage, book]) =>
      lookups.push({ wordId, sentence: collapseWhitespace(usage ?? ''), book: book ?? '' }),
  );
  return groupBy(lookups, (lookup) => lookup.wordId);
}

function joinDistinctLines(lines: string[]): string {
  return [...new Set(lines)].filter(Boolean).join('\n');
}

/** Reads the Vocabulary Builder's `vocab.db`: one row per word, with the sentences it was found in. */
export async function readKindleVocabulary(database: SqlDatabase, signal?: AbortSignal): Promise<Source> {
  if ((await countRecords(database, "sqlite_master WHERE name IN ('WORDS', 'LOOKUPS', 'BOOK_INFO')")) < 3) {
    throw new FormatError('unknownFormat', 'The SQLite database lacks the tables of vocab.db');
  }
  assertRowCount(await countRecords(database, 'WORDS'));

  const lookupsByWord = await readLookups(database, signal);
  const rows: SourceRow[] = [];
  await forEachRecord<[Text, Text, Text, Text]>(
    database,
    { table: 'WORDS', columns: 'id, word, stem, lang', signal },
    ([id, word, stem, language]) => {
      const lookups = lookupsByWord.get(id) ?? [];
      // A Japanese stem is often a fragment rather than the dictionary form.
      const term = language?.startsWith('ja') ? word : stem || word;
      const sentences = joinDistinctLines(lookups.map((lookup) => lookup.sentence));
      const books = joinDistinctLines(lookups.map((lookup) => lookup.book));
      rows.push({ number: rows.length + 1, cells: [term ?? '', sentences, books, language ?? ''] });
    },
  );
  return {
    format: 'kindle',
    tables: [{ name: '', rows, columnNames: [], declaredRoles: ['term', 'example', 'notes', 'sourceLang'] }],
  };
}
