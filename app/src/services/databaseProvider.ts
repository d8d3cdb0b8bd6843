import type { SqlDatabase } from '@flashcard/core/collection/storage/database';

/** Lets one of several instances of the app, such as browser tabs, use the databases at a time. */
export interface InstanceLock {
  /** Resolves once this instance holds the lock. Calls `onBlocked` if it has to wait. */
  acquire(onBlocked: () => void): Promise<void>;
  /** Asks the instance that holds the lock to release it. */
  requestHandover(): void;
  /** `closeDatabases` runs before the lock is handed over. */
  onHandover(closeDatabases: () => Promise<void>): void;
}

export interface DatabaseProvider {
  openDatabase(name: string): Promise<SqlDatabase>;
  deleteDatabase(name: string): Promise<void>;
  instanceLock: InstanceLock | null;
}
