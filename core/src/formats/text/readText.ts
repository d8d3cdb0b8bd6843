import { readAnkiText } from '../anki/ankiText';
import { parseAnkiHeader } from '../anki/ankiTextHeader';
import { FormatError } from '../formatError';
import { guessSeparator } from '../guess/guessSeparator';
import { guessTextFormat } from '../guess/guessTextFormat';
import type { Source, Table, TextFormat } from '../source';
import { decodeText } from './decodeText';
import { parseDelimitedRows } from './delimitedRows';
import { removeFormulaGuard } from './formulaGuard';
import { readPleco } from './pleco';
import { readQuizlet } from './quizlet';

const SAMPLE_LENGTH = 32_000;
const EXCEL_SEPARATOR_LINE = /^"?sep=(.)"?(?=\n)/;
/** The code fence or table rule of a list copied from a chat or a README. */
const MARKDOWN_LINE = /^(```\w*|\|( ?:?-{3,}:? ?\|)+)$/gm;
/** RTF, XML, HTML and JSON are text, but their lines are not words. */
const DOCUMENT_START =
  /^\s*(\{\\rtf|<\?xml|<!doctype html|<html[\s>]+<|(\[\s*)?\{\s*"[^"\n]*"\s*:|\[\s*[["])/i;

/** The learner's corrections. Whatever is absent is guessed, except `encoding`, which defaults to UTF-8. */
export interface TextOptions {
  /** A WHATWG encoding label. A byte-order mark overrides it. */
  encoding?: string;
  format?: TextFormat;
  separator?: string;
}

async function readTables(
  text: string,
  format: TextFormat,
  separator: string,
  signal?: AbortSignal,
): Promise<Table[]> {
  if (format === 'ankiText') return readAnkiText(text, separator, signal);
  if (format === 'quizlet') return [await readQuizlet(text, separator, signal)];
  if (format === 'pleco') return [await readPleco(text, signal)];

  const rows = await parseDelimitedRows(text, { separator }, signal);
  if (format === 'spreadsheet') for (const row of rows) row.cells = row.cells.map(removeFormulaGuard);
  const table: Table = { name: '', rows, overflowSeparator: separator === '\t' ? undefined : separator };
  if (format !== 'googleTranslate') return [table];
  return [{ ...table, columnNames: [], declaredRoles: ['sourceLang', 'targetLang', 'term', 'meaning'] }];
}

export async function readText(
  bytes: Uint8Array,
  options: TextOptions,
  signal?: AbortSignal,
): Promise<Source> {
  const decodedText = decodeText(bytes, options.encoding)
    .replace(/\r+\n?/g, '\n')
    .replace(/[\ufeff\0]/g, '');
  const isMarkdown = /^\s*[`|]/.test(decodedText);
  const text = decodedText.replace(isMarkdown ? MARKDOWN_LINE : EXCEL_SEPARATOR_LINE, '');
  const ankiHeader = parseAnkiHeader(text);
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (!/[^\s,;|"]/.test(text)) throw new FormatError('empty', 'The text has only separators');
  if (DOCUMENT_START.test(sample))
    throw new FormatError('unknownFormat', 'The text is a structured document');

  const separator =
    options.separator ??
    EXCEL_SEPARATOR_LINE.exec(decodedText)?.[1] ??
    // A spreadsheet may have saved an Anki export with another separator than its header names.
    (sample.includes(ankiHeader.separator ?? '') ? ankiHeader.separator : undefined) ??
    guessSeparator(sample);
  const format =
    options.format ?? (ankiHeader.settings.size > 0 ? 'ankiText' : guessTextFormat(sample, separator));
  return { format, separator, tables: await readTables(text, format, separator, signal) };
}
