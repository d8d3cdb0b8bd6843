import { csvColumns, exportColumns } from '../cardColumns';
import { MAX_COLUMN_COUNT, type Layout, type MappedTable, type SourceRow, type Table } from '../source';
import { getColumnNames, getDataRows, readCell } from '../tableCells';
import { describeContent } from './columnContent';
import { parseColumnName } from './columnNames';
import type { Column } from './guessCardSides';
import { guessHeader } from './guessHeader';
import { guessRoles } from './guessRoles';
import { findMode, getShare, sampleEvenly } from './statistics';

const SAMPLE_ROW_COUNT = 200;
/** Bounds the time that the content patterns spend on one cell. */
const SAMPLE_CELL_LENGTH = 200;

function countColumns(table: Table, rows: SourceRow[], nameCount: number): number {
  const widths = rows.map((row) => row.cells.length);
  const maxWidth = widths.reduce((max, width) => Math.max(max, width), 1);
  if (!table.overflowSeparator) return Math.max(nameCount, maxWidth);
  const splitWidths = widths.filter((width) => width > 1);
  const usualWidth = findMode(splitWidths) ?? 1;
  // Widths that vary this much come from unquoted separators in the last column.
  const isRagged = getShare(splitWidths, (width) => width < usualWidth) > 0.1;
  const minWidth = splitWidths.reduce((min, width) => Math.min(min, width), usualWidth);
  return Math.max(nameCount, isRagged ? minWidth : usualWidth);
}

export function describeColumns(mappedTable: MappedTable): Column[] {
  const { table } = mappedTable;
  const names = getColumnNames(mappedTable);
  const rows = getDataRows(mappedTable);
  const columnCount = Math.min(countColumns(table, rows, names.length), MAX_COLUMN_COUNT);
  const indexes = Array.from({ length: columnCount }, (_, index) => index);
  // Each column's first value is sampled too, so that a sparse column is not mistaken for an empty one.
  const firstFilledRows = indexes.flatMap((index) => rows.find((row) => row.cells[index]) ?? []);
  const sampleRows = [...new Set([...sampleEvenly(rows, SAMPLE_ROW_COUNT), ...firstFilledRows])];
  return indexes.map((index) => {
    const name = names[index]?.trim().slice(0, SAMPLE_CELL_LENGTH) ?? '';
    const values = sampleRows.map((row) =>
      readCell(table, row, index, columnCount).text.trim().slice(0, SAMPLE_CELL_LENGTH),
    );
    return { index, name, ...parseColumnName(name), ...describeContent(values) };
  });
}

function hasExportColumns(names: string[] = []): boolean {
  return names.length <= csvColumns.length && exportColumns.every(({ name }, index) => names[index] === name);
}

/** `nativeLang` decides between columns that are named by their languages; null if it is unknown. */
export function guessLayout(table: Table, nativeLang: string | null): Layout {
  const exportNames = table.columnNames ?? table.rows[0]?.cells;
  if (hasExportColumns(exportNames)) {
    const roles = csvColumns.slice(0, exportNames?.length).map((column) => column.role);
    return { isIncluded: true, titleRowCount: 0, hasHeader: !table.columnNames, roles };
  }
  const header = table.columnNames ? { titleRowCount: 0, hasHeader: false } : guessHeader(table.rows);
  const layout: Layout = { isIncluded: true, ...header, roles: [] };
  return {
    ...layout,
    roles: guessRoles(describeColumns({ table, layout }), table.declaredRoles ?? {}, nativeLang),
  };
}
