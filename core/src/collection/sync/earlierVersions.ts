import { dequal } from 'dequal/lite';
import { emptyCardText, type CardText } from '../../model/card';
import { findLostFields } from '../../sync/conflicts';
import { findCard, updateCard } from '../cards';
import type { Reader } from '../storage/database';
import type { RowChange } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { RETENTION_MS } from '../trash';

type FieldValue = { [Field in keyof CardText]: { field: Field; value: CardText[Field] } }[keyof CardText];

/** The text of one card field that a concurrent edit on another device replaced. */
export type EarlierVersion = FieldValue & { id: number; cardId: string; replacedAt: number };

export async function saveEarlierVersions(transaction: Transaction, cardChanges: RowChange[]): Promise<void> {
  const versions = cardChanges.flatMap(({ before, after }) =>
    findLostFields(before, after)
      .filter((field) => !dequal(before.fields[field], emptyCardText[field]))
      .map((field) => ({ cardId: before.id, field, json: JSON.stringify(before.fields[field]) })),
  );
  if (versions.length === 0) return;
  await transaction.query(
    `INSERT INTO earlier_versions (card_id, field, value, replaced_at)
     SELECT value ->> 'cardId', value ->> 'field', value ->> 'json', ? FROM json_each(?)`,
    [transaction.moment.time, JSON.stringify(versions)],
  );
  transaction.markChanged('earlierVersion');
}

/** Latest first. A version that equals the card's current text is omitted. */
export async function listEarlierVersions(reader: Reader, cardId: string): Promise<EarlierVersion[]> {
  const records = await reader.query<Omit<EarlierVersion, 'value'> & { value: string }>(
    `SELECT id, card_id AS cardId, field, value, replaced_at AS replacedAt FROM earlier_versions
     WHERE card_id = ? ORDER BY id DESC`,
    [cardId],
  );
  const card = await findCard(reader, cardId);
  return records
    .map((record) => ({ ...record, value: JSON.parse(record.value) }) as EarlierVersion)
    .filter(({ field, value }) => !dequal(value, card?.[field]));
}

/** An ordinary edit. The version stays stored, so undoing the edit lists it again. */
export function restoreEarlierVersion(transaction: Transaction, version: EarlierVersion): Promise<void> {
  return updateCard(transaction, version.cardId, { [version.field]: version.value });
}

export async function dismissEarlierVersion(transaction: Transaction, id: number): Promise<void> {
  await transaction.query('DELETE FROM earlier_versions WHERE id = ?', [id]);
  transaction.markChanged('earlierVersion');
}

/** Deletes the versions that were replaced more than 30 days ago. */
export async function purgeEarlierVersions(transaction: Transaction): Promise<void> {
  const purged = await transaction.query('DELETE FROM earlier_versions WHERE replaced_at < ? RETURNING id', [
    transaction.moment.time - RETENTION_MS,
  ]);
  if (purged.length > 0) transaction.markChanged('earlierVersion');
}
