import { listCardIds } from './cardList';
import { queryValues } from './storage/queryValues';
import { IN_JSON_ARRAY } from './storage/rowStore';
import type { Transaction } from './storage/transaction';
import { getWordbook, listWordbooks } from './wordbooks';

/** A card that inherited its languages keeps them when the target wordbook's differ. */
async function reassignCards(transaction: Transaction, ids: string[], targetId: string): Promise<void> {
  const target = await getWordbook(transaction, targetId);
  const wordbooksById = new Map(
    (await listWordbooks(transaction)).map((wordbook) => [wordbook.id, wordbook]),
  );
  await transaction.updateEach('card', ids, ({ fields }) => {
    const source = wordbooksById.get(fields.wordbookId ?? targetId) ?? target;
    return {
      wordbookId: targetId,
      sourceLang: fields.sourceLang ?? (source.sourceLang === target.sourceLang ? null : source.sourceLang),
      targetLang: fields.targetLang ?? (source.targetLang === target.targetLang ? null : source.targetLang),
    };
  });
}

/** A card whose term the target wordbook already has stays where it is and counts as skipped. */
export async function moveCards(
  transaction: Transaction,
  ids: readonly string[],
  targetId: string,
): Promise<{ movedCount: number; skippedCount: number }> {
  const movableIds = await queryValues<string>(
    transaction,
    `SELECT min(id) AS value FROM cards AS card WHERE id ${IN_JSON_ARRAY} AND deleted_at IS NULL
       AND NOT EXISTS (SELECT 1 FROM cards WHERE term_key = card.term_key AND wordbook_id = ? AND deleted_at IS NULL)
     GROUP BY term_key ORDER BY value`,
    [JSON.stringify(ids), targetId],
  );
  await reassignCards(transaction, movableIds, targetId);
  return { movedCount: movableIds.length, skippedCount: ids.length - movableIds.length };
}

/** Moves every card, duplicates included, then deletes the source wordbook. */
export async function mergeWordbooks(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await reassignCards(transaction, await listCardIds(transaction, { wordbookId: sourceId }), targetId);
  await transaction.delete('wordbook', [sourceId]);
}
