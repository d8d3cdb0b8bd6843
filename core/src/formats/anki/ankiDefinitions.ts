import { fromHex } from '@exodus/bytes/hex.js';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import type { SqlDatabase } from '../../collection/storage/database';
import { groupBy } from '../../model/arrays';
import { countRecords } from '../sqliteFile';

const FIELD_REFERENCE = /\{\{([^#^/{}][^{}]*)\}\}/g;
const FURIGANA_FILTERS = ['furigana', 'kanji', 'kana'];
/** These filters keep a field on the front from being shown. */
const CONCEALING_FILTERS = ['type', 'hint'];

export interface NoteType {
  name: string;
  fieldNames: string[];
  /** By template index, the fields that its front shows. */
  questionColumns: number[][];
  furiganaColumns: number[];
}

const configSchema = z.object({ schedVer: z.number().nullish(), creationOffset: z.number().nullish() });

export interface AnkiDefinitions {
  noteTypes: Map<number, NoteType>;
  deckNames: Map<number, string>;
  createdAt: number;
  config: z.infer<typeof configSchema>;
}

const templateSchema = z.object({ qfmt: z.string(), afmt: z.string() });
const namedSchema = z.object({ name: z.coerce.string() });
const modelsSchema = z.record(
  z.string(),
  namedSchema.extend({ flds: z.array(namedSchema), tmpls: z.array(templateSchema) }),
);
type Template = z.infer<typeof templateSchema>;

function createNoteType(name: string, fieldNames: string[], templates: Template[]): NoteType {
  function findColumns(template: string, acceptFilters: (filters: string[]) => boolean): number[] {
    return Array.from(template.matchAll(FIELD_REFERENCE), ([, reference = '']) => {
      const parts = reference.split(':').map((part) => part.trim());
      return acceptFilters(parts.slice(0, -1)) ? fieldNames.indexOf(parts.at(-1) ?? '') : -1;
    }).filter((index) => index >= 0);
  }
  return {
    name,
    fieldNames,
    questionColumns: templates.map(({ qfmt }) =>
      findColumns(qfmt, (filters) => !filters.some((filter) => CONCEALING_FILTERS.includes(filter))),
    ),
    furiganaColumns: templates.flatMap(({ qfmt, afmt }) =>
      findColumns(qfmt + afmt, (filters) => filters.some((filter) => FURIGANA_FILTERS.includes(filter))),
    ),
  };
}

/** The front and back are the protobuf message's leading fields, 1 and 2: a key, a varint length, text. */
function decodeTemplate(message: Uint8Array): Template {
  let offset = 0;
  function readString(fieldNumber: number): string {
    if (message[offset] !== ((fieldNumber << 3) | 2)) return '';
    let length = 0;
    for (let shift = 0, byte = 0x80; byte >= 0x80; shift += 7) {
      byte = message[++offset] ?? 0;
      length += (byte & 0x7f) * 2 ** shift;
    }
    offset += 1 + length;
    return strFromU8(message.subarray(offset - length, offset));
  }
  return { qfmt: readString(1), afmt: readString(2) };
}

/** Schema 11 keeps its definitions as JSON in the `col` row. */
async function readJsonDefinitions(database: SqlDatabase): Promise<Omit<AnkiDefinitions, 'createdAt'>> {
  const [row] = await database.query<Record<string, string>>('SELECT models, decks, conf FROM col');
  const parseColumn = (name: string): unknown => JSON.parse(row?.[name] || '{}');
  const models = Object.entries(modelsSchema.parse(parseColumn('models')));
  const decks = Object.entries(z.record(z.string(), namedSchema).parse(parseColumn('decks')));
  return {
    noteTypes: new Map(
      models.map(([id, { name, flds, tmpls }]) => {
        const fieldNames = flds.map((field) => field.name);
        return [Number(id), createNoteType(name, fieldNames, tmpls)];
      }),
    ),
    deckNames: new Map(decks.map(([id, { name }]) => [Number(id), name])),
    config: configSchema.parse(parseColumn('conf')),
  };
}

async function readTableDefinitions(database: SqlDatabase): Promise<Omit<AnkiDefinitions, 'createdAt'>> {
  const queryTexts = (sql: string) => database.query<{ id: number; text: string }>(sql);
  const queryGroups = async (sql: string) => groupBy(await queryTexts(sql), (row) => row.id);
  const noteTypes = await queryTexts('SELECT id, name AS text FROM notetypes');
  const decks = await queryTexts("SELECT id, replace(name, char(31), '::') AS text FROM decks");
  const fields = await queryGroups('SELECT ntid AS id, name AS text FROM fields ORDER BY ord');
  const templates = await queryGroups('SELECT ntid AS id, hex(config) AS text FROM templates ORDER BY ord');
  const settings = await database.query<{ name: string; value: string }>(
    "SELECT key AS name, CAST(val AS TEXT) AS value FROM config WHERE key IN ('schedVer', 'creationOffset')",
  );
  return {
    noteTypes: new Map(
      noteTypes.map(({ id, text }) => {
        const fieldNames = (fields.get(id) ?? []).map((field) => field.text);
        const ownTemplates = (templates.get(id) ?? []).map((row) => decodeTemplate(fromHex(row.text)));
        return [id, createNoteType(text, fieldNames, ownTemplates)];
      }),
    ),
    deckNames: new Map(decks.map(({ id, text }) => [id, text])),
    config: configSchema.parse(
      Object.fromEntries(settings.map(({ name, value }) => [name, JSON.parse(value)])),
    ),
  };
}

export async function readAnkiDefinitions(database: SqlDatabase): Promise<AnkiDefinitions> {
  const [row] = await database.query<{ crt: number }>('SELECT crt FROM col');
  const hasDefinitionTables = (await countRecords(database, "sqlite_master WHERE name = 'notetypes'")) > 0;
  const definitions = await (hasDefinitionTables ? readTableDefinitions : readJsonDefinitions)(database);
  return { ...definitions, createdAt: (row?.crt ?? 0) * 1000 };
}
