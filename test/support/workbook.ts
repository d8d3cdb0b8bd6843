import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** Style 1 is the built-in time format `h:mm`. */
const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="20"/></cellXfs></styleSheet>';

/** Text becomes a shared string. An object gives the cell's attributes and content verbatim. */
type CellFixture = string | number | { attributes: string; xml: string };

/** An `.xlsx` file with the given rows per sheet name. At most 26 columns. */
export function createWorkbook(rowsBySheet: Record<string, CellFixture[][]>): Uint8Array {
  const sharedStrings: string[] = [];
  function encodeCell(cell: CellFixture, reference: string): string {
    if (typeof cell === 'object') return `<c r="${reference}" ${cell.attributes}>${cell.xml}</c>`;
    if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
    if (cell === '') return '';
    sharedStrings.push(`<si><t>${cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`);
    return `<c r="${reference}" t="s"><v>${sharedStrings.length - 1}</v></c>`;
  }
  function encodeRow(cells: CellFixture[], rowIndex: number): string {
    const encodedCells = cells.map((cell, index) =>
      encodeCell(cell, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${encodedCells.join('')}</row>`;
  }

  const parts = Object.values(rowsBySheet).map((rows) => ({
    type: 'worksheet',
    xml: `<worksheet><dimension ref="A1:Z1048576"/><sheetData>${rows.map(encodeRow).join('')}</sheetData></worksheet>`,
  }));
  parts.push(
    { type: 'sharedStrings', xml: `<sst>${sharedStrings.join('')}</sst>` },
    { type: 'styles', xml: STYLES },
  );
  const sheets = Object.keys(rowsBySheet).map((name, index) => `<sheet name="${name}" r:id="rId${index}"/>`);
  const relationships = parts.map(
    ({ type }, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPES}/${type}" Target="part${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook><sheets>${sheets.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationships.join('')}</Relationships>`),
    ...Object.fromEntries(parts.map(({ xml }, index) => [`xl/part${index}.xml`, strToU8(xml)])),
  });
}
