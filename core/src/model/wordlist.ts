import { z } from 'zod';
import { limits } from './limits';
import { lookupResultSchema } from './lookup';
import { createRequiredTextSchema, createTextSchema, languageTagSchema } from './primitives';

export const MAX_TOPIC_WORD_COUNT = 50;
export const MAX_TOPIC_EXCLUDED_COUNT = 500;

export const learnerLevels = ['beginner', 'intermediate', 'advanced'] as const;
export type LearnerLevel = (typeof learnerLevels)[number];

/** An item of `GET /wordlists`. */
export const wordlistSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  language: languageTagSchema,
  size: z.int(),
  category: z.enum(['exam', 'professional', 'general']),
  /** A `LearnerLevel` for the bundled lists; the operator's own label otherwise. */
  level: z.string(),
  subject: z.string(),
  origin: z.enum(['modelWritten', 'operator']),
  source: z.string(),
  license: z.string(),
  preview: z.array(z.string()),
});
export type WordlistSummary = z.infer<typeof wordlistSummarySchema>;

/** The reply of `GET /wordlists/:id`, `POST /wordlists/from-text` and `POST /wordlists/from-topic`. */
export const proposedWordsSchema = z.object({
  language: languageTagSchema,
  words: z.array(lookupResultSchema),
});
export type ProposedWords = z.infer<typeof proposedWordsSchema>;

export const textRequestSchema = z.object({
  text: createRequiredTextSchema(limits.analyzedTextLength),
  sourceLang: languageTagSchema,
  targetLang: languageTagSchema,
  level: z.enum(learnerLevels),
});
export type TextRequest = z.infer<typeof textRequestSchema>;

export const topicRequestSchema = z.object({
  topic: createRequiredTextSchema(limits.queryLength),
  sourceLang: languageTagSchema,
  targetLang: languageTagSchema,
  level: z.enum(learnerLevels),
  count: z.int().min(1).max(MAX_TOPIC_WORD_COUNT),
  /** Terms proposed earlier, which are not repeated. */
  excludedTerms: z.array(createTextSchema(limits.termLength)).max(MAX_TOPIC_EXCLUDED_COUNT).default([]),
});
export type TopicRequest = z.infer<typeof topicRequestSchema>;
