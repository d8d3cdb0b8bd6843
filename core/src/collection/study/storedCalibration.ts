import { groupBy, splitIntoChunks } from '../../model/arrays';
import type { Review } from '../../model/review';
import { createTimeSlicer } from '../../model/timeSlices';
import { defaultCalibration, type Calibration } from '../../schedule/calibration';
import {
  CALIBRATION_SAMPLE_SIZE,
  fitCalibration,
  isCalibrationStale,
  type CardHistory,
} from '../../schedule/fitCalibration';
import { sampleEvenly } from '../../schedule/sampleEvenly';
import { getStudyDay } from '../../schedule/studyDay';
import type { Collection } from '../collection';
import { queryCount, type Reader } from '../storage/database';
import { getLocalState, setLocalState } from '../storage/localState';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import { IS_REVIEW } from './conditions';
import { queryRow } from './queries';

export const CALIBRATION_KEY = 'calibration';
const FITTED_LOG_COUNT_KEY = 'calibrationLogCount';
const CARDS_PER_READ = 100;

export async function getCalibration(reader: Reader): Promise<Calibration> {
  return (await getLocalState<Calibration>(reader, CALIBRATION_KEY)) ?? defaultCalibration;
}

async function sampleCardRowIds(reader: Reader): Promise<number[]> {
  const { rowIds } = await queryRow<{ rowIds: string }>(
    reader,
    `SELECT json_group_array(rowid) AS rowIds FROM cards INDEXED BY review_cards WHERE ${IS_REVIEW}`,
    [],
  );
  return sampleEvenly(JSON.parse(rowIds) as number[], CALIBRATION_SAMPLE_SIZE);
}

/** Leaves out cards whose first answer is unknown: those marked as known, or imported with a partial history. */
async function readHistories(reader: Reader, cardRowIds: number[]): Promise<CardHistory[]> {
  const reviews = await reader.query<Pick<Review, 'cardId' | 'grade' | 'reviewedAt' | 'prevState'>>(
    `SELECT card_id AS cardId, grade, reviewed_at AS reviewedAt, prev_state AS prevState FROM review_logs
     WHERE card_id IN (SELECT id FROM cards WHERE rowid ${IN_JSON_ARRAY})
       AND undone = 0 AND mode NOT IN ('triage', 'sibling')
     ORDER BY card_id, reviewed_at`,
    [JSON.stringify(cardRowIds)],
  );
  const { zone } = reader.moment;
  return [...groupBy(reviews, (review) => review.cardId).values()]
    .filter(([first]) => first?.prevState === 'new')
    .map((history) =>
      history.map(({ grade, reviewedAt }) => ({ grade, day: getStudyDay({ time: reviewedAt, zone }) })),
    );
}

/**
 * Refits the memory model to this learner if the review log has doubled since the last fit. The result
 * affects only later grades. This takes the collection, because it releases the queue while it computes.
 */
export async function refreshCalibration(collection: Collection): Promise<void> {
  const { logCount, fittedLogCount } = await collection.read(async (reader) => ({
    logCount: await queryCount(reader, 'SELECT max(rowid) AS count FROM review_logs'),
    fittedLogCount: (await getLocalState<number>(reader, FITTED_LOG_COUNT_KEY)) ?? 0,
  }));
  if (!isCalibrationStale(logCount, fittedLogCount)) return;

  const histories: CardHistory[] = [];
  const yieldIfDue = createTimeSlicer();
  for (const rowIds of splitIntoChunks(await collection.read(sampleCardRowIds), CARDS_PER_READ)) {
    histories.push(...(await collection.read((reader) => readHistories(reader, rowIds))));
    await yieldIfDue();
  }
  const calibration = await fitCalibration(histories, await collection.read(getCalibration));
  await collection.write(async (transaction) => {
    await setLocalState(transaction, CALIBRATION_KEY, calibration);
    await setLocalState(transaction, FITTED_LOG_COUNT_KEY, logCount);
  });
}
