import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../test/support/collection';
import { CARD_PAGE_SIZE, listCards } from './cardList';
import { createCardFields } from './cards';
import { ensureTags, setCardsTagged, setTagLinks } from './tags';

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

/** Each card's id is its term. */
function insertCards(terms) {
  const cards = terms.map((term, position) => ({
    id: term,
    fields: createCardFields({ wordbookId, term, position }, 0),
  }));
  return collection.write((transaction) => transaction.insert('card', cards));
}

const createTerms = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);

test.each([
  ['cafe', { term: 'Café' }],
  ['nihao', { term: '你好', phonetic: 'nǐ hǎo' }],
  ['ＡＢＣ', { term: 'abc' }],
  ['strasse', { term: 'Straße' }],
  ['こーひー', { term: 'コーヒー' }],
  ['كتب', { term: 'كَتَبَ' }],
  ['short time', { term: 'ephemeral', meaning: 'lasting a short time' }],
  ['%', { term: '100%' }],
  ['*', { term: 'a*' }],
  ['?', { term: 'why?' }],
  ['[n]', { term: 'cat [n]' }],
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

test('pages of a one-letter search continue from the prefix matches to the others', async () => {
  const terms = [...createTerms('c', CARD_PAGE_SIZE + 3), ...createTerms('ac', 3)];
  await insertCards(terms);

  const filter = { searchText: 'c' };
  expect([...(await listTerms(filter)), ...(await listTerms(filter, CARD_PAGE_SIZE))]).toEqual(terms);
});

test("a search text past SQLite's pattern limit finds nothing", async () => {
  await insertCards(['語']);

  expect(await listTerms({ searchText: '語'.repeat(60_000) })).toEqual([]);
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

test('filters by a tag that thousands of cards have', async () => {
  const terms = createTerms('tagged', 5100);
  await insertCards(['never tagged', 'untagged', ...terms]);
  await collection.write(async (transaction) => {
    await setCardsTagged(transaction, ['untagged', ...terms], ['medical'], true);
    await setCardsTagged(transaction, ['untagged'], ['medical'], false);
  });
  const [tagId] = await collection.write((transaction) => ensureTags(transaction, ['medical']));

  expect(await listTerms({ tagId })).toEqual(terms.slice(0, CARD_PAGE_SIZE));
});

test('returns consecutive pages in position order', async () => {
  const terms = Array.from({ length: CARD_PAGE_SIZE + 3 }, (_, index) => `term ${index}`);
  for (const [position, term] of terms.entries())
    await addTestCard(collection, { wordbookId, term, position });

  expect([...(await listTerms({})), ...(await listTerms({}, CARD_PAGE_SIZE))]).toEqual(terms);
});
