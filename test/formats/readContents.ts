import type { Reader } from '@flashcard/core/collection/storage/database';
import { selectRows } from '@flashcard/core/collection/storage/rowStore';
import { isDeleted } from '@flashcard/core/sync/merge';
import { rowKinds } from '@flashcard/core/sync/row';

/** The sign-in subject of the account in a server dump. */
export const FIXTURE_SUBJECT = 'fixture-user';

/** The fields of every live row, by kind and id. */
export async function readContents(reader: Reader) {
  const contents: Record<string, object> = {};
  for (const kind of rowKinds) {
    const liveRows = (await selectRows(reader, kind, 'ORDER BY id')).filter((row) => !isDeleted(row));
    contents[kind] = Object.fromEntries(liveRows.map((row) => [row.id, row.fields]));
  }
  return contents;
}
