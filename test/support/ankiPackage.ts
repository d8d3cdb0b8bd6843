import { DECK_ID, initializeCollection, NOTE_TYPE_ID } from '@flashcard/core/formats/anki/exportedCollection';
import { insertRecords } from '@flashcard/core/formats/sqliteFile';
import type { SqlDatabase, SqlRecord } from '@flashcard/core/collection/storage/database';
import { strToU8, zipSync } from 'fflate';
import { openNodeScratchDatabase } from '../../dev/nodeFiles';
import { createTestClock } from './clock';

const FIRST_ID = Date.UTC(2024, 0);
const ZSTD_BLOCK_BYTES = 128 * 1024;
/** The magic number, a descriptor without content size, and a 128 kB window. */
const ZSTD_FRAME_HEADER = Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd, 0, 0x38);

const defaultCard = {
  did: DECK_ID,
  mod: 0,
  type: 0,
  queue: 0,
  due: 0,
  ivl: 0,
  factor: 0,
  reps: 0,
  lapses: 0,
  left: 0,
  odue: 0,
  odid: 0,
  data: '',
};
const defaultReview = { id: 0, ease: 3, ivl: 1, lastIvl: 0, factor: 2500, time: 4000, type: 1 };

export interface AnkiNoteFixture {
  fields: string[];
  guid?: string;
  tags?: string;
  /** One per template, as columns of `cards` and `revlog`. The default is one new card. */
  cards?: (Partial<typeof defaultCard> & { reviews?: Partial<typeof defaultReview>[] })[];
}

const defaultFixture = {
  generation: 2 as 1 | 2 | 3,
  notes: [] as AnkiNoteFixture[],
  fieldNames: ['Front', 'Back'],
  frontTemplates: ['{{Front}}'],
  deckNames: { [DECK_ID]: 'Deck' } as Record<number, string>,
  createdAt: '2024-01-01T04:00:00Z',
  config: { schedVer: 2, creationOffset: 0 } as Record<string, number>,
};
type AnkiFixture = typeof defaultFixture;

async function insertNotes(database: SqlDatabase, notes: AnkiNoteFixture[]): Promise<void> {
  const records: Record<'notes' | 'cards' | 'revlog', SqlRecord[]> = { notes: [], cards: [], revlog: [] };
  for (const [index, { fields, guid = `guid${index}`, tags = '', cards = [{}] }] of notes.entries()) {
    const nid = FIRST_ID + index;
    records.notes.push({
      id: nid,
      guid,
      mid: NOTE_TYPE_ID,
      mod: 0,
      tags,
      flds: fields.join('\x1f'),
      sfld: '',
      csum: 0,
    });
    for (const [ord, { reviews = [], ...card }] of cards.entries()) {
      const cid = FIRST_ID + records.cards.length;
      records.cards.push({ id: cid, nid, ord, ...defaultCard, ...card });
      for (const review of reviews) {
        records.revlog.push({ cid, ...defaultReview, id: FIRST_ID + records.revlog.length, ...review });
      }
    }
  }
  for (const [table, rows] of Object.entries(records)) await insertRecords(database, table, rows);
}

async function writeSchema11Definitions(database: SqlDatabase, fixture: AnkiFixture): Promise<void> {
  const [row] = await database.query('SELECT models, decks FROM col');
  const model = JSON.parse(String(row?.models))[NOTE_TYPE_ID];
  const deck = JSON.parse(String(row?.decks))[DECK_ID];
  model.flds = fixture.fieldNames.map((name, ord) => ({ ...model.flds[0], name, ord }));
  model.tmpls = fixture.frontTemplates.map((qfmt, ord) => ({ name: `Card ${ord}`, ord, qfmt, afmt: '' }));
  const decks = Object.entries(fixture.deckNames).map(([id, name]) => [
    id,
    { ...deck, id: Number(id), name },
  ]);
  const definitions = [{ [NOTE_TYPE_ID]: model }, Object.fromEntries(decks), fixture.config];
  await database.query(
    'UPDATE col SET models = ?, decks = ?, conf = ?',
    definitions.map((value) => JSON.stringify(value)),
  );
}

