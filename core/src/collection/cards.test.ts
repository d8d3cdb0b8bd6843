import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { newSchedule } from '../model/schedule';
import { listCards } from './cardList';
import { addCard, findCard, updateCard } from './cards';
import { mergeDuplicateCards } from './mergeCards';
import { mergeWordbooks, moveCards } from './moveCards';

let collection;
let wordbookId;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
});

function readCard(id) {
  return collection.read((reader) => findCard(reader, id));
}

test.each(['007', '1e3', 'true', 'null', '["a"]', '"quoted"', "it's; DROP TABLE cards", '𠮷\\n'])(
  'stores the term %s as text',
  async (term) => {
    const cardId = await addTestCard(collection, { wordbookId, term });

    expect((await readCard(cardId)).term).toBe(term);
  },
);

test.each(['cafe\u0301', ' CAFÉ ', 'ｃａｆé'])('adding %s returns the existing card café', async (term) => {
  const existingId = await addTestCard(collection, { wordbookId, term: 'caf\u00e9' });

  const result = await collection.write((transaction) => addCard(transaction, { wordbookId, term }));

  expect(result).toEqual({ id: existingId, isDuplicate: true });
});

test('cafe is not a duplicate of café', async () => {
  await addTestCard(collection, { wordbookId, term: 'café' });

  const result = await collection.write((transaction) => addCard(transaction, { wordbookId, term: 'cafe' }));

  expect(result.isDuplicate).toBe(false);
});

test('refuses to rename a card to a term that its wordbook has', async () => {
  await addTestCard(collection, { wordbookId, term: 'cat' });
  const cardId = await addTestCard(collection, { wordbookId, term: 'dog' });

  const write = collection.write((transaction) => updateCard(transaction, cardId, { term: 'Cat' }));

  await expect(write).rejects.toMatchObject({ code: 'duplicateTerm' });
});

test('a moved card keeps the language of its former wordbook', async () => {
  const cardId = await addTestCard(collection, { wordbookId, term: 'gift' });
  const germanId = await addTestWordbook(collection, { name: 'German', sourceLang: 'de' });

  await collection.write((transaction) => moveCards(transaction, [cardId], germanId));

  expect(await readCard(cardId)).toMatchObject({ wordbookId: germanId, sourceLang: 'en' });
});

test('moving skips a term that the target wordbook has', async () => {
  const targetId = await addTestWordbook(collection, { name: 'Target' });
  await addTestCard(collection, { wordbookId: targetId, term: 'cat' });
  const cardId = await addTestCard(collection, { wordbookId, term: 'cat' });

  const result = await collection.write((transaction) => moveCards(transaction, [cardId], targetId));

  expect(result).toEqual({ movedCount: 0, skippedCount: 1 });
});

async function addDuplicateCards() {
  const otherId = await addTestWordbook(collection, { name: 'Other' });
  const schedule = { ...newSchedule, state: 'review', dueDay: 21_000, intervalDays: 9, lastReviewedAt: 1 };
  const id = await addTestCard(collection, { wordbookId, term: 'bank', meaning: 'lender' });
  await addTestCard(collection, { wordbookId: otherId, term: 'bank', meaning: 'riverside', schedule });
  await collection.write((transaction) => mergeWordbooks(transaction, otherId, wordbookId));
  return { id, wordbookId, term: 'bank' };
}

test('merging wordbooks keeps both cards of one term and marks them as duplicates', async () => {
  await addDuplicateCards();

  const cards = await collection.read((reader) => listCards(reader, { wordbookId }));

  expect(cards).toMatchObject([{ isDuplicate: true }, { isDuplicate: true }]);
});

test('merging duplicate cards keeps both meanings', async () => {
  const card = await addDuplicateCards();

  const mergedId = await collection.write((transaction) => mergeDuplicateCards(transaction, card));

  expect((await readCard(mergedId)).meaning.split('\n').sort()).toEqual(['lender', 'riverside']);
});

test('merging duplicate cards keeps the schedule reviewed last', async () => {
  const card = await addDuplicateCards();

  const mergedId = await collection.write((transaction) => mergeDuplicateCards(transaction, card));

  expect((await readCard(mergedId)).schedule.intervalDays).toBe(9);
});
