import { parseSample } from '../text/delimitedRows';
import { SPACE_SEPARATED_TERM } from '../text/quizlet';
import { findMaxBy, findMode, getShare } from './statistics';

/** Separators that go with CSV quoting. The earlier one wins a tie. */
export const tableSeparators = ['\t', ';', '|', ','];
/** Separators of lists typed as term and definition. */
const pairSeparators = [' - ', ' – ', ' — ', '=', ':', '：', '，'];

/** A run such as `/////` or `::`, which people choose in Quizlet because no card contains it. */
const CUSTOM_SEPARATOR = /(?<=[^\n/\\|#*@~$%^&+=:;_<>-])([/\\|#*@~$%^&+=:;_<>-]{2,})/g;
/** Tabs and punctuation inside the quoted cells of a CSV file say nothing about its separator. */
const QUOTED_CSV_CELL = /(?<=[,;])"[^"]*(?:""[^"]*)*"(?=[\n,;]|$)|(?<=^|\n)"[^"]*(?:""[^"]*)*"(?=[,;])/g;
const SETTING_LINES = /^(#[a-z ]+:.*\n)+/i;
const HAN = /\p{sc=Han}/u;
const MIN_COVERAGE = 0.5;
/** Words never contain a tab, and multi-line definitions leave many lines without one. */
const MIN_TAB_COVERAGE = 0.2;

/** From 0, for a separator that too few records contain, to 1, for one that gives them equal widths. */
function scoreSeparator(sample: string, separator: string): number {
  const records = parseSample(sample, separator);
  const splitRecords = records.filter((cells) => cells.length > 1);
  const coverage = splitRecords.length / records.length;
  if (separator === '\t' && coverage >= MIN_TAB_COVERAGE) {
    const hasContent = splitRecords.some((cells) => cells.slice(1).some(Boolean));
    return hasContent ? 0.85 + 0.15 * coverage : MIN_TAB_COVERAGE;
  }
  if (!(coverage >= MIN_COVERAGE)) return 0;
  const width = findMode(splitRecords.map((cells) => cells.length));
  const consistency = getShare(splitRecords, (cells) => cells.length === width);
  // In prose, a comma or semicolon is followed by a space.
  const proseShare = /^[,;]$/.test(separator) ? getShare(splitRecords, (cells) => cells[1]?.[0] === ' ') : 0;
  return coverage * (0.7 + 0.3 * consistency) * (1 - 0.2 * proseShare);
}

function getFirstCell(line: string, separator: string): string {
  return line.split(separator, 1).join('');
}

/** Terms rarely contain punctuation, so a separator that leaves another in the first cell loses points. */
function getFirstCellPenalty(lines: string[], separator: string, rivals: string[]): number {
  const isPreceded = (line: string) => rivals.some((rival) => getFirstCell(line, separator).includes(rival));
  return separator === '\t' ? 0 : 0.1 * getShare(lines, isPreceded);
}

/** Returns the empty string for a list of bare words. */
export function guessSeparator(text: string): string {
  const sample = text.replace(SETTING_LINES, '').replace(QUOTED_CSV_CELL, 'cell');
  const lines = sample.split('\n').filter((line) => line.trim() !== '');
  const customSeparator = findMode(sample.match(CUSTOM_SEPARATOR) ?? []);
  // A run of semicolons or pipes is a row of empty cells.
  const customSeparators = customSeparator && !/^[;|]/.test(customSeparator) ? [customSeparator] : [];
  const candidates = [...tableSeparators, ...customSeparators, ...pairSeparators]
    .filter((separator) => sample.includes(separator))
    .map((separator) => ({ separator, score: scoreSeparator(sample, separator) }))
    .filter(({ score }) => score > 0);
  const rivals = candidates.map(({ separator }) => separator);
  const best = findMaxBy(
    candidates,
    ({ separator, score }) => score - getFirstCellPenalty(lines, separator, rivals),
  );

  const spacedLines = lines.filter((line) => SPACE_SEPARATED_TERM.test(line));
  const spaceCoverage = spacedLines.length / lines.length;
  if (!best) return spaceCoverage >= MIN_COVERAGE ? ' ' : '';
  // In "give up v.放弃,停止", the comma comes after the meaning has begun.
  const lateLines = spacedLines.filter(
    (line) => /^[a-z]/i.test(line) && HAN.test(getFirstCell(line, best.separator)),
  );
  return 0.9 * spaceCoverage > best.score || lateLines.length / lines.length > MIN_COVERAGE
    ? ' '
    : best.separator;
}
