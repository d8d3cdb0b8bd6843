import { FSRSAlgorithm } from 'ts-fsrs';
import { expect, test } from 'vitest';
import { createSeededRandom } from '../../../test/support/random';
import { AGAIN, GOOD, grades } from '../model/schedule';
import { defaultCalibration, getFsrsParameters } from './calibration';
import { fitCalibration } from './fitCalibration';

function simulateHistories(calibration, cardCount) {
  const random = createSeededRandom(1);
  const algorithm = new FSRSAlgorithm({ w: getFsrsParameters(calibration) });
  return Array.from({ length: cardCount }, () => {
    const history = [{ grade: random.pickItem(grades), day: 0 }];
    let memory = algorithm.next_state(null, 0, history[0].grade);
    for (const elapsedDays of [3, 10, 20, 40]) {
      const grade =
        random.nextFloat() < algorithm.forgetting_curve(elapsedDays, memory.stability) ? GOOD : AGAIN;
      memory = algorithm.next_state(memory, elapsedDays, grade);
      history.push({ grade, day: history.at(-1).day + elapsedDays });
    }
    return history;
  });
}

test.each([[[0, 0, 0, 0]], [[-2, 1, -1.5, 1]], [[1.5, -2, 1, -1]]])(
  'the fit recovers the scores %j to within 0.5',
  async (scores) => {
    const fitted = await fitCalibration(simulateHistories(scores, 6000), defaultCalibration);
    expect(fitted).toEqual(scores.map((score) => expect.closeTo(score, 0)));
  },
);

test('a single lapse moves no score far', async () => {
  const history = [
    { grade: GOOD, day: 0 },
    { grade: AGAIN, day: 1 },
  ];
  const fitted = await fitCalibration([history], defaultCalibration);
  expect(Math.max(...fitted.map(Math.abs))).toBeLessThan(1);
});

test('without histories the fit is the default', async () => {
  expect(await fitCalibration([], defaultCalibration)).toEqual(defaultCalibration);
});

test('a learner who never fails gets finite scores', async () => {
  const history = [0, 1, 2, 3, 100, 101, 3000].map((day) => ({ grade: GOOD, day }));
  const fitted = await fitCalibration(Array(300).fill(history), defaultCalibration);
  expect(fitted.every(Number.isFinite)).toBe(true);
});
