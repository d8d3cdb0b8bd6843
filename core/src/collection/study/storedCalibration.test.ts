import { expect, test } from 'vitest';
import {
  addScheduledCards,
  createNewSchedules,
  finishQueue,
  gradeNextCard,
  openStudyFixture,
  readSchedule,
  readStudyState,
} from '../../../../test/support/study';
import { AGAIN, GOOD } from '../../model/schedule';
import { getNextMemoryState } from '../../schedule/memory';
import { DAY_MS } from '../../schedule/studyDay';
import { updateSettings } from '../settings';
import { refreshCalibration } from './storedCalibration';

const DEFAULT_STABILITY = getNextMemoryState(null, 0, GOOD).stability;

/** Learns `cardCount` cards, fails them all the next day and refits. Leaves one new card in the queue. */
async function refitAfterForgetting(cardCount) {
  const { clock, collection, wordbookId } = await openStudyFixture();
  await collection.write((transaction) => updateSettings(transaction, { newPerDay: cardCount }));
  await addScheduledCards(collection, wordbookId, createNewSchedules(cardCount));
  await finishQueue(collection);
  clock.time += DAY_MS;
  for (let count = 0; count < cardCount; count++) await gradeNextCard(collection, { grade: AGAIN });
  await finishQueue(collection);
  await refreshCalibration(collection);
  await addScheduledCards(collection, wordbookId, createNewSchedules(1));
  return collection;
}

test('a learner who forgets quickly gets a lower stability for later cards', async () => {
  const collection = await refitAfterForgetting(75);
  const { card } = await gradeNextCard(collection);
  expect((await readSchedule(collection, card.id)).stability).toBeLessThan(DEFAULT_STABILITY / 5);
});

test('a short review log leaves the default model', async () => {
  const { showing } = await readStudyState(await refitAfterForgetting(5));
  expect(showing.outcomes[GOOD].schedule.stability).toBe(DEFAULT_STABILITY);
});
