import { beforeEach, expect, test } from 'vitest';
import { createTestClock } from '../../../../test/support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { createLookupResult } from '../../../../test/support/lookupResult';
import { createReviewSchedule } from '../../../../test/support/study';
import { deleteCards, findCard, updateCard } from '../cards';
import { completeCard } from './completeCard';
import { cancelCompletions, findNextCompletion, queueCardRefresh, queueNewCards } from './completionQueue';

const request = { query: 'ephemeral', sourceLang: 'en', targetLang: 'en' };
const result = createLookupResult({
  meanings: ['from the model'],
  origins: { meanings: 'model', nuance: 'model' },
});

let collection;
let wordbookId;
let cardId;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
  cardId = await addTestCard(collection, { wordbookId, term: 'ephemeral', meaning: 'original' });
});

function queueCard(mode, sentence) {
  return collection.write((transaction) =>
    queueNewCards(transaction, [{ cardId, mode, request: { ...request, sentence } }]),
  );
}

/** `writeDuringLookup` runs between taking the card from the queue and applying the result. */
async function completeNextCard(writeDuringLookup = async () => undefined) {
  const completion = await collection.read((reader) => findNextCompletion(reader, true));
  await collection.write(writeDuringLookup);
  await collection.write((transaction) => completeCard(transaction, completion, result));
  return collection.read((reader) => findCard(reader, cardId));
}

test('a refresh fills only empty fields and credits only those', async () => {
  await collection.write((transaction) => queueCardRefresh(transaction, [cardId]));

  const card = await completeNextCard();

  expect(card).toMatchObject({ meaning: 'original', nuance: result.nuance });
  expect(card.sources.origins).toEqual({ nuance: 'model' });
});

test('an inflected term does not get the pronunciation of its lemma', async () => {
  cardId = await addTestCard(collection, { wordbookId, term: 'ephemerals' });
  await collection.write((transaction) => queueCardRefresh(transaction, [cardId]));

  expect(await completeNextCard()).toMatchObject({ meaning: 'from the model', phonetic: '' });
});

test('replaceUnedited replaces the text that a card was created with', async () => {
  await queueCard('replaceUnedited');

  expect(await completeNextCard()).toMatchObject({ meaning: 'from the model' });
});

test('replaceUnedited keeps a field edited during the lookup', async () => {
  await queueCard('replaceUnedited');

  const card = await completeNextCard((transaction) =>
    updateCard(transaction, cardId, { meaning: 'edited' }),
  );

  expect(card).toMatchObject({ meaning: 'edited', nuance: result.nuance });
});

test('keepMeaning keeps the senses that the learner chose', async () => {
  await queueCard('keepMeaning');

  expect(await completeNextCard()).toMatchObject({ meaning: 'original', nuance: result.nuance });
});

test("the learner's sentence stays the first example", async () => {
  await queueCard('replaceUnedited', 'An ephemeral smile.');

  expect((await completeNextCard()).examples).toEqual([
    { src: 'An ephemeral smile.', tgt: '' },
    ...result.examples,
  ]);
});

test('a card deleted during the lookup stays deleted', async () => {
  await queueCard('replaceUnedited');

  expect(await completeNextCard((transaction) => deleteCards(transaction, [cardId]))).toBeNull();
});

test('a completion cancelled during the lookup changes nothing', async () => {
  await queueCard('replaceUnedited');

  expect(await completeNextCard((transaction) => cancelCompletions(transaction, wordbookId))).toMatchObject({
    meaning: 'original',
    nuance: '',
  });
});

test('a due card is completed before a new one', async () => {
  const dueCardId = await addTestCard(collection, {
    wordbookId,
    term: 'due',
    schedule: createReviewSchedule(createTestClock()),
  });
  await collection.write((transaction) => queueCardRefresh(transaction, [cardId, dueCardId]));

  expect(await collection.read((reader) => findNextCompletion(reader, true))).toMatchObject({
    cardId: dueCardId,
  });
});
