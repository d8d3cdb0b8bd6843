import { DAYS_PER_WEEK } from '@flashcard/core/collection/progress/periods';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';

/** The study days of the last `weekCount` calendar weeks, up to today. `firstWeekday` is 0 for Sunday. */
export function getCalendarDays(today: number, weekCount: number, firstWeekday: number): number[] {
  const daysSinceWeekStart =
    (new Date(today * DAY_MS).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDay = today - daysSinceWeekStart - (weekCount - 1) * DAYS_PER_WEEK;
  return Array.from({ length: today - firstDay + 1 }, (_, index) => firstDay + index);
}
