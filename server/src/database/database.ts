import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../accounts/tables';

export type Tables = AccountTables;

/** A `Transaction<Tables>` is also a `Database`. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 15_000;

export function connectDatabase(connectionString: string): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An `error` event without a listener ends the process. A dropped connection needs no handling:
  // its pending query rejects, and the pool opens a new connection for the next one.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
