import { expect, test } from 'vitest';
import { getDailyShare } from './dailyShare';

const pace = { msPerNewCard: 20_000, msPerReview: 10_000, firstFailureRate: 0.25 };
const limits = { newPerDay: 20, reviewsPerDay: 100 };

function getShare({ day = 0, newCount = 3000, reviewCount = 1000, ...planFields } = {}) {
  const plan = { startDay: 0, examDay: 90, minutesPerDay: 60, isExemptFromLimits: true, ...planFields };
  return getDailyShare({ plan, day, available: { newCount, reviewCount }, pace, limits });
}

test('new cards are paced to finish two thirds of the way to the exam', () => {
  expect(getShare().newCount).toBe(50);
});

test('reviews take the time that new cards leave', () => {
  expect(getShare().reviewCount).toBe(260);
});

test('the new cards of missed days are spread over the remaining days', () => {
  expect(getShare({ day: 10 }).newCount).toBe(60);
});

test('new cards that are left late are introduced at once', () => {
  expect(getShare({ day: 80, newCount: 40 }).newCount).toBe(40);
});

test('a quarter of a short day is kept for reviews', () => {
  expect(getShare({ minutesPerDay: 20 })).toEqual({ newCount: 45, reviewCount: 30 });
});

test('new cards take the whole of a short day while no review waits', () => {
  expect(getShare({ minutesPerDay: 10, reviewCount: 0 })).toEqual({ newCount: 30, reviewCount: 0 });
});

test('a short list still gets five new cards a day', () => {
  expect(getShare({ newCount: 30 }).newCount).toBe(5);
});

test('the daily limits cap a plan that is not exempt', () => {
  expect(getShare({ isExemptFromLimits: false })).toEqual({ newCount: 20, reviewCount: 100 });
});
