import { sql } from 'kysely';
import type { AccountStore } from './accounts/accountStore';
import { createPostgresAccountStore } from './accounts/postgresAccountStore';
import { connectDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { EntryCache } from './lookup/cache/entryCache';
import { createPostgresEntryCache } from './lookup/cache/postgresEntryCache';
import { createPostgresQuotaStore } from './lookup/quota/postgresQuotaStore';
import type { QuotaStore } from './lookup/quota/quotaStore';
import { createPostgresRateLimitStore } from './rateLimit/postgresRateLimitStore';
import type { RateLimitStore } from './rateLimit/rateLimitStore';
import { createPostgresSyncStore } from './sync/postgresSyncStore';
import type { SyncStore } from './sync/syncStore';

/** All the state of the server. */
export interface Stores {
  accounts: AccountStore;
  sync: SyncStore;
  rateLimits: RateLimitStore;
  quota: QuotaStore;
  entryCache: EntryCache;
  /** Rejects if the storage is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export function createPostgresStores(database: Database): Stores {
  return {
    accounts: createPostgresAccountStore(database),
    sync: createPostgresSyncStore(database),
    rateLimits: createPostgresRateLimitStore(database),
    quota: createPostgresQuotaStore(database),
    entryCache: createPostgresEntryCache(database),
    async checkHealth() {
      await sql`SELECT 1`.execute(database);
    },
    close: () => database.destroy(),
  };
}

export async function openPostgresStores(databaseUrl: string) {
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
    // Node reports a host with several unreachable addresses as an AggregateError, whose message is empty.
    throw new Error(`DATABASE_URL: cannot open the database (${error.message || error.code})`);
  });
  return createPostgresStores(database);
}
