import { beforeEach, describe, expect, test } from 'vitest';
import { addTestWordbook } from '../../../../test/support/collection';
import {
  addScheduledCards,
  createNewSchedules,
  createReviewSchedule,
  finishQueue,
  gradeNextCard,
  openStudyFixture,
  readSchedule,
  readStudyState,
} from '../../../../test/support/study';
import { AGAIN } from '../../model/schedule';
import { getStudyDay, MINUTE_MS } from '../../schedule/studyDay';
import { deleteCards, setCardsSuspended } from '../cards';
import { updateSettings } from '../settings';
import { undoOperations } from '../undo';
import { startStudySession } from './studySession';

let clock, collection, wordbookId;

beforeEach(async () => {
  ({ clock, collection, wordbookId } = await openStudyFixture());
});

const addCards = (schedules) => addScheduledCards(collection, wordbookId, schedules);
const createReview = (fields) => createReviewSchedule(clock, fields);
const createRelearning = (minutesUntilDue) =>
  createReview({ state: 'relearning', dueDay: null, dueAt: clock.time + minutesUntilDue * MINUTE_MS });
const startSession = (request) => collection.read((reader) => startStudySession(reader, request));
const listShownIds = async (session) => (await finishQueue(collection, { session })).map((card) => card.id);

describe.each(['sm2', 'fsrs'])('under the %s scheduler', (scheduler) => {
  beforeEach(() => collection.write((transaction) => updateSettings(transaction, { scheduler })));

  test('three new cards graded Good twice graduate and are due tomorrow', async () => {
    const ids = await addCards(createNewSchedules(3));
    expect(await finishQueue(collection)).toHaveLength(6);
    for (const id of ids) {
      expect(await readSchedule(collection, id)).toMatchObject({
        state: 'review',
        intervalDays: 1,
        dueDay: getStudyDay(clock) + 1,
      });
    }
  });

  test('Again on a review card saves a lapse', async () => {
    const [id] = await addCards([createReview({ intervalDays: 10, ease: 2.5 })]);
    await gradeNextCard(collection, { grade: AGAIN });
    expect(await readSchedule(collection, id)).toMatchObject({ state: 'relearning', ease: 2.3, lapses: 1 });
  });

  test('a limit of 5 shows the first 5 of 20 new cards', async () => {
    await collection.write((transaction) => updateSettings(transaction, { newPerDay: 5 }));
    const ids = await addCards(createNewSchedules(20));
    expect([...new Set(await listShownIds())]).toEqual(ids.slice(0, 5));
  });
});

describe('the due queue', () => {
  test('orders relearning cards, then by lowest ease, then by oldest due, then new cards', async () => {
    const ids = await addCards([
      ...createNewSchedules(1),
      createReview({ ease: 2.5, daysUntilDue: -9 }),
      createReview({ ease: 1.853, daysUntilDue: 0 }),
      createReview({ ease: 1.853, daysUntilDue: -2 }),
      createRelearning(-1),
    ]);
    expect([...new Set(await listShownIds())]).toEqual(ids.reverse());
  });

  test('orders reviews across wordbooks', async () => {
    const otherId = await addTestWordbook(collection, { name: 'HSK' });
    const [first, third] = await addCards([createReview({ ease: 1.5 }), createReview({ ease: 2.5 })]);
    const [second] = await addScheduledCards(collection, otherId, [createReview({ ease: 2 })]);
    expect(await listShownIds()).toEqual([first, second, third]);
  });

  test('skips a card of lower ease that is not due', async () => {
    const [, dueId] = await addCards([createReview({ ease: 1.3, daysUntilDue: 1 }), createReview()]);
    expect(await listShownIds()).toEqual([dueId]);
  });

  test('for one wordbook excludes the cards of another', async () => {
    const otherId = await addTestWordbook(collection, { name: 'HSK' });
    await addScheduledCards(collection, otherId, [
      createReview(),
      createRelearning(0),
      ...createNewSchedules(1),
    ]);
    const ids = await addCards([createReview()]);
    expect(await listShownIds({ type: 'due', wordbookId })).toEqual(ids);
  });

  test('excludes suspended and deleted cards', async () => {
    const schedules = [createReview(), createRelearning(0), ...createNewSchedules(1)];
    const [suspendedIds, deletedIds] = [await addCards(schedules), await addCards(schedules)];
    await collection.write((transaction) => setCardsSuspended(transaction, suspendedIds, true));
    await collection.write((transaction) => deleteCards(transaction, deletedIds));
    expect(await readStudyState(collection)).toMatchObject({ showing: null, remaining: { totalCount: 0 } });
  });

  test('shows a learning card up to 20 minutes early, after everything else', async () => {
    const [soonId, , reviewId] = await addCards([createRelearning(20), createRelearning(21), createReview()]);
    expect(await listShownIds()).toEqual([reviewId, soonId]);
  });

  test('does not repeat a failed card at once while another learning card waits', async () => {
    const [firstId] = await addCards(createNewSchedules(2));
    await gradeNextCard(collection);
    clock.time += 5000;
    await gradeNextCard(collection, { grade: AGAIN });
    expect((await readStudyState(collection)).showing.card.id).toBe(firstId);
  });
});

describe('hard cards early', () => {
  test('shows the 20 studied cards of lowest ease once each', async () => {
    const schedules = Array.from({ length: 25 }, (_, index) =>
      createReview({ ease: 3 - index * 0.01, daysUntilDue: 5 }),
    );
    const ids = await addCards([...schedules, ...createNewSchedules(3)]);
    const session = await startSession({ type: 'hard', wordbookId: null });
    expect(await listShownIds(session)).toEqual(ids.slice(5, 25).reverse());
  });

  test('repeats a failed card until it passes', async () => {
    const [failedId, otherId] = await addCards([
      createReview({ ease: 1.5, daysUntilDue: 5 }),
      createReview({ daysUntilDue: 5 }),
    ]);
    const session = await startSession({ type: 'hard', wordbookId });
    await gradeNextCard(collection, { session, grade: AGAIN });
    expect(await listShownIds(session)).toEqual([otherId, failedId]);
  });
});

describe('a list of cards', () => {
  test('is shown in the given order regardless of the daily limits', async () => {
    await collection.write((transaction) => updateSettings(transaction, { reviewsPerDay: 0 }));
    const cardIds = (await addCards([createReview(), createReview({ daysUntilDue: 3 })])).reverse();
    expect(await listShownIds(await startSession({ type: 'cards', cardIds }))).toEqual(cardIds);
  });

  test('shows a card again after its grade is undone', async () => {
    const cardIds = await addCards([createReview(), createReview()]);
    const session = await startSession({ type: 'cards', cardIds });
    const { operations } = await gradeNextCard(collection, { session });
    await collection.write((transaction) => undoOperations(transaction, operations));
    expect(await listShownIds(session)).toEqual(cardIds);
  });
});
