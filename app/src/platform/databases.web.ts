import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseProvider, InstanceLock } from '../services/databaseProvider';
import { toSqlDatabase } from './sqlite';

const LOCK_NAME = 'flashcard-database';

let handoverChannel: BroadcastChannel | undefined;

/** expo-sqlite's worker holds its files until the page unloads, so the lock lasts as long as the page. */
const instanceLock: InstanceLock = {
  async acquire(onBlocked) {
    const { held = [] } = await navigator.locks.query();
    if (held.some((lock) => lock.name === LOCK_NAME)) onBlocked();
    await new Promise<void>((onAcquired) => {
      void navigator.locks.request(LOCK_NAME, () => {
        onAcquired();
        return new Promise<never>(() => undefined);
      });
    });
  },
  requestHandover() {
    new BroadcastChannel(LOCK_NAME).postMessage('handover');
  },
  onHandover(closeDatabases) {
    handoverChannel ??= new BroadcastChannel(LOCK_NAME);
    handoverChannel.onmessage = () => closeDatabases().finally(() => location.reload());
  },
};

/**
 * expo-sqlite has a pool of six files for databases and their logs. A new database that found no file for
 * its log is still empty, and is deleted because it occupies the file that the others need for theirs.
 */
async function closeDatabase(database: SQLiteDatabase, name: string): Promise<void> {
  const size = await database.getFirstAsync<{ page_count: number }>('PRAGMA page_count').catch(() => null);
  try {
    // This rejects if the log could not be created.
    await database.closeAsync();
  } finally {
    if (size?.page_count === 0) await deleteDatabaseAsync(name);
  }
}

export const databases: DatabaseProvider = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    // The browser's file system has no shared memory, so WAL works only with exclusive locking.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return { ...toSqlDatabase(database), close: () => closeDatabase(database, name) };
  },
  deleteDatabase: deleteDatabaseAsync,
  instanceLock,
};
