import { findLanguage } from '../../model/languages';
import {
  hasDictionaryLabels,
  isExampleOf,
  isReadingOf,
  isVariantOf,
  type ColumnContent,
  type ContentKind,
} from './columnContent';
import type { ColumnName } from './columnNames';
import { isOwnName } from './languageNames';
import { findMaxBy } from './statistics';

const MAX_TERM_MEAN_LENGTH = 60;
const MIN_FILL_SHARE = 0.5;
const SPARSE_FILL_SHARE = 0.2;
/** A longer column of numbers holds frequencies rather than the meanings of numerals. */
const MAX_NUMERAL_COUNT = 100;

// A column's score is the sum of the evidence from its name and from its content. The weights let an exact
// name (8) outweigh any content but none, and let content alone decide among unnamed columns.
const KIND_SCORES: Record<ContentKind, number> = {
  text: 0,
  category: -5,
  language: -5,
  pos: -5,
  ipa: -5,
  identifier: -6,
  number: -7,
  empty: -12,
};

export interface Column extends ColumnContent, ColumnName {
  index: number;
  name: string;
}

/** A column named only by its language, such as "German". */
function isLanguageColumn({ role, language, isExact }: Column): boolean {
  return role === undefined && language !== undefined && isExact;
}

/** Positive if the name says `role`, zero if it says nothing, and negative if it says something else. */
function scoreName(column: Column, role: 'term' | 'meaning'): number {
  if (column.role === role) return column.isExact ? 8 : 6;
  if (isLanguageColumn(column)) return 5;
  return column.role ? -10 : 0;
}

function scoreContent({ kind, fillShare }: Column): number {
  return KIND_SCORES[kind] + (fillShare < SPARSE_FILL_SHARE ? -6 : fillShare < MIN_FILL_SHARE ? -4 : 0);
}

/** The meaning is in the learner's language, or else in the one in which the author wrote the header. */
function scoreAsOwnLanguage(column: Column, nativeLang: string | null): number {
  if (!column.language || !isLanguageColumn(column)) return 0;
  if (nativeLang !== null && column.language === findLanguage(nativeLang)?.tag) return 3;
  return isOwnName(column.name, column.language) ? 2 : 0;
}

/** In "hiragana, english" or "pinyin, english", the reading is the only form of the word. */
function isStandaloneReading(column: Column, columns: Column[]): boolean {
  const textColumns = columns.filter(({ kind }) => kind === 'text');
  const isTermLike = column.script === 'cjk' || (textColumns.length === 2 && column === textColumns[0]);
  return (
    column.role === 'phonetic' &&
    column.isExact &&
    isTermLike &&
    !columns.some((other) => isReadingOf(column, other))
  );
}

function repeatsEarlierName({ name, index }: Column, columns: Column[]): boolean {
  return name !== '' && columns.some((column) => column.name === name && column.index < index);
}

/** Evidence from the other columns: a term has a reading, and is neither an example nor a definition. */
function scoreTermContext(column: Column, columns: Column[]): number {
  const others = columns.filter((other) => other !== column);
  if (repeatsEarlierName(column, columns)) return -3;
  if (others.some((other) => other.role === 'term' && isExampleOf(column, other))) return -3;
  if (hasDictionaryLabels(column)) return -2;
  // Of two columns, the first is the term however long it is.
  if (others.filter(({ kind }) => kind === 'text').length < 2) return 0;
  if (column.meanLength > MAX_TERM_MEAN_LENGTH) return -2;
  return others.some((other) => other.role !== 'meaning' && isReadingOf(other, column)) ? 1 : 0;
}

export function guessTermColumn(columns: Column[], nativeLang: string | null): Column | undefined {
  return findMaxBy(
    columns,
    (column) =>
      (isStandaloneReading(column, columns) ? 5.5 : scoreName(column, 'term')) +
      scoreContent(column) +
      scoreTermContext(column, columns) -
      scoreAsOwnLanguage(column, nativeLang),
  );
}

/** Without names, the cell after the term is its meaning even if it is no text: "eight, 8" or "noon, 12:00". */
function isFallbackMeaning({ name, kind, values }: Column): boolean {
  const isFrequency = kind === 'number' && values.length > MAX_NUMERAL_COUNT;
  return name === '' && kind !== 'ipa' && kind !== 'pos' && !isFrequency;
}

/** Returns undefined for a list of bare words. */
export function guessMeaningColumn(
  columns: Column[],
  term: Column,
  nativeLang: string | null,
): Column | undefined {
  const others = columns.filter((column) => column !== term && column.kind !== 'empty');
  const candidates = others.filter((column) => scoreName(column, 'meaning') + scoreContent(column) >= 0);
  if (candidates.length === 0)
    return others.find((column) => column.index > term.index && isFallbackMeaning(column));

  const followsExample = ({ index }: Column) =>
    others.some((column) => column.index === index - 1 && isExampleOf(column, term));
  return findMaxBy(
    candidates,
    (column) =>
      scoreName(column, 'meaning') +
      scoreContent(column) +
      scoreAsOwnLanguage(column, nativeLang) / 2 +
      (column.script === term.script ? 0 : 0.5) +
      (column.index < term.index ? -1 : 0) +
      (followsExample(column) ? -1 : 0) +
      (isReadingOf(column, term) || isExampleOf(column, term) || isVariantOf(column, term) ? -3 : 0),
  );
}
