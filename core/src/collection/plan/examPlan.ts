import type { ExamPlan } from '../../model/wordbook';
import { MAX_PLAN_DAYS } from '../../schedule/assessPlan';
import { getActivePlan } from '../../schedule/dailyShare';
import { FORECAST_SAMPLE_SIZE, type ForecastInputs } from '../../schedule/forecast';
import { sampleEvenly } from '../../schedule/sampleEvenly';
import { getStudyDay } from '../../schedule/studyDay';
import { getSettings } from '../settings';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY, selectEntities } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { IS_LEARNING, IS_REVIEW } from '../study/conditions';
import { queryRow } from '../study/queries';
import { getCalibration } from '../study/storedCalibration';
import { getWordbook, updateWordbook } from '../wordbooks';
import { getCompletedShare, getStudyPace } from './answerTotals';
import { countNewCards } from './buildDayPlan';

/** The part of a plan that the learner chooses. */
export type PlanChoices = Omit<ExamPlan, 'startDay'>;

/** Editing an active plan keeps its start, so that its new cards are not postponed again. */
export function createExamPlan(choices: PlanChoices, currentPlan: ExamPlan | null, today: number): ExamPlan {
  return {
    ...choices,
    startDay: getActivePlan(currentPlan, today)?.startDay ?? today,
  };
}

export async function setExamPlan(
  transaction: Transaction,
  wordbookId: string,
  choices: PlanChoices,
): Promise<void> {
  const today = getStudyDay(transaction.moment);
  if (choices.examDay < today || choices.examDay > today + MAX_PLAN_DAYS) {
    throw new RangeError(`examDay ${choices.examDay} must be between ${today} and ${today + MAX_PLAN_DAYS}`);
  }
  const { examPlan } = await getWordbook(transaction, wordbookId);
  await updateWordbook(transaction, wordbookId, { examPlan: createExamPlan(choices, examPlan, today) });
}

export function removeExamPlan(transaction: Transaction, wordbookId: string): Promise<void> {
  return updateWordbook(transaction, wordbookId, { examPlan: null });
}

/** Every nth studied card in index order, which stratifies the sample by ease and due day. */
async function sampleStudiedCards(
  reader: Reader,
  wordbookId: string,
): Promise<Pick<ForecastInputs, 'studiedCardCount' | 'studiedSample'>> {
  const { rowIdsJson } = await queryRow<{ rowIdsJson: string }>(
    reader,
    `SELECT json_group_array(rowid) AS rowIdsJson FROM (
       SELECT rowid FROM cards INDEXED BY review_cards WHERE wordbook_id = ? AND ${IS_REVIEW}
       UNION ALL
       SELECT rowid FROM cards INDEXED BY learning_cards WHERE wordbook_id = ? AND ${IS_LEARNING})`,
    [wordbookId, wordbookId],
  );
  const rowIds = JSON.parse(rowIdsJson) as number[];
  const sampleRowIds = sampleEvenly(rowIds, FORECAST_SAMPLE_SIZE);
  const studiedSample = await selectEntities(reader, 'card', `WHERE rowid ${IN_JSON_ARRAY}`, [
    JSON.stringify(sampleRowIds),
  ]);
  return { studiedCardCount: rowIds.length, studiedSample };
}

/** Everything that `assessPlan` needs, so that it can run outside the collection's queue. */
export async function getForecastInputs(reader: Reader, wordbookId: string): Promise<ForecastInputs> {
  const { scheduler, newPerDay, reviewsPerDay } = await getSettings(reader);
  return {
    moment: reader.moment,
    scheduler,
    calibration: await getCalibration(reader),
    limits: { newPerDay, reviewsPerDay },
    pace: await getStudyPace(reader, wordbookId),
    completedToday: await getCompletedShare(reader, wordbookId),
    newCardCount: await countNewCards(reader, wordbookId),
    ...(await sampleStudiedCards(reader, wordbookId)),
  };
}
