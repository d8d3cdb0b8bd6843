import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createProgressReporter } from './progressReporter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('repeats an unchanged entry only after 3 s', () => {
  const onProgress = vi.fn();
  const reportProgress = createProgressReporter(onProgress);
  for (let second = 0; second <= 4; second++) {
    reportProgress({ meanings: ['book'] });
    vi.advanceTimersByTime(1000);
  }
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test('withholds fields until the meanings have arrived', () => {
  const onProgress = vi.fn();
  createProgressReporter(onProgress)({ headword: 'kitabu' });
  expect(onProgress).not.toHaveBeenCalled();
});
