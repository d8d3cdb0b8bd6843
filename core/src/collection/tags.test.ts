import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { listCards } from './cardList';
import { deleteTag, ensureTags, listTagsWithCounts, mergeTags, renameTag, setTagLinks } from './tags';

let collection;
let medicalId;
let legalId;

beforeEach(async () => {
  collection = await openTestCollection();
  const cardId = await addTestCard(collection, {
    wordbookId: await addTestWordbook(collection),
    term: 'acute',
  });
  [medicalId, legalId] = await collection.write((transaction) =>
    ensureTags(transaction, ['medical', 'legal']),
  );
  await collection.write((transaction) => setTagLinks(transaction, [{ cardId, tagId: medicalId }], true));
});

test('reuses a tag whose name differs only in case', async () => {
  expect(await collection.write((transaction) => ensureTags(transaction, ['Medical']))).toEqual([medicalId]);
});

test('deleting a tag leaves its cards without it', async () => {
  await collection.write((transaction) => deleteTag(transaction, medicalId));

  expect(await collection.read((reader) => listCards(reader, { wordbookId: null }))).toMatchObject([
    { term: 'acute', tagIds: [] },
  ]);
});

test('merging moves the cards to the target tag', async () => {
  await collection.write((transaction) => mergeTags(transaction, medicalId, legalId));

  expect(await collection.read((reader) => listTagsWithCounts(reader, null))).toMatchObject([
    { name: 'legal', cardCount: 1 },
  ]);
});

test('refuses to rename a tag to a name in use', async () => {
  const write = collection.write((transaction) => renameTag(transaction, medicalId, 'Legal'));

  await expect(write).rejects.toMatchObject({ code: 'duplicateName' });
});
