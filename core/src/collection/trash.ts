import { limits } from '../model/limits';
import { DAY_MS } from '../schedule/studyDay';
import { toTombstone } from '../sync/merge';
import { deletableKinds } from '../sync/row';
import type { Reader } from './storage/database';
import { queryValues } from './storage/queryValues';
import { selectRows, updateRows } from './storage/rowStore';
import type { Transaction } from './storage/transaction';

export const TRASH_PAGE_SIZE = 50;
export const RETENTION_MS = limits.purgeAfterDays * DAY_MS;

export interface TrashItem {
  kind: 'wordbook' | 'card';
  id: string;
  title: string;
  deletedAt: number;
  /** For a wordbook, the cards deleted with it. */
  cardCount: number;
}

// One transaction gives a wordbook and its cards the same deleted_at.
const DELETED_WITH_WORDBOOK =
  'cards.wordbook_id = wordbooks.id AND cards.deleted_at = wordbooks.deleted_at AND cards.term IS NOT NULL';

/** One page of the deleted wordbooks and cards whose text this device still holds, latest first. */
export function listTrash(reader: Reader, offset = 0): Promise<TrashItem[]> {
  return reader.query<TrashItem>(
    `SELECT 'wordbook' AS kind, id, name AS title, deleted_at AS deletedAt,
       (SELECT count(*) FROM cards WHERE ${DELETED_WITH_WORDBOOK}) AS cardCount
     FROM wordbooks WHERE deleted_at IS NOT NULL AND name IS NOT NULL
     UNION ALL
     SELECT 'card', id, term, deleted_at, 0 FROM cards
     WHERE deleted_at IS NOT NULL AND term IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM wordbooks WHERE ${DELETED_WITH_WORDBOOK})
     ORDER BY deletedAt DESC, id LIMIT ? OFFSET ?`,
    [TRASH_PAGE_SIZE, offset],
  );
}

/** The ids of deleted wordbooks and tags that a live card still uses. */
export async function findDeletedParentsInUse(reader: Reader): Promise<Record<'wordbook' | 'tag', string[]>> {
  const wordbook = await queryValues<string>(
    reader,
    `SELECT id AS value FROM wordbooks WHERE deleted_at IS NOT NULL
     AND EXISTS (SELECT 1 FROM card_counts WHERE wordbook_id = id AND card_count > 0)`,
  );
  const tag = await queryValues<string>(
    reader,
    `SELECT id AS value FROM tags WHERE deleted_at IS NOT NULL
     AND EXISTS (SELECT 1 FROM tag_counts WHERE tag_id = id AND card_count > 0)`,
  );
  return { wordbook, tag };
}

/** Keeps a live card from being hidden inside a deleted wordbook. */
export async function restoreParentsInUse(transaction: Transaction): Promise<void> {
  const parentIds = await findDeletedParentsInUse(transaction);
  await transaction.restore('wordbook', parentIds.wordbook);
  await transaction.restore('tag', parentIds.tag);
}

export async function restoreTrashItem(
  transaction: Transaction,
  { kind, id }: Pick<TrashItem, 'kind' | 'id'>,
): Promise<void> {
  if (kind === 'wordbook') {
    const sql = `SELECT cards.id AS value FROM wordbooks, cards WHERE wordbooks.id = ? AND ${DELETED_WITH_WORDBOOK}`;
    await transaction.restore('card', await queryValues<string>(transaction, sql, [id]));
  }
  await transaction.restore(kind, [id]);
  await restoreParentsInUse(transaction);
}

/** Reduces rows deleted more than 30 days ago to tombstones. This is not a synced change. */
export async function purgeTrash(transaction: Transaction): Promise<void> {
  const cutoff = transaction.moment.time - RETENTION_MS;
  for (const kind of deletableKinds) {
    const titleColumn = kind === 'card' ? 'term' : 'name';
    const rows = await selectRows(transaction, kind, `WHERE deleted_at < ? AND ${titleColumn} IS NOT NULL`, [
      cutoff,
    ]);
    await updateRows(
      transaction,
      kind,
      rows.map((before) => ({ before, after: { ...before, ...toTombstone(before) } })),
    );
    if (rows.length > 0) transaction.markChanged(kind);
  }
}
