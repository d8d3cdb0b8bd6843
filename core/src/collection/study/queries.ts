import type { Reader, SqlValue } from '../storage/database';

/** Runs a query that always returns exactly one row, such as an aggregate. */
export async function queryRow<Row>(reader: Reader, sql: string, parameters: SqlValue[]): Promise<Row> {
  const [row] = await reader.query<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row from: ${sql}`);
  return row;
}

/** Ignores a failure, because a read is correct without its cache and must work on a full disk. */
export async function writeCache(reader: Reader, sql: string, parameters: SqlValue[]): Promise<void> {
  await reader.query(sql, parameters).catch(() => undefined);
}
