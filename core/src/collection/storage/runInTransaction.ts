import type { SqlDatabase } from './database';

export async function runInTransaction<Result>(
  database: SqlDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on errors such as SQLITE_FULL, after which ROLLBACK fails.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
