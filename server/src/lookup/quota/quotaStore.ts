import { DAY_MS } from '@flashcard/core/schedule/studyDay';

export interface QuotaCounter {
  key: string;
  limit: number;
}

export interface QuotaStore {
  /** Atomically increments every counter, or none and returns false if one is at its limit. */
  consume(day: number, counters: QuotaCounter[]): Promise<boolean>;
  refund(day: number, counters: QuotaCounter[]): Promise<void>;
  deleteBefore(day: number): Promise<void>;
}

/** The UTC date as days since 1970-01-01. A client could reset its quota by changing a local zone. */
export function getQuotaDay(time: number): number {
  return Math.floor(time / DAY_MS);
}
