import { z } from 'zod';
import type { LanguagePair } from './languages';
import { limits } from './limits';
import {
  countSchema,
  createRequiredTextSchema,
  createTextSchema,
  examplesSchema,
  idSchema,
  languageTagSchema,
  timestampSchema,
  wordArraySchema,
} from './primitives';
import { scheduleSchema } from './schedule';

/** The fields that a learner edits, shared by the editor form and sync validation. */
export const cardTextSchema = z.object({
  term: createRequiredTextSchema(limits.termLength),
  phonetic: createTextSchema(limits.phoneticLength),
  /** One sense per line. */
  meaning: createTextSchema(limits.meaningLength),
  notes: createTextSchema(limits.notesLength),
  examples: examplesSchema,
  pos: wordArraySchema,
  nuance: createTextSchema(limits.usageNoteLength),
  /** What is memorised with the word, such as its article, plural or measure word. */
  grammar: createTextSchema(limits.usageNoteLength),
  synonyms: wordArraySchema,
  antonyms: wordArraySchema,
});
export type CardText = z.infer<typeof cardTextSchema>;
export const cardTextFields = cardTextSchema.keyof().options;

export const sourcesSchema = z.object({
  /** The origin of each looked-up field. A field without an entry was typed or imported. */
  origins: z.partialRecord(cardTextSchema.keyof(), z.enum(['dictionary', 'model'])),
  /** Names of the dictionaries and word lists that contributed. */
  credits: wordArraySchema,
});
export type Sources = z.infer<typeof sourcesSchema>;

export const cardFieldsSchema = cardTextSchema.extend({
  wordbookId: idSchema,
  /** Languages of this card; null means those of its wordbook. */
  sourceLang: languageTagSchema.nullable(),
  targetLang: languageTagSchema.nullable(),
  sources: sourcesSchema.nullable(),
  suspended: z.boolean(),
  createdAt: timestampSchema,
  /** Index among the cards created together. New cards are studied in `createdAt, position` order. */
  position: countSchema,
  /** The guid of the Anki note that this card was imported from. */
  ankiGuid: createTextSchema(limits.termLength).nullable(),
  restored: z.boolean(),
  schedule: scheduleSchema,
});
export type CardFields = z.infer<typeof cardFieldsSchema>;
export type Card = CardFields & { id: string };

export const emptyCardText: CardText = {
  term: '',
  phonetic: '',
  meaning: '',
  notes: '',
  examples: [],
  pos: [],
  nuance: '',
  grammar: '',
  synonyms: [],
  antonyms: [],
};

export function getCardLanguages(
  card: Pick<CardFields, 'sourceLang' | 'targetLang'>,
  wordbook: LanguagePair,
): LanguagePair {
  return {
    sourceLang: card.sourceLang ?? wordbook.sourceLang,
    targetLang: card.targetLang ?? wordbook.targetLang,
  };
}
