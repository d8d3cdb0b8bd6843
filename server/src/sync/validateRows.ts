import { isDeepStrictEqual } from 'node:util';
import { idSchema } from '@flashcard/core/model/primitives';
import { SETTINGS_ID, settingsSchema } from '@flashcard/core/model/settings';
import { isContentField, mergeRows } from '@flashcard/core/sync/merge';
import type { Rejection, RejectionReason } from '@flashcard/core/sync/protocol';
import {
  fieldSchemas,
  isDeletableKind,
  rowKinds,
  type DeletableKind,
  type Row,
  type RowKind,
} from '@flashcard/core/sync/row';
import { STAMP_PATTERN } from '@flashcard/core/sync/stamp';
import { tables } from '@flashcard/core/sync/tables';
import { decodeWireRow, type WireRow, type WireRows } from '@flashcard/core/sync/wireRow';
import { z, ZodError } from 'zod';

const idSchemas: Record<RowKind, z.ZodType> = {
  settings: z.literal(SETTINGS_ID),
  wordbook: idSchema,
  tag: idSchema,
  card: idSchema,
  cardTag: z.templateLiteral([idSchema, ':', idSchema]),
  reviewLog: idSchema,
};

const tombstoneSchemas: Record<DeletableKind, z.ZodObject> = {
  wordbook: fieldSchemas.wordbook.pick({ lastUsedAt: true }),
  tag: z.object({}),
  card: fieldSchemas.card.pick({ schedule: true }),
};

const partialSettingsSchema = settingsSchema.partial();
const stampsSchema = z.record(z.string(), z.string().regex(STAMP_PATTERN));

function assertStampsValid(stamps: unknown, allowedKeys: string[]): void {
  if (!Object.keys(stampsSchema.parse(stamps)).every((key) => allowedKeys.includes(key))) {
    throw new Error('stamps names an unknown field');
  }
}

/** Any other row must be complete, or merging it could produce a live row with missing fields. */
function selectFieldsSchema({ kind, stamps, deletedStamps }: Row): z.ZodObject {
  if (kind === 'settings') return partialSettingsSchema;
  const isTombstone = deletedStamps !== null && !Object.keys(stamps).some(isContentField);
  return isTombstone && isDeletableKind(kind) ? tombstoneSchemas[kind] : fieldSchemas[kind];
}

/** `wireRow` is untrusted after its id. Returns the values as sent, because a stamp identifies one value. */
function parseRow(kind: RowKind, wireRow: WireRow): Row {
  const { fields, columns } = tables[kind];
  const row = decodeWireRow(kind, wireRow);
  idSchemas[kind].parse(row.id);
  if (!STAMP_PATTERN.test(wireRow[1])) assertStampsValid(row.stamps, fields);
  if (row.deletedStamps !== null) {
    if (!isDeletableKind(kind)) throw new Error(`deletedStamps must be null in a ${kind} row`);
    assertStampsValid(row.deletedStamps, [...fields, 'deletedAt']);
  }
  const parsedFields = selectFieldsSchema(row).parse(row.fields);
  for (const { type, field } of columns) {
    if (type === 'json' && !isDeepStrictEqual(parsedFields[field], row.fields[field])) {
      throw new Error(`${field} has an unknown key`);
    }
  }
  return row;
}

function getRejectionReason(error: unknown): RejectionReason {
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (issue?.code === 'too_big' && ['string', 'array'].includes(issue.origin)) return 'tooLong';
  // The only refinement in the field schemas is `isStorableText`.
  return issue?.code === 'custom' ? 'invalidCharacters' : 'invalidValue';
}

/** Validates each row separately, so that one invalid row cannot block a queue, and merges repeated ids. */
export function validateRows(wireRows: WireRows): { rows: Row[]; rejected: Rejection[] } {
  const rows: Row[] = [];
  const rejected: Rejection[] = [];
  for (const kind of rowKinds) {
    const rowsById = new Map<string, Row>();
    for (const wireRow of wireRows[kind] ?? []) {
      try {
        const row = parseRow(kind, wireRow);
        const earlierRow = rowsById.get(row.id);
        rowsById.set(row.id, earlierRow ? mergeRows(earlierRow, row) : row);
      } catch (error) {
        rejected.push({ kind, id: wireRow[0], reason: getRejectionReason(error) });
      }
    }
    rows.push(...rowsById.values());
  }
  return { rows, rejected };
}
