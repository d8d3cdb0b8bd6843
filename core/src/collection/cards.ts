import { cardFieldsSchema, emptyCardText, type Card, type CardFields } from '../model/card';
import { newSchedule } from '../model/schedule';
import { toTermKey } from '../model/text';
import { CollectionError } from './errors';
import type { Reader } from './storage/database';
import { IN_JSON_ARRAY, selectEntities } from './storage/rowStore';
import type { Transaction } from './storage/transaction';
import { restoreParentsInUse } from './trash';
import { getWordbook, markWordbookUsed } from './wordbooks';

export type CardInput = Pick<CardFields, 'wordbookId' | 'term'> & Partial<CardFields>;

export function createCardFields(input: CardInput, createdAt: number): CardFields {
  return {
    ...emptyCardText,
    sourceLang: null,
    targetLang: null,
    sources: null,
    suspended: false,
    createdAt,
    position: 0,
    ankiGuid: null,
    restored: false,
    schedule: newSchedule,
    ...input,
  };
}

export function getCards(reader: Reader, ids: readonly string[]): Promise<Card[]> {
  return selectEntities(reader, 'card', `WHERE id ${IN_JSON_ARRAY} AND deleted_at IS NULL`, [
    JSON.stringify(ids),
  ]);
}

export async function findCard(reader: Reader, id: string): Promise<Card | null> {
  const [card] = await getCards(reader, [id]);
  return card ?? null;
}

/** In id order. More than one card matches only after a sync collision or a restore. */
export function findCardsByTerm(reader: Reader, wordbookId: string, term: string): Promise<Card[]> {
  const clauses = 'WHERE term_key = ? AND wordbook_id = ? AND deleted_at IS NULL ORDER BY id';
  return selectEntities(reader, 'card', clauses, [toTermKey(term), wordbookId]);
}

/** If the wordbook already has the term, returns that card's id and adds nothing. */
export async function addCard(
  transaction: Transaction,
  input: CardInput,
): Promise<{ id: string; isDuplicate: boolean }> {
  const fields = cardFieldsSchema.parse(createCardFields(input, transaction.moment.time));
  const wordbook = await getWordbook(transaction, input.wordbookId);
  await markWordbookUsed(transaction, wordbook.id);
  const [existing] = await findCardsByTerm(transaction, wordbook.id, fields.term);
  if (existing) return { id: existing.id, isDuplicate: true };
  const id = transaction.createId();
  await transaction.insert('card', [{ id, fields }]);
  return { id, isDuplicate: false };
}

/** Editing a card that another device has just deleted restores it, so the edit is kept. */
export async function updateCard(
  transaction: Transaction,
  id: string,
  changes: Partial<CardFields>,
): Promise<void> {
  const fields = cardFieldsSchema.partial().parse(changes);
  const [card] = await selectEntities(transaction, 'card', 'WHERE id = ? AND term IS NOT NULL', [id]);
  if (!card) throw new CollectionError('notFound', `Card ${id} does not exist`);
  if (fields.term !== undefined && toTermKey(fields.term) !== toTermKey(card.term)) {
    const [existing] = await findCardsByTerm(transaction, card.wordbookId, fields.term);
    if (existing) throw new CollectionError('duplicateTerm', `term is already used by card ${existing.id}`);
  }
  await transaction.update('card', [{ id, fields }]);
  await restoreParentsInUse(transaction);
}

export function setCardsSuspended(
  transaction: Transaction,
  ids: readonly string[],
  suspended: boolean,
): Promise<void> {
  return transaction.update(
    'card',
    ids.map((id) => ({ id, fields: { suspended } })),
  );
}

export function deleteCards(transaction: Transaction, ids: readonly string[]): Promise<void> {
  return transaction.delete('card', ids);
}
