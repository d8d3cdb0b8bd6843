import type { SqlDatabase, SqlValue } from '@flashcard/core/collection/storage/database';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export function toSqlDatabase(database: SQLiteDatabase): SqlDatabase {
  // Values are always bound, so the set of SQL texts is small. Closing the database finalizes them.
  const statements = new Map<string, SQLiteStatement>();

  async function runQuery<Result>(sql: string, parameters: SqlValue[] = []): Promise<Result[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    // A statement that fails is not reused, because resetting it reports the same error again.
    statements.delete(sql);
    const rows = await (await statement.executeAsync<Result>(parameters)).getAllAsync();
    statements.set(sql, statement);
    return rows;
  }

  return { execute: (sql) => database.execAsync(sql), query: runQuery, close: () => database.closeAsync() };
}
