import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { expect, test } from 'vitest';
import { getCalendarDays } from './calendarDays';

const toDay = (isoDate: string) => Date.parse(isoDate) / DAY_MS;

test.each([
  ['Sunday', 0, '2026-02-22'],
  ['Monday', 1, '2026-02-16'],
  ['Saturday', 6, '2026-02-21'],
])('two weeks that start on %s run up to today', (_, firstWeekday, expectedStart) => {
  const sunday = toDay('2026-03-01');
  const days = getCalendarDays(sunday, 2, firstWeekday);
  expect([days[0], days.at(-1)]).toEqual([toDay(expectedStart), sunday]);
});
