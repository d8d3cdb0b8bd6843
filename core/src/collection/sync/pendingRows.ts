import { groupBy } from '../../model/arrays';
import { toPushedRow } from '../../sync/merge';
import { MAX_BATCH_LENGTH } from '../../sync/protocol';
import { rowKinds, type RowKind } from '../../sync/row';
import { tables } from '../../sync/tables';
import { encodeWireRow, type WireRow } from '../../sync/wireRow';
import { queryCount, type Reader } from '../storage/database';
import { IN_JSON_ARRAY, selectRows } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { clearRejections } from './rejectedRows';

/** Bounds the unused rows that are read when long rows fill a batch early. */
const ROWS_PER_QUERY = 250;

// A deleted wordbook or tag goes last. Otherwise another device could receive it before the deletion
// of its cards or links, find it in use, and restore it.
const PUSH_ORDER: { kind: RowKind; condition: string }[] = [
  { kind: 'settings', condition: 'TRUE' },
  { kind: 'wordbook', condition: 'deleted_at IS NULL' },
  { kind: 'tag', condition: 'deleted_at IS NULL' },
  { kind: 'card', condition: 'TRUE' },
  { kind: 'cardTag', condition: 'TRUE' },
  { kind: 'reviewLog', condition: 'TRUE' },
  { kind: 'wordbook', condition: 'deleted_at IS NOT NULL' },
  { kind: 'tag', condition: 'deleted_at IS NOT NULL' },
];

export interface PendingRow {
  kind: RowKind;
  id: string;
  pendingWrites: number;
  wireRow: WireRow;
}

/** Reads only the indexes of pending rows. Rejected rows are not counted. */
export function countPendingRows(reader: Reader): Promise<number> {
  const counts = rowKinds.map(
    (kind) => `(SELECT count(*) FROM ${tables[kind].name} WHERE pending_writes > 0)`,
  );
  return queryCount(reader, `SELECT ${counts.join(' + ')} AS count`);
}

async function findPendingKinds(reader: Reader): Promise<RowKind[]> {
  const selects = rowKinds.map(
    (kind) =>
      `SELECT '${kind}' AS kind WHERE EXISTS (SELECT 1 FROM ${tables[kind].name} WHERE pending_writes > 0)`,
  );
  return (await reader.query<{ kind: RowKind }>(selects.join(' UNION ALL '))).map(({ kind }) => kind);
}

export async function readPendingBatch(reader: Reader, rowLimit: number): Promise<PendingRow[]> {
  const pendingKinds = await findPendingKinds(reader);
  const batch: PendingRow[] = [];
  let batchLength = 0;
  for (const { kind, condition } of PUSH_ORDER) {
    if (!pendingKinds.includes(kind)) continue;
    const clauses = `WHERE pending_writes > 0 AND ${condition} ORDER BY pending_writes, rowid LIMIT ? OFFSET ?`;
    for (let offset = 0; ; offset += ROWS_PER_QUERY) {
      const rows = await selectRows(reader, kind, clauses, [ROWS_PER_QUERY, offset]);
      for (const row of rows) {
        const wireRow = encodeWireRow(toPushedRow(row));
        batch.push({ kind, id: row.id, pendingWrites: row.pendingWrites, wireRow });
        batchLength += JSON.stringify(wireRow).length;
        if (batch.length === rowLimit || batchLength >= MAX_BATCH_LENGTH) return batch;
      }
      if (rows.length < ROWS_PER_QUERY) break;
    }
  }
  return batch;
}

/** A row that was written again after `batch` was read stays pending. */
export async function acknowledgeBatch(transaction: Transaction, batch: PendingRow[]): Promise<void> {
  for (const [kind, rows] of groupBy(batch, (row) => row.kind)) {
    for (const [pendingWrites, group] of groupBy(rows, (row) => row.pendingWrites)) {
      await transaction.query(
        `UPDATE ${tables[kind].name} SET pending_writes = 0 WHERE id ${IN_JSON_ARRAY} AND pending_writes = ?`,
        [JSON.stringify(group.map((row) => row.id)), pendingWrites],
      );
    }
    await clearRejections(transaction, kind, rows);
  }
}
