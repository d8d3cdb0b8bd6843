// The first step of `npm test`: reports a missing prerequisite in one line, before many tests fail on it.
import { exitWithError } from '@flashcard/server/runServer';
import { sql } from 'kysely';
import pg from 'pg';
import { findChromium } from './chromium';
import { runAdminQuery } from './postgres';

const SET_DATABASE_URL = 'set DATABASE_URL (postgres://user:password@localhost/postgres)';
/** The SQLSTATE of a login as a role that does not exist. */
const INVALID_AUTHORIZATION = '28000';

function suggestRemedy(error: Error) {
  if (!(error instanceof pg.DatabaseError)) return `install and start PostgreSQL, or ${SET_DATABASE_URL}`;
  if (error.code !== INVALID_AUTHORIZATION) return SET_DATABASE_URL;
  return `create your role (sudo -u postgres createuser --createdb "$USER") or ${SET_DATABASE_URL}`;
}

function explainConnectionError(error: NodeJS.ErrnoException): never {
  throw new Error(`Cannot connect to PostgreSQL (${error.message || error.code}): ${suggestRemedy(error)}.`);
}

async function main() {
  const [unprivilegedRole] = await runAdminQuery(
    sql<{ name: string }>`
      SELECT quote_ident(rolname) AS name FROM pg_roles
      WHERE rolname = current_user AND NOT (rolcreatedb OR rolsuper)`,
  ).catch(explainConnectionError);
  if (unprivilegedRole) {
    throw new Error(
      `The PostgreSQL role cannot create databases: run ALTER ROLE ${unprivilegedRole.name} CREATEDB as a superuser, or ${SET_DATABASE_URL}.`,
    );
  }
  findChromium();
}

main().catch(exitWithError);
