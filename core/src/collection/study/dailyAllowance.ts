import { defaultSettings, type Settings } from '../../model/settings';
import { getStudyDay, getStudyDayStart, type Moment } from '../../schedule/studyDay';
import type { Reader } from '../storage/database';
import { IS_ANSWER } from './conditions';

/** What is left of today's limits, across all wordbooks and devices. */
export interface DailyAllowance {
  scheduler: Settings['scheduler'];
  newCount: number;
  reviewCount: number;
}

/** Takes the two parameters that `getDayBounds` returns. */
export const IS_ANSWERED_TODAY = `reviewed_at >= ? AND reviewed_at < ? AND ${IS_ANSWER}`;

export function getDayBounds(moment: Moment): [start: number, end: number] {
  const today = getStudyDay(moment);
  return [getStudyDayStart(today, moment.zone), getStudyDayStart(today + 1, moment.zone)];
}

/** Reads the settings in the same statement, because this runs after every grade. */
export async function getDailyAllowance(reader: Reader): Promise<DailyAllowance> {
  const { scheduler, newPerDay, reviewsPerDay } = defaultSettings;
  const [allowance] = await reader.query<DailyAllowance>(
    `SELECT coalesce((SELECT scheduler FROM settings), ?) AS scheduler,
       max(0, coalesce((SELECT new_per_day FROM settings), ?)
         - count(DISTINCT card_id) FILTER (WHERE prev_state = 'new')) AS newCount,
       max(0, coalesce((SELECT reviews_per_day FROM settings), ?)
         - count(*) FILTER (WHERE prev_state = 'review')) AS reviewCount
     FROM review_logs WHERE ${IS_ANSWERED_TODAY} AND undone = 0`,
    [scheduler, newPerDay, reviewsPerDay, ...getDayBounds(reader.moment)],
  );
  if (!allowance) throw new Error('The aggregate query returned no row');
  return allowance;
}