async function writeSchema18Definitions(database: SqlDatabase, fixture: AnkiFixture): Promise<void> {
  await database.execute(`
    UPDATE col SET ver = 18, models = '', decks = '', conf = '';
    CREATE TABLE notetypes (id INTEGER PRIMARY KEY, name TEXT COLLATE nocase UNIQUE);
    CREATE TABLE decks (id INTEGER PRIMARY KEY, name TEXT COLLATE nocase UNIQUE);
    CREATE TABLE fields (ntid, ord, name TEXT COLLATE nocase UNIQUE, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
    CREATE TABLE templates (ntid, ord, config BLOB, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
    CREATE TABLE config (KEY TEXT PRIMARY KEY, val BLOB) WITHOUT ROWID;
  `);
  const ntid = NOTE_TYPE_ID;
  const records = {
    notetypes: [{ id: ntid, name: 'Basic' }],
    decks: Object.entries(fixture.deckNames).map(([id, name]) => ({
      id,
      name: name.replaceAll('::', '\x1f'),
    })),
    fields: fixture.fieldNames.map((name, ord) => ({ ntid, ord, name })),
    templates: fixture.frontTemplates.map((front, ord) => ({
      ntid,
      ord,
      config: `\n${String.fromCharCode(front.length)}${front}`,
    })),
    config: Object.entries(fixture.config).map(([key, val]) => ({ key, val })),
  };
  for (const [table, rows] of Object.entries(records)) await insertRecords(database, table, rows);
  await database.execute(
    "PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = replace(sql, 'nocase', 'unicase')",
  );
}

async function createDatabaseFile(fixture: AnkiFixture): Promise<Uint8Array> {
  const database = await openNodeScratchDatabase();
  await initializeCollection(database, 'Deck', createTestClock());
  await database.query('UPDATE col SET crt = ?', [Date.parse(fixture.createdAt) / 1000]);
  await insertNotes(database, fixture.notes);
  await (fixture.generation === 3 ? writeSchema18Definitions : writeSchema11Definitions)(database, fixture);
  const bytes = await database.serialize();
  await database.close();
  // Header bytes 18 and 19 are 2 in WAL mode.
  return fixture.generation === 3 ? bytes.fill(2, 18, 20) : bytes;
}

function createZstdBlockHeader(size: number, type: 'raw' | 'repeated', isLast = false): Uint8Array {
  const header = (size << 3) | (type === 'raw' ? 0 : 2) | Number(isLast);
  return Uint8Array.of(header, header >> 8, header >> 16);
}

/** A zstd frame of `bytes` in uncompressed blocks, followed by at least `paddingByteCount` zeros. */
export function createZstdFrame(bytes: Uint8Array, paddingByteCount = 0): Uint8Array {
  const parts: Uint8Array[] = [ZSTD_FRAME_HEADER];
  for (let offset = 0; offset < bytes.length; offset += ZSTD_BLOCK_BYTES) {
    const block = bytes.subarray(offset, offset + ZSTD_BLOCK_BYTES);
    parts.push(createZstdBlockHeader(block.length, 'raw'), block);
  }
  for (let count = 0; count < paddingByteCount; count += ZSTD_BLOCK_BYTES) {
    parts.push(createZstdBlockHeader(ZSTD_BLOCK_BYTES, 'repeated'), Uint8Array.of(0));
  }
  return Buffer.concat([...parts, createZstdBlockHeader(0, 'raw', true)]);
}

/** The archive's entries. Generations 2 and 3 start with the upgrade notice, as Anki's do. */
export async function createPackageEntries(
  overrides: Partial<AnkiFixture>,
): Promise<Record<string, Uint8Array>> {
  const fixture = { ...defaultFixture, ...overrides };
  const database = await createDatabaseFile(fixture);
  if (fixture.generation === 1) return { 'collection.anki2': database, media: strToU8('{}') };
  return {
    ...(await createPackageEntries({ generation: 1, notes: [{ fields: ['Please update Anki', ''] }] })),
    meta: Uint8Array.of(8, fixture.generation),
    ...(fixture.generation === 2
      ? { 'collection.anki21': database }
      : { 'collection.anki21b': createZstdFrame(database) }),
  };
}

export async function createAnkiPackage(fixture: Partial<AnkiFixture>): Promise<Uint8Array> {
  return zipSync(await createPackageEntries(fixture));
}
