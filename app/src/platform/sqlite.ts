import type { SqlDatabase } from '@flashcard/core/collection/storage/database';
import type { SQLiteDatabase } from 'expo-sqlite';

export function toSqlDatabase(database: SQLiteDatabase): SqlDatabase {
  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
