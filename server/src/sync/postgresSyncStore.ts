import type { Database } from '../database/database';
import { purgeDeletedRows } from './deleteRows';
import { pullRows } from './pullRows';
import { pushRows } from './pushRows';
import type { SyncStore } from './syncStore';

export function createPostgresSyncStore(database: Database): SyncStore {
  return {
    pushRows: (userId, position, rows, time) => pushRows(database, userId, position, rows, time),
    pullRows: (userId, request) => pullRows(database, userId, request),
    purgeDeletedRows: (time) => purgeDeletedRows(database, time),
  };
}
