import { z } from 'zod';
import { entrySchema } from '@flashcard/core/model/lookup';

/** `grammar` loses its default, because an absent field means one that has not arrived yet. */
export const modelEntrySchema = entrySchema
  .extend({ sourceLang: z.string(), grammar: entrySchema.shape.grammar.unwrap() })
  .partial();

/** The fields that a model has written so far. Empty `meanings` means that it does not know the query. */
export type ModelEntry = z.infer<typeof modelEntrySchema>;
