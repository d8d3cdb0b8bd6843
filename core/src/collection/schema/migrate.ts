import { CollectionError } from '../errors';
import type { SqlDatabase } from '../storage/database';
import { runInTransaction } from '../storage/runInTransaction';
import { importSchema } from './version1/import';
import { lookupSchema } from './version1/lookup';
import { rowSchema } from './version1/rows';
import { studySchema } from './version1/study';
import { syncSchema } from './version1/sync';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
const migrations = [[rowSchema, studySchema, lookupSchema, importSchema, syncSchema].join('')];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new CollectionError(
      'newerDatabase',
      `Database user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await runInTransaction(database, () => database.execute(`${script} PRAGMA user_version = ${index + 1};`));
  }
}
