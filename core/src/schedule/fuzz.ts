const FUZZ_FRACTION = 0.05;
const FUZZ_THRESHOLD_DAYS = 2;
const GOLDEN_RATIO_CONJUGATE = 0.6180339887498949;

/**
 * Moves an interval over 2 days by up to 5%. The offset depends only on `cardId` and `reps`, so the
 * interval on a button is the interval saved.
 */
export function applyFuzz(intervalDays: number, cardId: string, reps: number): number {
  if (intervalDays <= FUZZ_THRESHOLD_DAYS) return intervalDays;
  // A UUID ends in random bits. Golden-ratio increments spread one card's successive offsets evenly.
  const fraction = (parseInt(cardId.slice(-8), 16) / 2 ** 32 + reps * GOLDEN_RATIO_CONJUGATE) % 1;
  return intervalDays * (1 + FUZZ_FRACTION * (2 * fraction - 1));
}
