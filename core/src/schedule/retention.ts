import { getDaysUntilRecall, type MemoryState } from './memory';

/** A retention of 0.97. Without a ceiling, the intervals of very stable cards would stop growing. */
const MAX_LOG_ODDS = 3.48;
/** The fitted curve turns upward below about this stability, so it is held flat there. */
const MIN_STABILITY_DAYS = 0.5;

/**
 * The recall probability at which a card falls due under the FSRS scheduler. It is higher for a stable
 * card, for which a high recall costs few reviews. The coefficients were fitted on simulated learners.
 */
function getTargetRetention({ stability, difficulty }: MemoryState, offset: number): number {
  const logStability = Math.log(Math.max(stability, MIN_STABILITY_DAYS) / 20);
  const extraDifficulty = difficulty - 5;
  const slope = 0.29 + 0.07 * logStability + 0.035 * extraDifficulty;
  const logOdds = Math.min(MAX_LOG_ODDS, 1.85 + slope * logStability - 0.04 * extraDifficulty);
  return 1 / (1 + Math.exp(-(logOdds + offset)));
}

export function getModelInterval(memory: MemoryState, retentionOffset = 0): number {
  return getDaysUntilRecall(memory.stability, getTargetRetention(memory, retentionOffset));
}
