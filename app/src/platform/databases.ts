import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseProvider } from '../services/databaseProvider';
import { toSqlDatabase } from './sqlite';

export const databases: DatabaseProvider = {
  openDatabase: async (name) => toSqlDatabase(await openDatabaseAsync(name)),
  deleteDatabase: deleteDatabaseAsync,
  instanceLock: null,
};
