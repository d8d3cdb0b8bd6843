import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { ExportedCard } from '../../collection/export/exportedCards';
import { csvColumns, joinList, toExportCells } from '../cardColumns';
import { addFormulaGuard } from './formulaGuard';

const RECORD_END = '\r\n';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
export function encodeCsvHeader(): Uint8Array {
  return strToU8(Papa.BYTE_ORDER_MARK + csvColumns.map((column) => column.name).join() + RECORD_END);
}

/** Cells are always quoted, so that a reader which also splits at semicolons or tabs keeps them whole. */
export function encodeCsvRows(cards: readonly ExportedCard[]): Uint8Array {
  const records = cards.map((card) => [...toExportCells(card), joinList(card.tags)].map(addFormulaGuard));
  return strToU8(Papa.unparse(records, { newline: RECORD_END, quotes: (cell) => cell !== '' }) + RECORD_END);
}
