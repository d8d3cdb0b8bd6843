import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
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

export const databases: DatabaseProvider = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    // The browser's file system has no shared memory, so WAL works only with exclusive locking.
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return toSqlDatabase(database);
  },
  deleteDatabase: deleteDatabaseAsync,
  instanceLock,
};
