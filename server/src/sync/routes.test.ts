import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { markDeleted, toTombstone } from '@flashcard/core/sync/merge';
import { initialPosition } from '@flashcard/core/sync/protocol';
import { createStamp } from '@flashcard/core/sync/stamp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { connectRowClient } from '../../../test/support/rowClient';
import { storeKinds } from '../../../test/support/server';
import { createCardRow, createRow, editRow } from '../../../test/support/syncRows';
import { openSyncServer } from '../../../test/support/syncServer';

const card = createCardRow();
const deletedCard = markDeleted(card, createStamp(5000, ''));
const createCardRows = (count, fields = {}) => Array.from({ length: count }, () => createCardRow(fields));
const getSortedIds = (rows) => rows.map((row) => row.id).sort();

describe.each(storeKinds)('on the %s store', (storeKind) => {
  let syncServer;
  let client;
  beforeAll(async () => {
    syncServer = await openSyncServer(storeKind);
  });
  afterAll(() => syncServer.close());
  beforeEach(() => {
    client = connectRowClient(syncServer);
  });

  test('a pull returns the pushed values exactly', async () => {
    const rows = [
      createRow('settings', { speechRate: 0.1 + 0.7 }, 'settings'),
      createCardRow({
        term: ' "還\\\'; -- 😀\n',
        meaning: 'null',
        examples: [{ src: '{"a":\u0001}', tgt: '\u2028' }],
        createdAt: Date.UTC(9999, 0),
        schedule: {
          ...card.fields.schedule,
          intervalDays: 5e-324,
          stability: Number.MAX_VALUE,
          ease: Math.E,
        },
      }),
      createRow('cardTag', { linked: true }, `${randomUUID()}:${randomUUID()}`),
    ];
    await client.push(rows);
    expect(await client.pullAllRows()).toEqual(rows);
  });

  test('a pull with since alone returns the later changes', async () => {
    const { next } = await client.push([createCardRow()]);
    await client.push([card]);
    const { body } = await client.transport(`/sync/pull?since=${next.since}`);
    expect(JSON.parse(body).rows.card.map(([id]) => id)).toEqual([card.id]);
  });

  test('a repeated push changes nothing', async () => {
    const { next } = await client.push([card]);
    await client.push([card]);
    expect(await client.pull(next)).toMatchObject({ rows: [], next, remaining: 0 });
  });

  test('a late push does not overwrite a newer value', async () => {
    const editedCard = editRow(card, { meaning: 'to lessen' });
    await client.push([editedCard]);
    await client.push([card]);
    expect(await client.pullAllRows()).toEqual([editedCard]);
  });

  test('an id repeated in one push is merged', async () => {
    await client.push([editRow(card, { meaning: 'to lessen' }), editRow(card, { notes: 'formal' })]);
    expect(await client.pullAllRows()).toMatchObject([{ fields: { meaning: 'to lessen', notes: 'formal' } }]);
  });

  test('a push from an up-to-date device leaves it nothing to pull', async () => {
    expect(await client.push([card])).toMatchObject({ next: { since: 1 }, remaining: 0 });
  });

  test('a push from a device that is behind does not advance it', async () => {
    await client.push([createCardRow()]);
    expect(await client.push([card])).toMatchObject({ next: { since: 0 }, remaining: 2 });
  });

  test('a push does not advance a device that lacks part of the merged row', async () => {
    const { next } = await client.push([editRow(card, { meaning: 'to lessen' })]);
    expect(await client.push([editRow(card, { notes: 'formal' })], next)).toMatchObject({ remaining: 1 });
  });

  test('pages return each row once, across gaps in the sequence', async () => {
    const rows = createCardRows(10);
    await client.push(rows);
    await client.push(rows.slice(1, 8).map((row) => editRow(row, { notes: 'edited' })));
    expect(getSortedIds(await client.pullAllRows(initialPosition, 3))).toEqual(getSortedIds(rows));
  });

  test('a page of long rows ends at the length limit', async () => {
    await client.push(createCardRows(30, { notes: 'n'.repeat(20_000) }));
    const { rows, remaining } = await client.pull();
    expect([rows.length, remaining]).toEqual([20, 10]);
  });

  test('pulls during concurrent pushes skip no row', async () => {
    const rows = createCardRows(40);
    let page = await client.pull();
    const pushes = Promise.all(rows.map((row) => client.push([row])));
    const pulledRows = [];
    for (let pullCount = 0; pullCount < rows.length; pullCount++) {
      page = await client.pull(page.next);
      pulledRows.push(...page.rows);
    }
    await pushes;
    pulledRows.push(...(await client.pullAllRows(page.next)));
    expect(getSortedIds(pulledRows)).toEqual(getSortedIds(rows));
  });

  test('two users with the same row ids keep separate rows', async () => {
    const otherClient = connectRowClient(syncServer);
    const otherCard = editRow(card, { term: 'zeal' });
    await otherClient.push([otherCard]);
    await client.push([card]);
    expect([await client.pullAllRows(), await otherClient.pullAllRows()]).toEqual([[card], [otherCard]]);
  });

  describe.each([
    ['an unknown mark', async () => ({ since: 0, mark: 'unknown' })],
    ['a sequence number beyond the last', async () => ({ since: 1, mark: '' })],
    [
      "another user's mark",
      async () => ({ ...(await connectRowClient(syncServer).push([card])).next, since: 0 }),
    ],
  ])('%s', (_, getPosition) => {
    test('gets 409 on a pull', async () => {
      await expect(client.pull(await getPosition())).rejects.toMatchObject({ name: 'UnknownMarkError' });
    });

    test('gets 409 on a push, which stores nothing', async () => {
      await expect(client.push([card], await getPosition())).rejects.toMatchObject({
        name: 'UnknownMarkError',
      });
      expect(await client.pullAllRows()).toEqual([]);
    });
  });

  describe('the purge', () => {
    const purgeAfterDays = (days) =>
      syncServer.stores.sync.purgeDeletedRows(syncServer.clock.time + days * DAY_MS);
    beforeEach(async () => {
      await client.push([card]);
      await client.push([toTombstone(deletedCard)]);
    });

    test("keeps a deleted row's text for 30 days of server time", async () => {
      await purgeAfterDays(29);
      expect(await client.pullAllRows()).toEqual([deletedCard]);
    });

    test('then reduces the row to a tombstone', async () => {
      await purgeAfterDays(31);
      expect(await client.pullAllRows()).toEqual([toTombstone(deletedCard)]);
    });

    test('is not a change to pull', async () => {
      const { next } = await client.pull();
      await purgeAfterDays(31);
      expect(await client.pullAllRows(next)).toEqual([]);
    });

    test('skips a row that was restored', async () => {
      const restoredCard = editRow(deletedCard, { restored: true });
      await client.push([restoredCard]);
      await purgeAfterDays(31);
      expect(await client.pullAllRows()).toEqual([restoredCard]);
    });
  });
});
