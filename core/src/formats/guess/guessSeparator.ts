import { parseSample } from '../text/delimitedRows';
import { SPACE_SEPARATED_TERM } from '../text/quizlet';
import { findMaxBy, findMode, getShare } from './statistics';

/** Separators that go with CSV quoting. The earlier one wins a tie. */
export const tableSeparators = ['\t', ';', '|', ','];
/** Separators of lists typed as term and definition. */
export const pairSeparators = [' - ', ' – ', ' — ', '=', ':', '：', '，'];

/** A run such as `/////` or `::`, which people choose in Quizlet because no card contains it. */
const CUSTOM_SEPARATOR = /(?<=[^\n/\\|#*@~$%^&+=:;_<>-])([/\\|#*@~$%^&+=:;_<>-]{2,})/g;
const MIN_COVERAGE = 0.5;
/** Words never contain a tab, and multi-line definitions leave many lines without one. */
const MIN_TAB_COVERAGE = 0.2;

/** From 0, for a separator that too few records contain, to 1, for one that gives them equal widths. */
function scoreSeparator(sample: string, separator: string): number {
  const records = parseSample(sample, separator);
  const splitRecords = records.filter((cells) => cells.length > 1);
  const coverage = splitRecords.length / records.length;
  if (separator === '\t' && coverage >= MIN_TAB_COVERAGE) {
    return splitRecords.some((cells) => cells.slice(1).some(Boolean)) ? 1 : MIN_TAB_COVERAGE;
  }
  if (!(coverage >= MIN_COVERAGE)) return 0;
  const width = findMode(splitRecords.map((cells) => cells.length));
  const consistency = getShare(splitRecords, (cells) => cells.length === width);
  // In prose, a comma or semicolon is followed by a space.
  const proseShare = /^[,;]$/.test(separator) ? getShare(splitRecords, (cells) => cells[1]?.[0] === ' ') : 0;
  return coverage * (0.7 + 0.3 * consistency) * (1 - 0.2 * proseShare);
}

/** Terms rarely contain punctuation, so a separator that leaves another in the first cell loses points. */
function getFirstCellPenalty(lines: string[], separator: string, rivals: string[]): number {
  const isPreceded = (line: string) => {
    const [firstCell = ''] = line.split(separator, 1);
    return !line.startsWith('"') && rivals.some((rival) => firstCell.includes(rival));
  };
  return separator === '\t' ? 0 : 0.1 * getShare(lines, isPreceded);
}

/** Returns the empty string for a list of bare words. */
export function guessSeparator(sample: string): string {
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

  const spaceCoverage = getShare(lines, (line) => SPACE_SEPARATED_TERM.test(line));
  const isSpaceSeparated = spaceCoverage >= MIN_COVERAGE && 0.9 * spaceCoverage > (best?.score ?? 0);
  return isSpaceSeparated ? ' ' : (best?.separator ?? '');
}
