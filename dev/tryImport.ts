import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { FormatError } from '@flashcard/core/formats/formatError';
import messages from '../app/src/i18n/locales/en.json';
import { importFile } from './importFile';
import { openNodeFile } from './nodeFiles';
import { openNodeCollection } from './nodeSqlite';

const USAGE = 'Usage: npm run -s try-import -- FILE [--encoding LABEL] [--sheet NAME]';

async function runCommand(): Promise<object> {
  const { values: choices, positionals } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string' }, sheet: { type: 'string' } },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project's root and records the caller's directory in INIT_CWD.
  const file = await openNodeFile(resolve(process.env.INIT_CWD ?? '', path));
  const collection = await openNodeCollection();
  const { added, updated, skipped, failed, reviewCount } = await importFile(collection, file, choices);
  const records = await collection.read((reader) =>
    reader.query<{ tags: string }>(
      `SELECT term, phonetic, meaning,
         (SELECT json_group_array(name) FROM card_tags JOIN tags ON tags.id = tag_id
          WHERE card_id = cards.id AND linked = 1) AS tags,
         state
       FROM cards ORDER BY rowid`,
    ),
  );
  const cards = records.map((record) => ({ ...record, tags: JSON.parse(record.tags) as string[] }));
  return { added, updated, skipped, failed, reviews: reviewCount, cards };
}

function describeError(error: unknown): string {
  if (error instanceof FormatError) return messages.import.errors[error.code];
  return error instanceof Error ? error.message : String(error);
}

runCommand().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
