import type { z } from 'zod';
import { cardFieldsSchema } from '../model/card';
import { reviewLogFieldsSchema } from '../model/review';
import { settingsSchema } from '../model/settings';
import { cardTagFieldsSchema, tagFieldsSchema } from '../model/tag';
import { wordbookFieldsSchema } from '../model/wordbook';
import type { Stamps } from './stamp';

/** Parents precede their children. */
export const rowKinds = ['settings', 'wordbook', 'tag', 'card', 'cardTag', 'reviewLog'] as const;
export type RowKind = (typeof rowKinds)[number];

export const deletableKinds = ['wordbook', 'tag', 'card'] as const;
export type DeletableKind = (typeof deletableKinds)[number];

export const fieldSchemas = {
  settings: settingsSchema,
  wordbook: wordbookFieldsSchema,
  tag: tagFieldsSchema,
  card: cardFieldsSchema,
  cardTag: cardTagFieldsSchema,
  reviewLog: reviewLogFieldsSchema,
} satisfies Record<RowKind, z.ZodObject>;

export type Fields<Kind extends RowKind> = z.infer<(typeof fieldSchemas)[Kind]>;

/** The unit of storage and sync. `fields` and `stamps` always have the same keys. */
export interface Row<Kind extends RowKind = RowKind> {
  kind: Kind;
  id: string;
  /** Complete in a live row, except in the settings row, which holds only the values ever changed. */
  fields: Partial<Fields<Kind>> & Record<string, unknown>;
  stamps: Stamps;
  /** The content stamps that a deletion covered; null if the row was never deleted. */
  deletedStamps: Stamps | null;
}

export function isDeletableKind(kind: RowKind): kind is DeletableKind {
  return deletableKinds.some((deletableKind) => deletableKind === kind);
}

/** Identifies a row among those of every kind. */
export function getRowKey({ kind, id }: Pick<Row, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}
