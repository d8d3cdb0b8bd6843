import type { Reader, SqlValue } from './database';

/** Returns the text or integer column `value` of `sql`. It crosses from SQLite as one JSON array. */
export async function queryValues<Value extends string | number>(
  reader: Reader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(value) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(row?.json ?? '[]') as Value[];
}
