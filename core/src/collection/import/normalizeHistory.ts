import { countSchema, timestampSchema } from '../../model/primitives';
import type { Review } from '../../model/review';
import { MAX_EASE, MAX_INTERVAL_DAYS, MIN_EASE, newSchedule, type Schedule } from '../../model/schedule';
import { DAY_MS } from '../../schedule/studyDay';
import type { DraftReview } from './cardDraft';

const MAX_TIMESTAMP = timestampSchema.maxValue ?? 0;
const MAX_COUNT = countSchema.maxValue ?? 0;
const MAX_DAYS = MAX_TIMESTAMP / DAY_MS;
const MIN_STABILITY = 0.001;

/** `NaN` becomes `min`. */
function clampNumber(value: number, min: number, max: number): number {
  return value > min ? Math.min(value, max) : min;
}

function clampInteger(value: number, max: number): number {
  return Math.round(clampNumber(value, 0, max));
}

export function clampCount(count: number): number {
  return clampInteger(count, MAX_COUNT);
}

function clampTimestamp(time: number | null): number | null {
  return time === null ? null : clampInteger(time, MAX_TIMESTAMP);
}

function clampStability(stability: number | null): number | null {
  return stability === null ? null : clampNumber(stability, MIN_STABILITY, MAX_DAYS);
}

export function normalizeSchedule(schedule: Schedule): Schedule {
  if (schedule === newSchedule) return schedule;
  return {
    state: schedule.state,
    step: clampCount(schedule.step),
    dueAt: clampTimestamp(schedule.dueAt),
    dueDay: schedule.dueDay === null ? null : clampInteger(schedule.dueDay, MAX_DAYS),
    intervalDays: clampNumber(schedule.intervalDays, 0, MAX_INTERVAL_DAYS),
    ease: clampNumber(schedule.ease, MIN_EASE, MAX_EASE),
    reps: clampCount(schedule.reps),
    lapses: clampCount(schedule.lapses),
    lastGrade: schedule.lastGrade,
    lastReviewedAt: clampTimestamp(schedule.lastReviewedAt),
    stability: clampStability(schedule.stability),
    difficulty: schedule.difficulty === null ? null : clampNumber(schedule.difficulty, 1, 10),
  };
}

export function toImportedReview(review: DraftReview, cardId: string): Review {
  return {
    cardId,
    grade: review.grade,
    reviewedAt: clampInteger(review.reviewedAt, MAX_TIMESTAMP),
    prevState: review.prevState,
    prevInterval: clampNumber(review.prevInterval, 0, MAX_DAYS),
    newInterval: clampNumber(review.newInterval, 0, MAX_DAYS),
    elapsedMs: clampCount(review.elapsedMs),
    mode: review.mode,
    imported: true,
    stability: clampStability(review.stability),
  };
}
