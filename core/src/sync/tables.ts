import type { Fields, Row, RowKind } from './row';
import type { Stamps } from './stamp';

export type ColumnType = 'text' | 'integer' | 'real' | 'boolean' | 'json';

/** A field occupies one column, or one column per key if it is a composite such as `schedule`. */
type Layout<Kind extends RowKind> = {
  [Field in keyof Fields<Kind>]: ColumnType | Record<keyof Fields<Kind>[Field], ColumnType>;
};

export interface Column {
  name: string;
  type: ColumnType;
  field: string;
  /** The key within a composite field. */
  key: string | null;
}

export interface Table {
  name: string;
  fields: string[];
  columns: Column[];
  /** Every field with an empty value. Copying it is several times faster than adding the keys one by one. */
  template: Record<string, string>;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function defineTable<Kind extends RowKind>(name: string, layout: Layout<Kind>): Table {
  const entries = Object.entries<ColumnType | Record<string, ColumnType>>(layout);
  const columns = entries.flatMap(([field, type]): Column[] =>
    typeof type === 'string'
      ? [{ name: toSnakeCase(field), type, field, key: null }]
      : Object.entries(type).map(([key, keyType]) => ({ name: toSnakeCase(key), type: keyType, field, key })),
  );
  const fields = Object.keys(layout);
  return { name, fields, columns, template: Object.fromEntries(fields.map((field) => [field, ''])) };
}

/** How rows map to columns, in the device's SQLite and in the server's PostgreSQL. */
export const tables: Record<RowKind, Table> = {
  settings: defineTable<'settings'>('settings', {
    nativeLang: 'text',
    defaultSourceLang: 'text',
    newPerDay: 'integer',
    reviewsPerDay: 'integer',
    speechRate: 'real',
    autoSpeak: 'boolean',
    scheduler: 'text',
  }),
  wordbook: defineTable<'wordbook'>('wordbooks', {
    name: 'text',
    sourceLang: 'text',
    targetLang: 'text',
    subject: 'text',
    practiceMode: 'text',
    examPlan: 'json',
    createdAt: 'integer',
    lastUsedAt: 'integer',
    restored: 'boolean',
  }),
  tag: defineTable<'tag'>('tags', { name: 'text', color: 'text', restored: 'boolean' }),
  card: defineTable<'card'>('cards', {
    createdAt: 'integer',
    position: 'integer',
    wordbookId: 'text',
    term: 'text',
    phonetic: 'text',
    meaning: 'text',
    notes: 'text',
    examples: 'json',
    pos: 'json',
    nuance: 'text',
    grammar: 'text',
    synonyms: 'json',
    antonyms: 'json',
    sources: 'json',
    sourceLang: 'text',
    targetLang: 'text',
    suspended: 'boolean',
    ankiGuid: 'text',
    restored: 'boolean',
    schedule: {
      state: 'text',
      step: 'integer',
      dueAt: 'integer',
      dueDay: 'integer',
      intervalDays: 'real',
      ease: 'real',
      reps: 'integer',
      lapses: 'integer',
      lastGrade: 'integer',
      lastReviewedAt: 'integer',
      stability: 'real',
      difficulty: 'real',
    },
  }),
  cardTag: defineTable<'cardTag'>('card_tags', { linked: 'boolean' }),
  reviewLog: defineTable<'reviewLog'>('review_logs', {
    review: {
      cardId: 'text',
      grade: 'integer',
      reviewedAt: 'integer',
      prevState: 'text',
      prevInterval: 'real',
      newInterval: 'real',
      elapsedMs: 'integer',
      mode: 'text',
      imported: 'boolean',
      stability: 'real',
    },
    undone: 'boolean',
  }),
};

export function getColumnValue(row: Row, { field, key }: Column): unknown {
  const value = row.fields[field];
  return (key === null ? value : (value as Record<string, unknown> | undefined)?.[key]) ?? null;
}

/** Rebuilds the fields that `stamps` names. The other columns belong to purged or unset fields. */
export function buildFields<Kind extends RowKind>(
  kind: Kind,
  stamps: Stamps,
  readColumn: (column: Column, index: number) => unknown,
): Row<Kind>['fields'] {
  const table = tables[kind];
  const isComplete = table.fields.every((field) => field in stamps);
  const fields: Record<string, unknown> = isComplete ? { ...table.template } : {};
  table.columns.forEach((column, index) => {
    if (!isComplete && stamps[column.field] === undefined) return;
    if (column.key === null) {
      fields[column.field] = readColumn(column, index);
    } else {
      const composite = (fields[column.field] ||= {}) as Record<string, unknown>;
      composite[column.key] = readColumn(column, index);
    }
  });
  return fields as Row<Kind>['fields'];
}
