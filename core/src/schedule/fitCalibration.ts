import { AGAIN, type Grade } from '../model/schedule';
import { createTimeSlicer } from '../model/timeSlices';
import type { Calibration } from './calibration';
import { getNextMemoryState, getRecallProbability, type MemoryState } from './memory';

export const CALIBRATION_SAMPLE_SIZE = 1000;
const MIN_LOG_COUNT = 300;
const REFIT_GROWTH_FACTOR = 2;

const MAX_ITERATIONS = 6;
const SOLVER_SWEEPS = 100;
/** These three are in standard scores. */
const DIFFERENCE_STEP = 0.05;
const CONVERGED_STEP = 0.25;
const MAX_STEP = 1;

/** All answers to one card, from its first, in chronological order. `day` is a study day. */
export type CardHistory = readonly { grade: Grade; day: number }[];

type Vector = readonly number[];

/** `fittedLogCount` is the size of the review log at the last fit, or 0 if there was none. */
export function isCalibrationStale(logCount: number, fittedLogCount: number): boolean {
  return logCount >= Math.max(MIN_LOG_COUNT, fittedLogCount * REFIT_GROWTH_FACTOR);
}

function getDotProduct(a: Vector, b: Vector): number {
  return a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
}

/** The predicted recall and the result (1 or 0) of each answer that follows one on an earlier day. */
async function predictAnswers(
  histories: readonly CardHistory[],
  calibration: Calibration,
  yieldIfDue: () => Promise<void>,
) {
  const predictions: number[] = [];
  const results: number[] = [];
  for (const history of histories) {
    await yieldIfDue();
    let memory: MemoryState | null = null;
    let previousDay = Infinity;
    for (const { grade, day } of history) {
      const elapsedDays = Math.max(0, day - previousDay);
      if (memory && elapsedDays > 0) {
        predictions.push(getRecallProbability(memory.stability, elapsedDays));
        results.push(grade === AGAIN ? 0 : 1);
      }
      memory = getNextMemoryState(memory, elapsedDays, grade, calibration);
      previousDay = day;
    }
  }
  return { predictions, results };
}

/** Gauss-Seidel iteration, which converges because the matrix is symmetric and positive definite. */
function solveLinearSystem(equations: readonly { coefficients: Vector; constant: number }[]): Vector {
  const solution = equations.map(() => 0);
  for (let sweep = 0; sweep < SOLVER_SWEEPS; sweep++) {
    equations.forEach(({ coefficients, constant }, index) => {
      solution[index] = 0;
      solution[index] = (constant - getDotProduct(coefficients, solution)) / (coefficients[index] ?? 1);
    });
  }
  return solution;
}

/** One step of Fisher scoring, with derivatives by finite differences. */
async function getScoringStep(
  histories: readonly CardHistory[],
  calibration: Calibration,
  yieldIfDue: () => Promise<void>,
): Promise<Vector> {
  const { predictions, results } = await predictAnswers(histories, calibration, yieldIfDue);
  const getPearsonResiduals = (values: Vector) =>
    predictions.map((recall, index) => ((values[index] ?? 0) - recall) / Math.sqrt(recall * (1 - recall)));

  const derivatives: Vector[] = [];
  for (const traitIndex of calibration.keys()) {
    const shifted = calibration.map((score, index) =>
      index === traitIndex ? score + DIFFERENCE_STEP : score,
    );
    const { predictions: shiftedPredictions } = await predictAnswers(histories, shifted, yieldIfDue);
    derivatives.push(getPearsonResiduals(shiftedPredictions).map((change) => change / DIFFERENCE_STEP));
  }

  // The standard normal prior adds 1 to the diagonal and pulls each score toward 0.
  const residuals = getPearsonResiduals(results);
  return solveLinearSystem(
    derivatives.map((derivative, index) => ({
      coefficients: derivatives.map(
        (other) => getDotProduct(derivative, other) + (other === derivative ? 1 : 0),
      ),
      constant: getDotProduct(derivative, residuals) - (calibration[index] ?? 0),
    })),
  );
}

/** The most probable calibration given `histories`, searched from `initial`. Runs in time slices. */
export async function fitCalibration(
  histories: readonly CardHistory[],
  initial: Calibration,
): Promise<Calibration> {
  const yieldIfDue = createTimeSlicer();
  let calibration = initial;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const step = await getScoringStep(histories, calibration, yieldIfDue);
    const stepSize = Math.max(...step.map(Math.abs));
    const damping = MAX_STEP / Math.max(MAX_STEP, stepSize);
    calibration = calibration.map((score, index) => score + damping * (step[index] ?? 0));
    if (stepSize < CONVERGED_STEP) break;
  }
  return calibration;
}
