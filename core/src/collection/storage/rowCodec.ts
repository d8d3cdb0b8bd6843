import { toSearchKey, toTermKey } from '../../model/text';
import { getDeletedAt } from '../../sync/merge';
import type { Row, RowKind } from '../../sync/row';
import { getHighestStamp, getStampTime } from '../../sync/stamp';
import { encodeStamps } from '../../sync/stampEncoding';
import { getColumnValue, tables, type Column } from '../../sync/tables';

const SEARCHED_FIELDS = ['term', 'phonetic', 'meaning'];

export interface StoredRow<Kind extends RowKind = RowKind> extends Row<Kind> {
  /** Local writes since the server last acknowledged the row; 0 when it is synced. */
  pendingWrites: number;
}

export interface ColumnEncoder {
  name: string;
  /** Returns a JSON value; SQLite stores a boolean as 0 or 1 and an object or array as JSON text. */
  encode(row: StoredRow): unknown;
  /** The fields that an expensive value derives from. It is not encoded again while they are unchanged. */
  sourceFields?: string[];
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
    { name: 'term_key', sourceFields: ['term'], encode: (row) => toTermKey(getText(row, 'term')) },
    {
      name: 'search_text',
      sourceFields: SEARCHED_FIELDS,
      encode: (row) => SEARCHED_FIELDS.map((field) => toSearchKey(getText(row, field))).join('\n'),
    },
  ]),
  cardTag: createEncoders('cardTag', [
    { name: 'card_id', encode: (row) => row.id.slice(0, row.id.indexOf(':')) },
    { name: 'tag_id', encode: (row) => row.id.slice(row.id.indexOf(':') + 1) },
  ]),
  reviewLog: createEncoders('reviewLog', []),
};

export function isColumnChanged(
  { encode, sourceFields }: ColumnEncoder,
  before: StoredRow,
  after: StoredRow,
): boolean {
  return sourceFields
    ? sourceFields.some((field) => before.fields[field] !== after.fields[field])
    : encode(before) !== encode(after);
}
