import { limits } from '@flashcard/core/model/limits';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { isContentField, isDeleted } from '@flashcard/core/sync/merge';
import type { Row } from '@flashcard/core/sync/row';

/**
 * When to purge a row written at `time`; null if it is live or already a tombstone. The period runs on
 * the server's clock, so a device's wrong clock can neither shorten nor extend it.
 */
export function getPurgeTime(row: Row, time: number): number | null {
  const hasDeletedContent = isDeleted(row) && Object.keys(row.stamps).some(isContentField);
  return hasDeletedContent ? time + limits.purgeAfterDays * DAY_MS : null;
}
