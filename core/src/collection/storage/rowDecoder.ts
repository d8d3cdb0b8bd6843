import { isDeletableKind, type RowKind } from '../../sync/row';
import type { Stamps } from '../../sync/stamp';
import { decodeStamps } from '../../sync/stampEncoding';
import { buildFields, tables, type Column } from '../../sync/tables';
import type { SqlRecord, SqlValue } from './database';
import type { StoredRow } from './rowCodec';

type PackedRow = [
  id: string,
  stamps: string,
  deletedStamps: Stamps | null,
  pendingWrites: number,
  values: SqlValue[],
];

/**
 * Packs a record into one JSON value, which crosses from SQLite faster than its columns do. Real columns
 * stay outside it, because expo-sqlite's SQLite rounds a number in JSON to 15 digits.
 */
function buildRowSelect(kind: RowKind): string {
  const { name: table, columns } = tables[kind];
  const deletedStamps = isDeletableKind(kind) ? 'json(deleted_stamps)' : 'NULL';
  const values = columns.map(({ name, type }) => (type === 'real' ? 'NULL' : name));
  const realColumns = columns.filter(({ type }) => type === 'real').map(({ name }) => name);
  const packed = `json_array(id, stamps, ${deletedStamps}, pending_writes, json_array(${values.join(', ')}))`;
  return `SELECT ${[`${packed} AS packed`, ...realColumns].join(', ')} FROM ${table}`;
}

/** The `SELECT` and `FROM` clauses whose records `decodeRow` takes. */
export const rowSelects: Record<RowKind, string> = {
  settings: buildRowSelect('settings'),
  wordbook: buildRowSelect('wordbook'),
  tag: buildRowSelect('tag'),
  card: buildRowSelect('card'),
  cardTag: buildRowSelect('cardTag'),
  reviewLog: buildRowSelect('reviewLog'),
};

function decodeValue({ type }: Column, value: SqlValue = null): unknown {
  if (value === null) return null;
  if (type === 'json') return JSON.parse(String(value));
  return type === 'boolean' ? value === 1 : value;
}

export function decodeRow<Kind extends RowKind>(kind: Kind, record: SqlRecord): StoredRow<Kind> {
  const [id, encodedStamps, deletedStamps, pendingWrites, values] = JSON.parse(
    String(record.packed),
  ) as PackedRow;
  const stamps = decodeStamps(kind, encodedStamps);
  const fields = buildFields(kind, stamps, (column, index) =>
    decodeValue(column, column.type === 'real' ? record[column.name] : values[index]),
  );
  return { kind, id, fields, stamps, deletedStamps, pendingWrites };
}
