import type { SqlDatabase, SqlValue } from '@flashcard/core/collection/storage/database';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

const MAX_CACHED_STATEMENTS = 64;

export function toSqlDatabase(database: SQLiteDatabase): SqlDatabase {
  // Least recently used first. Closing the database finalizes the rest.
  const statements = new Map<string, SQLiteStatement>();

  async function evictOldestStatement(): Promise<void> {
    const [oldest] = statements;
    if (!oldest) return;
    const [sql, statement] = oldest;
    statements.delete(sql);
    await statement.finalizeAsync();
  }

  async function runQuery<Result>(sql: string, parameters: SqlValue[] = []): Promise<Result[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    // A statement that fails is not reused, because resetting it reports the same error again.
    statements.delete(sql);
    const rows = await (await statement.executeAsync<Result>(parameters)).getAllAsync();
    statements.set(sql, statement);
    if (statements.size > MAX_CACHED_STATEMENTS) await evictOldestStatement();
    return rows;
  }

  return { execute: (sql) => database.execAsync(sql), query: runQuery, close: () => database.closeAsync() };
}
