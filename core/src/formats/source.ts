import { limits } from '../model/limits';
import type { TimeZone } from '../schedule/studyDay';
import type { AnkiCard } from './anki/noteHistory';
import { FormatError } from './formatError';
import type { OpenScratchDatabase } from './sourceFile';

export const textFormats = ['csv', 'spreadsheet', 'ankiText', 'quizlet', 'googleTranslate', 'pleco'] as const;
export type TextFormat = (typeof textFormats)[number];
export type SourceFormat = TextFormat | 'xlsx' | 'ankiPackage' | 'kindle';

export const columnRoles = [
  'term',
  'meaning',
  'phonetic',
  'example',
  'exampleTranslation',
  'notes',
  'tags',
  /** The whole cell is one tag. */
  'category',
  'pos',
  'grammar',
  'nuance',
  'synonyms',
  'antonyms',
  'sourceLang',
  'targetLang',
  'ignored',
] as const;
export type ColumnRole = (typeof columnRoles)[number];

export const MAX_TITLE_ROW_COUNT = 20;
export const MAX_COLUMN_COUNT = 256;
/** A reader may stop here, because the table exceeds the row limit whatever its layout. */
export const MAX_READ_ROW_COUNT = limits.importRowCount + MAX_TITLE_ROW_COUNT + 2;

export interface SourceRow {
  /** 1-based, counting the blank and comment rows that are not kept, as a spreadsheet does. */
  number: number;
  cells: string[];
  tags?: string[];
  deck?: string;
  ankiGuid?: string;
  ankiCards?: AnkiCard[];
}

/** Rows whose columns mean the same: a text file, a sheet or the notes of one Anki note type. */
export interface Table {
  name: string;
  rows: SourceRow[];
  /** Set if the format names the columns outside the rows. Empty if it rules out a header row. */
  columnNames?: string[];
  /** The roles that the format prescribes, by column index. */
  declaredRoles?: Record<number, ColumnRole>;
  /** Set if cells hold Anki markup. */
  markup?: { isHtml: boolean; furiganaColumns: number[] };
  /** Set if surplus cells come from an unquoted separator in the last column, and are joined to it. */
  overflowSeparator?: string;
}

export interface Source {
  format: SourceFormat;
  /** Set for text formats; empty if each line is one cell. */
  separator?: string;
  tables: Table[];
  mediaFileCount?: number;
}

/** How a table is read: guessed at first, then editable by the learner. */
export interface Layout {
  isIncluded: boolean;
  titleRowCount: number;
  hasHeader: boolean;
  /** One per column. */
  roles: ColumnRole[];
}

export interface MappedTable {
  table: Table;
  layout: Layout;
}

export interface ReadContext {
  openScratchDatabase: OpenScratchDatabase;
  zone: TimeZone;
  signal?: AbortSignal;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > limits.importRowCount) {
    throw new FormatError('tooManyRows', `rowCount ${rowCount} exceeds ${limits.importRowCount}`);
  }
}

export function countFilledCells(cells: readonly string[]): number {
  return cells.reduce((count, cell) => (cell.trim() === '' ? count : count + 1), 0);
}
