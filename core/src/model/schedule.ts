import { z } from 'zod';
import { countSchema, timestampSchema } from './primitives';

export const AGAIN = 1;
export const HARD = 2;
export const GOOD = 3;
export const EASY = 4;
export const grades = [AGAIN, HARD, GOOD, EASY] as const;
export const gradeSchema = z.literal(grades);
export type Grade = z.infer<typeof gradeSchema>;

export const MIN_EASE = 1.3;
export const MAX_EASE = 3;
export const MAX_INTERVAL_DAYS = 3650;
export const HARD_CARD_LAPSES = 4;

export const cardStateSchema = z.enum(['new', 'learning', 'review', 'relearning']);
export type CardState = z.infer<typeof cardStateSchema>;

export const scheduleSchema = z.object({
  state: cardStateSchema,
  /** Index into the learning steps. */
  step: countSchema,
  /** Due time of a learning or relearning card, otherwise null. */
  dueAt: timestampSchema.nullable(),
  /** Study day on which a review card is due, otherwise null. A date, so it survives zone changes. */
  dueDay: z.int32().nullable(),
  intervalDays: z.number().min(0).max(MAX_INTERVAL_DAYS),
  ease: z.number().min(MIN_EASE).max(MAX_EASE),
  reps: countSchema,
  lapses: countSchema,
  lastGrade: gradeSchema.nullable(),
  lastReviewedAt: timestampSchema.nullable(),
  /** FSRS memory state; null while the card is new. */
  stability: z.number().positive().nullable(),
  difficulty: z.number().min(1).max(10).nullable(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const newSchedule: Schedule = {
  state: 'new',
  step: 0,
  dueAt: null,
  dueDay: null,
  intervalDays: 0,
  ease: 2.5,
  reps: 0,
  lapses: 0,
  lastGrade: null,
  lastReviewedAt: null,
  stability: null,
  difficulty: null,
};
