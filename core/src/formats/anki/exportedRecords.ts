import { sha1 } from '@noble/hashes/legacy.js';
import { strToU8 } from 'fflate';
import type { ExportedCard } from '../../collection/export/exportedCards';
import type { SqlRecord } from '../../collection/storage/database';
import type { Review } from '../../model/review';
import type { Schedule } from '../../model/schedule';
import { toExportCells } from '../cardColumns';
import {
  cardStatesByType,
  EASE_SCALE,
  FIELD_SEPARATOR,
  queues,
  reviewTypes,
  SECONDS_PER_DAY,
} from './ankiConstants';
import { DECK_ID, NOTE_TYPE_ID } from './exportedCollection';
import { convertTextToHtml } from './htmlText';

function toSeconds(time: number): number {
  return Math.ceil(time / 1000);
}

export function createNoteRecord(id: number, card: ExportedCard): SqlRecord {
  return {
    id,
    guid: card.ankiGuid ?? card.id,
    mid: NOTE_TYPE_ID,
    mod: toSeconds(card.updatedAt),
    // Anki separates tags by spaces, but not by no-break spaces.
    tags: card.tags.map((tag) => ` ${tag.replaceAll(' ', '\u00a0')} `).join(''),
    flds: toExportCells(card)
      .map((cell) => convertTextToHtml(cell.replaceAll(FIELD_SEPARATOR, ' ')))
      .join(FIELD_SEPARATOR),
    sfld: card.term,
    csum: new DataView(sha1(strToU8(card.term)).buffer).getUint32(0),
  };
}

function getQueueColumns({ state, step, dueAt, dueDay }: Schedule, position: number, today: number) {
  if (state === 'new') return { queue: queues.new, due: position, left: 0 };
  if (state === 'review') return { queue: queues.review, due: (dueDay ?? today) - today, left: 0 };
  return {
    queue: queues.learning,
    due: toSeconds(dueAt ?? 0),
    left: state === 'learning' && step === 0 ? 2 : 1,
  };
}

/** The card shares `id` with its note. `today` is the study day of day number 0. */
export function createCardRecord(id: number, card: ExportedCard, position: number, today: number): SqlRecord {
  const { state, intervalDays, ease, reps, lapses, stability, difficulty, lastReviewedAt } = card.schedule;
  const { queue, due, left } = getQueueColumns(card.schedule, position, today);
  return {
    id,
    nid: id,
    did: DECK_ID,
    mod: toSeconds(card.updatedAt),
    type: cardStatesByType.indexOf(state),
    queue: card.suspended ? queues.suspended : queue,
    due,
    ivl: Math.round(intervalDays),
    factor: state === 'new' ? 0 : Math.round(ease * EASE_SCALE),
    reps,
    lapses,
    left,
    data:
      stability === null
        ? ''
        : JSON.stringify({ s: stability, d: difficulty, lrt: lastReviewedAt && toSeconds(lastReviewedAt) }),
  };
}

/** An interval below one day is written as negative seconds. */
function toRevlogInterval(days: number): number {
  return Math.round(days < 1 ? -days * SECONDS_PER_DAY : days);
}

/** A sibling's review is written as a preview, which Anki counts but does not schedule from. */
export function createRevlogRecord(id: number, cardId: number, review: Review, ease: number): SqlRecord {
  const isPreview = review.mode === 'sibling';
  return {
    id,
    cid: cardId,
    ease: review.grade,
    ivl: toRevlogInterval(review.newInterval),
    lastIvl: toRevlogInterval(review.prevInterval),
    factor: isPreview ? 0 : Math.round(ease * EASE_SCALE),
    time: review.elapsedMs,
    type: isPreview
      ? reviewTypes.filtered
      : reviewTypes[review.prevState === 'new' ? 'learning' : review.prevState],
  };
}
