// The first step of `npm test`: reports a missing prerequisite in one line, before many tests fail on it.
import { exitWithError } from '@flashcard/server/runServer';
import { sql } from 'kysely';
import pg from 'pg';
import { findChromium } from './chromium';
import { runAdminQuery } from './postgres';

const SET_DATABASE_URL = 'set DATABASE_URL (postgres://user:password@localhost/postgres)';

function explainConnectionError(error: NodeJS.ErrnoException): never {
  throw new Error(
    error instanceof pg.DatabaseError
      ? `PostgreSQL refused the connection (${error.message}): create your role (sudo -u postgres createuser --createdb "$USER") or ${SET_DATABASE_URL}.`
      : `PostgreSQL is unreachable (${error.message || error.code}): install and start it, or ${SET_DATABASE_URL}.`,
  );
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
