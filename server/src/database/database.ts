import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from '../accounts/tables';
import type { LookupTables } from '../lookup/lookupTables';
import type { RateLimitTables } from '../rateLimit/tables';

export type Tables = AccountTables & RateLimitTables & LookupTables;

/** A `Transaction<Tables>` is also a `Database`. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 15_000;
/** Releases the locks of an instance that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function connectDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. A dropped connection needs no handling:
  // its pending query rejects, and the pool opens a new connection for the next one.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
