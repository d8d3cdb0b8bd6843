import { groupBy } from '@flashcard/core/model/arrays';
import type { SyncPosition } from '@flashcard/core/sync/protocol';
import type { Row } from '@flashcard/core/sync/row';
import { decodeWireRow, type WireRow } from '@flashcard/core/sync/wireRow';
import { sql } from 'kysely';
import { lockUserAgainstDeletion } from '../accounts/lockUser';
import type { Database } from '../database/database';
import { planPush } from './planPush';
import { buildWireRowExpression, getIdType, getTable } from './rowSql';
import { emptyHead, isPositionKnown, type Cursor, type Head } from './syncStore';
import { writeRows } from './writeRows';

/**
 * Serializes a user's pushes until commit, so that sequence numbers become visible in order. Those of a
 * PostgreSQL sequence do not, and a pull would skip rows.
 */
async function lockHead(transaction: Database, userId: string, deviceMark: string) {
  const { rows } = await sql<Head & { isMarkRecorded: boolean }>`
    INSERT INTO sync_heads (user_id, seq, mark) VALUES (${userId}, ${emptyHead.seq}, ${emptyHead.mark})
    ON CONFLICT (user_id) DO UPDATE SET seq = sync_heads.seq
    RETURNING seq::float8, mark,
      EXISTS (SELECT FROM sync_marks WHERE user_id = ${userId} AND mark = ${deviceMark}) AS "isMarkRecorded"
  `.execute(transaction);
  const [head] = rows;
  if (!head) throw new Error('The upsert into sync_heads returned no row');
  return head;
}

async function advanceHead(transaction: Database, userId: string, { seq, mark }: Head): Promise<void> {
  await sql`
    WITH new_mark AS (INSERT INTO sync_marks (user_id, mark) VALUES (${userId}, ${mark}))
    UPDATE sync_heads SET seq = ${seq}, mark = ${mark} WHERE user_id = ${userId}
  `.execute(transaction);
}

async function readStoredRows(transaction: Database, userId: string, pushedRows: Row[]): Promise<Row[]> {
  const storedRows: Row[] = [];
  for (const [kind, rowsOfKind] of groupBy(pushedRows, (row) => row.kind)) {
    const ids = rowsOfKind.map((row) => row.id);
    // LIMIT keeps the subquery a primary key lookup per id; a join could be planned as a table scan.
    const { rows } = await sql<{ wireRow: WireRow }>`
      SELECT "wireRow" FROM unnest(${ids}::${sql.raw(getIdType(kind))}[]) AS pushed_id, LATERAL (
        SELECT ${buildWireRowExpression(kind)} AS "wireRow" FROM ${getTable(kind)}
        WHERE id = pushed_id AND user_id = ${userId} LIMIT 1
      ) AS stored
    `.execute(transaction);
    storedRows.push(...rows.map(({ wireRow }) => decodeWireRow(kind, wireRow)));
  }
  return storedRows;
}

export function pushRows(
  database: Database,
  userId: string,
  position: SyncPosition,
  pushedRows: Row[],
  time: number,
): Promise<Cursor | null> {
  return database.transaction().execute(async (transaction) => {
    await lockUserAgainstDeletion(transaction, userId);
    const head = await lockHead(transaction, userId, position.mark);
    if (!isPositionKnown(position, head, head.isMarkRecorded)) return null;
    const storedRows = await readStoredRows(transaction, userId, pushedRows);
    const { changedRows, nextHead, cursor } = planPush({
      head,
      since: position.since,
      pushedRows,
      storedRows,
    });
    if (changedRows.length > 0) {
      await writeRows(transaction, userId, changedRows, time);
      await advanceHead(transaction, userId, nextHead);
    }
    return cursor;
  });
}
