import type { Row, RowKind } from './row';
import { getHighestStamp, getStampTime, type Stamp, type Stamps } from './stamp';

/** Studying writes these fields, and studying must not undelete a row. */
const NON_CONTENT_FIELDS = new Set(['schedule', 'lastUsedAt']);

export function isContentField(field: string): boolean {
  return !NON_CONTENT_FIELDS.has(field);
}

/** The keys of `candidate` that `base` lacks or holds with a lower stamp. */
function findNewerFields(candidate: Stamps | null, base: Stamps | null): string[] {
  const fields: string[] = [];
  for (const field in candidate) {
    const stamp = candidate[field] ?? '';
    const baseStamp = base?.[field] ?? '';
    // Most stamps are equal, and equality is cheaper to test than order.
    if (stamp !== baseStamp && stamp > baseStamp) fields.push(field);
  }
  return fields;
}

/** Whether merging `candidate` into `base` would change `base`. */
export function hasNewerData(candidate: Row, base: Row): boolean {
  return (
    findNewerFields(candidate.stamps, base.stamps).length > 0 ||
    findNewerFields(candidate.deletedStamps, base.deletedStamps).length > 0
  );
}

function replaceEntries<Entries extends Record<string, unknown>>(
  base: Entries,
  source: Entries,
  keys: (keyof Entries)[],
): Entries {
  const result = { ...base };
  for (const key of keys) result[key] = source[key];
  return result;
}

function mergeStamps(base: Stamps | null, incoming: Stamps): Stamps {
  return replaceEntries(base ?? {}, incoming, findNewerFields(incoming, base));
}

/**
 * Keeps, per field, the value with the higher stamp. Commutative, associative and idempotent.
 * Returns `base` itself when `incoming` adds nothing.
 */
export function mergeRows<Kind extends RowKind>(base: Row<Kind>, incoming: Row<Kind>): Row<Kind> {
  const newerFields = findNewerFields(incoming.stamps, base.stamps);
  const newerDeletions = findNewerFields(incoming.deletedStamps, base.deletedStamps);
  if (newerFields.length === 0 && newerDeletions.length === 0) return base;
  return {
    ...base,
    fields: replaceEntries(base.fields, incoming.fields, newerFields),
    stamps: replaceEntries(base.stamps, incoming.stamps, newerFields),
    deletedStamps: incoming.deletedStamps
      ? mergeStamps(base.deletedStamps, incoming.deletedStamps)
      : base.deletedStamps,
  };
}

/** A row is deleted while no content field is newer than the deletion, so a concurrent edit undeletes it. */
export function isDeleted(row: Row): boolean {
  return row.deletedStamps !== null && !findNewerFields(row.stamps, row.deletedStamps).some(isContentField);
}

/** Also records `deletedAt` among the stamps, so that every device agrees on the deletion time. */
export function markDeleted<Kind extends RowKind>(row: Row<Kind>, deletedAt: Stamp): Row<Kind> {
  const contentStamps = Object.fromEntries(
    Object.entries(row.stamps).filter(([field]) => isContentField(field)),
  );
  return { ...row, deletedStamps: mergeStamps(row.deletedStamps, { ...contentStamps, deletedAt }) };
}

export function getDeletedAt(row: Row): number | null {
  return isDeleted(row) ? getStampTime(row.deletedStamps?.deletedAt ?? getHighestStamp(row)) : null;
}

/** Drops the content fields. A deleted row is pushed in this form, and stored in it after the purge. */
export function toTombstone(row: Row): Row {
  const stamps = Object.entries(row.stamps).filter(([field]) => !isContentField(field));
  return {
    ...row,
    fields: Object.fromEntries(stamps.map(([field]) => [field, row.fields[field]])),
    stamps: Object.fromEntries(stamps),
  };
}

export function toPushedRow(row: Row): Row {
  return isDeleted(row) ? toTombstone(row) : row;
}
