import type { Card } from '../model/card';
import { toTermKey } from '../model/text';
import { listCardIds } from './cardList';
import { getCards } from './cards';
import type { Transaction } from './storage/transaction';
import { getWordbook, listWordbooks } from './wordbooks';

/** A card that inherited its languages keeps them when the target wordbook's differ. */
async function reassignCards(transaction: Transaction, cards: Card[], targetId: string): Promise<void> {
  const target = await getWordbook(transaction, targetId);
  const wordbooksById = new Map(
    (await listWordbooks(transaction)).map((wordbook) => [wordbook.id, wordbook]),
  );
  function getLanguage(card: Card, key: 'sourceLang' | 'targetLang'): string | null {
    const inherited = (wordbooksById.get(card.wordbookId) ?? target)[key];
    return card[key] ?? (inherited === target[key] ? null : inherited);
  }
  const patches = cards.map((card) => ({
    id: card.id,
    fields: {
      wordbookId: targetId,
      sourceLang: getLanguage(card, 'sourceLang'),
      targetLang: getLanguage(card, 'targetLang'),
    },
  }));
  await transaction.update('card', patches);
}

/** A card whose term the target wordbook already has stays where it is and counts as skipped. */
export async function moveCards(
  transaction: Transaction,
  ids: readonly string[],
  targetId: string,
): Promise<{ movedCount: number; skippedCount: number }> {
  const targetRows = await transaction.query<{ termKey: string }>(
    'SELECT term_key AS termKey FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL',
    [targetId],
  );
  const usedKeys = new Set(targetRows.map((row) => row.termKey));
  const movable: Card[] = [];
  for (const card of await getCards(transaction, ids)) {
    const key = toTermKey(card.term);
    if (!usedKeys.has(key)) movable.push(card);
    usedKeys.add(key);
  }
  await reassignCards(transaction, movable, targetId);
  return { movedCount: movable.length, skippedCount: ids.length - movable.length };
}

/** Moves every card, duplicates included, then deletes the source wordbook. */
export async function mergeWordbooks(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const cards = await getCards(transaction, await listCardIds(transaction, { wordbookId: sourceId }));
  await reassignCards(transaction, cards, targetId);
  await transaction.delete('wordbook', [sourceId]);
}
