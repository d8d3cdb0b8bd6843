import { z } from 'zod';
import { findLanguage } from './languages';
import { limits } from './limits';
import { lookupRequestSchema, lookupResultSchema } from './lookup';
import { createRequiredTextSchema, createTextSchema, languageTagSchema } from './primitives';
import { truncateText } from './text';

export const MAX_TOPIC_WORD_COUNT = 50;
export const MAX_TOPIC_EXCLUDED_COUNT = 500;

export const learnerLevels = ['beginner', 'intermediate', 'advanced'] as const;
export type LearnerLevel = (typeof learnerLevels)[number];

export const wordlistCategories = ['exam', 'professional', 'general'] as const;

/** Parses a BCP 47 tag into its row of the language table. */
export const knownLanguageSchema = z.string().transform((tag, context) => {
  const language = findLanguage(tag);
  if (!language) context.addIssue('Expected the tag of a supported language, such as en, ja or zh-Hans');
  return language ?? z.NEVER;
});

/** An item of `GET /wordlists`. */
export const wordlistSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  language: languageTagSchema,
  size: z.int(),
  category: z.enum(wordlistCategories),
  /** A `LearnerLevel`, the operator's own label such as "N3", or empty. */
  level: z.string(),
  subject: z.string(),
  origin: z.enum(['modelWritten', 'operator']),
  source: z.string(),
  license: z.string(),
  preview: z.array(z.string()),
});
export type WordlistSummary = z.infer<typeof wordlistSummarySchema>;

/** An entry, with what the app needs to have the model complete it later. */
const proposedWordSchema = lookupResultSchema.extend({
  sentence: lookupRequestSchema.shape.sentence,
  reading: lookupRequestSchema.shape.reading,
  /** The list has its own meaning in the learner's language, which the model must not replace. */
  keepsMeaning: z.boolean().optional(),
});
export type ProposedWord = z.infer<typeof proposedWordSchema>;

/** The reply of `GET /wordlists/:id`, `POST /wordlists/from-text` and `POST /wordlists/from-topic`. */
export const proposedWordsSchema = z.object({ words: z.array(proposedWordSchema) });

const learnerFields = {
  sourceLang: knownLanguageSchema,
  targetLang: knownLanguageSchema,
  level: z.enum(learnerLevels),
};

export const textRequestSchema = z.object({
  ...learnerFields,
  text: createRequiredTextSchema(limits.analyzedTextLength),
});
export type TextRequestBody = z.input<typeof textRequestSchema>;
export type TextRequest = z.output<typeof textRequestSchema>;

export const topicRequestSchema = z.object({
  ...learnerFields,
  topic: createRequiredTextSchema(limits.queryLength),
  count: z.int().min(1).max(MAX_TOPIC_WORD_COUNT),
  /** Terms proposed earlier, which are not repeated. */
  excludedTerms: z.array(createTextSchema(limits.termLength)).max(MAX_TOPIC_EXCLUDED_COUNT).default([]),
});
export type TopicRequestBody = z.input<typeof topicRequestSchema>;
export type TopicRequest = z.output<typeof topicRequestSchema>;

/** A topic serves as the subject of its lookups and of its wordbook. */
export function toTopicSubject(topic: string): string {
  return truncateText(topic, limits.subjectLength);
}
