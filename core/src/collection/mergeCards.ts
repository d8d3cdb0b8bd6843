import type { Card, CardText } from '../model/card';
import { joinCardText } from '../model/joinCardText';
import { findCardsByTerm, updateCard } from './cards';
import { IN_JSON_ARRAY, selectEntities } from './storage/rowStore';
import type { Transaction } from './storage/transaction';
import { listTagLinks, setTagLinks } from './tags';

function pickLastReviewed(a: Card, b: Card): Card {
  return (b.schedule.lastReviewedAt ?? 0) > (a.schedule.lastReviewedAt ?? 0) ? b : a;
}

/**
 * Joins the cards that share `card`'s term and wordbook, with their text, tags and history, and returns
 * the remaining card's id. The lowest id remains, so two devices that merge concurrently agree.
 */
export async function mergeDuplicateCards(
  transaction: Transaction,
  card: Pick<Card, 'id' | 'wordbookId' | 'term'>,
): Promise<string> {
  const [target, ...duplicates] = await findCardsByTerm(transaction, card.wordbookId, card.term);
  if (!target) return card.id;
  const duplicateIds = duplicates.map((duplicate) => duplicate.id);

  const text = duplicates.reduce<CardText>(joinCardText, target);
  const { schedule } = duplicates.reduce(pickLastReviewed, target);
  await updateCard(transaction, target.id, { ...text, schedule });

  const links = await listTagLinks(transaction, duplicateIds);
  await setTagLinks(
    transaction,
    links.map(({ tagId }) => ({ cardId: target.id, tagId })),
    true,
  );

  const logs = await selectEntities(transaction, 'reviewLog', `WHERE card_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(duplicateIds),
  ]);
  await transaction.update(
    'reviewLog',
    logs.map(({ id, review }) => ({ id, fields: { review: { ...review, cardId: target.id } } })),
  );

  await transaction.delete('card', duplicateIds);
  return target.id;
}
