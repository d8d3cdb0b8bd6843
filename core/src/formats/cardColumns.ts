import type { CardText } from '../model/card';
import type { Example } from '../model/primitives';
import type { ColumnRole } from './source';

/** The columns of an export, in order. A table with exactly these names is read without guessing. */
export const exportColumns: { name: string; role: ColumnRole }[] = [
  { name: 'Term', role: 'term' },
  { name: 'Meaning', role: 'meaning' },
  { name: 'Reading', role: 'phonetic' },
  { name: 'Examples', role: 'example' },
  { name: 'Example translations', role: 'exampleTranslation' },
  { name: 'Notes', role: 'notes' },
  { name: 'Part of speech', role: 'pos' },
  { name: 'Grammar', role: 'grammar' },
  { name: 'Nuance', role: 'nuance' },
  { name: 'Synonyms', role: 'synonyms' },
  { name: 'Antonyms', role: 'antonyms' },
  { name: 'Term language', role: 'sourceLang' },
  { name: 'Meaning language', role: 'targetLang' },
];

/** Anki keeps a note's tags outside its fields, so only CSV has a column for them. */
export const csvColumns: typeof exportColumns = [...exportColumns, { name: 'Tags', role: 'tags' }];

/** A cell holds one list item per line, so a line break within an item is written as U+2028. */
const INNER_LINE_BREAK = '\u2028';
export const LIST_PUNCTUATION = /[,;|、，；]/;

function joinLines(items: readonly string[]): string {
  return items.map((item) => item.replaceAll('\n', INNER_LINE_BREAK)).join('\n');
}

function splitLines(cell: string): string[] {
  if (!/[\n\u2028]/.test(cell)) return [cell];
  return cell.split('\n').map((line) => line.replaceAll(INNER_LINE_BREAK, '\n'));
}

/** A single item that `splitList` would divide gets a final line break, which marks it as one line. */
export function joinList(items: readonly string[]): string {
  const [item = ''] = items;
  const isAmbiguous = items.length === 1 && (LIST_PUNCTUATION.test(item) || /\s/.test(item));
  return joinLines(isAmbiguous ? [item, ''] : items);
}

/** Splits at line breaks if the cell has any, otherwise at `inlineSeparator`. */
export function splitList(cell: string, inlineSeparator = LIST_PUNCTUATION): string[] {
  return cell.includes('\n') ? splitLines(cell) : cell.split(inlineSeparator);
}

/** Pairs the lines of an example cell with those of its translation cell. */
export function splitExamples(exampleCell: string, translationCell: string): Example[] {
  const [sentences, translations] = [splitLines(exampleCell), splitLines(translationCell)];
  const longer = sentences.length < translations.length ? translations : sentences;
  return longer.map((_, index) => ({ src: sentences[index] ?? '', tgt: translations[index] ?? '' }));
}

/** One cell per entry of `exportColumns`. */
export function toExportCells(card: CardText & { sourceLang: string; targetLang: string }): string[] {
  return [
    card.term,
    card.meaning,
    card.phonetic,
    joinLines(card.examples.map((example) => example.src)).trimEnd(),
    joinLines(card.examples.map((example) => example.tgt)).trimEnd(),
    card.notes,
    joinList(card.pos),
    card.grammar,
    card.nuance,
    joinList(card.synonyms),
    joinList(card.antonyms),
    card.sourceLang,
    card.targetLang,
  ];
}
