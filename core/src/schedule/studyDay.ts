export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const ROLLOVER_MS = 4 * HOUR_MS;

export interface TimeZone {
  /** Local time minus UTC at `time`. */
  getOffsetMs(time: number): number;
}

export interface Moment {
  time: number;
  zone: TimeZone;
}

export const systemTimeZone: TimeZone = {
  getOffsetMs: (time) => -new Date(time).getTimezoneOffset() * MINUTE_MS,
};

export function getSystemMoment(): Moment {
  return { time: Date.now(), zone: systemTimeZone };
}

/** The local date as days since 1970-01-01, for a day that starts at 04:00. */
export function getStudyDay({ time, zone }: Moment): number {
  return Math.floor((time + zone.getOffsetMs(time) - ROLLOVER_MS) / DAY_MS);
}

export function getToday(): number {
  return getStudyDay(getSystemMoment());
}

export function getStudyDayStart(day: number, zone: TimeZone): number {
  const localTime = day * DAY_MS + ROLLOVER_MS;
  // The second pass corrects an estimate that lies on the other side of an offset transition.
  const estimate = localTime - zone.getOffsetMs(localTime);
  return localTime - zone.getOffsetMs(estimate);
}
