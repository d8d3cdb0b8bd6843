import { sql, type Migration } from 'kysely';

// Each lookup can use only one of a table's two indexes: the primary key does not start with user_id,
// and the seq index is partial. Otherwise the planner, whose statistics lag behind a first upload, may
// pick the index that scans all of a user's rows for every batch.
function defineRowTable(name: string, idType: string, columns: string): string {
  return `
    CREATE TABLE ${name} (
      user_id uuid NOT NULL,
      id ${idType} NOT NULL,
      seq bigint NOT NULL,
      json_length integer NOT NULL,
      stamps text NOT NULL,
      ${columns},
      PRIMARY KEY (id, user_id)
    );
    CREATE INDEX ${name}_by_seq ON ${name} (user_id, seq) WHERE seq > 0;`;
}

// purge_at is set while a deleted row still has its content. Content columns are null in a tombstone.
function defineDeletableTable(name: string, columns: string): string {
  return `
    ${defineRowTable(name, 'uuid', `deleted_stamps jsonb, purge_at bigint, ${columns}`)}
    CREATE INDEX ${name}_by_purge_at ON ${name} (purge_at) WHERE purge_at IS NOT NULL;`;
}

// Times are milliseconds since the Unix epoch. Rows arrive in any order, so they have no foreign keys.
const statements = [
  'CREATE TABLE sync_heads (user_id uuid PRIMARY KEY, seq bigint NOT NULL, mark text NOT NULL);',
  'CREATE TABLE sync_marks (user_id uuid, mark text COLLATE "C", PRIMARY KEY (user_id, mark));',
  defineRowTable(
    'settings',
    'text COLLATE "C"',
    `native_lang text, default_source_lang text, new_per_day integer, reviews_per_day integer,
     speech_rate float8, auto_speak boolean, scheduler text`,
  ),
  defineDeletableTable(
    'wordbooks',
    `name text, source_lang text, target_lang text, subject text, practice_mode text, exam_plan jsonb,
     created_at bigint, last_used_at bigint NOT NULL, restored boolean`,
  ),
  defineDeletableTable('tags', 'name text, color text, restored boolean'),
  defineDeletableTable(
    'cards',
    `created_at bigint, position integer, wordbook_id uuid, term text, phonetic text, meaning text,
     notes text, examples jsonb, pos jsonb, nuance text, grammar text, synonyms jsonb, antonyms jsonb,
     sources jsonb, source_lang text, target_lang text, suspended boolean, anki_guid text, restored boolean,
     state text NOT NULL, step integer NOT NULL, due_at bigint, due_day integer,
     interval_days float8 NOT NULL, ease float8 NOT NULL, reps integer NOT NULL, lapses integer NOT NULL,
     last_grade smallint, last_reviewed_at bigint, stability float8, difficulty float8`,
  ),
  defineRowTable('card_tags', 'text COLLATE "C"', 'linked boolean NOT NULL'),
  defineRowTable(
    'review_logs',
    'uuid',
    `card_id uuid NOT NULL, grade smallint NOT NULL, reviewed_at bigint NOT NULL, prev_state text NOT NULL,
     prev_interval float8 NOT NULL, new_interval float8 NOT NULL, elapsed_ms integer NOT NULL,
     mode text NOT NULL, imported boolean NOT NULL, stability float8, undone boolean NOT NULL`,
  ),
];

export const syncMigration: Migration = {
  async up(database) {
    await sql.raw(statements.join('\n')).execute(database);
  },
};
