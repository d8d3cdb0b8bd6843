import type { CardState } from '../../model/schedule';

export const FIELD_SEPARATOR = '\x1f';
export const SECONDS_PER_DAY = 86_400;
/** `factor` is the ease times this. */
export const EASE_SCALE = 1000;

/** Indexed by `cards.type`. */
export const cardStatesByType: CardState[] = ['new', 'learning', 'review', 'relearning'];

export const queues = { suspended: -1, new: 0, learning: 1, review: 2, dayLearning: 3 } as const;
export const reviewTypes = { learning: 0, review: 1, relearning: 2, filtered: 3 } as const;

/** Indexed by the generation in the package's `meta` entry. */
export const databaseEntryNames = { 1: 'collection.anki2', 2: 'collection.anki21', 3: 'collection.anki21b' };
