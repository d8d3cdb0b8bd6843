import type { SqlDatabase } from '../../collection/storage/database';
import { assertRowCount, type ReadContext, type Table } from '../source';
import { countRecords, forEachRecord } from '../sqliteFile';
import { FIELD_SEPARATOR, queues } from './ankiConstants';
import { readAnkiDefinitions, type AnkiDefinitions, type NoteType } from './ankiDefinitions';
import { splitAnkiTags } from './ankiField';
import { convertAnkiSchedule, getCreationDay, usesScheduler1 } from './ankiSchedule';
import type { AnkiCard } from './noteHistory';

const unknownNoteType: NoteType = { name: '', fieldNames: [], questionColumns: [], furiganaColumns: [] };

const NOTE_COLUMNS = 'id, mid, CAST(guid AS TEXT), CAST(tags AS TEXT), CAST(flds AS TEXT)';
type NoteValues = [id: number, noteTypeId: number, guid: string, tags: string, fields: string];

type CardValues = [
  identity: [noteId: number, templateIndex: number, deckId: number],
  state: [type: number, queue: number, due: number, ivl: number],
  counters: [factor: number, reps: number, lapses: number, left: number],
  memory: [stability: number | null, difficulty: number | null],
  revlogJson: string,
];

interface Note {
  noteType: NoteType;
  cards: AnkiCard[];
}

function getCardColumns(isScheduler1: boolean): string {
  // A card on loan to a filtered deck keeps its own deck and due value in odid and odue.
  // While a card relearns under scheduler 1, odue is its next review instead.
  const isOnLoan = `odid <> 0 AND odue <> 0 AND NOT (${Number(isScheduler1)} AND queue IN (1, 3))`;
  // Scheduler 1 had no Hard button while learning.
  const grade = `ease + (${Number(isScheduler1)} AND type IN (0, 2) AND ease IN (2, 3))`;
  return `
    json_array(nid, ord, iif(odid = 0, did, odid)),
    json_array(type, queue, iif(${isOnLoan}, odue, due), ivl),
    json_array(factor, reps, lapses, "left"),
    json_extract(iif(json_valid(data), data, '{}'), '$.s', '$.d'),
    (SELECT json_group_array(json_array(id, ${grade}, ivl, lastIvl, factor, time, type)) || ''
     FROM (SELECT * FROM revlog WHERE cid = cards.id AND ease IN (1, 2, 3, 4) ORDER BY id))`;
}

async function readNotes(database: SqlDatabase, { noteTypes }: AnkiDefinitions, signal?: AbortSignal) {
  const tablesByNoteType = new Map<NoteType, Table>();
  const notesById = new Map<number, Note>();
  function addNote([id, noteTypeId, ankiGuid, tags, fields]: NoteValues): void {
    const noteType = noteTypes.get(noteTypeId) ?? unknownNoteType;
    const table: Table = tablesByNoteType.get(noteType) ?? {
      name: noteType.name,
      rows: [],
      columnNames: noteType.fieldNames,
      markup: { isHtml: true, furiganaColumns: noteType.furiganaColumns },
    };
    const cards: AnkiCard[] = [];
    tablesByNoteType.set(noteType, table);
    notesById.set(id, { noteType, cards });
    table.rows.push({
      number: notesById.size,
      cells: fields.split(FIELD_SEPARATOR),
      tags: splitAnkiTags(tags),
      ankiGuid,
      ankiCards: cards,
    });
  }
  await forEachRecord(database, { table: 'notes', columns: NOTE_COLUMNS, signal }, addNote);
  return { tables: [...tablesByNoteType.values()], notesById };
}

/** Reads an Anki database into one table per note type. Rows are numbered in the order of creation. */
export async function readAnkiCollection(
  database: SqlDatabase,
  { zone, signal }: ReadContext,
): Promise<Table[]> {
  assertRowCount(await countRecords(database, 'notes'));
  await database.execute('CREATE INDEX IF NOT EXISTS ix_revlog_cid ON revlog (cid)');
  const definitions = await readAnkiDefinitions(database);
  const creationDay = getCreationDay(definitions, zone);
  const { tables, notesById } = await readNotes(database, definitions, signal);

  function addCard([identity, state, counters, memory, revlogJson]: CardValues): void {
    const [noteId, templateIndex, deckId] = identity;
    const [type, queue, due, ivl] = state;
    const [factor, reps, lapses, left] = counters;
    const [stability, difficulty] = memory;
    const note = notesById.get(noteId);
    if (!note) return;
    const record = { type, queue, due, ivl, factor, reps, lapses, left, stability, difficulty };
    const schedule = convertAnkiSchedule(record, creationDay, zone);
    const { questionColumns } = note.noteType;
    note.cards.push({
      // Every card of a cloze note uses the first template.
      questionColumns: questionColumns[templateIndex] ?? questionColumns[0] ?? [],
      deck: definitions.deckNames.get(deckId) ?? '',
      suspended: queue === queues.suspended,
      position: schedule.state === 'new' ? due : undefined,
      schedule,
      revlogJson,
    });
  }
  const columns = getCardColumns(usesScheduler1(definitions));
  await forEachRecord(database, { table: 'cards', columns, signal }, addCard);
  return tables;
}
