import { beforeEach, describe, expect, test } from 'vitest';
import { createTestClock, createTimeZone } from '../../../../test/support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { gradeCardById } from '../../../../test/support/progress';
import { addScheduledCards, createReviewSchedule } from '../../../../test/support/study';
import type { Review } from '../../model/review';
import { AGAIN, EASY, GOOD, HARD } from '../../model/schedule';
import { DAY_MS, getStudyDay, type Moment } from '../../schedule/studyDay';
import { deleteCards, setCardsSuspended } from '../cards';
import type { Collection } from '../collection';
import { purgeTrash } from '../trash';
import { undoOperations } from '../undo';
import { getProgress } from './getProgress';

let clock: Moment;
let collection: Collection;
let wordbookId: string;
let cardId: string;
let today: number;

beforeEach(async () => {
  clock = createTestClock('2026-03-02T12:00:00+09:00', createTimeZone('Asia/Tokyo'));
  collection = await openTestCollection({ clock });
  wordbookId = await addTestWordbook(collection);
  cardId = await addTestCard(collection, { wordbookId, term: 'ephemeral' });
  today = getStudyDay(clock);
});

function insertReviews(reviews: Partial<Review>[]) {
  const defaults: Review = {
    cardId,
    grade: GOOD,
    reviewedAt: clock.time,
    prevState: 'review',
    prevInterval: 1,
    newInterval: 2,
    elapsedMs: 5000,
    mode: 'flashcard',
    imported: false,
    stability: 2,
  };
  return collection.write((transaction) =>
    transaction.insert(
      'reviewLog',
      reviews.map((review) => ({
        id: transaction.createId(),
        fields: { review: { ...defaults, ...review }, undone: false },
      })),
    ),
  );
}

function addReviewCards(daysUntilDueByCard: number[]) {
  const schedules = daysUntilDueByCard.map((daysUntilDue) =>
    createReviewSchedule(clock, { daysUntilDue, intervalDays: Math.max(10, daysUntilDue) }),
  );
  return addScheduledCards(collection, wordbookId, schedules);
}

async function getRememberedCount(daysAgo: number) {
  const { remembered } = await getProgress(collection, null);
  return remembered.find(({ day }) => day === today - daysAgo)?.wordCount;
}

describe('words remembered', () => {
  test('follows the forgetting curve of a card that has a schedule but no history', async () => {
    await addReviewCards([0]);
    expect(await getRememberedCount(11)).toBe(0);
    expect(await getRememberedCount(10)).toBe(1);
    expect(await getRememberedCount(0)).toBeCloseTo(0.9);
  });

  test('uses the stability that a card had on each past day', async () => {
    const [id] = await addReviewCards([0]);
    await insertReviews([{ cardId: id, reviewedAt: clock.time - 20 * DAY_MS, stability: 3 }]);
    expect(await getRememberedCount(17)).toBeCloseTo(0.9);
  });

  test('excludes deleted cards', async () => {
    await gradeCardById(collection, cardId, EASY);
    await collection.write((transaction) => deleteCards(transaction, [cardId]));
    expect(await getRememberedCount(0)).toBe(0);
  });
});

describe('activity', () => {
  test('counts every grade but Again as correct', async () => {
    await insertReviews([{ grade: AGAIN }, { grade: HARD }, { grade: GOOD }, { grade: EASY }]);
    const { activity } = await getProgress(collection, null);
    expect([...activity]).toEqual([[today, { answerCount: 4, correctCount: 3 }]]);
  });

  test('starts a day at 04:00 local time', async () => {
    const rollover = Date.parse('2026-03-02T04:00:00+09:00');
    await insertReviews([{ reviewedAt: rollover - 1 }, { reviewedAt: rollover }]);
    expect([...(await getProgress(collection, null)).activity.keys()]).toEqual([today - 1, today]);
  });

  test('does not count "I know this" as an answer', async () => {
    await insertReviews([{ mode: 'triage' }]);
    expect((await getProgress(collection, null)).activity.size).toBe(0);
  });

  test('counts imported reviews only while their card exists', async () => {
    await insertReviews([{ imported: true }]);
    expect((await getProgress(collection, null)).activity.size).toBe(1);
    await collection.write((transaction) => deleteCards(transaction, [cardId]));
    expect((await getProgress(collection, null)).activity.size).toBe(0);
  });

  test('keeps the answers given in the app after their card is purged', async () => {
    await gradeCardById(collection, cardId, GOOD);
    await collection.write((transaction) => deleteCards(transaction, [cardId]));
    clock.time += 31 * DAY_MS;
    await collection.write(purgeTrash);
    expect((await getProgress(collection, null)).activity.get(today)?.answerCount).toBe(1);
  });
});

describe('due forecast', () => {
  test('counts overdue and learning cards as due today', async () => {
    await addReviewCards([-3, 0]);
    await gradeCardById(collection, cardId, AGAIN);
    expect((await getProgress(collection, null)).dueForecast[0]).toBe(3);
  });

  test('covers 30 days', async () => {
    await addReviewCards([1, 1, 29, 30]);
    expect((await getProgress(collection, null)).dueForecast).toEqual([0, 2, ...Array(27).fill(0), 1]);
  });
});

describe('hardest words', () => {
  test('ranks the missed words by their number of misses', async () => {
    const harderId = await addTestCard(collection, { wordbookId, term: 'obdurate' });
    const easyId = await addTestCard(collection, { wordbookId, term: 'cat' });
    for (const id of [cardId, harderId, harderId]) await gradeCardById(collection, id, AGAIN);
    await gradeCardById(collection, easyId, GOOD);
    expect((await getProgress(collection, null)).hardestWords).toMatchObject([
      { term: 'obdurate', missCount: 2 },
      { term: 'ephemeral', missCount: 1 },
    ]);
  });

  test('excludes suspended cards', async () => {
    await gradeCardById(collection, cardId, AGAIN);
    await collection.write((transaction) => setCardsSuspended(transaction, [cardId], true));
    expect((await getProgress(collection, null)).hardestWords).toEqual([]);
  });
});

test('an undone review changes no figure', async () => {
  const before = await getProgress(collection, null);
  const operations = await gradeCardById(collection, cardId, AGAIN);
  await collection.write((transaction) => undoOperations(transaction, operations));
  expect(await getProgress(collection, null)).toEqual(before);
});

test('the figures of one wordbook ignore the others', async () => {
  await gradeCardById(collection, cardId, AGAIN);
  const before = await getProgress(collection, null);
  const otherId = await addTestWordbook(collection, { name: 'Other' });
  await gradeCardById(collection, await addTestCard(collection, { wordbookId: otherId, term: 'cat' }), AGAIN);
  expect(await getProgress(collection, wordbookId)).toEqual(before);
});

test('counts each card and review once across pages', async () => {
  const ids = await addReviewCards(Array(2500).fill(0));
  await insertReviews(ids.slice(0, 900).flatMap((id) => Array(5).fill({ cardId: id })));
  const { activity, remembered } = await getProgress(collection, null);
  expect(activity.get(today)?.answerCount).toBe(4500);
  expect(remembered.at(-1)?.wordCount).toBeCloseTo(2500 * 0.9);
});

test('rejects once its signal is aborted', async () => {
  await expect(getProgress(collection, null, AbortSignal.abort())).rejects.toMatchObject({
    name: 'AbortError',
  });
});
