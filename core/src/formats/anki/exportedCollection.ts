import type { SqlDatabase } from '../../collection/storage/database';
import { DAY_MS, getStudyDay, type Moment } from '../../schedule/studyDay';
import { exportColumns } from '../cardColumns';

/** Constant, so that Anki recognizes the note type of every export and updates its notes. */
export const NOTE_TYPE_ID = 1_767_225_600_000;
/** Anki matches decks by name. Deck 1 is its default deck. */
export const DECK_ID = 2;

const SCHEMA_VERSION = 11;
const SCHEMA = `
  CREATE TABLE col (
    id INTEGER PRIMARY KEY, crt INTEGER, mod INTEGER, scm INTEGER, ver INTEGER, dty INTEGER, usn INTEGER,
    ls INTEGER, conf TEXT, models TEXT, decks TEXT, dconf TEXT, tags TEXT
  );
  CREATE TABLE notes (
    id INTEGER PRIMARY KEY, guid TEXT, mid INTEGER, mod INTEGER, usn INTEGER DEFAULT -1, tags TEXT, flds TEXT,
    sfld INTEGER, csum INTEGER, flags INTEGER DEFAULT 0, data TEXT DEFAULT ''
  );
  CREATE TABLE cards (
    id INTEGER PRIMARY KEY, nid INTEGER, did INTEGER, ord INTEGER DEFAULT 0, mod INTEGER, usn INTEGER DEFAULT -1,
    type INTEGER, queue INTEGER, due INTEGER, ivl INTEGER, factor INTEGER, reps INTEGER, lapses INTEGER,
    left INTEGER, odue INTEGER DEFAULT 0, odid INTEGER DEFAULT 0, flags INTEGER DEFAULT 0, data TEXT
  );
  CREATE TABLE revlog (
    id INTEGER PRIMARY KEY, cid INTEGER, usn INTEGER DEFAULT -1, ease INTEGER, ivl INTEGER, lastIvl INTEGER,
    factor INTEGER, time INTEGER, type INTEGER
  );
  CREATE TABLE graves (usn INTEGER, oid INTEGER, type INTEGER);
  CREATE INDEX ix_cards_nid ON cards (nid);
  CREATE INDEX ix_revlog_cid ON revlog (cid);
`;

const ANSWER_FIELDS = ['Reading', 'Meaning', 'Examples', 'Example translations', 'Notes'];
const answerSections = ANSWER_FIELDS.map((name) => `{{#${name}}}<p dir="auto">{{${name}}}</p>{{/${name}}}`);

const noteType = {
  id: NOTE_TYPE_ID,
  name: 'Flashcard Vocabulary Maker',
  type: 0,
  mod: NOTE_TYPE_ID / 1000,
  usn: -1,
  sortf: 0,
  did: DECK_ID,
  flds: exportColumns.map(({ name }, ord) => ({
    name,
    ord,
    sticky: false,
    rtl: false,
    font: 'Arial',
    size: 20,
  })),
  tmpls: [
    {
      name: 'Card 1',
      ord: 0,
      qfmt: '<h1 dir="auto">{{Term}}</h1>',
      afmt: ['{{FrontSide}}<hr id=answer>', ...answerSections].join('\n'),
      bqfmt: '',
      bafmt: '',
    },
  ],
  css: '.card { font: 20px sans-serif; text-align: center; }',
  req: [[0, 'any', [0]]],
};

function createDeck(id: number, name: string) {
  const dailyCounters = { newToday: [0, 0], revToday: [0, 0], lrnToday: [0, 0], timeToday: [0, 0] };
  return { id, name, mod: 0, usn: -1, desc: '', dyn: 0, conf: 1, collapsed: false, ...dailyCounters };
}

/** Creates an empty schema 11 collection whose day number 0 is the study day of `moment`. */
export async function initializeCollection(
  database: SqlDatabase,
  deckName: string,
  moment: Moment,
): Promise<void> {
  await database.execute(SCHEMA);
  await database.query("INSERT INTO col VALUES (1, ?, ?, ?, ?, 0, 0, 0, ?, ?, ?, '{}', '{}')", [
    (getStudyDay(moment) * DAY_MS) / 1000,
    moment.time,
    moment.time,
    SCHEMA_VERSION,
    JSON.stringify({ schedVer: 2, creationOffset: 0 }),
    JSON.stringify({ [NOTE_TYPE_ID]: noteType }),
    JSON.stringify({ 1: createDeck(1, 'Default'), [DECK_ID]: createDeck(DECK_ID, deckName) }),
  ]);
}
