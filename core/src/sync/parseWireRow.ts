import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { idSchema } from '../model/primitives';
import { SETTINGS_ID, settingsSchema } from '../model/settings';
import { isContentField } from './merge';
import { fieldSchemas, isDeletableKind, type DeletableKind, type Row, type RowKind } from './row';
import { STAMP_PATTERN } from './stamp';
import { tables } from './tables';
import { decodeWireRow, type WireRow } from './wireRow';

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

function assertStampsValid(stamps: unknown, allowedKeys: string[]): void {
  if (typeof stamps !== 'object' || stamps === null || Array.isArray(stamps))
    throw new Error('stamps is not an object');
  if (!Object.keys(stamps).every((key) => allowedKeys.includes(key)))
    throw new Error('stamps names an unknown field');
  // Most fields share one stamp.
  for (const stamp of new Set<unknown>(Object.values(stamps))) {
    if (typeof stamp !== 'string' || !STAMP_PATTERN.test(stamp))
      throw new Error('stamps has a malformed stamp');
  }
}

/** Any other row must be complete, or merging it could produce a live row with missing fields. */
function selectFieldsSchema({ kind, stamps, deletedStamps }: Row): z.ZodObject {
  if (kind === 'settings') return partialSettingsSchema;
  const isTombstone = deletedStamps !== null && !Object.keys(stamps).some(isContentField);
  return isTombstone && isDeletableKind(kind) ? tombstoneSchemas[kind] : fieldSchemas[kind];
}

/** Decodes an untrusted row, or throws. Values are not normalized, because a stamp identifies one value. */
export function parseWireRow(kind: RowKind, wireRow: WireRow): Row {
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
    if (type === 'json' && !dequal(parsedFields[field], row.fields[field])) {
      throw new Error(`${field} has an unknown key`);
    }
  }
  return row;
}
