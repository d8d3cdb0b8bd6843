import type { Reader } from '../storage/database';
import { writeCache } from './queries';

interface WordbookCardCount {
  id: string;
  cardCount: number;
}

/** A deleted card keeps its row, so this changes exactly when a card is inserted. */
export const LAST_CARD_ROW_ID = '(SELECT coalesce(max(rowid), 0) FROM cards)';

/** Counting scans every card, so the result is kept in the `card_counts` cache until cards change. */
export async function listCardCounts(reader: Reader): Promise<WordbookCardCount[]> {
  const cached = await reader.query<{ id: string; cardCount: number | null }>(
    `SELECT id, card_count AS cardCount
     FROM wordbooks LEFT JOIN card_counts ON wordbook_id = id AND last_row_id = ${LAST_CARD_ROW_ID}
     WHERE deleted_at IS NULL`,
  );
  if (cached.every((row): row is WordbookCardCount => row.cardCount !== null)) return cached;

  const counts = await reader.query<WordbookCardCount>(
    `SELECT id, (SELECT count(*) FROM cards WHERE wordbook_id = wordbooks.id AND deleted_at IS NULL) AS cardCount
     FROM wordbooks WHERE deleted_at IS NULL`,
  );
  await writeCache(
    reader,
    `INSERT OR REPLACE INTO card_counts
       SELECT value ->> 'id', value ->> 'cardCount', ${LAST_CARD_ROW_ID} FROM json_each(?)`,
    [JSON.stringify(counts)],
  );
  return counts;
}
