import { addToneMarks } from '../../model/pinyin';
import { forEachInTimeSlices } from '../../model/timeSlices';
import { assertRowCount, type SourceRow, type Table } from '../source';
import { iterateLines } from './lines';

const CATEGORY_PREFIX = '//';
const HEADWORD = /^([^[]+)\[(.+)\]$/;
// Pleco's markup consists of private-use characters. A link's target precedes its visible text.
const LINK_TARGET = /\uead1[^\uead0\uead1]*\uead0/g;
const LINE_BREAK = /\ueab1/g;
const OTHER_MARKUP = /[\ue000-\uf8ff]/g;

function removeMarkup(definition: string): string {
  return definition
    .replace(LINK_TARGET, '')
    .replace(LINE_BREAK, '\n')
    .replace(OTHER_MARKUP, '')
    .replace(/ {2,}/g, ' ');
}

function parseCard(line: string): string[] {
  const [headword = '', pinyin = '', ...definitions] = line.split('\t');
  const [, simplified = headword, traditional = ''] = HEADWORD.exec(headword) ?? [];
  return [
    simplified,
    // A double slash marks where a verb can be split.
    addToneMarks(pinyin.replaceAll('//', '')),
    removeMarkup(definitions.join('\n')),
    traditional === simplified ? '' : traditional,
  ];
}

/** Reads Pleco's flashcard export. Each category becomes a tag of the cards below it. */
export async function readPleco(text: string, signal?: AbortSignal): Promise<Table> {
  const rows: SourceRow[] = [];
  let tags: string[] = [];
  function addLine(line: string, index: number): void {
    if (line.startsWith(CATEGORY_PREFIX)) tags = [line.slice(CATEGORY_PREFIX.length)];
    else if (line.trim() !== '') rows.push({ number: index + 1, cells: parseCard(line), tags });
    assertRowCount(rows.length);
  }
  await forEachInTimeSlices(iterateLines(text), addLine, signal);
  return { name: '', rows, columnNames: [], declaredRoles: ['term', 'phonetic', 'meaning', 'notes'] };
}
