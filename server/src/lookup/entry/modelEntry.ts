import { z } from 'zod';
import { entrySchema } from '@flashcard/core/model/lookup';

export const modelEntrySchema = entrySchema.extend({ sourceLang: z.string() }).partial();

/** The fields that a model has written so far. Empty `meanings` means that it does not know the query. */
export type ModelEntry = z.infer<typeof modelEntrySchema>;
