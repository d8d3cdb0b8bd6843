import { getDaysUntilRecall, type MemoryState } from './memory';

/** The recall probability at which a card falls due under the FSRS scheduler. */
export function getTargetRetention({ stability, difficulty }: MemoryState, offset = 0): number {
  const logOdds = 2 + offset + 0.25 * Math.log(stability / 20) - 0.05 * (difficulty - 5);
  return 1 / (1 + Math.exp(-logOdds));
}

export function getModelInterval(memory: MemoryState, retentionOffset?: number): number {
  return getDaysUntilRecall(memory.stability, getTargetRetention(memory, retentionOffset));
}
