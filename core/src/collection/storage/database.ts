import type { Moment } from '../../schedule/studyDay';

export type SqlValue = string | number | null;
export type SqlRecord = Record<string, SqlValue>;

/** One SQLite connection. Adapters exist for expo-sqlite and, in tests and benchmarks, for Node. */
export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows, if any. */
  query<Result = SqlRecord>(sql: string, parameters?: SqlValue[]): Promise<Result[]>;
  close(): Promise<void>;
}

/** Exclusive access to the database for the duration of one `Collection.read` or `Collection.write`. */
export interface Reader extends Pick<SqlDatabase, 'query'> {
  /** When the access began. */
  moment: Moment;
}

/** Runs a query whose single row has a column named `count`. */
export async function queryCount(reader: Reader, sql: string, parameters?: SqlValue[]): Promise<number> {
  const [row] = await reader.query<{ count: number }>(sql, parameters);
  return row?.count ?? 0;
}
