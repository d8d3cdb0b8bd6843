import type { CardDraft } from '../collection/import/cardDraft';
import { collapseWhitespace } from '../model/text';
import { isKanaReading } from '../practice/readings';
import type { TimeZone } from '../schedule/studyDay';
import { getNoteHistory } from './anki/noteHistory';
import { LIST_PUNCTUATION, splitExamples, splitList } from './cardColumns';
import { parseLanguageCell } from './guess/languageNames';
import type { ColumnRole, MappedTable, SourceRow } from './source';
import { getDataRows, readCell } from './tableCells';

/** Tags are separated by spaces, as in Anki, unless the column has punctuation or tags like "Lesson 3". */
function guessTagSeparator({ table, layout }: MappedTable, rows: SourceRow[]): RegExp {
  const index = layout.roles.indexOf('tags');
  if (table.markup || index === -1) return /[\s,;]+/;
  const isPunctuated = rows.some(({ cells }) => {
    const cell = cells[index] ?? '';
    return LIST_PUNCTUATION.test(cell) || / \d+( |$)/.test(cell);
  });
  return isPunctuated ? LIST_PUNCTUATION : /\s+/;
}

function appendLine(text: string | undefined, line: string): string {
  return text ? `${text}\n${line}` : line;
}

/** The row's text by role. Columns that share a role are joined line by line. */
function readRoleTexts({ table, layout: { roles } }: MappedTable, row: SourceRow) {
  const texts: Partial<Record<ColumnRole, string>> = {};
  let termReading: string | undefined;
  roles.forEach((role, index) => {
    if (role === 'ignored') return;
    const { text, reading, annotatedText, clozeHints = [] } = readCell(table, row, index, roles.length);
    if (text.trim() === '') return;
    if (role === 'term') {
      texts.term ??= table.markup?.isHtml ? collapseWhitespace(text) : text;
      termReading ??= reading;
      for (const hint of clozeHints) texts.notes = appendLine(texts.notes, hint);
    } else {
      const rubyText = role === 'phonetic' ? reading : role === 'example' ? text : annotatedText;
      texts[role] = appendLine(texts[role], rubyText ?? text);
    }
  });
  texts.phonetic ??= termReading;
  // Japanese lists leave the kanji column empty for a word that is written in kana.
  if (!texts.term && isKanaReading(texts.phonetic ?? ''))
    return { ...texts, term: texts.phonetic, phonetic: '' };
  return texts;
}

function createDraft(mappedTable: MappedTable, row: SourceRow, tagSeparator: RegExp): CardDraft {
  const texts = readRoleTexts(mappedTable, row);
  const { example = '', exampleTranslation = '' } = texts;
  const readList = (cell: string | undefined, separator?: RegExp) => (cell ? splitList(cell, separator) : []);
  return {
    row: row.number,
    text: {
      term: texts.term,
      phonetic: texts.phonetic,
      meaning: texts.meaning,
      notes: texts.notes,
      examples: example || exampleTranslation ? splitExamples(example, exampleTranslation) : [],
      pos: readList(texts.pos),
      nuance: texts.nuance,
      grammar: texts.grammar,
      synonyms: readList(texts.synonyms),
      antonyms: readList(texts.antonyms),
    },
    tags: [...(row.tags ?? []), ...readList(texts.tags, tagSeparator), ...readList(texts.category, /\n/)],
    deck: row.deck || (mappedTable.table.markup ? '' : mappedTable.table.name),
    sourceLang: texts.sourceLang && parseLanguageCell(texts.sourceLang),
    targetLang: texts.targetLang && parseLanguageCell(texts.targetLang),
    ankiGuid: row.ankiGuid,
  };
}

/** Yields one draft per data row, table by table. */
export function* createDrafts(mappedTables: readonly MappedTable[], zone: TimeZone): Generator<CardDraft> {
  for (const mappedTable of mappedTables) {
    const rows = getDataRows(mappedTable);
    const tagSeparator = guessTagSeparator(mappedTable, rows);
    const termColumn = mappedTable.layout.roles.indexOf('term');
    for (const row of rows) {
      const draft = createDraft(mappedTable, row, tagSeparator);
      yield row.ankiCards ? Object.assign(draft, getNoteHistory(row.ankiCards, termColumn, zone)) : draft;
    }
  }
}
