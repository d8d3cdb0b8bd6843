import { groupBy } from '@flashcard/core/model/arrays';
import { toTombstone } from '@flashcard/core/sync/merge';
import { deletableKinds, rowKinds, type DeletableKind } from '@flashcard/core/sync/row';
import { decodeWireRow, type WireRow } from '@flashcard/core/sync/wireRow';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { buildWireRowExpression, getTable } from './rowSql';
import { writeRows } from './writeRows';

const PURGE_BATCH_ROWS = 1000;

/** Returns the number of rows purged. They keep their `seq`, because a purge is not a synced change. */
async function purgeBatch(transaction: Database, kind: DeletableKind, time: number): Promise<number> {
  // SKIP LOCKED avoids a deadlock with a push or with another instance's purge.
  const { rows: records } = await sql<{ userId: string; seq: number; wireRow: WireRow }>`
    SELECT user_id AS "userId", seq::float8, ${buildWireRowExpression(kind)} AS "wireRow" FROM ${getTable(kind)}
    WHERE purge_at < ${time} LIMIT ${PURGE_BATCH_ROWS} FOR UPDATE SKIP LOCKED
  `.execute(transaction);
  for (const [userId, userRecords] of groupBy(records, (record) => record.userId)) {
    const tombstones = userRecords.map(({ seq, wireRow }) => ({
      seq,
      row: toTombstone(decodeWireRow(kind, wireRow)),
    }));
    await writeRows(transaction, userId, tombstones, time);
  }
  return records.length;
}

export async function purgeDeletedRows(database: Database, time: number): Promise<void> {
  for (const kind of deletableKinds) {
    let purgedCount;
    do {
      purgedCount = await database
        .transaction()
        .execute((transaction) => purgeBatch(transaction, kind, time));
    } while (purgedCount === PURGE_BATCH_ROWS);
  }
}

/** Call it after deleting the user in the same transaction, which waits for the user's pushes to end. */
export async function deleteSyncRows(transaction: Database, userId: string): Promise<void> {
  for (const kind of rowKinds) {
    // Every row has seq > 0. The condition selects the partial index.
    await sql`DELETE FROM ${getTable(kind)} WHERE user_id = ${userId} AND seq > 0`.execute(transaction);
  }
  await sql`DELETE FROM sync_marks WHERE user_id = ${userId}`.execute(transaction);
  await sql`DELETE FROM sync_heads WHERE user_id = ${userId}`.execute(transaction);
}
