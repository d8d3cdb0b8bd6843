import { MAX_BATCH_LENGTH, type PullRequest } from '@flashcard/core/sync/protocol';
import { rowKinds, type RowKind } from '@flashcard/core/sync/row';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import { buildWireRowExpression, getTable } from './rowSql';
import { createCursor, emptyHead, isPositionKnown, type Head, type Page } from './syncStore';

/** Holds each kind's wire rows as a JSON array, or null if the page has none. */
type PageRecord = Record<RowKind, string | null> & {
  head: Head | null;
  isMarkRecorded: boolean;
  lastSeq: number | null;
};

function buildUnion(buildSelect: (kind: RowKind) => RawBuilder<unknown>) {
  return sql.join(
    rowKinds.map((kind) => sql`(${buildSelect(kind)})`),
    sql` UNION ALL `,
  );
}

// One statement, and so one snapshot. A page is a range of sequence numbers, which bounds the rows
// scanned whatever plan PostgreSQL chooses.
function buildPageQuery(userId: string, { since, mark, limit }: PullRequest) {
  const getChangedRows = (kind: RowKind) =>
    sql`${getTable(kind)} WHERE user_id = ${userId} AND seq > ${since}`;
  const firstSeqs = buildUnion((kind) => sql`SELECT seq FROM ${getChangedRows(kind)} ORDER BY seq LIMIT 1`);
  const lengths = buildUnion(
    (kind) => sql`SELECT seq, json_length FROM ${getChangedRows(kind)} AND seq < (SELECT seq FROM range_end)`,
  );
  const rowArrays = rowKinds.map(
    (kind) => sql`(
      SELECT json_agg(${buildWireRowExpression(kind)})::text FROM ${getChangedRows(kind)} AND seq <= page.last_seq
    ) AS ${sql.id(kind)}`,
  );
  return sql<PageRecord>`
    WITH range_end AS (SELECT min(seq) + ${limit} AS seq FROM (${firstSeqs}) AS first_seqs),
    offsets AS (
      SELECT seq, sum(json_length) OVER (ORDER BY seq) - json_length AS json_offset FROM (${lengths}) AS lengths
    ),
    page AS (SELECT max(seq) AS last_seq FROM offsets WHERE json_offset < ${MAX_BATCH_LENGTH})
    SELECT
      (SELECT json_build_object('seq', seq, 'mark', mark) FROM sync_heads WHERE user_id = ${userId}) AS head,
      EXISTS (SELECT FROM sync_marks WHERE user_id = ${userId} AND mark = ${mark}) AS "isMarkRecorded",
      page.last_seq::float8 AS "lastSeq",
      ${sql.join(rowArrays)}
    FROM page`;
}

export async function pullRows(
  database: Database,
  userId: string,
  request: PullRequest,
): Promise<Page | null> {
  const [page] = (await buildPageQuery(userId, request).execute(database)).rows;
  if (!page) throw new Error('The page query returned no row');
  const head = page.head ?? emptyHead;
  if (!isPositionKnown(request, head, page.isMarkRecorded)) return null;
  const members = rowKinds.filter((kind) => page[kind]).map((kind) => `"${kind}":${page[kind]}`);
  return { ...createCursor(head, page.lastSeq ?? head.seq), rowsJson: `{${members.join(',')}}` };
}
