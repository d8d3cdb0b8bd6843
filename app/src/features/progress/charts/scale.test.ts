import { expect, test } from 'vitest';
import { getAxisMaximum } from './scale';

test.each([
  [0, 2],
  [3, 4],
  [19, 20],
  [100, 100],
  [101, 120],
  [41_000, 50_000],
])('the axis for values up to %d ends at %d', (maxValue, expected) => {
  expect(getAxisMaximum(maxValue)).toBe(expected);
});
