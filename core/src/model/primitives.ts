import { z } from 'zod';
import { limits } from './limits';
import { isStorableText } from './text';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

export function createTextSchema(maxLength: number) {
  return z.string().max(maxLength).refine(isStorableText, 'Contains a NUL or an unpaired surrogate');
}

export function createRequiredTextSchema(maxLength: number) {
  return z.string().trim().min(1).pipe(createTextSchema(maxLength));
}

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a UUID');
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const countSchema = z.int32().min(0);

/** A BCP 47 tag, or `auto` where a source language may be undetermined. */
export const languageTagSchema = z
  .string()
  .regex(/^(auto|[a-z]{2,3}(-[a-z0-9]{2,8}){0,3})$/i, 'Expected a BCP 47 language tag');

const exampleSchema = z.object({
  src: createTextSchema(limits.exampleLength),
  tgt: createTextSchema(limits.exampleLength),
});
export type Example = z.infer<typeof exampleSchema>;

export const examplesSchema = z.array(exampleSchema).max(limits.exampleCount);
export const wordArraySchema = z.array(createTextSchema(limits.termLength)).max(limits.relatedWordCount);
