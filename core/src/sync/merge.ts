import type { Row, RowKind } from './row';
import { getHighestStamp, getStampTime, type Stamp, type Stamps } from './stamp';

/** Studying writes these fields, and studying must not undelete a row. */
const NON_CONTENT_FIELDS = new Set(['schedule', 'lastUsedAt']);

export function isContentField(field: string): boolean {
  return !NON_CONTENT_FIELDS.has(field);
}

/** The `[field, stamp]` entries of `candidate` that `base` lacks or holds with a lower stamp. */
export function findNewerStamps(candidate: Stamps | null, base: Stamps | null): [string, string][] {
  return Object.entries(candidate ?? {}).filter(([field, stamp]) => stamp > (base?.[field] ?? ''));
}

/** Whether merging `candidate` into `base` would change `base`. */
export function hasNewerData(candidate: Row, base: Row): boolean {
  return (
    findNewerStamps(candidate.stamps, base.stamps).length > 0 ||
    findNewerStamps(candidate.deletedStamps, base.deletedStamps).length > 0
  );
}

function mergeStamps(base: Stamps | null, incoming: Stamps): Stamps {
  return { ...base, ...Object.fromEntries(findNewerStamps(incoming, base)) };
}

/**
 * Keeps, per field, the value with the higher stamp. Commutative, associative and idempotent.
 * Returns `base` itself when `incoming` adds nothing.
 */
export function mergeRows<Kind extends RowKind>(base: Row<Kind>, incoming: Row<Kind>): Row<Kind> {
  if (!hasNewerData(incoming, base)) return base;
  const newerFields = findNewerStamps(incoming.stamps, base.stamps).map(
    ([field]) => [field, incoming.fields[field]] as const,
  );
  return {
    ...base,
    fields: { ...base.fields, ...Object.fromEntries(newerFields) },
    stamps: mergeStamps(base.stamps, incoming.stamps),
    deletedStamps: incoming.deletedStamps
      ? mergeStamps(base.deletedStamps, incoming.deletedStamps)
      : base.deletedStamps,
  };
}

/** A row is deleted while no content field is newer than the deletion, so a concurrent edit undeletes it. */
export function isDeleted(row: Row): boolean {
  if (!row.deletedStamps) return false;
  return !findNewerStamps(row.stamps, row.deletedStamps).some(([field]) => isContentField(field));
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
