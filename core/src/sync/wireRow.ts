import { sumBy } from '../model/arrays';
import type { Row, RowKind } from './row';
import type { Stamps } from './stamp';
import { decodeStamps, encodeStamps } from './stampEncoding';
import { buildFields, getColumnValue, tables } from './tables';

/** The values follow the order of the kind's columns in `tables`, which halves the size of a row. */
export type WireRow = [id: string, stamps: string, deletedStamps: Stamps | null, ...values: unknown[]];
export type WireRows = Partial<Record<RowKind, WireRow[]>>;

export const FIRST_VALUE_INDEX = 3;

export function encodeWireRow(row: Row): WireRow {
  const wireRow: WireRow = [row.id, encodeStamps(row.kind, row.stamps), row.deletedStamps];
  for (const column of tables[row.kind].columns) wireRow.push(getColumnValue(row, column));
  return wireRow;
}

export function decodeWireRow<Kind extends RowKind>(kind: Kind, wireRow: WireRow): Row<Kind> {
  const [id, encodedStamps, deletedStamps] = wireRow;
  const stamps = decodeStamps(kind, encodedStamps);
  const fields = buildFields(kind, stamps, (_, index) => wireRow[FIRST_VALUE_INDEX + index]);
  return { kind, id, fields, stamps, deletedStamps };
}

export function groupWireRows(rows: readonly { kind: RowKind; wireRow: WireRow }[]): WireRows {
  const wireRows: WireRows = {};
  for (const { kind, wireRow } of rows) (wireRows[kind] ??= []).push(wireRow);
  return wireRows;
}

export function countWireRows(wireRows: WireRows): number {
  return sumBy(Object.values(wireRows), (rows) => rows.length);
}
