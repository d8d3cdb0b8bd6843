import { expect, test } from 'vitest';
import { createTestClock, createTimeZone } from '../../../test/support/clock';
import { DAY_MS, getStudyDay, getStudyDayStart, HOUR_MS } from './studyDay';

const berlin = createTimeZone('Europe/Berlin');
const toDay = (isoDate) => Date.parse(isoDate) / DAY_MS;
const getDayHours = (day, zone) => (getStudyDayStart(day + 1, zone) - getStudyDayStart(day, zone)) / HOUR_MS;

test('the study day changes at 04:00 local time', () => {
  expect(getStudyDay(createTestClock('2026-07-02T03:59:59+02:00', berlin))).toBe(toDay('2026-07-01'));
  expect(getStudyDay(createTestClock('2026-07-02T04:00:00+02:00', berlin))).toBe(toDay('2026-07-02'));
});

test('2026-10-24 lasts 25 hours in Berlin', () => {
  expect(getDayHours(toDay('2026-10-24'), berlin)).toBe(25);
});

test('2026-03-28 lasts 23 hours in Berlin', () => {
  expect(getDayHours(toDay('2026-03-28'), berlin)).toBe(23);
});

// Helsinki changes its clocks at 04:00 itself, and Lord Howe Island by half an hour.
test.each([
  'Europe/Berlin',
  'Europe/Helsinki',
  'America/New_York',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Asia/Kathmandu',
])('every day of a year in %s starts at the first instant that belongs to it', (zoneName) => {
  const zone = createTimeZone(zoneName);
  for (let day = toDay('2026-01-01'); day < toDay('2027-01-01'); day++) {
    const time = getStudyDayStart(day, zone);
    expect([getStudyDay({ time: time - 1, zone }), getStudyDay({ time, zone })]).toEqual([day - 1, day]);
  }
});
