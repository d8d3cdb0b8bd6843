import type { SqlDatabase } from './database';

type Queryable = Pick<SqlDatabase, 'query'>;

/** Reads a JSON value that belongs to this database and is never synced. */
export async function getLocalState<Value>(reader: Queryable, key: string): Promise<Value | undefined> {
  const [row] = await reader.query<{ value: string }>('SELECT value FROM local_state WHERE key = ?', [key]);
  return row && (JSON.parse(row.value) as Value);
}

export async function setLocalState(transaction: Queryable, key: string, value: unknown): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO local_state (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
