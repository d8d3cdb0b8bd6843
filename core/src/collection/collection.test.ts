import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openNodeDatabase } from '../../../dev/nodeSqlite';
import { createTestClock } from '../../../test/support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { findCard } from './cards';
import { previewWrite } from './previewWrite';
import { getSettings, updateSettings } from './settings';
import { deleteWordbook, listWordbooks } from './wordbooks';

function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'collection-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'cards.db');
}

test('keeps data after the database is reopened', async () => {
  const path = createDatabasePath();
  const first = await openTestCollection({ database: openNodeDatabase(path) });
  await addTestWordbook(first, { name: 'GRE' });
  await first.close();

  const second = await openTestCollection({ database: openNodeDatabase(path) });

  expect(await second.read(listWordbooks)).toMatchObject([{ name: 'GRE' }]);
});

test('empties the write-ahead log after a long write', async () => {
  const path = createDatabasePath();
  const clock = createTestClock();
  const collection = await openTestCollection({ clock, database: openNodeDatabase(path) });

  await collection.write(async (transaction) => {
    await updateSettings(transaction, { newPerDay: 7 });
    clock.time += 5000;
  });

  expect(await collection.read(getSettings)).toMatchObject({ newPerDay: 7 });
  expect(statSync(`${path}-wal`).size).toBe(0);
});

test('rolls back a write that throws', async () => {
  const collection = await openTestCollection();
  const wordbookId = await addTestWordbook(collection);

  const write = collection.write(async (transaction) => {
    await deleteWordbook(transaction, wordbookId);
    throw new Error('simulated failure');
  });

  await expect(write).rejects.toThrow('simulated failure');
  expect(await collection.read(listWordbooks)).toHaveLength(1);
});

test('previewWrite returns the result of a write without keeping it', async () => {
  const collection = await openTestCollection();
  const wordbookId = await addTestWordbook(collection);

  const previewedWordbooks = await previewWrite(collection, async (transaction) => {
    await deleteWordbook(transaction, wordbookId);
    return listWordbooks(transaction);
  });

  expect(previewedWordbooks).toEqual([]);
  expect(await collection.read(listWordbooks)).toHaveLength(1);
});

test('reports a full disk and accepts later writes', async () => {
  const database = openNodeDatabase();
  const collection = await openTestCollection({ database });
  const card = { wordbookId: await addTestWordbook(collection), term: 'large', notes: 'x'.repeat(20_000) };
  await database.execute('PRAGMA max_page_count = 1');
  await expect(addTestCard(collection, card)).rejects.toThrow('full');

  await database.execute('PRAGMA max_page_count = 1000');
  const cardId = await addTestCard(collection, card);

  expect(await collection.read((reader) => findCard(reader, cardId))).toMatchObject(card);
});

test('tells subscribers which topics a write changed', async () => {
  const collection = await openTestCollection();
  const listener = vi.fn();
  collection.subscribe(listener);

  await addTestWordbook(collection);

  expect(listener).toHaveBeenCalledExactlyOnceWith({ topics: new Set(['wordbook']) });
});

test('refuses a database written by a newer version', async () => {
  const database = openNodeDatabase();
  await database.execute('PRAGMA user_version = 999');

  await expect(openTestCollection({ database })).rejects.toMatchObject({ code: 'newerDatabase' });
});

test('returns defaults for the settings that were never changed', async () => {
  const collection = await openTestCollection();

  await collection.write((transaction) => updateSettings(transaction, { newPerDay: 5 }));

  expect(await collection.read(getSettings)).toMatchObject({ newPerDay: 5, reviewsPerDay: 200 });
});

test('rejects a setting outside its range', async () => {
  const collection = await openTestCollection();

  await expect(
    collection.write((transaction) => updateSettings(transaction, { newPerDay: 201 })),
  ).rejects.toThrow('newPerDay');
});
