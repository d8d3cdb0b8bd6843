import { groupBy } from '../../model/arrays';
import { forEachInTimeSlices } from '../../model/timeSlices';
import { parseDelimitedRows, parseSample } from '../text/delimitedRows';
import type { SourceRow, Table } from '../source';
import { containsMarkup, splitAnkiTags } from './ankiField';
import { parseAnkiHeader, removePadding, upgradeLegacyHeader } from './ankiTextHeader';

/** A header can be out of date. Tags never hold markup, and Anki exports them last. */
function findTagsColumn(rows: SourceRow[], declaredIndex: number): number {
  const isPlausible = !rows.some((row) => containsMarkup(row.cells[declaredIndex] ?? ''));
  return isPlausible ? declaredIndex : (rows[0]?.cells.length ?? 0) - 1;
}

/** Reads a notes or cards export into one table per note type. */
export async function readAnkiText(text: string, separator: string, signal?: AbortSignal): Promise<Table[]> {
  const { settings } = parseAnkiHeader(text);
  const getSetting = (key: string) => removePadding(settings.get(key));
  /** -1 if the header does not declare the column. */
  const getColumnIndex = (name: string) => (parseInt(getSetting(`${name} column`), 10) || 0) - 1;
  const guidIndex = getColumnIndex('guid');
  const noteTypeIndex = getColumnIndex('notetype');
  const deckIndex = getColumnIndex('deck');
  const metadataIndexes = [guidIndex, noteTypeIndex, deckIndex].filter((index) => index >= 0);
  const removeMetadata = (cells: string[]) => cells.filter((_, index) => !metadataIndexes.includes(index));

  const rows = await parseDelimitedRows(upgradeLegacyHeader(text), { separator, hasComments: true }, signal);
  const rowsByNoteType = groupBy(rows, (row) => row.cells[noteTypeIndex] ?? '');
  const tagsIndex = findTagsColumn(rows, getColumnIndex('tags'));
  const visibleTagsIndex = tagsIndex - metadataIndexes.filter((index) => index < tagsIndex).length;
  const sharedTags = splitAnkiTags(getSetting('tags'));
  const sharedDeck = getSetting('deck');
  function extractMetadata(row: SourceRow): void {
    row.ankiGuid = row.cells[guidIndex];
    row.deck = row.cells[deckIndex] || sharedDeck;
    row.tags = sharedTags;
    row.cells = removeMetadata(row.cells);
  }
  await forEachInTimeSlices(rows, extractMetadata, signal);

  const [columnNames] = parseSample(settings.get('columns') ?? '', separator || '\t');
  const htmlSetting = getSetting('html').toLowerCase();
  const isHtml = htmlSetting === '' ? containsMarkup(text) : htmlSetting === 'true';
  return Array.from(rowsByNoteType, ([name, noteTypeRows]) => ({
    name,
    rows: noteTypeRows,
    columnNames: columnNames ? removeMetadata(columnNames) : settings.size > 0 ? [] : undefined,
    declaredRoles: tagsIndex < 0 ? {} : { [visibleTagsIndex]: 'tags' },
    markup: { isHtml, furiganaColumns: [] },
  }));
}
