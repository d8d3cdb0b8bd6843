import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { listCards } from './cardList';
import { addCard, updateCard } from './cards';
import { undoOperations } from './undo';
import { deleteWordbook } from './wordbooks';

let collection;
let wordbookId;
let cardId;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
  cardId = await addTestCard(collection, { wordbookId, term: 'cat', meaning: 'original' });
});

function recordOperations(work) {
  return collection.write(async (transaction) => {
    await work(transaction);
    return transaction.operations;
  });
}

async function undoAndListCards(operations) {
  await collection.write((transaction) => undoOperations(transaction, operations));
  return collection.read((reader) => listCards(reader, { wordbookId: null }));
}

test('undoing a save removes the card', async () => {
  const operations = await recordOperations((transaction) =>
    addCard(transaction, { wordbookId, term: 'dog' }),
  );

  expect(await undoAndListCards(operations)).toMatchObject([{ term: 'cat' }]);
});

test('undoing a wordbook deletion restores its cards', async () => {
  const operations = await recordOperations((transaction) => deleteWordbook(transaction, wordbookId));

  expect(await undoAndListCards(operations)).toMatchObject([{ term: 'cat' }]);
});

test('undoing an edit restores the previous value', async () => {
  const operations = await recordOperations((transaction) =>
    updateCard(transaction, cardId, { meaning: 'edited' }),
  );

  expect(await undoAndListCards(operations)).toMatchObject([{ meaning: 'original' }]);
});

test('undoing an edit keeps a later edit of the same field', async () => {
  const operations = await recordOperations((transaction) =>
    updateCard(transaction, cardId, { meaning: 'edited' }),
  );
  await collection.write((transaction) => updateCard(transaction, cardId, { meaning: 'edited again' }));

  expect(await undoAndListCards(operations)).toMatchObject([{ meaning: 'edited again' }]);
});
