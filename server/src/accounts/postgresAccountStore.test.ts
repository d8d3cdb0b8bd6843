import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../test/support/postgres';
import { createTestServer, pushTag, signInUser } from '../../../test/support/server';
import { createPostgresStores } from '../stores';
import { lockUserAgainstDeletion } from './lockUser';
import { runMaintenance } from '../maintenance';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';

const { database, drop } = await createTestDatabase();
const stores = createPostgresStores(database);
const server = await createTestServer({ stores });
afterAll(drop);

/** Searches every table, so that a table added later is covered too. */
async function findTablesContaining(text) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } =
      await sql`SELECT FROM ${sql.table(name)} AS t WHERE strpos(t::text, ${text}) > 0`.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function countBlockedQueries() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

async function createUserWithTag() {
  const session = await signInUser(server, randomUUID());
  expect((await pushTag(server, session, 'medical')).json().rejected).toEqual([]);
  return session;
}

const deleteAccount = ({ headers }) => server.inject({ method: 'DELETE', url: '/account', headers });

test('deletion leaves only the id and the token hashes', async () => {
  const session = await createUserWithTag();
  await deleteAccount(session);
  await runMaintenance(stores, Date.now() + DAY_MS);

  expect(await findTablesContaining(session.user.id)).toEqual(['deleted_users', 'tokens']);
  expect(await findTablesContaining(session.user.subject)).toEqual([]);
});

test("deletion keeps other users' rows", async () => {
  const otherSession = await createUserWithTag();
  await deleteAccount(await createUserWithTag());
  expect(await findTablesContaining(otherSession.user.id)).toEqual(expect.arrayContaining(['tags', 'users']));
});

test('deletion waits for a push in progress and removes its rows', async () => {
  const session = await createUserWithTag();
  const blocker = await database.startTransaction().execute();
  await sql`SELECT FROM sync_heads FOR UPDATE`.execute(blocker);

  const push = pushTag(server, session, 'pushed concurrently');
  await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(1);
  const deletion = stores.accounts.deleteUser(session.user.id);
  await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(2);
  await blocker.commit().execute();
  await deletion;

  expect((await push).statusCode).toBe(200);
  expect(await findTablesContaining('pushed concurrently')).toEqual([]);
});

test('a write that was authenticated before the deletion gets 410', async () => {
  const session = await createUserWithTag();
  await deleteAccount(session);
  await expect(lockUserAgainstDeletion(database, session.user.id)).rejects.toMatchObject({ statusCode: 410 });
});

test('a write by an unknown user gets 401, which erases nothing on the device', async () => {
  await expect(lockUserAgainstDeletion(database, randomUUID())).rejects.toMatchObject({ statusCode: 401 });
});
