import { z } from 'zod';
import { limits } from './limits';
import {
  createRequiredTextSchema,
  createTextSchema,
  examplesSchema,
  languageTagSchema,
  wordArraySchema,
} from './primitives';

/** With this `Accept` type, `POST /translate` sends a series of `LookupResult` events. */
export const LOOKUP_STREAM_TYPE = 'text/event-stream';

export const lookupRequestSchema = z.object({
  query: createRequiredTextSchema(limits.queryLength),
  sourceLang: languageTagSchema,
  targetLang: languageTagSchema,
  /** The subject field whose sense ranks first. */
  subject: createTextSchema(limits.subjectLength).optional(),
  /** The sentence in which the learner met the word. Never cached or logged by the server. */
  sentence: createTextSchema(limits.sentenceLength).optional(),
  /** A known reading, which selects among homographs such as 还 hái and huán. */
  reading: createTextSchema(limits.phoneticLength).optional(),
  /** A background lookup may not use the part of the quota reserved for the learner's own lookups. */
  background: z.boolean().optional(),
});
export type LookupRequest = z.infer<typeof lookupRequestSchema>;

/** The values of `pos` that the app translates. */
export const partsOfSpeech = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'interjection',
  'numeral',
  'particle',
  'expression',
] as const;

export const entrySchema = z.object({
  headword: createTextSchema(limits.termLength),
  phonetic: createTextSchema(limits.phoneticLength),
  pos: wordArraySchema,
  meanings: z.array(createTextSchema(limits.meaningLength)),
  nuance: createTextSchema(limits.usageNoteLength),
  grammar: createTextSchema(limits.usageNoteLength).default(''),
  synonyms: wordArraySchema,
  antonyms: wordArraySchema,
  examples: examplesSchema,
});
export type Entry = z.infer<typeof entrySchema>;

export const creditSchema = z.object({ name: z.string(), license: z.string(), url: z.string() });
export type Credit = z.infer<typeof creditSchema>;

const frequencyBands = ['veryCommon', 'common', 'lessCommon', 'rare'] as const;

/** The facts behind a dictionary's `nuance`, so that the app can word them in the interface language. */
const usageFactsSchema = z.object({
  frequency: z.enum(frequencyBands).nullable(),
  registers: wordArraySchema,
  subjects: wordArraySchema,
  regions: wordArraySchema,
  patterns: wordArraySchema,
  commonerWords: wordArraySchema,
  wordFamily: wordArraySchema,
  /** Other spellings, such as the other Chinese script. */
  variants: wordArraySchema,
});
export type UsageFacts = z.infer<typeof usageFactsSchema>;

const modelStatusSchema = z.enum([
  /** No model is configured. */
  'disabled',
  'streaming',
  'complete',
  /** Both attempts were invalid; at most the meaning text was kept. */
  'invalid',
  /** The model is down, loading or busy. */
  'unavailable',
  'quotaExceeded',
]);
export type ModelStatus = z.infer<typeof modelStatusSchema>;

/** An entry and what is known about it. A miss is a result whose `meanings` is empty. */
export const lookupResultSchema = entrySchema.extend({
  /** The resolved source language, or `auto` if the server could not determine it. */
  sourceLang: languageTagSchema.default('auto'),
  /** The language of `meanings`; null means the requested target language. */
  meaningLang: languageTagSchema.nullable().default(null),
  origins: z.partialRecord(entrySchema.keyof(), z.enum(['dictionary', 'model'])).default({}),
  credits: z.array(creditSchema).default([]),
  usageFacts: usageFactsSchema.nullable().default(null),
  /** Other lemmas of which the query is an inflected form: "leave" for "left". */
  otherLemmas: wordArraySchema.default([]),
  /** Spelling suggestions. */
  suggestions: wordArraySchema.default([]),
  missReason: z.enum(['unknownWord', 'unsupportedLanguage']).nullable().default(null),
  modelStatus: modelStatusSchema.default('complete'),
});
export type LookupResult = z.infer<typeof lookupResultSchema>;

/** `GET /capabilities` */
export const capabilitiesSchema = z.object({ hasModel: z.boolean(), dictionaries: z.array(creditSchema) });
export type Capabilities = z.infer<typeof capabilitiesSchema>;
