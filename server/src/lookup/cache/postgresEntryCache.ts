import { sql, type Kysely } from 'kysely';
import type { LookupTables } from '../lookupTables';
import type { EntryCache } from './entryCache';

export function createPostgresEntryCache(database: Kysely<LookupTables>): EntryCache {
  return {
    async readEntries(keys) {
      const rows = await database
        .selectFrom('cached_entries')
        .select(['key', 'entry'])
        .where('key', '=', sql<string>`ANY(${keys})`)
        .execute();
      return new Map(rows.map(({ key, entry }) => [key, entry]));
    },

    async writeEntry(key, entry) {
      await database
        .insertInto('cached_entries')
        .values({ key, entry: JSON.stringify(entry) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },
  };
}
