import { expect, test } from 'vitest';
import { getStreaks, sumAnswers } from './activity';

function createActivity(days: number[]) {
  return new Map(days.map((day) => [day, { answerCount: 2, correctCount: 1 }]));
}

test.each([
  ['includes today', [8, 9, 10], { currentDays: 3, longestDays: 3 }],
  ['survives while today has no answer yet', [8, 9], { currentDays: 2, longestDays: 2 }],
  ['ends after a missed day', [7, 8], { currentDays: 0, longestDays: 2 }],
  ['restarts after a missed day', [1, 2, 3, 10], { currentDays: 1, longestDays: 3 }],
  ['is zero without answers', [], { currentDays: 0, longestDays: 0 }],
])('the streak on day 10 %s', (_, days, expected) => {
  expect(getStreaks(createActivity(days), 10)).toEqual(expected);
});

test('sums the answers of a range of days, both ends included', () => {
  expect(sumAnswers(createActivity([3, 4, 10, 11]), 10, 7)).toEqual({ answerCount: 4, correctCount: 2 });
});
