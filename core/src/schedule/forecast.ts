import { sumBy } from '../model/arrays';
import { AGAIN, EASY, GOOD, HARD, newSchedule, type Grade } from '../model/schedule';
import type { ExamPlan } from '../model/wordbook';
import { getDailyShare, type DailyLimits, type DailyShare } from './dailyShare';
import { getQuasiRandom } from './fuzz';
import { getCurrentRecall } from './memory';
import { getOutcome, type ScheduledCard, type SchedulingContext } from './outcomes';
import { rankReviewCards } from './reviewPriority';
import { DAY_MS, getStudyDay } from './studyDay';
import type { StudyPace } from './studyPace';

/** These two bound the cost of a forecast. A longer plan is simulated several days per step. */
export const FORECAST_SAMPLE_SIZE = 60;
const MAX_STEP_COUNT = 45;

const HARD_PASS_FRACTION = 0.2;
const EASY_PASS_FRACTION = 0.15;
/** Half the width of the range, in log-odds. It allows for a memory that differs from the model's. */
const RANGE_LOG_ODDS = 1.3;

export interface ForecastInputs extends SchedulingContext {
  newCardCount: number;
  studiedCardCount: number;
  /** A representative sample of the cards that are not new. */
  studiedSample: ScheduledCard[];
  completedToday: DailyShare;
  pace: StudyPace;
  limits: DailyLimits;
}

export interface Forecast {
  /** Fractions of the wordbook recalled on the exam day. A card that is never studied counts as forgotten. */
  recall: { low: number; expected: number; high: number };
  /** Cards that are still new on the exam day. */
  uncoveredCount: number;
  /** The largest counts of any one day. */
  peakShare: DailyShare;
}

/** Stands for `weight` cards of the wordbook. */
interface SampleCard extends ScheduledCard {
  weight: number;
}

/** Returns a function that draws a grade for a given probability of passing. */
function createGradeSampler(): (passRate: number) => Grade {
  let drawCount = 0;
  return (passRate) => {
    // Uniform in [0, 1) for a pass.
    const quantile = getQuasiRandom(0.5, drawCount++) / passRate;
    if (quantile >= 1) return AGAIN;
    if (quantile >= 1 - HARD_PASS_FRACTION) return HARD;
    return quantile < EASY_PASS_FRACTION ? EASY : GOOD;
  };
}

function answerUntilGraduated(card: SampleCard, grade: Grade, context: SchedulingContext): void {
  card.schedule = getOutcome(card, grade, context).schedule;
  while (card.schedule.state !== 'review') card.schedule = getOutcome(card, GOOD, context).schedule;
}

function shiftLogOdds(probability: number, logOdds: number): number {
  const scaled = probability * Math.exp(logOdds);
  return scaled / (scaled + 1 - probability);
}

function getRecallRange(recalledCount: number, coveredCount: number, cardCount: number): Forecast['recall'] {
  if (coveredCount === 0) return { low: 0, expected: 0, high: 0 };
  const getBound = (logOdds: number) =>
    (shiftLogOdds(recalledCount / coveredCount, logOdds) * coveredCount) / cardCount;
  return { low: getBound(-RANGE_LOG_ODDS), expected: getBound(0), high: getBound(RANGE_LOG_ODDS) };
}

/** Runs the planner on a sample of the wordbook until the exam, with answers drawn from the memory model. */
export function forecastPlan(inputs: ForecastInputs, plan: ExamPlan): Forecast {
  const { scheduler, calibration, pace, limits, studiedSample, studiedCardCount } = inputs;
  const today = getStudyDay(inputs.moment);
  const offsetMs = inputs.moment.zone.getOffsetMs(inputs.moment.time);
  const zone = { getOffsetMs: () => offsetMs };
  const getMoment = (day: number) => ({ time: inputs.moment.time + (day - today) * DAY_MS, zone });
  const drawFirstGrade = createGradeSampler();
  const drawReviewGrade = createGradeSampler();

  const daysPerStep = Math.ceil((plan.examDay - today) / MAX_STEP_COUNT);
  const cards = studiedSample.map(({ id, schedule }) => ({
    id,
    schedule,
    weight: studiedCardCount / studiedSample.length,
  }));
  const peakShare = { newCount: 0, reviewCount: 0 };
  let newCardCount = inputs.newCardCount;
  // Negative while the reviews done exceed those assigned, as they do after a heavy sample card.
  let reviewCredit = 0;

  for (let day = today; day < plan.examDay; day += daysPerStep) {
    const context = { moment: getMoment(day), scheduler, calibration };
    const dayCount = Math.min(daysPerStep, plan.examDay - day);
    const completed = day === today ? inputs.completedToday : { newCount: 0, reviewCount: 0 };
    const rankedCards = rankReviewCards(cards, plan.examDay, context);
    const available = {
      newCount: newCardCount + completed.newCount,
      reviewCount:
        Math.ceil(sumBy(rankedCards, ({ card }) => card.weight) / dayCount) + completed.reviewCount,
    };
    const share = getDailyShare({ plan, day, available, pace, limits });
    peakShare.newCount = Math.max(peakShare.newCount, share.newCount);
    peakShare.reviewCount = Math.max(peakShare.reviewCount, share.reviewCount);

    reviewCredit =
      Math.min(reviewCredit, 0) + Math.max(0, share.reviewCount * dayCount - completed.reviewCount);
    for (const { card } of rankedCards) {
      if (reviewCredit <= 0) break;
      answerUntilGraduated(card, drawReviewGrade(getCurrentRecall(card.schedule, context.moment)), context);
      reviewCredit -= card.weight;
    }

    const introducedCount = Math.min(newCardCount, share.newCount * dayCount - completed.newCount);
    if (introducedCount <= 0) continue;
    newCardCount -= introducedCount;
    const sampleCount = Math.ceil((FORECAST_SAMPLE_SIZE * introducedCount) / inputs.newCardCount);
    for (let index = 0; index < sampleCount; index++) {
      const card = {
        id: cards.length.toString(16),
        schedule: newSchedule,
        weight: introducedCount / sampleCount,
      };
      answerUntilGraduated(card, drawFirstGrade(1 - pace.firstFailureRate), context);
      cards.push(card);
    }
  }

  const examMoment = getMoment(plan.examDay);
  const recalledCount = sumBy(cards, (card) => card.weight * getCurrentRecall(card.schedule, examMoment));
  const cardCount = studiedCardCount + inputs.newCardCount;
  return {
    recall: getRecallRange(recalledCount, cardCount - newCardCount, cardCount),
    uncoveredCount: newCardCount,
    peakShare,
  };
}
