import { isDeletableKind, type RowKind } from '@flashcard/core/sync/row';
import { tables, type ColumnType } from '@flashcard/core/sync/tables';
import { FIRST_VALUE_INDEX } from '@flashcard/core/sync/wireRow';
import { sql } from 'kysely';

const SQL_TYPES: Record<ColumnType, string> = {
  text: 'text',
  integer: 'bigint',
  real: 'float8',
  boolean: 'boolean',
  json: 'jsonb',
};

interface WireColumn {
  name: string;
  sqlType: string;
  /** The index of the column's value in a `WireRow`. */
  index: number;
}

export function getTable(kind: RowKind) {
  return sql.table(tables[kind].name);
}

export function getIdType(kind: RowKind): string {
  return kind === 'settings' || kind === 'cardTag' ? 'text' : 'uuid';
}

export function listWireColumns(kind: RowKind): WireColumn[] {
  return [
    { name: 'id', sqlType: getIdType(kind), index: 0 },
    { name: 'stamps', sqlType: 'text', index: 1 },
    ...(isDeletableKind(kind) ? [{ name: 'deleted_stamps', sqlType: 'jsonb', index: 2 }] : []),
    ...tables[kind].columns.map(({ name, type }, index) => ({
      name,
      sqlType: name.endsWith('_id') ? 'uuid' : SQL_TYPES[type],
      index: FIRST_VALUE_INDEX + index,
    })),
  ];
}

/** An expression that builds the `WireRow` of a record of the kind's table. */
export function buildWireRowExpression(kind: RowKind) {
  const deletedStamps = isDeletableKind(kind) ? 'deleted_stamps' : 'NULL';
  const values = tables[kind].columns.map((column) => column.name).join(', ');
  return sql.raw(`json_build_array(id, stamps, ${deletedStamps}, ${values})`);
}
