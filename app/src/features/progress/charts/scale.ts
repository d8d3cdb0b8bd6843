const ROUND_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** The least round number of at least `maxValue` whose half, the middle tick, is a whole number. */
export function getAxisMaximum(maxValue: number): number {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ROUND_MULTIPLES.map((multiple) => multiple * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minStep,
  );
  return 2 * (step ?? 10 * magnitude);
}
