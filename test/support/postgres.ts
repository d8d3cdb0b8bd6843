import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { databaseUrlSchema, parseEnvironment } from '@flashcard/server/config';
import { connectDatabase } from '@flashcard/server/database/database';
import { migrateDatabase } from '@flashcard/server/database/migrate';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

/** The defaults of Debian and of Homebrew. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema.optional(),
  PGHOST: z.string().optional(),
  PGPORT: z.string().default('5432'),
  PGUSER: z.string().optional(),
});

/** `DATABASE_URL`, or the local server as the operating system's user, which needs no password on a Unix socket. */
function getAdminUrl() {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = parseEnvironment(environmentSchema, process.env);
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  const user = PGUSER ?? userInfo().username;
  return `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}:${PGPORT}/postgres`;
}

/** Runs `query` on its own connection, outside any throwaway database. */
export async function runAdminQuery<Row>(query: RawBuilder<Row>) {
  const database = connectDatabase(getAdminUrl());
  try {
    return (await query.execute(database)).rows;
  } finally {
    await database.destroy();
  }
}

/** Ends this role's connections to the database, and waits until they are gone. */
export function terminateConnections(databaseName: string) {
  return runAdminQuery(sql`
    SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
    WHERE datname = ${databaseName} AND usename = current_user
  `);
}

/** Creates a throwaway database with no tables. */
export async function createEmptyDatabase() {
  const name = `flashcard_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    // The URL class refuses the socket form `postgres://user@/name?host=/path`, which pg accepts.
    url: getAdminUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async drop() {
      // WITH (FORCE) fails for an ordinary role whenever autovacuum is connected.
      await terminateConnections(name);
      await runAdminQuery(sql`DROP DATABASE ${sql.id(name)}`);
    },
  };
}

/** Creates a throwaway database with all migrations applied, and a connection pool for it. */
export async function createTestDatabase() {
  const { name, url, drop } = await createEmptyDatabase();
  const database = connectDatabase(url);
  await migrateDatabase(database);
  return {
    name,
    url,
    database,
    async drop() {
      await database.destroy();
      await drop();
    },
  };
}
