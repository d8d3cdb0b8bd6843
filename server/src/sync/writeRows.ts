import { groupBy } from '@flashcard/core/model/arrays';
import { isDeletableKind, type RowKind } from '@flashcard/core/sync/row';
import { encodeWireRow } from '@flashcard/core/sync/wireRow';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { SequencedRow } from './planPush';
import { getPurgeTime } from './retention';
import { getTable, listWireColumns } from './rowSql';

/** A JSON array of the wire row's values followed by `seq`, `json_length` and `purge_at`. */
function encodeRecord({ row, seq }: SequencedRow, time: number): string {
  const json = JSON.stringify(encodeWireRow(row));
  return `${json.slice(0, -1)},${seq},${json.length},${getPurgeTime(row, time)}]`;
}

function buildUpsert(kind: RowKind, userId: string, recordsJson: string) {
  const columns = [
    ...listWireColumns(kind),
    { name: 'seq', sqlType: 'bigint', index: -3 },
    { name: 'json_length', sqlType: 'integer', index: -2 },
    ...(isDeletableKind(kind) ? [{ name: 'purge_at', sqlType: 'bigint', index: -1 }] : []),
  ];
  const names = columns.map(({ name }) => name);
  const values = columns.map(({ index, sqlType }) => `(record ->> ${index})::${sqlType}`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  return sql`
    INSERT INTO ${getTable(kind)} (user_id, ${sql.raw(names.join(', '))})
    SELECT ${userId}, ${sql.raw(values.join(', '))} FROM jsonb_array_elements(${recordsJson}) AS record
    ON CONFLICT (id, user_id) DO UPDATE SET ${sql.raw(assignments.join(', '))}`;
}

/** Inserts or replaces `rows` with one statement per table. */
export async function writeRows(transaction: Database, userId: string, rows: SequencedRow[], time: number) {
  for (const [kind, rowsOfKind] of groupBy(rows, ({ row }) => row.kind)) {
    const records = rowsOfKind.map((row) => encodeRecord(row, time));
    await buildUpsert(kind, userId, `[${records.join(',')}]`).execute(transaction);
  }
}
