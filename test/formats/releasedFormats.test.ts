import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { restoreBackup } from '@flashcard/core/collection/backup/restoreBackup';
import { listRecentLookups } from '@flashcard/core/collection/lookup/lookupHistory';
import { listTrash } from '@flashcard/core/collection/trash';
import { createMemoryFile } from '@flashcard/core/formats/sourceFile';
import { connectDatabase } from '@flashcard/server/database/database';
import { migrateDatabase } from '@flashcard/server/database/migrate';
import { createPostgresStores } from '@flashcard/server/stores';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openNodeDatabase } from '../../dev/nodeSqlite';
import { createTestClock } from '../support/clock';
import { openTestCollection } from '../support/collection';
import { createEmptyDatabase } from '../support/postgres';
import { createTestServer } from '../support/server';
import { openSyncDevice } from '../support/syncDevice';
import { FIXTURE_SUBJECT, readContents } from './readContents';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures');

function readSchema(reader) {
  return reader.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('data stored by %s', (version) => {
  const getPath = (fileName) => join(FIXTURE_DIRECTORY, version, fileName);
  const expectedContents = JSON.parse(readFileSync(getPath('expected.json'), 'utf8'));

  function openDeviceDatabase() {
    const directory = mkdtempSync(join(tmpdir(), 'fixture-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    copyFileSync(getPath('device.db'), join(directory, 'device.db'));
    return openTestCollection({ database: openNodeDatabase(join(directory, 'device.db')) });
  }

  async function openServerDump() {
    const { url, drop } = await createEmptyDatabase();
    onTestFinished(drop);
    // The dump clears its connection's search_path, so it gets a connection of its own.
    const loader = connectDatabase(url);
    await sql.raw(readFileSync(getPath('server.sql'), 'utf8')).execute(loader);
    await loader.destroy();
    const database = connectDatabase(url);
    onTestFinished(() => database.destroy());
    await migrateDatabase(database);
    return createTestServer({ stores: createPostgresStores(database) });
  }

  test('the device database opens with every row', async () => {
    const collection = await openDeviceDatabase();

    expect(await collection.read(readContents)).toMatchObject(expectedContents);
    expect(await collection.read(listTrash)).toMatchObject([{ title: 'deleted card' }]);
    expect(await collection.read(listRecentLookups)).toMatchObject([{ result: { headword: 'ephemeral' } }]);
  });

  test('the migrated device database has the schema of a new one', async () => {
    const migrated = await openDeviceDatabase();
    const created = await openTestCollection();

    expect(await migrated.read(readSchema)).toEqual(await created.read(readSchema));
  });

  test('the backup restores every row', async () => {
    const collection = await openTestCollection();
    const file = createMemoryFile('backup.zip', readFileSync(getPath('backup.zip')));

    await collection.write((transaction) => restoreBackup(transaction, file));

    expect(await collection.read(readContents)).toMatchObject(expectedContents);
  });

  test('the server dump syncs every row to a new device', async () => {
    const device = await openSyncDevice(
      { server: await openServerDump(), clock: createTestClock() },
      FIXTURE_SUBJECT,
      2,
    );

    await device.sync();

    expect(await device.read(readContents)).toMatchObject(expectedContents);
  });
});
