import { z } from 'zod';
import { limits } from './limits';
import { createRequiredTextSchema, createTextSchema, languageTagSchema, timestampSchema } from './primitives';
import { questionModes } from './review';

export const practiceModes = [...questionModes, 'mixed'] as const;
export type PracticeMode = (typeof practiceModes)[number];

const examPlanSchema = z.object({
  /** Study days, as returned by `getStudyDay`. */
  startDay: z.int32(),
  examDay: z.int32(),
  minutesPerDay: z.int().min(limits.minPlanMinutes).max(limits.maxPlanMinutes),
  /** Set only with the learner's consent: until the exam, this wordbook is outside the daily limits. */
  isExemptFromLimits: z.boolean(),
});
export type ExamPlan = z.infer<typeof examPlanSchema>;

export const wordbookFormSchema = z.object({
  name: createRequiredTextSchema(limits.wordbookNameLength),
  sourceLang: languageTagSchema,
  targetLang: languageTagSchema,
  /** The subject field, such as "medicine", whose senses lookups rank first. */
  subject: createTextSchema(limits.subjectLength),
});
export type WordbookForm = z.infer<typeof wordbookFormSchema>;

export const wordbookFieldsSchema = wordbookFormSchema.extend({
  practiceMode: z.enum(practiceModes),
  examPlan: examPlanSchema.nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  /** Written only to undelete the row; its stamp matters, its value does not. */
  restored: z.boolean(),
});
export type WordbookFields = z.infer<typeof wordbookFieldsSchema>;
export type Wordbook = WordbookFields & { id: string };
