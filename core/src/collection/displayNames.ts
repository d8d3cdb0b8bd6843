import { toTermKey } from '../model/text';
import { CollectionError } from './errors';

interface Named {
  id: string;
  name: string;
}

export interface DisplayName {
  /** The name, with " (2)" appended if sync or a restore produced a second row of that name. */
  displayName: string;
  /** The id of the first row with the same name; null in that row itself. */
  duplicateOfId: string | null;
}

/** `rows` must be in id order, so that every device numbers duplicates alike. */
export function addDisplayNames<Item extends Named>(rows: Item[]): (Item & DisplayName)[] {
  const idsByKey = new Map<string, string[]>();
  return rows.map((row) => {
    const key = toTermKey(row.name);
    const earlierIds = idsByKey.get(key) ?? [];
    idsByKey.set(key, [...earlierIds, row.id]);
    const displayName = earlierIds.length === 0 ? row.name : `${row.name} (${earlierIds.length + 1})`;
    return { ...row, displayName, duplicateOfId: earlierIds[0] ?? null };
  });
}

export function findByName<Item extends Named>(rows: Item[], name: string): Item | undefined {
  const key = toTermKey(name);
  return rows.find((row) => toTermKey(row.name) === key);
}

/** The row `ownId` may keep its current name even if a duplicate of it exists. */
export function assertNameAvailable(rows: Named[], name: string, ownId: string | null): void {
  const matches = rows.filter((row) => toTermKey(row.name) === toTermKey(name));
  if (matches.length > 0 && !matches.some((row) => row.id === ownId)) {
    throw new CollectionError('duplicateName', `name is already used by row ${matches[0]?.id}`);
  }
}
