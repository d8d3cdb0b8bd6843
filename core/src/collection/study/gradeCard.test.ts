import { beforeEach, expect, test } from 'vitest';
import { createTestClock } from '../../../../test/support/clock';
import { addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import {
  addScheduledCards,
  createReviewSchedule,
  gradeNextCard,
  readSchedule,
  readStudyState,
} from '../../../../test/support/study';
import { AGAIN, GOOD, grades } from '../../model/schedule';
import { getStudyDay, HOUR_MS, MINUTE_MS } from '../../schedule/studyDay';
import { deleteCards, updateCard } from '../cards';
import { updateSettings } from '../settings';
import { selectEntities } from '../storage/rowStore';
import { undoOperations } from '../undo';
import { gradeCard } from './gradeCard';

let clock, collection, cardId, showing;

beforeEach(async () => {
  clock = createTestClock();
  collection = await openTestCollection({ clock });
  const schedules = [createReviewSchedule(clock, { intervalDays: 100 })];
  [cardId] = await addScheduledCards(collection, await addTestWordbook(collection), schedules);
  ({ showing } = await readStudyState(collection));
});

const gradeShowing = (answer) =>
  collection.write((transaction) =>
    gradeCard(transaction, showing, { grade: GOOD, mode: 'flashcard', elapsedMs: 3000, ...answer }),
  );
const listReviews = async () =>
  (await collection.read((reader) => selectEntities(reader, 'reviewLog', ''))).map((log) => log.review);
const changeSettings = (changes) => collection.write((transaction) => updateSettings(transaction, changes));

test.each(['sm2', 'fsrs'])('under %s the interval on the button is the interval saved', async (scheduler) => {
  await changeSettings({ scheduler });
  ({ showing } = await readStudyState(collection));
  clock.time += MINUTE_MS;
  await gradeShowing();
  expect((await readSchedule(collection, cardId)).dueDay).toBe(
    getStudyDay(clock) + showing.outcomes[GOOD].delay.count,
  );
});

test('switching the scheduler changes the next intervals but no stored schedule', async () => {
  await changeSettings({ scheduler: 'fsrs' });
  const switched = (await readStudyState(collection)).showing;
  expect(switched.card).toEqual(showing.card);
  expect(switched.outcomes[GOOD].delay).not.toEqual(showing.outcomes[GOOD].delay);
});

test('the review log records how the card was asked and for how long', async () => {
  await gradeShowing({ grade: AGAIN, mode: 'typing', elapsedMs: 4200.6 });
  expect(await listReviews()).toMatchObject([
    {
      cardId,
      grade: AGAIN,
      mode: 'typing',
      elapsedMs: 4201,
      reviewedAt: clock.time,
      prevState: 'review',
      prevInterval: 100,
      newInterval: 50,
    },
  ]);
});

test('the logged answer time is capped at a minute', async () => {
  await gradeShowing({ elapsedMs: HOUR_MS });
  expect(await listReviews()).toMatchObject([{ elapsedMs: MINUTE_MS }]);
});

test('a second grade of the same showing is refused', async () => {
  expect(await Promise.all([gradeShowing(), gradeShowing()])).toEqual([true, false]);
  expect(await listReviews()).toHaveLength(1);
});

test('a card deleted after it was shown is not graded', async () => {
  await collection.write((transaction) => deleteCards(transaction, [cardId]));
  expect(await gradeShowing()).toBe(false);
});

test('a card edited after it was shown is graded', async () => {
  await collection.write((transaction) => updateCard(transaction, cardId, { meaning: 'edited' }));
  expect(await gradeShowing()).toBe(true);
});

test.each(grades)('undoing grade %i restores the card and the daily allowance', async (grade) => {
  await changeSettings({ reviewsPerDay: 1 });
  const initialState = await readStudyState(collection);
  const { operations } = await gradeNextCard(collection, { grade });
  await collection.write((transaction) => undoOperations(transaction, operations));
  expect(await readStudyState(collection)).toEqual(initialState);
});
