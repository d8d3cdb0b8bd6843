import { limits } from '../model/limits';
import { yieldToEventLoop } from '../model/timeSlices';
import type { ExamPlan } from '../model/wordbook';
import type { DailyShare } from './dailyShare';
import { forecastPlan, type Forecast, type ForecastInputs } from './forecast';
import { getStudyDay } from './studyDay';

export const MAX_PLAN_DAYS = 730;
const PLAN_MINUTES_STEP = 5;
/** A plan suffices if it covers every card and the expected recall reaches this. */
const SUFFICIENT_RECALL = 0.8;
/** A smaller gain in expected recall does not justify asking to exceed the daily limits. */
const MIN_EXEMPTION_GAIN = 0.01;

export type Shortfall =
  /** The time suffices, but the daily limits do not. */
  | { cause: 'limits' }
  | {
      cause: 'time';
      /** Either of these two would suffice. Each is null if even its maximum would not. */
      minutesPerDay: number | null;
      examDay: number | null;
      /** Whether one of them suffices only together with an exemption from the daily limits. */
      needsExemption: boolean;
    };

export interface PlanAssessment extends Forecast {
  /** The largest daily counts without the limits. Null unless the limits hold the plan back. */
  unlimitedShare: DailyShare | null;
  shortfall: Shortfall | null;
}

function isSufficient({ recall, uncoveredCount }: Forecast): boolean {
  return uncoveredCount === 0 && recall.expected >= SUFFICIENT_RECALL;
}

type Forecaster = (changes: Partial<ExamPlan>) => Promise<Forecast>;

/** Forecasts each variant of `plan` in its own task, so that a search does not block the interface. */
function createForecaster(inputs: ForecastInputs, plan: ExamPlan): Forecaster {
  return async (changes) => {
    await yieldToEventLoop();
    return forecastPlan(inputs, { ...plan, ...changes });
  };
}

/** Binary search for the smallest integer in (`failing`, `max`] that `passes`. */
async function findSmallestPassing(
  failing: number,
  max: number,
  passes: (value: number) => Promise<boolean>,
): Promise<number | null> {
  if (failing >= max || !(await passes(max))) return null;
  let [low, high] = [failing, max];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (await passes(middle)) high = middle;
    else low = middle;
  }
  return high;
}

async function findTimeShortfall(
  forecastWith: Forecaster,
  plan: ExamPlan,
  today: number,
): Promise<Shortfall> {
  const isSufficientWith = async (changes: Partial<ExamPlan>) =>
    isSufficient(await forecastWith({ ...changes, isExemptFromLimits: true }));
  const stepCount = await findSmallestPassing(
    Math.floor(plan.minutesPerDay / PLAN_MINUTES_STEP),
    limits.maxPlanMinutes / PLAN_MINUTES_STEP,
    (count) => isSufficientWith({ minutesPerDay: count * PLAN_MINUTES_STEP }),
  );
  const examDay = await findSmallestPassing(plan.examDay, today + MAX_PLAN_DAYS, (day) =>
    isSufficientWith({ examDay: day }),
  );
  const minutesPerDay = stepCount === null ? null : stepCount * PLAN_MINUTES_STEP;
  const needsExemption =
    (minutesPerDay !== null && !isSufficient(await forecastWith({ minutesPerDay }))) ||
    (examDay !== null && !isSufficient(await forecastWith({ examDay })));
  return { cause: 'time', minutesPerDay, examDay, needsExemption };
}

/** The forecast of `plan`, and what would make it suffice if it does not. */
export async function assessPlan(inputs: ForecastInputs, plan: ExamPlan): Promise<PlanAssessment> {
  const forecastWith = createForecaster(inputs, plan);
  const forecast = await forecastWith({});
  const unlimited = plan.isExemptFromLimits ? forecast : await forecastWith({ isExemptFromLimits: true });
  const isLimited =
    unlimited.uncoveredCount < forecast.uncoveredCount ||
    unlimited.recall.expected - forecast.recall.expected >= MIN_EXEMPTION_GAIN ||
    (isSufficient(unlimited) && !isSufficient(forecast));

  let shortfall: Shortfall | null = null;
  if (inputs.newCardCount + inputs.studiedCardCount > 0 && !isSufficient(forecast)) {
    shortfall = isSufficient(unlimited)
      ? { cause: 'limits' }
      : await findTimeShortfall(forecastWith, plan, getStudyDay(inputs.moment));
  }
  return { ...forecast, unlimitedShare: isLimited ? unlimited.peakShare : null, shortfall };
}
