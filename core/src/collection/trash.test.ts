import { beforeEach, expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { DAY_MS } from '../schedule/studyDay';
import { listCards } from './cardList';
import { deleteCards } from './cards';
import { listTrash, purgeTrash, restoreTrashItem } from './trash';
import { deleteWordbook } from './wordbooks';

let clock;
let collection;
let wordbookId;
let earlierCardId;

beforeEach(async () => {
  clock = createTestClock();
  collection = await openTestCollection({ clock });
  wordbookId = await addTestWordbook(collection, { name: 'GRE' });
  earlierCardId = await addTestCard(collection, { wordbookId, term: 'deleted earlier' });
  await addTestCard(collection, { wordbookId, term: 'deleted with wordbook' });
  await collection.write((transaction) => deleteCards(transaction, [earlierCardId]));
  clock.time += 2 * DAY_MS;
  await collection.write((transaction) => deleteWordbook(transaction, wordbookId));
});

function listLiveCards() {
  return collection.read((reader) => listCards(reader, { wordbookId: null }));
}

test('lists a wordbook once with the count of its cards', async () => {
  expect(await collection.read(listTrash)).toMatchObject([
    { kind: 'wordbook', title: 'GRE', cardCount: 1 },
    { kind: 'card', title: 'deleted earlier' },
  ]);
});

test('restoring a wordbook restores only the cards deleted with it', async () => {
  await collection.write((transaction) =>
    restoreTrashItem(transaction, { kind: 'wordbook', id: wordbookId }),
  );

  expect(await listLiveCards()).toMatchObject([{ term: 'deleted with wordbook' }]);
});

test('restoring a card restores its wordbook', async () => {
  await collection.write((transaction) => restoreTrashItem(transaction, { kind: 'card', id: earlierCardId }));

  expect(await listLiveCards()).toMatchObject([{ term: 'deleted earlier' }]);
});

test('purges only what was deleted more than 30 days ago', async () => {
  clock.time += 29 * DAY_MS;

  await collection.write(purgeTrash);

  expect(await collection.read(listTrash)).toMatchObject([{ title: 'GRE' }]);
});
