import { readAnkiField, type FieldText } from './anki/ankiField';
import type { MappedTable, SourceRow, Table } from './source';

/** The rows below the title and header. */
export function getDataRows({ table, layout }: MappedTable): SourceRow[] {
  return table.rows.slice(layout.titleRowCount + Number(layout.hasHeader));
}

export function getColumnNames({ table, layout }: MappedTable): string[] {
  return (layout.hasHeader ? table.rows[layout.titleRowCount]?.cells : table.columnNames) ?? [];
}

/** The clean text of one cell in a table of `columnCount` columns. */
export function readCell(table: Table, { cells }: SourceRow, index: number, columnCount: number): FieldText {
  const { overflowSeparator, markup } = table;
  const hasOverflow = overflowSeparator && index === columnCount - 1 && cells.length > columnCount;
  const cell = hasOverflow
    ? cells.slice(index).filter(Boolean).join(overflowSeparator)
    : (cells[index] ?? '');
  return markup ? readAnkiField(cell, markup.isHtml, markup.furiganaColumns.includes(index)) : { text: cell };
}
