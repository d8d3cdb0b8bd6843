import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createEmptyDatabase,
  createTestDatabase,
  runAdminQuery,
  terminateConnections,
} from '../../../test/support/postgres';
import { createTestServer, signInUser } from '../../../test/support/server';
import { createPostgresStores, openPostgresStores } from '../stores';

const { name, database, drop } = await createTestDatabase();
const server = await createTestServer({ stores: createPostgresStores(database) });
afterAll(drop);

const getHealthStatus = async () => (await server.inject('/health')).statusCode;

/** Drops and refuses connections while `task` runs, as a restarting PostgreSQL does. */
async function runDuringOutage(task) {
  await runAdminQuery(sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS false`);
  await terminateConnections(name);
  const result = await task();
  await runAdminQuery(sql`ALTER DATABASE ${sql.id(name)} ALLOW_CONNECTIONS true`);
  return result;
}

test('several instances can migrate one database at once', async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);
  const instances = await Promise.all(Array.from({ length: 4 }, () => openPostgresStores(emptyDatabase.url)));
  for (const stores of instances) {
    await expect(stores.accounts.findToken('unknown')).resolves.toBeUndefined();
    await stores.close();
  }
});

test('/health fails during a database outage and recovers after it', async () => {
  expect(await runDuringOutage(getHealthStatus)).toBe(503);
  expect(await getHealthStatus()).toBe(200);
});

test('an outage is not reported as a refused token', async () => {
  const { headers } = await signInUser(server, 'ada');
  const response = await runDuringOutage(() => server.inject({ url: '/sync/pull', headers }));
  expect(response.statusCode).toBe(500);
});

test('the pool replaces a connection that drops in a transaction', async () => {
  const result = database.transaction().execute(async (transaction) => {
    await terminateConnections(name);
    await sql`SELECT 1`.execute(transaction);
  });
  await expect(result).rejects.toThrow();
  expect(await getHealthStatus()).toBe(200);
});
