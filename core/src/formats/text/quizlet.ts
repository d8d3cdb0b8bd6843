import { forEachInTimeSlices } from '../../model/timeSlices';
import { assertRowCount, type SourceRow, type Table } from '../source';
import { iterateLines } from './lines';

/**
 * Where only spaces follow the term, it ends before a wide gap, a frequency, a transcription, an
 * abbreviated part of speech or a change of script: "give up v. 放弃".
 */
export const SPACE_SEPARATED_TERM =
  /^(?:[^,;\t]{1,60}?(?= {2,}\S|\u3000)|[\p{sc=Latin}][\p{sc=Latin}'’(). -]{0,60}?(?= (?:\d+$|\[|\/\S|(?:n|v[ti]?|a|ad[jv]?|prep|conj|pron)\.|(?!\p{sc=Latin})\p{L})))/u;

const LEADING_TRANSCRIPTION = /^\s*(?:\[\]|(\[[^\]]+\]|\/[^/]+\/))/;

function splitLine(line: string, separator: string): string[] {
  const termLength = separator === ' ' ? SPACE_SEPARATED_TERM.exec(line)?.[0].length : undefined;
  const index = termLength ?? line.indexOf(separator);
  if (separator === '' || index === -1) return [line];
  const [term, definition] = [line.slice(0, index), line.slice(index + separator.length)];
  const transcription = separator === ' ' ? LEADING_TRANSCRIPTION.exec(definition) : null;
  return transcription
    ? [term, definition.slice(transcription[0].length), transcription[1] ?? '']
    : [term, definition];
}

/** Quizlet can end each card with a semicolon, which puts the whole set on one line. */
export function hasSemicolonRows(text: string, separator: string): boolean {
  if (separator === ';' || text.trimEnd().includes('\n') || text.includes(`${separator}"`)) return false;
  const parts = text.split(';', 20).filter((part) => part.trim() !== '');
  return parts.length > 1 && parts.every((part) => part.includes(separator));
}

/** Reads unquoted term and definition pairs. A line without `separator` continues the definition above. */
export async function readQuizlet(text: string, separator: string, signal?: AbortSignal): Promise<Table> {
  const rows: SourceRow[] = [];
  function addLine(line: string, index: number): void {
    if (line.trim() === '') return;
    const cells = splitLine(line, separator);
    const previousCells = rows.at(-1)?.cells;
    // A line without a space is a single word.
    const isContinuation = cells.length === 1 && separator !== ' ';
    if (isContinuation && previousCells?.length === 2) previousCells[1] += `\n${line}`;
    else rows.push({ number: index + 1, cells });
    assertRowCount(rows.length);
  }
  const lines = hasSemicolonRows(text, separator) ? text.split(';') : iterateLines(text);
  await forEachInTimeSlices(lines, addLine, signal);
  return { name: '', rows };
}
