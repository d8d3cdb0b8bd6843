import { defaultSettings, type Settings } from '../../model/settings';
import { defaultCalibration, type Calibration } from '../../schedule/calibration';
import type { DailyLimits, DailyShare } from '../../schedule/dailyShare';
import { getStudyDay, getStudyDayStart, type Moment } from '../../schedule/studyDay';
import type { Reader } from '../storage/database';
import { IS_ANSWER } from './conditions';
import { queryRow } from './queries';
import { CALIBRATION_KEY } from './storedCalibration';

/** The counts are what is left of today's limits, across all wordbooks and devices. */
export interface DailyAllowance extends DailyShare {
  limits: DailyLimits;
  scheduler: Settings['scheduler'];
  calibration: Calibration;
}

/** Takes the two parameters that `getDayBounds` returns. */
export const IS_ANSWERED_TODAY = `reviewed_at >= ? AND reviewed_at < ? AND ${IS_ANSWER}`;
/** Distinct, because two offline devices can introduce the same card. */
export const NEW_ANSWER_COUNT = "count(DISTINCT card_id) FILTER (WHERE prev_state = 'new')";
export const REVIEW_ANSWER_COUNT = "count(*) FILTER (WHERE prev_state = 'review')";

export function getDayBounds(moment: Moment): [start: number, end: number] {
  const today = getStudyDay(moment);
  return [getStudyDayStart(today, moment.zone), getStudyDayStart(today + 1, moment.zone)];
}

/** Reads the settings and the calibration in the same statement, because this runs after every grade. */
export async function getDailyAllowance(reader: Reader): Promise<DailyAllowance> {
  const { scheduler, calibrationJson, newPerDay, reviewsPerDay, newCount, reviewCount } = await queryRow<
    DailyShare & DailyLimits & Pick<Settings, 'scheduler'> & { calibrationJson: string | null }
  >(
    reader,
    `WITH exempt_wordbooks AS (
       SELECT id FROM wordbooks WHERE exam_plan ->> 'isExemptFromLimits' AND exam_plan ->> 'examDay' >= ?
     )
     SELECT coalesce((SELECT scheduler FROM settings), ?) AS scheduler,
       coalesce((SELECT new_per_day FROM settings), ?) AS newPerDay,
       coalesce((SELECT reviews_per_day FROM settings), ?) AS reviewsPerDay,
       (SELECT value FROM local_state WHERE key = '${CALIBRATION_KEY}') AS calibrationJson,
       ${NEW_ANSWER_COUNT} AS newCount, ${REVIEW_ANSWER_COUNT} AS reviewCount
     FROM review_logs WHERE ${IS_ANSWERED_TODAY} AND undone = 0
       AND (NOT EXISTS (SELECT 1 FROM exempt_wordbooks)
            OR NOT EXISTS (SELECT 1 FROM cards WHERE id = card_id AND wordbook_id IN exempt_wordbooks))`,
    [
      getStudyDay(reader.moment),
      defaultSettings.scheduler,
      defaultSettings.newPerDay,
      defaultSettings.reviewsPerDay,
      ...getDayBounds(reader.moment),
    ],
  );
  return {
    scheduler,
    calibration: calibrationJson === null ? defaultCalibration : (JSON.parse(calibrationJson) as Calibration),
    limits: { newPerDay, reviewsPerDay },
    newCount: Math.max(0, newPerDay - newCount),
    reviewCount: Math.max(0, reviewsPerDay - reviewCount),
  };
}
