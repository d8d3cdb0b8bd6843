import SSF from 'ssf';
import type { ZipEntry } from '../archive/zipDirectory';
import { visitXmlPart } from './xmlPart';

const GENERAL_FORMAT_ID = 0;

export type NumberFormatter = (value: string, styleIndex: number) => string;

/** Excel stores "12:00" as 0.5 and "50%" as 0.5, so numbers are read as their cell displays them. */
export async function createNumberFormatter(
  stylesEntry: ZipEntry | undefined,
  date1904: boolean,
): Promise<NumberFormatter> {
  const customFormats = new Map<number, string | undefined>();
  const formatIds: number[] = [];
  let isInCellStyles = false;
  if (stylesEntry) {
    await visitXmlPart(stylesEntry, {
      onOpen(name, { numFmtId = GENERAL_FORMAT_ID, formatCode }) {
        if (name === 'cellXfs') isInCellStyles = true;
        else if (name === 'xf' && isInCellStyles) formatIds.push(Number(numFmtId));
        else if (name === 'numFmt' && !isInCellStyles) customFormats.set(Number(numFmtId), formatCode);
      },
    });
  }
  return (value, styleIndex) => {
    const formatId = formatIds[styleIndex] ?? GENERAL_FORMAT_ID;
    try {
      return SSF.format(customFormats.get(formatId) ?? formatId, Number(value), { date1904 }) || value;
    } catch {
      // SSF rejects some locale-specific format codes.
      return value;
    }
  };
}
