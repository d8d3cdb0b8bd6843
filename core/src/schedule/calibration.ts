import { default_w } from 'ts-fsrs';

/**
 * The ways in which a learner's memory may differ from the default. Each scales some FSRS parameters by
 * `exp(spread * score)`. The forgetting curve is not among them, so a stability means the same for everyone.
 */
const TRAITS = [
  { parameterIndexes: [0, 1, 2, 3], spread: 1 }, // stability after any first answer
  { parameterIndexes: [0, 1], spread: 1 }, // stability after a first Again or Hard
  { parameterIndexes: [8], spread: 0.25 }, // growth of stability after a pass
  { parameterIndexes: [11], spread: 0.4 }, // stability after a lapse
];

/** One standard score per trait. */
export type Calibration = readonly number[];

export const defaultCalibration: Calibration = TRAITS.map(() => 0);

export function getFsrsParameters(calibration: Calibration): number[] {
  return TRAITS.reduce(
    (parameters, { parameterIndexes, spread }, traitIndex) => {
      const scale = Math.exp(spread * (calibration[traitIndex] ?? 0));
      return parameters.map((value, index) => (parameterIndexes.includes(index) ? value * scale : value));
    },
    [...default_w],
  );
}
