import { Migrator, type Migration } from 'kysely';
import { accountsMigration } from '../accounts/migration';
import { lookupMigration } from '../lookup/lookupTables';
import { rateLimitMigration } from '../rateLimit/tables';
import { syncMigration } from '../sync/migration';
import type { Database } from './database';

/** Applied in the order of their names. */
const migrations: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-rate-limits': rateLimitMigration,
  '003-lookup': lookupMigration,
  '004-sync': syncMigration,
};

/** Safe to call from several instances at once: Kysely's migrator holds an advisory lock. */
export async function migrateDatabase(database: Database) {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
