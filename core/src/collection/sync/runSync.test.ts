import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { addTestCard } from '../../../../test/support/collection';
import { createHttpBackend } from '../../../../test/support/httpBackend';
import { signInUser } from '../../../../test/support/server';
import { createInjectTransport } from '../../../../test/support/syncDevice';
import {
  editCard,
  openSyncedAccount,
  readCard,
  readTerms,
  reviewCard,
  syncInOrder,
} from '../../../../test/support/syncedAccount';
import { openSyncServer } from '../../../../test/support/syncServer';
import { GOOD } from '../../model/schedule';
import { deleteCards } from '../cards';
import { countPendingRows } from './pendingRows';
import { listRejectedRows } from './rejectedRows';
import { getLastSyncedAt } from './syncState';

const syncServer = await openSyncServer('postgres');
afterAll(syncServer.close);

let subject, phone, tablet, newDevice, wordbookId, cardId;
beforeEach(async () => {
  ({ subject, phone, tablet, newDevice, wordbookId, cardId } = await openSyncedAccount(syncServer));
});

test('an up-to-date device syncs its changes in one request', async () => {
  const [push, pull] = [vi.spyOn(phone.backend, 'push'), vi.spyOn(phone.backend, 'pull')];
  await reviewCard(phone, cardId, GOOD);
  await phone.sync();
  expect([push.mock.calls.length, pull.mock.calls.length]).toEqual([1, 0]);
});

test('a sync clears the pending count', async () => {
  await reviewCard(phone, cardId, GOOD);
  expect(await phone.read(countPendingRows)).toBe(2);
  await phone.sync();
  expect(await phone.read(countPendingRows)).toBe(0);
});

test('a sync records its time', async () => {
  expect(await newDevice.read(getLastSyncedAt)).toBeNull();
  await newDevice.sync();
  expect(await newDevice.read(getLastSyncedAt)).toBe(syncServer.clock.time);
});

test('a failed push keeps the queue', async () => {
  await reviewCard(phone, cardId, GOOD);
  vi.spyOn(phone.backend, 'push').mockRejectedValue(new Error('timeout'));
  await expect(phone.sync()).rejects.toThrow('timeout');
  expect(await phone.read(countPendingRows)).toBe(2);
});

test('a row edited while its push is in flight is pushed again', async () => {
  await editCard(phone, cardId, { meaning: 'first' });
  const push = (request) =>
    phone.backend.push(request).finally(() => editCard(phone, cardId, { meaning: 'second' }));
  await phone.sync({ backend: { ...phone.backend, push } });
  await tablet.sync();
  expect(await readCard(tablet, cardId)).toMatchObject({ meaning: 'second' });
});

test('the text of a card deleted before it synced is never sent', async () => {
  const id = await addTestCard(phone, { wordbookId, term: 'private' });
  await phone.write((transaction) => deleteCards(transaction, [id]));
  const push = vi.spyOn(phone.backend, 'push');
  await phone.sync();
  expect(JSON.stringify(push.mock.calls)).toContain(id);
  expect(JSON.stringify(push.mock.calls)).not.toContain('private');
});

test('subscribers are told of pulled rows', async () => {
  await editCard(phone, cardId, { notes: 'formal' });
  const listener = vi.fn();
  tablet.subscribe(listener);
  await syncInOrder(phone, tablet);
  expect(listener.mock.calls).toMatchObject([[{ topics: new Set(['card', 'syncState']) }]]);
});

test('rows that together exceed the body limit sync in several requests', async () => {
  for (let index = 0; index < 50; index++) {
    await addTestCard(phone, { wordbookId, term: `term ${index}`, notes: '語'.repeat(20_000) });
  }
  await syncInOrder(phone, tablet);
  expect(await readTerms(tablet)).toHaveLength(51);
});

describe('progress', () => {
  const expectedCalls = [1, 2].map((completedCount) => [{ completedCount, totalCount: 2 }]);

  test('is reported after each pushed batch', async () => {
    await reviewCard(phone, cardId, GOOD);
    const onProgress = vi.fn();
    await phone.sync({ rowLimit: 1, onProgress });
    expect(onProgress.mock.calls).toEqual(expectedCalls);
  });

  test('is reported after each pulled page', async () => {
    const onProgress = vi.fn();
    await newDevice.sync({ rowLimit: 1, onProgress });
    expect(onProgress.mock.calls).toEqual(expectedCalls);
  });
});

describe('an invalid row in a batch', () => {
  beforeEach(async () => {
    await phone.write((transaction) =>
      transaction.update('card', [{ id: cardId, fields: { meaning: 'x'.repeat(5000) } }]),
    );
    await addTestCard(phone, { wordbookId, term: 'zeal' });
    await syncInOrder(phone, tablet);
  });

  test('does not block the other rows', async () => {
    expect(await readTerms(tablet)).toEqual(['abate', 'zeal']);
  });

  test('is listed with its title and reason instead of being pending', async () => {
    expect(await phone.read(listRejectedRows)).toEqual([
      { kind: 'card', id: cardId, title: 'abate', reason: 'tooLong' },
    ]);
    expect(await phone.read(countPendingRows)).toBe(0);
  });

  test('syncs once it is corrected', async () => {
    await editCard(phone, cardId, { meaning: 'to lessen' });
    await syncInOrder(phone, tablet);
    expect(await readCard(tablet, cardId)).toMatchObject({ meaning: 'to lessen' });
    expect(await phone.read(listRejectedRows)).toEqual([]);
  });

  test("is no longer listed once another device's edit replaces the invalid value", async () => {
    syncServer.clock.time += 5000;
    await editCard(tablet, cardId, { meaning: 'to lessen' });
    await syncInOrder(tablet, phone);
    expect(await phone.read(listRejectedRows)).toEqual([]);
  });

  test('stays listed if another device edits a different field', async () => {
    await editCard(tablet, cardId, { notes: 'formal' });
    await syncInOrder(tablet, phone);
    expect(await phone.read(listRejectedRows)).toHaveLength(1);
  });
});

describe('a server that lost data', () => {
  test('gets back what a restored backup lacks, even after its sequence has caught up', async () => {
    const { user } = await signInUser(syncServer.server, subject);
    const restoreBackup = await syncServer.createBackup(user.id);
    await addTestCard(phone, { wordbookId, term: 'before restore' });
    await phone.sync();
    await restoreBackup();
    await addTestCard(tablet, { wordbookId, term: 'after restore' });
    await syncInOrder(tablet, phone, tablet, newDevice);
    for (const device of [phone, tablet, newDevice]) {
      expect(await readTerms(device)).toEqual(['abate', 'after restore', 'before restore']);
    }
  });

  test('gets everything back after a restarted dev server has forgotten the user', async () => {
    const restartedServer = await openSyncServer('memory');
    const backend = createHttpBackend(createInjectTransport(restartedServer.server, subject));
    await phone.sync({ backend });
    await newDevice.sync({ backend });
    expect(await readTerms(newDevice)).toEqual(['abate']);
  });
});
