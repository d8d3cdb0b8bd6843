import { createEmptyCard, default_w, forgetting_curve, fsrs } from 'ts-fsrs';
import { expect, test } from 'vitest';
import { createTestClock, utcZone } from '../../../test/support/clock';
import { createReviewSchedule } from '../../../test/support/study';
import { AGAIN, EASY, GOOD, HARD, newSchedule } from '../model/schedule';
import {
  estimateMemoryState,
  getCurrentRecall,
  getDaysUntilRecall,
  getRecallProbability,
  replayHistory,
} from './memory';
import { DAY_MS } from './studyDay';

const moment = createTestClock();

test('replaying a history gives the states of the ts-fsrs scheduler', () => {
  const reviews = [
    [0, AGAIN],
    [0, GOOD],
    [1, HARD],
    [4, GOOD],
    [20, AGAIN],
    [20, GOOD],
    [23, EASY],
  ].map(([day, grade]) => ({ grade, reviewedAt: moment.time + day * DAY_MS }));
  let card = createEmptyCard(moment.time);
  const expected = reviews.map(({ grade, reviewedAt }) => {
    card = fsrs().next(card, reviewedAt, grade).card;
    return { stability: expect.closeTo(card.stability, 4), difficulty: expect.closeTo(card.difficulty, 4) };
  });
  expect(replayHistory(reviews, utcZone)).toEqual(expected);
});

test('a replay treats answers on either side of midnight as one study day', () => {
  const replayAt = (...times) =>
    replayHistory(
      times.map((time) => ({ grade: GOOD, reviewedAt: Date.parse(time) })),
      utcZone,
    );
  expect(replayAt('2026-03-02T23:00Z', '2026-03-03T03:00Z')).toEqual(
    replayAt('2026-03-02T10:00Z', '2026-03-02T10:10Z'),
  );
});

test('the forgetting curve is that of ts-fsrs', () => {
  expect(getRecallProbability(7, 30)).toBeCloseTo(forgetting_curve(default_w, 30, 7), 7);
});

test('getDaysUntilRecall inverts the forgetting curve', () => {
  expect(getDaysUntilRecall(7, getRecallProbability(7, 30))).toBeCloseTo(30);
});

test('a card is recalled with probability 0.9 one stability after its review', () => {
  expect(
    getCurrentRecall(createReviewSchedule(moment, { intervalDays: 10, stability: 10 }), moment),
  ).toBeCloseTo(0.9);
});

test('a new card is not recalled', () => {
  expect(getCurrentRecall(newSchedule, moment)).toBe(0);
});

test('a review dated in the future counts as just done', () => {
  expect(
    getCurrentRecall(createReviewSchedule(moment, { lastReviewedAt: moment.time + 30 * DAY_MS }), moment),
  ).toBe(1);
});

test('an estimated state takes stability from the interval and difficulty from the ease', () => {
  expect(estimateMemoryState({ intervalDays: 40, ease: 1.3 })).toEqual({ stability: 40, difficulty: 10 });
});
