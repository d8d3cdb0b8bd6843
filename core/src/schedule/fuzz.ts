const FUZZ_FRACTION = 0.05;
const FUZZ_THRESHOLD_DAYS = 2;
const GOLDEN_RATIO_CONJUGATE = 0.6180339887498949;

/** Element `index` of a sequence that starts at `start` and covers [0, 1) evenly. */
export function getQuasiRandom(start: number, index: number): number {
  return (start + index * GOLDEN_RATIO_CONJUGATE) % 1;
}

/** A number in [0, 1) that is fixed for one card and `reps`. It uses the random bits that end a UUID. */
export function getCardRandom(cardId: string, reps: number): number {
  return getQuasiRandom(parseInt(cardId.slice(-8), 16) / 2 ** 32, reps);
}

/** Moves an interval over 2 days by up to 5%. Deterministic, so the interval on a button is the one saved. */
export function applyFuzz(intervalDays: number, cardId: string, reps: number): number {
  if (intervalDays <= FUZZ_THRESHOLD_DAYS) return intervalDays;
  return intervalDays * (1 + FUZZ_FRACTION * (2 * getCardRandom(cardId, reps) - 1));
}
