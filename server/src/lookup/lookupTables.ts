import { sql, type JSONColumnType, type Migration } from 'kysely';
import type { ModelEntry } from './entry/modelEntry';

export interface LookupTables {
  quota_counters: { day: number; key: string; call_count: number };
  cached_entries: { key: string; entry: JSONColumnType<ModelEntry> };
}

export const lookupMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE quota_counters (
        day integer NOT NULL,
        key text NOT NULL,
        call_count integer NOT NULL,
        PRIMARY KEY (day, key)
      );

      CREATE TABLE cached_entries (key text PRIMARY KEY, entry jsonb NOT NULL);
    `.execute(database);
  },
};
