import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { CARD_PAGE_SIZE, listCards } from './cardList';
import { ensureTags, setTagLinks } from './tags';

let collection;
let wordbookId;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
});

async function listTerms(filter, offset = 0) {
  const cards = await collection.read((reader) => listCards(reader, { wordbookId, ...filter }, offset));
  return cards.map((card) => card.term);
}

test.each([
  ['cafe', { term: 'Café' }],
  ['nihao', { term: '你好', phonetic: 'nǐ hǎo' }],
  ['ＡＢＣ', { term: 'abc' }],
  ['strasse', { term: 'Straße' }],
  ['こーひー', { term: 'コーヒー' }],
  ['كتب', { term: 'كَتَبَ' }],
  ['short time', { term: 'ephemeral', meaning: 'lasting a short time' }],
  ['%', { term: '100%' }],
])('the search %s finds only %o', async (searchText, card) => {
  await addTestCard(collection, { wordbookId, ...card });
  await addTestCard(collection, { wordbookId, term: 'unrelated' });

  expect(await listTerms({ searchText })).toEqual([card.term]);
});

test('ranks an exact term, then a prefix, then a meaning', async () => {
  await addTestCard(collection, { wordbookId, term: 'neko', meaning: 'cat' });
  await addTestCard(collection, { wordbookId, term: 'category' });
  await addTestCard(collection, { wordbookId, term: 'cat' });

  expect(await listTerms({ searchText: 'cat' })).toEqual(['cat', 'category', 'neko']);
});

test('searches all wordbooks when wordbookId is null', async () => {
  await addTestCard(collection, { wordbookId, term: 'cat' });
  await addTestCard(collection, {
    wordbookId: await addTestWordbook(collection, { name: 'Other' }),
    term: 'cats',
  });

  expect(await listTerms({ wordbookId: null, searchText: 'cat' })).toEqual(['cat', 'cats']);
});

test('filters by tag', async () => {
  await addTestCard(collection, { wordbookId, term: 'untagged' });
  const cardId = await addTestCard(collection, { wordbookId, term: 'tagged' });
  const [tagId] = await collection.write((transaction) => ensureTags(transaction, ['medical']));
  await collection.write((transaction) => setTagLinks(transaction, [{ cardId, tagId }], true));

  expect(await listTerms({ tagId })).toEqual(['tagged']);
});

test('returns consecutive pages in position order', async () => {
  const terms = Array.from({ length: CARD_PAGE_SIZE + 3 }, (_, index) => `term ${index}`);
  for (const [position, term] of terms.entries())
    await addTestCard(collection, { wordbookId, term, position });

  expect([...(await listTerms({})), ...(await listTerms({}, CARD_PAGE_SIZE))]).toEqual(terms);
});
