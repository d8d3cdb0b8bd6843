import { splitIntoChunks } from '../../model/arrays';
import type { Fields, RowKind } from '../../sync/row';
import { tables } from '../../sync/tables';
import type { Reader, SqlValue } from './database';
import { columnEncoders, decodeRow, type ColumnEncoder, type StoredRow } from './rowCodec';

/** Bounds the size of one JSON parameter and the time spent encoding it. */
const ROWS_PER_STATEMENT = 1000;

/** A list of any length is bound as one JSON array: `WHERE id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export interface RowChange<Kind extends RowKind = RowKind> {
  before: StoredRow<Kind>;
  after: StoredRow<Kind>;
}

/** `clauses` follows `SELECT * FROM <table>`. */
export async function selectRows<Kind extends RowKind>(
  reader: Reader,
  kind: Kind,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<StoredRow<Kind>[]> {
  const records = await reader.query(`SELECT * FROM ${tables[kind].name} ${clauses}`, parameters);
  return records.map((record) => decodeRow(kind, record));
}

/** Like `selectRows`, without sync metadata. `clauses` must exclude purged rows, which lack fields. */
export async function selectEntities<Kind extends RowKind>(
  reader: Reader,
  kind: Kind,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<(Fields<Kind> & { id: string })[]> {
  const rows = await selectRows(reader, kind, clauses, parameters);
  return rows.map((row) => ({ ...(row.fields as Fields<Kind>), id: row.id }));
}

export async function getRowsById<Kind extends RowKind>(
  reader: Reader,
  kind: Kind,
  ids: readonly string[],
): Promise<Map<string, StoredRow<Kind>>> {
  const rowsById = new Map<string, StoredRow<Kind>>();
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await selectRows(reader, kind, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(chunk)]);
    for (const row of rows) rowsById.set(row.id, row);
  }
  return rowsById;
}

// One JSON parameter crosses to the native module or worker far faster than one parameter per value.
function encodeRows(rows: StoredRow[], columns: ColumnEncoder[]): string {
  return JSON.stringify(rows.map((row) => columns.map((column) => column.encode(row))));
}

export async function insertRows(reader: Reader, kind: RowKind, rows: StoredRow[]): Promise<void> {
  const columns = columnEncoders[kind];
  const names = columns.map((column) => column.name).join(', ');
  const values = columns.map((_, index) => `value ->> '$[${index}]'`).join(', ');
  const sql = `INSERT INTO ${tables[kind].name} (${names}) SELECT ${values} FROM json_each(?)`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await reader.query(sql, [encodeRows(chunk, columns)]);
  }
}

/** Writes only the columns that differ, so that SQLite leaves the other indexes untouched. */
export async function updateRows(reader: Reader, kind: RowKind, changes: RowChange[]): Promise<void> {
  const table = tables[kind].name;
  for (const chunk of splitIntoChunks(changes, ROWS_PER_STATEMENT)) {
    const columns = columnEncoders[kind].filter(
      ({ name, encode }) =>
        name === 'id' || chunk.some(({ before, after }) => encode(before) !== encode(after)),
    );
    const assignments = columns.map((column, index) => `${column.name} = value ->> '$[${index}]'`).slice(1);
    if (assignments.length === 0) continue;
    const rows = chunk.map((change) => change.after);
    await reader.query(
      `UPDATE ${table} SET ${assignments.join(', ')} FROM json_each(?) WHERE ${table}.id = value ->> '$[0]'`,
      [encodeRows(rows, columns)],
    );
  }
}
