import { expect, test } from 'vitest';
import { openNodeScratchDatabase } from '../../../dev/nodeFiles';
import { importContent } from '../../../test/support/importedCards';

async function importDatabase(script) {
  const database = await openNodeScratchDatabase();
  await database.execute(script);
  const bytes = await database.serialize();
  await database.close();
  return importContent(bytes);
}

const SCHEMA = `
  CREATE TABLE WORDS (id TEXT PRIMARY KEY, word, stem, lang, timestamp);
  CREATE TABLE LOOKUPS (word_key, book_key, usage);
  CREATE TABLE BOOK_INFO (id TEXT PRIMARY KEY, title);`;

test('a word becomes its stem, with every sentence and book', async () => {
  const { cards } = await importDatabase(`${SCHEMA}
    INSERT INTO WORDS VALUES ('en:ran', 'ran', 'run', 'en', 0);
    INSERT INTO BOOK_INFO VALUES ('b', 'Emma');
    INSERT INTO LOOKUPS VALUES ('en:ran', 'b', 'She ran. '), ('en:ran', 'b', 'He ran home.');`);
  expect(cards).toMatchObject([
    {
      term: 'run',
      meaning: '',
      sourceLang: 'en',
      notes: 'Emma',
      examples: [{ src: 'She ran.' }, { src: 'He ran home.' }],
    },
  ]);
});

test('a Japanese word is kept instead of its stem', async () => {
  const { cards } = await importDatabase(
    `${SCHEMA} INSERT INTO WORDS VALUES ('ja:1', '食べる', '食', 'ja', 0);`,
  );
  expect(cards).toMatchObject([{ term: '食べる' }]);
});

test('another SQLite database is an unknown format', async () => {
  await expect(importDatabase('CREATE TABLE other (id)')).rejects.toMatchObject({ code: 'unknownFormat' });
});

test('an endless view in place of a table is never queried', async () => {
  const script = `${SCHEMA} DROP TABLE WORDS;
    CREATE VIEW WORDS AS WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids) SELECT id FROM ids;`;
  await expect(importDatabase(script)).rejects.toMatchObject({ code: 'unknownFormat' });
});
