import { containsMarkup } from '../anki/ankiField';
import { csvColumns } from '../cardColumns';
import type { TextFormat } from '../source';
import { parseSample } from '../text/delimitedRows';
import { hasSemicolonRows } from '../text/quizlet';
import { tableSeparators } from './guessSeparator';
import { isLanguageName } from './languageNames';
import { getShare } from './statistics';

const PLECO_CARD =
  /^(?=[^\t]*\p{sc=Han})[^\t]*(\t(?:[a-zü:]+[1-5][ /'’·,.-]*)+(\t[^\t]*)?|\p{sc=Han}\](\t.*)?)$/iu;
const PLECO_CATEGORY = /^\/\/[^\t]*\n\p{sc=Han}/u;
const QUOTED_CELL = /(^|\t)"/m;
/** A line with spaces or punctuation at its start reads as the rest of a definition, not as a bare word. */
const CONTINUATION_LINE = /^\P{L}|\S\s+\S+\s+\S|[.;:]$/u;

function isPleco(sample: string, lines: string[]): boolean {
  return (
    PLECO_CATEGORY.test(sample) ||
    (PLECO_CARD.test(lines[0] ?? '') && getShare(lines, (line) => PLECO_CARD.test(line)) >= 0.7)
  );
}

/** Cells copied from a spreadsheet have a tab on every line, or quotes around their line breaks. */
function hasContinuationLines(sample: string, lines: string[]): boolean {
  const looseLines = lines.filter((line) => !line.includes('\t'));
  return (
    lines[0]?.includes('\t') === true &&
    !QUOTED_CELL.test(sample) &&
    lines.every((line) => line.split('\t').length <= 2) &&
    getShare(looseLines, (line) => CONTINUATION_LINE.test(line)) >= 0.5
  );
}

/** Guesses the format of text that has no Anki settings. */
export function guessTextFormat(sample: string, separator: string): TextFormat {
  const lines = sample.split('\n').filter((line) => line.trim() !== '');
  if (isPleco(sample, lines)) return 'pleco';
  if (separator === '') return 'csv';
  if (!tableSeparators.includes(separator) || hasSemicolonRows(sample, separator)) return 'quizlet';

  const records = parseSample(sample, separator);
  if (csvColumns.every(({ name }, index) => records[0]?.[index] === name)) return 'spreadsheet';
  const hasLeadingComment = separator === '\t' && /^#[^\t]*\t*$/.test(lines[0] ?? '');
  if (hasLeadingComment || containsMarkup(sample)) return 'ankiText';
  const isSavedPhrase = (cells: string[]) => cells.length === 4 && cells.slice(0, 2).every(isLanguageName);
  if (getShare(records, isSavedPhrase) > 0.5) return 'googleTranslate';
  if (separator !== '\t') return 'csv';
  return hasContinuationLines(sample, lines) ? 'quizlet' : 'spreadsheet';
}
