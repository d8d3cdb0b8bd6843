import { beforeEach, describe, expect, test } from 'vitest';
import { addTestWordbook } from '../../../../test/support/collection';
import {
  addScheduledCards,
  createNewSchedules,
  createReviewSchedule,
  finishQueue,
  gradeNextCard,
  openStudyFixture,
  readStudyState,
} from '../../../../test/support/study';
import { DAY_MS, getStudyDay } from '../../schedule/studyDay';
import { setCardsSuspended } from '../cards';
import { moveCards } from '../moveCards';
import { getHomeCounts, getTomorrowCounts } from '../study/dueCounts';
import { undoOperations } from '../undo';
import { getForecastInputs, removeExamPlan, setExamPlan } from './examPlan';

let clock, collection, wordbookId;

beforeEach(async () => {
  ({ clock, collection, wordbookId } = await openStudyFixture());
});

const addCards = (schedules) => addScheduledCards(collection, wordbookId, schedules);
const createReviews = (count, fields) =>
  Array.from({ length: count }, () => createReviewSchedule(clock, fields));
const readShare = async (id = wordbookId) => (await collection.read(getHomeCounts)).byWordbookId[id].due;
const clearPlanCache = () => collection.write((transaction) => transaction.query('DELETE FROM day_plans'));

/** By default, new cards are introduced over 10 days. */
function setPlan({ daysLeft = 15, ...choices } = {}) {
  const plan = {
    examDay: getStudyDay(clock) + daysLeft,
    minutesPerDay: 60,
    isExemptFromLimits: true,
    ...choices,
  };
  return collection.write((transaction) => setExamPlan(transaction, wordbookId, plan));
}

describe('with 300 new cards', () => {
  let cardIds;

  beforeEach(async () => {
    cardIds = await addCards(createNewSchedules(300));
    await setPlan();
    // Fills the cache, which every change below has to invalidate.
    await readShare();
  });

  test('an exempt plan exceeds the daily limit', async () => {
    expect((await readShare()).newCount).toBe(30);
  });

  test('a plan without consent stays within the daily limit', async () => {
    await setPlan({ isExemptFromLimits: false });
    expect((await readShare()).newCount).toBe(20);
  });

  test('an exempt plan leaves the daily limit to other wordbooks', async () => {
    const otherId = await addTestWordbook(collection, { name: 'HSK' });
    await addScheduledCards(collection, otherId, createNewSchedules(25));
    await finishQueue(collection, { session: { type: 'due', wordbookId } });
    expect((await readShare(otherId)).newCount).toBe(20);
  });

  test('missed days raise the pace', async () => {
    clock.time += 4 * DAY_MS;
    expect((await readShare()).newCount).toBe(50);
  });

  test('editing the plan does not restart its pacing', async () => {
    clock.time += 4 * DAY_MS;
    await setPlan({ daysLeft: 11, minutesPerDay: 90 });
    expect((await readShare()).newCount).toBe(50);
  });

  test('added cards raise the pace at once', async () => {
    await addCards(createNewSchedules(100));
    expect((await readShare()).newCount).toBe(40);
  });

  test('cards moved out lower the pace at once', async () => {
    const otherId = await addTestWordbook(collection, { name: 'HSK' });
    await collection.write((transaction) => moveCards(transaction, cardIds.slice(0, 100), otherId));
    expect((await readShare()).newCount).toBe(20);
  });

  test("tomorrow's counts are the share that tomorrow brings", async () => {
    await finishQueue(collection);
    const predicted = await collection.read((reader) => getTomorrowCounts(reader, wordbookId));
    await clearPlanCache();
    clock.time += DAY_MS;
    expect(await readShare()).toEqual(predicted);
  });

  test('the daily limit returns after the exam day', async () => {
    clock.time += 16 * DAY_MS;
    expect((await readShare()).newCount).toBe(20);
  });

  test('the daily limit returns when the plan is removed', async () => {
    await collection.write((transaction) => removeExamPlan(transaction, wordbookId));
    expect((await readShare()).newCount).toBe(20);
  });
});

describe('with more reviews than fit into 5 minutes', () => {
  beforeEach(async () => {
    await addCards(createReviews(150));
    await setPlan({ minutesPerDay: 5 });
  });

  test('the share is what fits at the default pace', async () => {
    expect(await finishQueue(collection)).toHaveLength(31);
  });

  test("quick answers enlarge the next day's share", async () => {
    await finishQueue(collection, { elapsedMs: 3000 });
    clock.time += DAY_MS;
    expect((await readShare()).reviewCount).toBeGreaterThan(60);
  });

  test('the most valuable card comes first although it is not due', async () => {
    const [fadingId] = await addCards(createReviews(1, { daysUntilDue: 2, stability: 3 }));
    expect((await readStudyState(collection)).showing.card.id).toBe(fadingId);
  });

  test('replanning in the middle of a day, as a second device does, gives the same queue', async () => {
    for (let count = 0; count < 10; count++) await gradeNextCard(collection);
    const cachedState = await readStudyState(collection);
    await clearPlanCache();
    expect(await readStudyState(collection)).toEqual(cachedState);
  });

  test('a card whose grade is undone after replanning is shown again', async () => {
    const { card, operations } = await gradeNextCard(collection);
    await clearPlanCache();
    await readShare();
    await collection.write((transaction) => undoOperations(transaction, operations));
    expect(await readStudyState(collection)).toMatchObject({
      showing: { card },
      remaining: { reviewCount: 31 },
    });
  });

  test('a suspended card is replaced', async () => {
    const { card } = (await readStudyState(collection)).showing;
    await collection.write((transaction) => setCardsSuspended(transaction, [card.id], true));
    const shownIds = (await finishQueue(collection)).map(({ id }) => id);
    expect(shownIds).toHaveLength(31);
    expect(shownIds).not.toContain(card.id);
  });
});

test.each([-1, 731])('an exam in %i days is refused', async (daysLeft) => {
  await expect(setPlan({ daysLeft })).rejects.toThrow(RangeError);
});

test('the forecast samples studied cards in proportion to their ease', async () => {
  await addCards([...createReviews(400), ...createReviews(200, { ease: 1.3 }), ...createNewSchedules(7)]);
  const inputs = await collection.read((reader) => getForecastInputs(reader, wordbookId));
  expect(inputs).toMatchObject({ newCardCount: 7, studiedCardCount: 600, studiedSample: { length: 60 } });
  expect(inputs.studiedSample.filter((card) => card.schedule.ease === 1.3)).toHaveLength(20);
});
