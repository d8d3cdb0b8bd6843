import { toSearchKey, toTermKey } from '../../model/text';
import { getDeletedAt } from '../../sync/merge';
import type { Row, RowKind } from '../../sync/row';
import { getHighestStamp, getStampTime, type Stamps } from '../../sync/stamp';
import { decodeStamps, encodeStamps } from '../../sync/stampEncoding';
import { buildFields, getColumnValue, tables, type Column } from '../../sync/tables';
import type { SqlRecord } from './database';

export interface StoredRow<Kind extends RowKind = RowKind> extends Row<Kind> {
  /** Local writes since the server last acknowledged the row; 0 when it is synced. */
  pendingWrites: number;
}

export interface ColumnEncoder {
  name: string;
  /** Returns a JSON value; SQLite stores a boolean as 0 or 1 and an object or array as JSON text. */
  encode(row: StoredRow): unknown;
}

function getText(row: Row, field: string): string {
  const value = row.fields[field];
  return typeof value === 'string' ? value : '';
}

/** Rows inserted together share one `stamps` object, so the result for the previous row is reused. */
function memoizeByStamps(encode: (row: Row) => unknown): (row: Row) => unknown {
  let previous: { row: Row; value: unknown } | undefined;
  return (row) => {
    if (previous?.row.stamps !== row.stamps || previous.row.deletedStamps !== row.deletedStamps) {
      previous = { row, value: encode(row) };
    }
    return previous.value;
  };
}

/** An empty array becomes its JSON text, so that the empty arrays of different rows compare equal. */
function getJsonColumnValue(row: Row, column: Column): unknown {
  const value = getColumnValue(row, column);
  return Array.isArray(value) && value.length === 0 ? '[]' : value;
}

const deletionColumns: ColumnEncoder[] = [
  { name: 'updated_at', encode: memoizeByStamps((row) => getStampTime(getHighestStamp(row))) },
  { name: 'deleted_at', encode: getDeletedAt },
  { name: 'deleted_stamps', encode: (row) => row.deletedStamps },
];

function createEncoders(kind: RowKind, derivedColumns: ColumnEncoder[]): ColumnEncoder[] {
  return [
    { name: 'id', encode: (row) => row.id },
    { name: 'stamps', encode: memoizeByStamps((row) => encodeStamps(kind, row.stamps)) },
    { name: 'pending_writes', encode: (row) => row.pendingWrites },
    ...tables[kind].columns.map((column) => ({
      name: column.name,
      encode: (row: Row) =>
        column.type === 'json' ? getJsonColumnValue(row, column) : getColumnValue(row, column),
    })),
    ...derivedColumns,
  ];
}

/** Every column of each table, `id` first. */
export const columnEncoders: Record<RowKind, ColumnEncoder[]> = {
  settings: createEncoders('settings', []),
  wordbook: createEncoders('wordbook', deletionColumns),
  tag: createEncoders('tag', deletionColumns),
  card: createEncoders('card', [
    ...deletionColumns,
    { name: 'term_key', encode: (row) => toTermKey(getText(row, 'term')) },
    {
      name: 'search_text',
      encode: (row) =>
        ['term', 'phonetic', 'meaning'].map((field) => toSearchKey(getText(row, field))).join('\n'),
    },
  ]),
  cardTag: createEncoders('cardTag', [
    { name: 'card_id', encode: (row) => row.id.slice(0, row.id.indexOf(':')) },
    { name: 'tag_id', encode: (row) => row.id.slice(row.id.indexOf(':') + 1) },
  ]),
  reviewLog: createEncoders('reviewLog', []),
};

function decodeColumn(record: SqlRecord, column: Column): unknown {
  const value = record[column.name] ?? null;
  if (value === null) return null;
  if (column.type === 'json') return JSON.parse(String(value));
  return column.type === 'boolean' ? value === 1 : value;
}

/** Decodes one record of `SELECT *` on the kind's table. */
export function decodeRow<Kind extends RowKind>(kind: Kind, record: SqlRecord): StoredRow<Kind> {
  const stamps = decodeStamps(kind, String(record.stamps));
  return {
    kind,
    id: String(record.id),
    fields: buildFields(kind, stamps, (column) => decodeColumn(record, column)),
    stamps,
    deletedStamps:
      typeof record.deleted_stamps === 'string' ? (JSON.parse(record.deleted_stamps) as Stamps) : null,
    pendingWrites: Number(record.pending_writes),
  };
}
