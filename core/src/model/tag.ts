import { z } from 'zod';
import { limits } from './limits';
import { createRequiredTextSchema } from './primitives';

export const tagColors = ['blue', 'green', 'amber', 'red', 'purple', 'teal'] as const;
export type TagColor = (typeof tagColors)[number];

export const tagFormSchema = z.object({ name: createRequiredTextSchema(limits.tagNameLength) });

export const tagFieldsSchema = tagFormSchema.extend({ color: z.enum(tagColors), restored: z.boolean() });
export type Tag = { id: string; name: string; color: TagColor };

export const cardTagFieldsSchema = z.object({ linked: z.boolean() });

/** Every device derives the same id for a link, so concurrent tagging merges into one row. */
export function toCardTagId(cardId: string, tagId: string): string {
  return `${cardId}:${tagId}`;
}
