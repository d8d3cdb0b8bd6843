// `npx tsx test/formats/writeFixtures.ts NAME` stores today's formats in test/fixtures/NAME. It needs pg_dump.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '@flashcard/core/collection/backup/createBackup';
import { deleteCards, updateCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { recordLookup } from '@flashcard/core/collection/lookup/lookupHistory';
import { updateSettings } from '@flashcard/core/collection/settings';
import { setCardsTagged } from '@flashcard/core/collection/tags';
import { updateWordbook } from '@flashcard/core/collection/wordbooks';
import { toLookedUpCard } from '@flashcard/core/model/cardFromLookup';
import { createPostgresStores } from '@flashcard/server/stores';
import { createTestClock } from '../support/clock';
import { addTestCard, addTestWordbook } from '../support/collection';
import { createLookupResult } from '../support/lookupResult';
import { createTestDatabase } from '../support/postgres';
import { createTestServer } from '../support/server';
import { finishQueue } from '../support/study';
import { openSyncDevice } from '../support/syncDevice';
import { FIXTURE_SUBJECT, readContents } from './readContents';

async function fillCollection(collection: Collection): Promise<void> {
  const request = { query: 'ephemeral', sourceLang: 'en', targetLang: 'ja' };
  const result = createLookupResult({ origins: { phonetic: 'dictionary', nuance: 'model' } });
  const wordbookId = await addTestWordbook(collection, { subject: 'biology' });
  const cardId = await addTestCard(collection, { ...toLookedUpCard(result, request), wordbookId });
  await addTestCard(collection, {
    wordbookId,
    term: '辛い',
    phonetic: 'からい',
    sourceLang: 'ja',
    ankiGuid: 'a#b',
  });
  await addTestCard(collection, { wordbookId, term: 'كتاب', meaning: 'book', suspended: true });
  await finishQueue(collection);
  const deletedId = await addTestCard(collection, { wordbookId, term: 'deleted card' });
  await collection.write(async (transaction) => {
    const examPlan = { startDay: 20_514, examDay: 20_600, minutesPerDay: 20, isExemptFromLimits: true };
    await updateWordbook(transaction, wordbookId, { practiceMode: 'mixed', examPlan });
    await updateCard(transaction, cardId, { notes: 'first line\nsecond line' });
    await updateSettings(transaction, { nativeLang: 'ja', newPerDay: 5, scheduler: 'fsrs' });
    await setCardsTagged(transaction, [cardId], ['adjectives'], true);
    await deleteCards(transaction, [deletedId]);
    await recordLookup(transaction, request, result);
  });
}

const [name] = process.argv.slice(2);
if (!name) throw new Error('Expected the name of a new directory in test/fixtures');
const outputDirectory = join(import.meta.dirname, '../fixtures', name);
// This fails if the directory exists, because released fixtures must never change.
mkdirSync(outputDirectory);

const { database, url, drop } = await createTestDatabase();
const clock = createTestClock();
const server = await createTestServer({ stores: createPostgresStores(database), getTime: () => clock.time });
const device = await openSyncDevice({ server, clock }, FIXTURE_SUBJECT, 1);
await fillCollection(device);
await device.sync();

await device.read((reader) => reader.query('VACUUM INTO ?', [join(outputDirectory, 'device.db')]));
writeFileSync(join(outputDirectory, 'backup.zip'), await device.read(createBackup));
writeFileSync(
  join(outputDirectory, 'expected.json'),
  // The value of `restored` has no meaning, and restoring a backup changes it.
  JSON.stringify(
    await device.read(readContents),
    (key, value) => (key === 'restored' ? undefined : value),
    2,
  ),
);
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', url], {
  encoding: 'utf8',
});
// Comments and psql meta-commands are removed, so that the dump runs as one SQL script.
writeFileSync(join(outputDirectory, 'server.sql'), dump.replace(/^(--.*|\\.*|)\n/gm, ''));

await server.close();
await drop();
