import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import {
  addScheduledCards,
  createNewSchedules,
  readSchedule,
  readStudyState,
} from '../../../../test/support/study';
import { newSchedule } from '../../model/schedule';
import { getStudyDay } from '../../schedule/studyDay';
import { getCards } from '../cards';
import { updateSettings } from '../settings';
import { setExamPlan } from './examPlan';
import { getQuickSortState, restartQuickSort, sortCard, undoSortDecision } from './quickSort';

let collection, wordbookId, cardIds;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
  cardIds = await addScheduledCards(collection, wordbookId, createNewSchedules(30));
});

const readSortState = () => collection.read((reader) => getQuickSortState(reader, wordbookId));
const undoDecision = (decision) => collection.write((transaction) => undoSortDecision(transaction, decision));

async function sortNextCard(isKnown) {
  const { card } = await readSortState();
  return collection.write((transaction) => sortCard(transaction, card, isKnown));
}

test('known cards return spread over one to three months', async () => {
  while ((await readSortState()).card) await sortNextCard(true);
  const cards = await collection.read((reader) => getCards(reader, cardIds));
  const intervals = new Set(cards.map((card) => card.schedule.intervalDays));
  expect(Math.min(...intervals)).toBeGreaterThanOrEqual(30);
  expect(Math.max(...intervals)).toBeLessThanOrEqual(90);
  expect(intervals.size).toBeGreaterThan(15);
});

test('a known card uses up no daily limit', async () => {
  await collection.write((transaction) => updateSettings(transaction, { newPerDay: 1 }));
  await sortNextCard(true);
  expect((await readStudyState(collection)).showing.card.id).toBe(cardIds[1]);
});

test('a card to learn stays new and the sort moves on', async () => {
  await sortNextCard(false);
  expect(await readSchedule(collection, cardIds[0])).toEqual(newSchedule);
  expect(await readSortState()).toMatchObject({ card: { id: cardIds[1] }, remainingCount: 29 });
});

test.each([true, false])('undo offers the card again as new when isKnown was %s', async (isKnown) => {
  const initialState = await readSortState();
  await undoDecision(await sortNextCard(isKnown));
  expect(await readSortState()).toEqual(initialState);
});

test('a second decision on the same card is refused', async () => {
  const { card } = await readSortState();
  await sortNextCard(false);
  expect(await collection.write((transaction) => sortCard(transaction, card, true))).toBeNull();
});

test('a restart offers only the cards that are still new', async () => {
  await sortNextCard(true);
  await sortNextCard(false);
  await collection.write((transaction) => restartQuickSort(transaction, wordbookId));
  expect(await readSortState()).toMatchObject({ card: { id: cardIds[1] }, remainingCount: 29 });
});

test('cards with the same creation time and position are each offered', async () => {
  wordbookId = await addTestWordbook(collection, { name: 'HSK' });
  await addTestCard(collection, { wordbookId, term: 'first' });
  await addTestCard(collection, { wordbookId, term: 'second' });
  await sortNextCard(false);
  expect((await readSortState()).card.term).toBe('second');
});

test("an exam plan's share follows a decision and its undo", async () => {
  await collection.write((transaction) =>
    setExamPlan(transaction, wordbookId, {
      examDay: getStudyDay(transaction.moment) + 1,
      minutesPerDay: 60,
      isExemptFromLimits: true,
    }),
  );
  const decision = await sortNextCard(true);
  expect((await readStudyState(collection)).remaining.totalCount).toBe(29);
  await undoDecision(decision);
  expect((await readStudyState(collection)).remaining.totalCount).toBe(30);
});
