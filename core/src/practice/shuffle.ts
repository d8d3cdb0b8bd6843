import { sha256 } from '@noble/hashes/sha2.js';
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PracticeCard } from './question';

type SeedCard = Pick<PracticeCard, 'id' | 'schedule'>;

/**
 * An unsigned 32-bit integer that depends only on the card, its number of reviews and `purpose`, so a
 * question is the same after an undo or a restart.
 */
export function getCardSeed(card: SeedCard, purpose: string): number {
  return createView(sha256(utf8ToBytes(`${card.id}:${card.schedule.reps}:${purpose}`))).getUint32(0);
}

export function shuffleForCard<Item>(card: SeedCard, purpose: string, items: readonly Item[]): Item[] {
  return items
    .map((item, index) => ({ item, rank: getCardSeed(card, `${purpose}:${index}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
