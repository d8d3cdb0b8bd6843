import { countFilledCells, MAX_TITLE_ROW_COUNT, type Layout, type SourceRow } from '../source';
import { detectScript, isNumeric } from './columnContent';
import { parseColumnName } from './columnNames';
import { isLanguageName } from './languageNames';
import { findMode, getShare } from './statistics';

const BODY_SAMPLE_SIZE = 50;
const MAX_NAME_LENGTH = 40;
/** These mark a header without saying what their column holds. */
const GENERIC_NAME = /^(name|item|entry|concept|verb|infinitive|source|original|target|foreign|native)$/i;

/** Counts the cells that are unlike the values below them: text above numbers, or another script. */
function countContrastingCells(cells: string[], body: SourceRow[]): number {
  return cells.filter((cell, index) => {
    const values = body.map((row) => row.cells[index]?.trim() ?? '').filter(Boolean);
    if (values.length < 2 || isNumeric(cell)) return false;
    if (values.every(isNumeric)) return cell.trim() !== '' || index === 0;
    const script = detectScript([cell]);
    return cell.trim() !== '' && values.every((value) => detectScript([value]) !== script);
  }).length;
}

/** A cell like those below it is data: "word 1" above "word 2", or "English" above "German". */
function isSameKindOfValue(cell: string, value: string): boolean {
  return cell.replace(/\d+/g, '0') === value.replace(/\d+/g, '0') || [cell, value].every(isLanguageName);
}

function isHeaderRow({ cells }: SourceRow, body: SourceRow[]): boolean {
  const labels = cells.map((cell) => cell.trim()).filter(Boolean);
  if (getShare(labels, (label) => isNumeric(label) || label.length > MAX_NAME_LENGTH) > 0.25) return false;
  const isRepeated = (cell: string, index: number) =>
    cell.trim() !== '' && getShare(body, (row) => isSameKindOfValue(cell, row.cells[index] ?? '')) > 0.5;
  if (cells.some(isRepeated)) return false;

  const names = labels.map(parseColumnName);
  const exactNames = names.filter((name) => name.isExact);
  if (labels.length === 1)
    return exactNames.some(({ role }) => role === 'term' || isLanguageName(labels[0] ?? ''));
  // "word, Wort" names one role twice, so it is a word and its translation.
  const knownNames = names.filter(({ role, isExact }) => role || isExact);
  const knownCount = new Set(knownNames.map(({ role, language }) => `${role} ${language}`)).size;
  const namesCardSide = knownNames.some(
    ({ role }) => role === undefined || role === 'term' || role === 'meaning',
  );
  const isWellKnown = exactNames.length > 0 || knownNames.length === names.length;
  const genericCount = labels.slice(0, 2).filter((label) => GENERIC_NAME.test(label)).length;
  return (
    (namesCardSide && isWellKnown ? knownCount : 0) + genericCount + countContrastingCells(cells, body) >= 2
  );
}

/** Finds the header row and the title above it. A title has fewer cells than the table below it. */
export function guessHeader(rows: SourceRow[]): Pick<Layout, 'titleRowCount' | 'hasHeader'> {
  const widths = rows.slice(0, BODY_SAMPLE_SIZE).map((row) => countFilledCells(row.cells));
  const tableWidth = findMode(widths.filter((width) => width > 1)) ?? 1;
  let titleRowCount = 0;
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const width = countFilledCells(row.cells);
    const body = rows.slice(index + 1, index + 1 + BODY_SAMPLE_SIZE);
    const isNarrow = width <= Math.max(tableWidth, widths[index + 1] ?? 0) / 2;
    if ((width > 1 || !isNarrow) && isHeaderRow(row, body)) return { titleRowCount: index, hasHeader: true };

    // Without a header below it, a lone cell may be a word, so it takes a blank row or a comment mark.
    const [nextRow, rowAfterNext] = body;
    const isSetApart =
      nextRow && nextRow.number > row.number + 1 && rowAfterNext?.number === nextRow.number + 1;
    if (/^(#|\/\/) /.test(row.cells[0] ?? '') || (isNarrow && isSetApart)) titleRowCount = index + 1;
    else if (!isNarrow && !(isSetApart && width === 1)) break;
  }
  return { titleRowCount, hasHeader: false };
}
