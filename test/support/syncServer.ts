import { rowKinds } from '@flashcard/core/sync/row';
import { tables } from '@flashcard/core/sync/tables';
import { configSchema } from '@flashcard/server/config';
import type { Database } from '@flashcard/server/database/database';
import { createPostgresStores, type Stores } from '@flashcard/server/stores';
import { sql } from 'kysely';
import { createMemoryAccountStore } from '../../dev/serverStandIns/memoryAccountStore';
import { createMemoryStores } from '../../dev/serverStandIns/memoryStores';
import { createMemorySyncStore } from '../../dev/serverStandIns/memorySyncStore';
import { createTestClock } from './clock';
import { createTestDatabase } from './postgres';
import { createTestServer, type storeKinds } from './server';

export const syncTableNames = ['sync_heads', 'sync_marks', ...rowKinds.map((kind) => tables[kind].name)];
export const unlimitedRates = { RATE_LIMIT: '1000000', ANONYMOUS_RATE_LIMIT: '1000000' };

export type RestoreBackup = () => Promise<void>;

interface Storage {
  stores: Stores;
  /** Copies the user's sync data. Accounts and tokens are not part of the backup. */
  createBackup(userId: string): Promise<RestoreBackup>;
  close(): Promise<void>;
}

function openMemoryStorage(): Storage {
  const users = new Map();
  const sync = createMemorySyncStore(users);
  return {
    stores: { ...createMemoryStores(), sync, accounts: createMemoryAccountStore(sync.deleteSyncRows) },
    async createBackup(userId) {
      const backup: unknown = structuredClone(users.get(userId));
      return async () => {
        users.delete(userId);
        if (backup) users.set(userId, structuredClone(backup));
      };
    },
    close: async () => undefined,
  };
}

async function createPostgresBackup(database: Database, userId: string): Promise<RestoreBackup> {
  const recordsByTable = new Map<string, unknown[]>();
  for (const name of syncTableNames) {
    const { rows } = await sql`SELECT * FROM ${sql.table(name)} WHERE user_id = ${userId}`.execute(database);
    recordsByTable.set(name, rows);
  }
  return async () => {
    for (const [name, records] of recordsByTable) {
      const table = sql.table(name);
      await sql`DELETE FROM ${table} WHERE user_id = ${userId}`.execute(database);
      await sql`
        INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(records)})
      `.execute(database);
    }
  };
}

async function openPostgresStorage(): Promise<Storage> {
  const { database, drop } = await createTestDatabase();
  return {
    stores: createPostgresStores(database),
    createBackup: (userId) => createPostgresBackup(database, userId),
    close: drop,
  };
}

export type SyncServer = Awaited<ReturnType<typeof openSyncServer>>;

/** The real routes on empty storage. Tests advance the server's and the devices' time through `clock`. */
export async function openSyncServer(storeKind: (typeof storeKinds)[number]) {
  const storage = storeKind === 'memory' ? openMemoryStorage() : await openPostgresStorage();
  const clock = createTestClock();
  const server = await createTestServer({
    config: configSchema.parse(unlimitedRates),
    stores: storage.stores,
    getTime: () => clock.time,
  });
  return { ...storage, server, clock };
}
