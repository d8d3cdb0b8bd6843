import { parse as parsePath } from 'node:path';
import { groupBy } from '@flashcard/core/model/arrays';
import { limits } from '@flashcard/core/model/limits';
import { createRequiredTextSchema, createTextSchema } from '@flashcard/core/model/primitives';
import { toTermKey } from '@flashcard/core/model/text';
import {
  knownLanguageSchema,
  wordlistCategories,
  type WordlistSummary,
} from '@flashcard/core/model/wordlist';
import Papa from 'papaparse';
import { z } from 'zod';
import { parseReadingNotation, parseTermNotation } from './termNotation';
import type { Wordlist } from './wordlist';

const PREVIEW_WORD_COUNT = 4;

const propertiesSchema = z.strictObject({
  name: createRequiredTextSchema(limits.wordbookNameLength),
  language: z.string('Required, for example "# language: en"').pipe(knownLanguageSchema),
  source: z.string('Required, for example "# source: Jane Doe"').min(1),
  license: z.string().default(''),
  category: z.enum(wordlistCategories).default('general'),
  level: z.string().default(''),
  subject: createTextSchema(limits.subjectLength).default(''),
  'meaning language': knownLanguageSchema.prefault('en'),
});

const rowSchema = z.object({
  term: z.string().transform(parseTermNotation).pipe(createRequiredTextSchema(limits.termLength)),
  reading: createTextSchema(limits.phoneticLength).transform(parseReadingNotation).default(''),
  meaning: createTextSchema(limits.meaningLength).default(''),
  example: createTextSchema(limits.exampleLength).default(''),
  level: z.string().default(''),
});

function parseRecord<Schema extends z.ZodType>(schema: Schema, record: object, location: string) {
  const { data, error } = schema.safeParse(record);
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new Error(`${location}: ${problems.join('; ')}`);
}

/** The cells are joined because a value may contain commas, and a spreadsheet pads the row with more. */
function parsePropertyRow(cells: string[]): [key: string, value: string] {
  const [key = '', ...valueParts] = cells.filter(Boolean).join(',').slice(1).split(':');
  return [toTermKey(key), valueParts.join(':').trim()];
}

function parseWordRows(rows: string[][], headerIndex: number) {
  const columns = rows[headerIndex]?.map(toTermKey) ?? [];
  if (!columns.includes('term')) throw new Error('The comma-separated header row has no "term" column');
  const words = rows.flatMap((cells, index) => {
    if (index <= headerIndex || isBlankRow(cells)) return [];
    const location = `Row ${index + 1}`;
    if (!isBlankRow(cells.slice(columns.length)))
      throw new Error(`${location}: More cells than the header has`);
    const record = Object.fromEntries(columns.map((column, cellIndex) => [column, cells[cellIndex]?.trim()]));
    return [parseRecord(rowSchema, record, location)];
  });
  if (words.length === 0 || words.length > limits.importRowCount) {
    throw new Error(`Expected 1 to ${limits.importRowCount} words, found ${words.length}`);
  }
  return words;
}

function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function createListId(baseName: string, level: string): string {
  return toTermKey(`${baseName} ${level}`).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
}

/** Returns one list, or one per value of the `level` column. Throws an error that locates any fault. */
export function parseWordlistFile(
  fileName: string,
  text: string,
  origin: WordlistSummary['origin'],
): Wordlist[] {
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: ',' });
  if (errors[0]) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);

  const baseName = parsePath(fileName).name;
  const headerIndex = rows.findIndex((cells) => !isBlankRow(cells) && !cells[0]?.startsWith('#'));
  const words = parseWordRows(rows, headerIndex);
  const propertyRows = rows.slice(0, headerIndex).filter((cells) => !isBlankRow(cells));
  const properties = parseRecord(
    propertiesSchema,
    { name: baseName, ...Object.fromEntries(propertyRows.map(parsePropertyRow)) },
    'Properties',
  );

  return Array.from(
    groupBy(words, (word) => word.level),
    ([level, levelWords]) => ({
      summary: {
        id: createListId(baseName, level),
        name: level ? `${properties.name} · ${level}` : properties.name,
        language: properties.language.tag,
        size: new Set(levelWords.map(({ term }) => toTermKey(term))).size,
        category: properties.category,
        level: level || properties.level,
        subject: properties.subject,
        origin,
        source: properties.source,
        license: properties.license,
        preview: levelWords.slice(0, PREVIEW_WORD_COUNT).map(({ term }) => term),
      },
      meaningLang: properties['meaning language'].tag,
      words: levelWords,
    }),
  );
}
