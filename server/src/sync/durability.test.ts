import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createFetchTransport } from '../../../test/support/httpBackend';
import { createRowClient } from '../../../test/support/rowClient';
import { openSyncDeployment } from '../../../test/support/syncDeployment';
import { createCardRow } from '../../../test/support/syncRows';

const deployment = await openSyncDeployment();
const { database, databaseName } = deployment;
const [instance, disposableInstance] = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance(),
]);
afterAll(deployment.close);

const acknowledgedRow = createCardRow();
const interruptedRow = createCardRow();
const blockedBackends = sql`pg_stat_activity WHERE datname = ${databaseName} AND wait_event_type = 'Lock'`;

async function connectClient({ origin }, subject) {
  return createRowClient(createFetchTransport(origin, (await deployment.signIn(subject)).token));
}

/** Calls `interrupt` when a push has written its row but not committed: its last statement waits on a lock. */
async function interruptPush(client, position, interrupt) {
  await database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE sync_marks IN SHARE MODE`.execute(transaction);
    const outcome = client.push([interruptedRow], position).catch((error) => error);
    await expect
      .poll(async () => (await sql`SELECT FROM ${blockedBackends}`.execute(database)).rows, {
        timeout: 10_000,
      })
      .toHaveLength(1);
    await interrupt();
    expect(await outcome).toBeInstanceOf(Error);
  });
}

test.each([
  ['the server process', disposableInstance, () => disposableInstance.stop('SIGKILL')],
  [
    'the PostgreSQL backend',
    instance,
    () => sql`SELECT pg_terminate_backend(pid) FROM ${blockedBackends}`.execute(database),
  ],
])(
  'killing %s during a push loses nothing acknowledged, and the retry succeeds',
  async (subject, firstInstance, kill) => {
    const firstClient = await connectClient(firstInstance, subject);
    const { next } = await firstClient.push([acknowledgedRow]);
    await interruptPush(firstClient, next, kill);

    const client = await connectClient(instance, subject);
    expect(await client.pullAllRows()).toEqual([acknowledgedRow]);
    await client.push([interruptedRow], next);
    expect(await client.pullAllRows(next)).toEqual([interruptedRow]);
  },
);
