import { getDaysUntilRecall, type MemoryState } from './memory';

/** The recall probability at which a card falls due under the FSRS scheduler. */
export function getTargetRetention({ stability, difficulty }: MemoryState): number {
  const logOdds = 2 + 0.25 * Math.log(stability / 20) - 0.05 * (difficulty - 5);
  return 1 / (1 + Math.exp(-logOdds));
}

export function getModelInterval(memory: MemoryState): number {
  return Math.max(1, getDaysUntilRecall(memory.stability, getTargetRetention(memory)));
}
