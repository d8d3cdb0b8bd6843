import { randomUUID } from 'node:crypto';
import { createCardFields } from '@flashcard/core/collection/cards';
import type { Row, RowKind } from '@flashcard/core/sync/row';
import { createStamp, getHighestStamp } from '@flashcard/core/sync/stamp';

/** Writes `fields`, valid or not, with a stamp above all of the row's. */
export function editRow(row: Row, fields: Record<string, unknown>): Row {
  const stamp = createStamp(0, '0123abcd', getHighestStamp(row));
  const stamps = Object.fromEntries(Object.keys(fields).map((field) => [field, stamp]));
  return { ...row, fields: { ...row.fields, ...fields }, stamps: { ...row.stamps, ...stamps } };
}

export function createRow(kind: RowKind, fields: Record<string, unknown>, id: string = randomUUID()): Row {
  return editRow({ kind, id, fields: {}, stamps: {}, deletedStamps: null }, fields);
}

export function createCardRow(fields: Record<string, unknown> = {}): Row {
  return createRow('card', {
    ...createCardFields({ wordbookId: randomUUID(), term: 'abate' }, 0),
    ...fields,
  });
}
