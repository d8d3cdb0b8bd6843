import type { Rejection } from '../../sync/protocol';
import type { RowKind } from '../../sync/row';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';

export interface RejectedRow extends Rejection {
  /** The wordbook's or tag's name, or the term of the row's card. Null for settings and purged rows. */
  title: string | null;
}

export function listRejectedRows(reader: Reader): Promise<RejectedRow[]> {
  return reader.query<RejectedRow>(
    `SELECT kind, id, reason, CASE kind
       WHEN 'wordbook' THEN (SELECT name FROM wordbooks WHERE id = rejected.id)
       WHEN 'tag' THEN (SELECT name FROM tags WHERE id = rejected.id)
       WHEN 'card' THEN (SELECT term FROM cards WHERE id = rejected.id)
       WHEN 'cardTag' THEN
         (SELECT term FROM card_tags JOIN cards ON cards.id = card_id WHERE card_tags.id = rejected.id)
       WHEN 'reviewLog' THEN
         (SELECT term FROM review_logs JOIN cards ON cards.id = card_id WHERE review_logs.id = rejected.id)
     END AS title
     FROM rejected_rows AS rejected ORDER BY kind, id`,
  );
}

export async function recordRejections(transaction: Transaction, rejections: Rejection[]): Promise<void> {
  if (rejections.length === 0) return;
  await transaction.query(
    `INSERT OR REPLACE INTO rejected_rows (kind, id, reason)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'reason' FROM json_each(?)`,
    [JSON.stringify(rejections)],
  );
}

export async function clearRejections(
  transaction: Transaction,
  kind: RowKind,
  rows: { id: string }[],
): Promise<void> {
  await transaction.query(`DELETE FROM rejected_rows WHERE kind = ? AND id ${IN_JSON_ARRAY}`, [
    kind,
    JSON.stringify(rows.map((row) => row.id)),
  ]);
}
