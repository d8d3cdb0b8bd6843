import Papa from 'papaparse';
import { escapeRegExp } from '../../model/text';
import { createTimeSlicer, forEachInTimeSlices } from '../../model/timeSlices';
import { countFilledCells, MAX_READ_ROW_COUNT, type SourceRow } from '../source';

const RECORDS_PER_BATCH = 2000;

interface Dialect {
  separator: string;
  /** Whether a record that starts with `#` is a comment. */
  hasComments?: boolean;
}

/** Matches a comment, a well-formed quoted cell (group 1) or a cell with a stray opening quote (group 2). */
function createRepairPattern({ separator, hasComments }: Dialect): RegExp {
  const boundary = `${escapeRegExp(separator)}|\\n`;
  const padding = separator.includes(' ') ? '' : ' {0,8}';
  // A tab before the first line break means that the quote was never closed within its own row.
  const unclosedGuard = separator === '\t' ? '(?![^"\\n\\t]*\\t[^"\\n]*\\n)' : '';
  const quotedCell = `("${unclosedGuard}[^"]*(?:""[^"]*)*")${padding}(?=${boundary}|$)`;
  const strayCell = `("[^\\n]*?)(?=${boundary}|$)`;
  const comment = hasComments ? '(?<=^|\\n)#[^\\n]*|' : '';
  return new RegExp(`${comment}(?=[ "])(?<=^|${boundary})${padding}(?:${quotedCell}|${strayCell})`, 'g');
}

function repairMatch(_match: string, quotedCell?: string, strayCell?: string): string {
  return quotedCell ?? (strayCell === undefined ? '' : `"${strayCell.replaceAll('"', '""')}"`);
}

/** Blanks comments and escapes stray quotes, after which papaparse would consume the following rows. */
async function repairText(text: string, dialect: Dialect, signal?: AbortSignal): Promise<string> {
  if (!dialect.hasComments && !text.includes('"')) return text;
  const parts: string[] = [];
  let offset = 0;
  function applyRepair(match: RegExpExecArray): void {
    const replacement = repairMatch(match[0], match[1], match[2]);
    if (replacement === match[0]) return;
    parts.push(text.slice(offset, match.index), replacement);
    offset = match.index + match[0].length;
  }
  await forEachInTimeSlices(text.matchAll(createRepairPattern(dialect)), applyRepair, signal);
  return parts.join('') + text.slice(offset);
}

function parseBatch(text: string, separator: string): Papa.ParseResult<string[]> {
  const options = {
    delimiter: separator,
    newline: '\n',
    preview: RECORDS_PER_BATCH,
    fastMode: false,
  } as const;
  return Papa.parse<string[]>(text, options);
}

/** Parses the non-blank records of a short text synchronously. */
export function parseSample(sample: string, separator: string): string[][] {
  const repairedSample = sample.replace(createRepairPattern({ separator }), repairMatch);
  return parseBatch(repairedSample, separator).data.filter((cells) => countFilledCells(cells) > 0);
}

/** Parses text with CSV quoting and `\n` line breaks. An empty `separator` gives one cell per record. */
export async function parseDelimitedRows(
  text: string,
  dialect: Dialect,
  signal?: AbortSignal,
): Promise<SourceRow[]> {
  const separator = dialect.separator || Papa.UNIT_SEP;
  const repairedText = await repairText(text, { ...dialect, separator }, signal);
  const yieldIfDue = createTimeSlicer(signal);
  const rows: SourceRow[] = [];
  let number = 0;
  for (let offset = 0; offset < repairedText.length && rows.length < MAX_READ_ROW_COUNT;) {
    const { data, meta } = parseBatch(repairedText.slice(offset), separator);
    for (const cells of data) {
      number++;
      if (countFilledCells(cells) > 0) rows.push({ number, cells });
    }
    offset += meta.cursor;
    await yieldIfDue();
  }
  return rows;
}
