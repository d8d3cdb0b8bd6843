import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { createAnkiPackage } from '../../../../test/support/ankiPackage';
import { createTestClock } from '../../../../test/support/clock';
import { addTestCard, openTestCollection } from '../../../../test/support/collection';
import { importContent, readFullCards } from '../../../../test/support/importedCards';
import { createMemoryFile } from '../../formats/sourceFile';
import { toTombstone } from '../../sync/merge';
import { rowKinds } from '../../sync/row';
import { deleteCards, updateCard } from '../cards';
import { undoImport } from '../import/importJobs';
import { getSettings, updateSettings } from '../settings';
import { selectRows } from '../storage/rowStore';
import { mergeIncomingRows } from '../sync/mergeIncomingRows';
import { deleteTag, listTags } from '../tags';
import { purgeTrash, RETENTION_MS } from '../trash';
import { deleteWordbook } from '../wordbooks';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

let clock, collection, job, card, backup;

beforeEach(async () => {
  clock = createTestClock();
  collection = await openTestCollection({ clock });
  const notes = [
    { fields: ['sol', 'sun'], tags: 'sky', cards: [{ type: 2, queue: 2, due: 9, ivl: 4, reviews: [{}] }] },
  ];
  ({
    job,
    cards: [card],
  } = await importContent(await createAnkiPackage({ notes }), { collection }));
  await collection.write((transaction) => updateSettings(transaction, { newPerDay: 7 }));
  backup = await collection.read(createBackup);
  clock.time += 1000;
});

function restoreInto(target, bytes = backup) {
  return target.write((transaction) => restoreBackup(transaction, createMemoryFile('backup.zip', bytes)));
}

async function expectOriginalCard(target) {
  expect(await readFullCards(target)).toEqual([
    { ...card, restored: expect.any(Boolean), updatedAt: expect.any(Number) },
  ]);
}

function editEntry(name, editText) {
  const entries = unzipSync(backup);
  return zipSync({ ...entries, [name]: strToU8(editText(strFromU8(entries[name]))) });
}

test('an empty collection receives the cards, tags, history and settings', async () => {
  const target = await openTestCollection({ seed: 2 });
  expect(await restoreInto(target)).toEqual({ wordbook: 1, tag: 1, card: 1 });
  await expectOriginalCard(target);
  expect(await target.read(getSettings)).toMatchObject({ newPerDay: 7 });
});

test('restoring into the unchanged collection writes nothing', async () => {
  const readRows = () =>
    Promise.all(rowKinds.map((kind) => collection.read((reader) => selectRows(reader, kind, ''))));
  const expectedRows = await readRows();
  await restoreInto(collection);
  expect(await readRows()).toEqual(expectedRows);
});

test('later edits and cards are kept', async () => {
  await collection.write((transaction) => updateCard(transaction, card.id, { meaning: 'sunshine' }));
  await addTestCard(collection, { wordbookId: card.wordbookId, term: 'mar' });
  await restoreInto(collection);
  expect(await readFullCards(collection)).toMatchObject([{ meaning: 'sunshine' }, { term: 'mar' }]);
});

test.each([
  ['deleting the card', (transaction) => deleteCards(transaction, [card.id])],
  ['deleting the wordbook', (transaction) => deleteWordbook(transaction, card.wordbookId)],
  ['deleting the tag', async (transaction) => deleteTag(transaction, (await listTags(transaction))[0].id)],
  ['undoing the import', (transaction) => undoImport(transaction, job.id)],
])('a restore reverses %s, also after the purge', async (_name, deleteRows) => {
  await collection.write(deleteRows);
  clock.time += RETENTION_MS + 1000;
  await collection.write(purgeTrash);
  await restoreInto(collection);
  await expectOriginalCard(collection);
});

test('a deletion pulled after the restore does not delete the card again', async () => {
  await collection.write((transaction) => deleteCards(transaction, [card.id]));
  const deletedRows = await collection.read((reader) => selectRows(reader, 'card', ''));
  const target = await openTestCollection({ seed: 2, clock });
  await restoreInto(target);
  await target.write((transaction) =>
    mergeIncomingRows(transaction, 'card', deletedRows.map(toTombstone), 'server'),
  );
  await expectOriginalCard(target);
});

test('a card that was deleted in the backup and restored since stays live', async () => {
  await collection.write((transaction) => deleteCards(transaction, [card.id]));
  const backupWithDeletion = await collection.read(createBackup);
  await collection.write((transaction) => transaction.restore('card', [card.id]));
  await restoreInto(collection, backupWithDeletion);
  await expectOriginalCard(collection);
});

test.each([
  ['a word list', () => strToU8('sol,sun'), 'notBackup'],
  ['a later version', () => editEntry('flashcard-backup.json', () => '{"version":2}'), 'newerVersion'],
  ['an invalid row', () => editEntry('rows.jsonl', (text) => text.replace('"sol"', '""')), 'corrupt'],
  ['a truncated last line', () => editEntry('rows.jsonl', (text) => text.slice(0, -5)), 'corrupt'],
])('%s is refused and leaves nothing', async (_name, createFile, code) => {
  const target = await openTestCollection({ seed: 2 });
  await expect(restoreInto(target, createFile())).rejects.toMatchObject({ code });
  expect(await target.read((reader) => selectRows(reader, 'wordbook', ''))).toEqual([]);
});
