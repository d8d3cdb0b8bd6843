import { MINUTE_MS, type Moment, type TimeZone } from '@flashcard/core/schedule/studyDay';
import { tzOffset } from '@date-fns/tz';

export function createTimeZone(ianaName: string): TimeZone {
  return { getOffsetMs: (time) => tzOffset(ianaName, new Date(time)) * MINUTE_MS };
}

export const utcZone: TimeZone = { getOffsetMs: () => 0 };

/** Tests move the clock by assigning to `time` or `zone`. */
export function createTestClock(isoTime = '2026-03-02T12:00:00Z', zone = utcZone): Moment {
  return { time: Date.parse(isoTime), zone };
}
