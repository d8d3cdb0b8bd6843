import { expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { listSavedTermKeys } from './savedTerms';
import { deleteWordbook } from '../wordbooks';

async function openCollectionWithGift(sourceLang: string) {
  const collection = await openTestCollection();
  const wordbookId = await addTestWordbook(collection, { sourceLang });
  await addTestCard(collection, { wordbookId, term: 'Gift' });
  const listEnglishKeys = () =>
    collection.read((reader) => listSavedTermKeys(reader, ['gift', 'ribbon'], 'en'));
  return { collection, wordbookId, listEnglishKeys };
}

test.each([
  ['en-GB', ['gift']],
  ['auto', ['gift']],
  ['de', []],
])('a card in a wordbook of language %s makes %j saved in English', async (sourceLang, expected) => {
  const { listEnglishKeys } = await openCollectionWithGift(sourceLang);
  expect(await listEnglishKeys()).toEqual(expected);
});

test('a deleted card is not saved', async () => {
  const { collection, wordbookId, listEnglishKeys } = await openCollectionWithGift('en');
  await collection.write((transaction) => deleteWordbook(transaction, wordbookId));
  expect(await listEnglishKeys()).toEqual([]);
});
