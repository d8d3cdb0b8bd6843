import type { SqlDatabase, SqlRecord } from '../collection/storage/database';
import { throwIfAborted } from '../model/timeSlices';
import { rethrowAsCorrupt } from './formatError';
import type { ReadContext } from './source';

const JOURNAL_MODE_OFFSET = 18;
const ROLLBACK_JOURNAL_MODE = [1, 1];
const ROWS_PER_PAGE = 2000;

/** Opens the database file `bytes` for the duration of `read`. Modifies the header in `bytes`. */
export function readSqliteFile<Result>(
  bytes: Uint8Array,
  { openScratchDatabase }: ReadContext,
  read: (database: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  return rethrowAsCorrupt(async () => {
    // An in-memory database cannot be in WAL mode.
    bytes.set(ROLLBACK_JOURNAL_MODE, JOURNAL_MODE_OFFSET);
    const database = await openScratchDatabase(bytes);
    try {
      // Stock SQLite lacks Anki's collation. A view in place of a table could run without end.
      await database.execute(`
        PRAGMA writable_schema = ON;
        UPDATE sqlite_master SET sql = replace(sql, 'COLLATE unicase', 'COLLATE nocase');
        DELETE FROM sqlite_master WHERE type IN ('view', 'trigger');
        PRAGMA writable_schema = RESET;
      `);
      return await read(database);
    } finally {
      await database.close();
    }
  });
}

/** Visits a table in rowid order. Each page crosses from SQLite as one JSON value, which is fastest. */
export async function forEachRecord<Values extends unknown[]>(
  database: SqlDatabase,
  { table, columns, signal }: { table: string; columns: string; signal?: AbortSignal },
  visit: (values: Values) => void,
): Promise<void> {
  let cursor = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const [page] = await database.query<{ records: string; lastRowId: number | null }>(
      `SELECT json_group_array(json_array(${columns})) AS records, CAST(max(row_id) AS REAL) AS lastRowId
       FROM (SELECT rowid AS row_id, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?) AS ${table}`,
      [cursor, ROWS_PER_PAGE],
    );
    if (!page || page.lastRowId === null) return;
    if (!Number.isSafeInteger(page.lastRowId)) throw new RangeError(`rowid ${page.lastRowId} is too large`);
    for (const values of JSON.parse(page.records) as Values[]) visit(values);
    cursor = page.lastRowId;
    throwIfAborted(signal);
  }
}

export async function countRecords(database: SqlDatabase, tableExpression: string): Promise<number> {
  const [row] = await database.query<{ count: number }>(`SELECT count(*) AS count FROM ${tableExpression}`);
  return row?.count ?? 0;
}

/** The `records` must have the same keys in the same order. */
export async function insertRecords(
  database: SqlDatabase,
  table: string,
  records: SqlRecord[],
): Promise<void> {
  if (!records[0]) return;
  const names = Object.keys(records[0]).map((name) => `"${name}"`);
  const values = names.map((_, index) => `value ->> ${index}`);
  await database.query(`INSERT INTO ${table} (${names.join()}) SELECT ${values.join()} FROM json_each(?)`, [
    JSON.stringify(records.map((record) => Object.values(record))),
  ]);
}
