import { z } from 'zod';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { cardStateSchema, gradeSchema } from './schedule';

export const questionModes = ['flashcard', 'reversed', 'typing', 'listening', 'cloze', 'choice'] as const;
export type QuestionMode = (typeof questionModes)[number];

const reviewSchema = z.object({
  cardId: idSchema,
  grade: gradeSchema,
  reviewedAt: timestampSchema,
  prevState: cardStateSchema,
  /** Intervals are in days. */
  prevInterval: z.number().min(0),
  newInterval: z.number().min(0),
  elapsedMs: countSchema,
  /** `triage` is "I know this" in the quick sort; `sibling` is another card of an imported Anki note. */
  mode: z.enum([...questionModes, 'triage', 'sibling']),
  /** Imported reviews do not count toward the daily limits. */
  imported: z.boolean(),
  /** FSRS stability after the review; null when the review did not affect this card's memory state. */
  stability: z.number().positive().nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewLogFieldsSchema = z.object({ review: reviewSchema, undone: z.boolean() });
