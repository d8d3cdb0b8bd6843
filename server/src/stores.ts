import { sql } from 'kysely';
import type { AccountStore } from './accounts/accountStore';
import { createPostgresAccountStore } from './accounts/postgresAccountStore';
import type { Database } from './database/database';

/** All the state of the server. */
export interface Stores {
  accounts: AccountStore;
  /** Rejects if the storage is unreachable. */
  checkHealth(): Promise<void>;
}

export function createPostgresStores(database: Database): Stores {
  return {
    accounts: createPostgresAccountStore(database),
    async checkHealth() {
      await sql`SELECT 1`.execute(database);
    },
  };
}
