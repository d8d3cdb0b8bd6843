import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestClock, createTimeZone } from '../../../../test/support/clock';
import { addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import {
  addScheduledCards,
  createNewSchedules,
  createReviewSchedule,
  finishQueue,
  gradeNextCard,
  openStudyFixture,
} from '../../../../test/support/study';
import { AGAIN, newSchedule } from '../../model/schedule';
import { getStudyDay } from '../../schedule/studyDay';
import { deleteCards, setCardsSuspended } from '../cards';
import { moveCards } from '../moveCards';
import { setExamPlan } from '../plan/examPlan';
import { updateSettings } from '../settings';
import { getHomeCounts, getTomorrowCounts } from './dueCounts';

let clock, collection, wordbookId;

beforeEach(async () => {
  ({ clock, collection, wordbookId } = await openStudyFixture());
});

const addCards = (schedules) => addScheduledCards(collection, wordbookId, schedules);
const createReviews = (count, fields) =>
  Array.from({ length: count }, () => createReviewSchedule(clock, fields));
const setLimits = (limits) => collection.write((transaction) => updateSettings(transaction, limits));
const readDueCounts = async () => (await collection.read(getHomeCounts)).due;
const setClock = (isoTime, zoneName) =>
  Object.assign(clock, createTestClock(isoTime, createTimeZone(zoneName)));

test('a wordbook counts a suspended card but not as due', async () => {
  const [id] = await addCards([...createReviews(2), ...createReviews(1, { daysUntilDue: 1 })]);
  await collection.write((transaction) => setCardsSuspended(transaction, [id], true));
  expect((await collection.read(getHomeCounts)).byWordbookId[wordbookId]).toMatchObject({
    cardCount: 3,
    due: { totalCount: 1 },
  });
});

describe('cached card counts', () => {
  let cardIds;

  beforeEach(async () => {
    cardIds = await addCards(createNewSchedules(3));
    await readCardCounts();
  });

  async function readCardCounts() {
    const { byWordbookId } = await collection.read(getHomeCounts);
    return Object.fromEntries(Object.entries(byWordbookId).map(([id, { cardCount }]) => [id, cardCount]));
  }

  test('follow an added card', async () => {
    await addCards(createNewSchedules(1));
    expect(await readCardCounts()).toEqual({ [wordbookId]: 4 });
  });

  test('follow a deleted card', async () => {
    await collection.write((transaction) => deleteCards(transaction, [cardIds[0]]));
    expect(await readCardCounts()).toEqual({ [wordbookId]: 2 });
  });

  test('follow a moved card in both wordbooks', async () => {
    const otherId = await addTestWordbook(collection, { name: 'HSK' });
    await readCardCounts();
    await collection.write((transaction) => moveCards(transaction, [cardIds[0]], otherId));
    expect(await readCardCounts()).toEqual({ [wordbookId]: 2, [otherId]: 1 });
  });
});

test('the counts load when the caches cannot be written', async () => {
  await addCards(createNewSchedules(3));
  await collection.write((transaction) =>
    setExamPlan(transaction, wordbookId, {
      examDay: getStudyDay(clock) + 9,
      minutesPerDay: 5,
      isExemptFromLimits: false,
    }),
  );
  await collection.read((reader) => reader.query('PRAGMA query_only = 1'));
  expect((await collection.read(getHomeCounts)).byWordbookId[wordbookId]).toMatchObject({
    cardCount: 3,
    due: { newCount: 3 },
  });
});

test('the counts stay within the daily limits', async () => {
  await setLimits({ newPerDay: 2, reviewsPerDay: 3 });
  await addCards([...createNewSchedules(5), ...createReviews(5)]);
  expect(await readDueCounts()).toEqual({ newCount: 2, learningCount: 0, reviewCount: 3, totalCount: 5 });
});

test('studying one wordbook uses up the limits of another', async () => {
  await setLimits({ newPerDay: 3 });
  await addCards(createNewSchedules(2));
  await addScheduledCards(
    collection,
    await addTestWordbook(collection, { name: 'HSK' }),
    createNewSchedules(5),
  );
  await finishQueue(collection, { session: { type: 'due', wordbookId } });
  expect((await readDueCounts()).newCount).toBe(1);
});

test('relearning steps do not count toward the review limit', async () => {
  await setLimits({ reviewsPerDay: 2 });
  await addCards(createReviews(1));
  await gradeNextCard(collection, { grade: AGAIN });
  await finishQueue(collection);
  await addCards(createReviews(5));
  expect((await readDueCounts()).reviewCount).toBe(1);
});

test('imported reviews do not count toward the limits', async () => {
  await setLimits({ reviewsPerDay: 1 });
  await addCards(createReviews(2));
  await finishQueue(collection);
  await collection.write((transaction) => transaction.query('UPDATE review_logs SET imported = 1'));
  expect((await readDueCounts()).reviewCount).toBe(1);
});

test('a limit lowered below what was studied leaves nothing due', async () => {
  await addCards(createReviews(5));
  await gradeNextCard(collection);
  await setLimits({ reviewsPerDay: 0 });
  expect((await readDueCounts()).totalCount).toBe(0);
});

test("tomorrow's counts have today's graduates and a fresh allowance", async () => {
  await setLimits({ newPerDay: 3 });
  await addCards(createNewSchedules(5));
  await finishQueue(collection);
  expect(await collection.read((reader) => getTomorrowCounts(reader, null))).toMatchObject({
    newCount: 2,
    reviewCount: 3,
  });
});

test('the 25-hour day in Berlin keeps its limits and due cards until 04:00', async () => {
  setClock('2026-10-24T04:00:00+02:00', 'Europe/Berlin');
  await setLimits({ newPerDay: 1 });
  await addCards(createNewSchedules(2));
  await finishQueue(collection);

  setClock('2026-10-25T03:59:00+01:00', 'Europe/Berlin');
  expect((await readDueCounts()).totalCount).toBe(0);
  setClock('2026-10-25T04:00:00+01:00', 'Europe/Berlin');
  expect(await readDueCounts()).toMatchObject({ newCount: 1, reviewCount: 1 });
});

test('after a move from New York to Tokyo the day starts at 04:00 in Tokyo', async () => {
  setClock('2026-06-01T08:00:00-04:00', 'America/New_York');
  await setLimits({ newPerDay: 1 });
  await addCards(createNewSchedules(2));
  await finishQueue(collection);

  setClock('2026-06-02T03:59:00+09:00', 'Asia/Tokyo');
  expect((await readDueCounts()).totalCount).toBe(0);
  setClock('2026-06-02T04:00:00+09:00', 'Asia/Tokyo');
  expect(await readDueCounts()).toMatchObject({ newCount: 1, reviewCount: 1 });
});

test('Study shows exactly the cards that Home counts, for any wordbooks, plans and limits', async () => {
  const schedule = fc.oneof(
    fc.constant(newSchedule),
    fc
      .record({ daysUntilDue: fc.integer({ min: -3, max: 3 }), ease: fc.constantFrom(1.3, 2.5, 3) })
      .map((fields) => createReviewSchedule(clock, fields)),
  );
  const plan = fc.record({
    examDay: fc.integer({ min: 0, max: 9 }).map((days) => getStudyDay(clock) + days),
    minutesPerDay: fc.constant(5),
    isExemptFromLimits: fc.boolean(),
  });
  const wordbook = fc.record({ schedules: fc.array(schedule), plan: fc.option(plan, { freq: 2 }) });
  const limits = fc.record({ newPerDay: fc.nat(6), reviewsPerDay: fc.nat(6) });

  const property = fc.asyncProperty(
    fc.array(wordbook, { minLength: 1, maxLength: 3 }),
    limits,
    async (wordbooks, dailyLimits) => {
      collection = await openTestCollection({ clock });
      await setLimits(dailyLimits);
      for (const [index, { schedules, plan }] of wordbooks.entries()) {
        wordbookId = await addTestWordbook(collection, { name: `Wordbook ${index}` });
        await addCards(schedules);
        if (plan) await collection.write((transaction) => setExamPlan(transaction, wordbookId, plan));
      }
      const { totalCount } = await readDueCounts();
      const shownIds = new Set((await finishQueue(collection)).map((card) => card.id));
      expect(shownIds.size).toBe(totalCount);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 80 });
});
