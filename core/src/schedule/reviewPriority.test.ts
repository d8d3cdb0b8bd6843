import { expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import { createReviewSchedule } from '../../../test/support/study';
import { rankReviewCards } from './reviewPriority';
import { getStudyDay } from './studyDay';

const moment = createTestClock();

function listRankedNames(fieldsByName) {
  const cards = Object.entries(fieldsByName).map(([name, fields]) => ({
    name,
    schedule: createReviewSchedule(moment, fields),
  }));
  return rankReviewCards(cards, getStudyDay(moment) + 7, { moment }).map(({ card }) => card.name);
}

test('a fading card that is not due ranks above a stable card that is', () => {
  expect(listRankedNames({ stable: { stability: 300 }, fading: { stability: 3, daysUntilDue: 2 } })).toEqual([
    'fading',
    'stable',
  ]);
});

test('a well-remembered card that is not due is left out', () => {
  expect(listRankedNames({ fresh: { stability: 30, daysUntilDue: 9 } })).toEqual([]);
});
