import { splitIntoChunks } from '../../model/arrays';
import type { Fields, RowKind } from '../../sync/row';
import { tables } from '../../sync/tables';
import type { Reader, SqlValue } from './database';
import { columnEncoders, isColumnChanged, type ColumnEncoder, type StoredRow } from './rowCodec';
import { decodeRow, rowSelects } from './rowDecoder';

/** Bounds the size of one JSON parameter and the time spent encoding it. */
const ROWS_PER_STATEMENT = 1000;

/** A list of any length is bound as one JSON array: `WHERE id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export interface RowChange<Kind extends RowKind = RowKind> {
  before: StoredRow<Kind>;
  after: StoredRow<Kind>;
}

/** `clauses` follows `FROM <table>`. */
export async function selectRows<Kind extends RowKind>(
  reader: Reader,
  kind: Kind,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<StoredRow<Kind>[]> {
  const records = await reader.query(`${rowSelects[kind]} ${clauses}`, parameters);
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

interface EncodedRows {
  /** One SQL expression per column, to select from `JSON_ROWS`. */
  expressions: string[];
  parameters: SqlValue[];
}

/** OFFSET keeps SQLite from flattening the subquery, which would serialize `value` again for each column. */
const JSON_ROWS = '(SELECT value FROM json_each(?1) LIMIT -1 OFFSET 0)';

/**
 * JSON crosses to the native module or worker far faster than one parameter per value. A value that all
 * `rows` share is sent and extracted once.
 */
function encodeRows(rows: StoredRow[], columns: ColumnEncoder[]): EncodedRows {
  const sharedValues: unknown[] = [];
  const varyingColumns: ColumnEncoder[] = [];
  const expressions = columns.map((column) => {
    const firstValue = rows[0] && column.encode(rows[0]);
    return rows.every((row) => column.encode(row) === firstValue)
      ? `?2 ->> '$[${sharedValues.push(firstValue) - 1}]'`
      : `value ->> '$[${varyingColumns.push(column) - 1}]'`;
  });
  const records = JSON.stringify(rows.map((row) => varyingColumns.map((column) => column.encode(row))));
  return {
    expressions,
    parameters: sharedValues.length > 0 ? [records, JSON.stringify(sharedValues)] : [records],
  };
}

export async function insertRows(reader: Reader, kind: RowKind, rows: StoredRow[]): Promise<void> {
  const columns = columnEncoders[kind];
  const names = columns.map((column) => column.name).join(', ');
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const { expressions, parameters } = encodeRows(chunk, columns);
    await reader.query(
      `INSERT INTO ${tables[kind].name} (${names}) SELECT ${expressions.join(', ')} FROM ${JSON_ROWS}`,
      parameters,
    );
  }
}

/** Writes only the columns that differ, so that SQLite leaves the other indexes untouched. */
export async function updateRows(reader: Reader, kind: RowKind, changes: RowChange[]): Promise<void> {
  const table = tables[kind].name;
  for (const chunk of splitIntoChunks(changes, ROWS_PER_STATEMENT)) {
    const columns = columnEncoders[kind].filter(
      (column) =>
        column.name === 'id' || chunk.some(({ before, after }) => isColumnChanged(column, before, after)),
    );
    if (columns.length === 1) continue;
    const rows = chunk.map((change) => change.after);
    const { expressions, parameters } = encodeRows(rows, columns);
    const [idCondition, ...assignments] = columns.map(({ name }, index) => `${name} = ${expressions[index]}`);
    await reader.query(
      `UPDATE ${table} SET ${assignments.join(', ')} FROM ${JSON_ROWS} WHERE ${idCondition}`,
      parameters,
    );
  }
}
