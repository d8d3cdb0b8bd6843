import { updateSettings } from '@flashcard/core/collection/settings';
import { initialPosition } from '@flashcard/core/sync/protocol';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { seedCollection } from '../../../bench/support/seedCollection';
import { createTestClock } from '../../../test/support/clock';
import { createTestDatabase } from '../../../test/support/postgres';
import { createTestServer, signInUser } from '../../../test/support/server';
import { openSyncDevice } from '../../../test/support/syncDevice';
import { createCardRow } from '../../../test/support/syncRows';
import { syncTableNames } from '../../../test/support/syncServer';
import { createPostgresStores } from '../stores';

const { database, drop } = await createTestDatabase();
const stores = createPostgresStores(database);
const server = await createTestServer({ stores });
afterAll(drop);

async function listTablesWithRows(userId) {
  const names = [];
  for (const name of syncTableNames) {
    const { rows } = await sql`SELECT FROM ${sql.table(name)} WHERE user_id = ${userId}`.execute(database);
    if (rows.length > 0) names.push(name);
  }
  return names;
}

async function createFullAccount(subject) {
  const device = await openSyncDevice({ server, clock: createTestClock() }, subject, 1);
  await seedCollection(device, { cardCount: 5, reviewsPerCard: 1 });
  await device.write((transaction) => updateSettings(transaction, { newPerDay: 5 }));
  await device.sync();
  return signInUser(server, subject);
}

test("deleting an account removes all its rows and no other user's", async () => {
  const deleted = await createFullAccount('deleted');
  const kept = await createFullAccount('kept');
  await server.inject({ method: 'DELETE', url: '/account', headers: deleted.headers });
  expect(await listTablesWithRows(deleted.user.id)).toEqual([]);
  expect(await listTablesWithRows(kept.user.id)).toEqual(syncTableNames);
});

test('pushes concurrent with the deletion leave no row', async () => {
  const { user } = await signInUser(server, 'concurrent');
  const startPushes = () =>
    Array.from({ length: 8 }, () => stores.sync.pushRows(user.id, initialPosition, [createCardRow()], 0));
  await Promise.allSettled([...startPushes(), stores.accounts.deleteUser(user.id), ...startPushes()]);
  expect(await listTablesWithRows(user.id)).toEqual([]);
});
