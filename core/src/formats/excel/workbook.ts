import { sumBy } from '../../model/arrays';
import type { ZipDirectory, ZipEntry } from '../archive/zipDirectory';
import { assertUnpackedSize, getZipEntry } from '../archive/zipEntry';
import {
  assertRowCount,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type Source,
  type SourceRow,
  type Table,
} from '../source';
import { createNumberFormatter } from './numberFormats';
import { listElements, visitXmlPart, type Attributes } from './xmlPart';

export const WORKBOOK_ENTRY = 'xl/workbook.xml';
const RELATIONSHIPS_ENTRY = 'xl/_rels/workbook.xml.rels';

type CellFormatter = (value: string, cell: Attributes) => string;

/** `AB12` gives 27. */
function parseColumnIndex(reference: string): number {
  const letters = Array.from(reference.replace(/\d+$/, ''));
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

async function readSheetRows(entry: ZipEntry, formatCell: CellFormatter, signal?: AbortSignal) {
  const rows: SourceRow[] = [];
  let row: SourceRow = { number: 0, cells: [] };
  let cell: Attributes = {};
  let columnIndex = -1;
  function onOpen(name: string, attributes: Attributes): void {
    if (name === 'row') {
      row = { number: Number(attributes.r) || row.number + 1, cells: [] };
      columnIndex = -1;
    } else if (name === 'c') {
      cell = attributes;
      columnIndex = cell.r ? parseColumnIndex(cell.r) : columnIndex + 1;
    }
  }
  function onValue(value: string): void {
    const text = value === '' ? '' : formatCell(value, cell);
    if (text.trim() === '' || columnIndex >= MAX_COLUMN_COUNT) return;
    if (row.cells.length === 0) rows.push(row);
    if (rows.length === MAX_READ_ROW_COUNT) assertRowCount(rows.length);
    while (row.cells.length < columnIndex) row.cells.push('');
    row.cells[columnIndex] = text;
  }
  await visitXmlPart(entry, { onOpen, onValue }, signal);
  return rows;
}

/**
 * Reads the visible sheets of an `.xlsx` file. The parts are streamed, because the workbook libraries
 * parse a sheet in one blocking call or in a worker, which Hermes lacks.
 */
export async function readWorkbook(directory: ZipDirectory, signal?: AbortSignal): Promise<Source> {
  assertUnpackedSize(
    sumBy([...directory.values()], ({ name, size }) => (name.includes('/media/') ? 0 : size)),
  );
  const workbook = getZipEntry(directory, WORKBOOK_ENTRY);
  const relationships = await listElements(getZipEntry(directory, RELATIONSHIPS_ENTRY), 'Relationship');
  function findPart(matches: (relationship: Attributes) => boolean | undefined): ZipEntry | undefined {
    const target = relationships.find(matches)?.Target;
    return target ? directory.get(target.startsWith('/') ? target.slice(1) : `xl/${target}`) : undefined;
  }

  const sharedStrings: string[] = [];
  const stringsPart = findPart(({ Type }) => Type?.endsWith('/sharedStrings'));
  if (stringsPart) await visitXmlPart(stringsPart, { onValue: (text) => sharedStrings.push(text) }, signal);
  const [properties] = await listElements(workbook, 'workbookPr');
  const formatNumber = await createNumberFormatter(
    findPart(({ Type }) => Type?.endsWith('/styles')),
    ['1', 'true'].includes(properties?.date1904 ?? ''),
  );
  const formatCell: CellFormatter = (value, { t: type = 'n', s: styleIndex = '0' }) => {
    if (type === 's') return sharedStrings[Number(value)] ?? '';
    if (type === 'n') return formatNumber(value, Number(styleIndex));
    if (type === 'b') return String(value === '1');
    return type === 'e' ? '' : value;
  };

  const tables: Table[] = [];
  for (const { name = '', state = 'visible', 'r:id': id } of await listElements(workbook, 'sheet')) {
    const part = findPart(({ Id }) => Id === id);
    if (part && state === 'visible')
      tables.push({ name, rows: await readSheetRows(part, formatCell, signal) });
  }
  return { format: 'xlsx', tables };
}
