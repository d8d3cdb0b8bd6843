import { countSchema } from './counts';

const syncColumns = `
  id TEXT PRIMARY KEY NOT NULL,
  stamps TEXT NOT NULL,
  pending_writes INTEGER NOT NULL`;

const deletionColumns = `
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  deleted_stamps TEXT`;

// Field columns are nullable because a purged row keeps no content. There are no foreign keys and no
// unique names, because sync delivers rows in any order and keeps both sides of a collision.
export const rowSchema = `
  CREATE TABLE local_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE settings (${syncColumns},
    native_lang TEXT, default_source_lang TEXT, new_per_day INTEGER, reviews_per_day INTEGER,
    speech_rate REAL, auto_speak INTEGER, scheduler TEXT
  );

  CREATE TABLE wordbooks (${syncColumns}, ${deletionColumns},
    name TEXT, source_lang TEXT, target_lang TEXT, subject TEXT, practice_mode TEXT, exam_plan TEXT,
    created_at INTEGER, last_used_at INTEGER, restored INTEGER
  );

  CREATE TABLE tags (${syncColumns}, ${deletionColumns}, name TEXT, color TEXT, restored INTEGER);

  CREATE TABLE cards (${syncColumns}, ${deletionColumns},
    wordbook_id TEXT, created_at INTEGER, position INTEGER, suspended INTEGER, restored INTEGER,
    state TEXT, step INTEGER, due_at INTEGER, due_day INTEGER, interval_days REAL, ease REAL,
    reps INTEGER, lapses INTEGER, last_grade INTEGER, last_reviewed_at INTEGER,
    stability REAL, difficulty REAL,
    term TEXT, term_key TEXT, phonetic TEXT, meaning TEXT, search_text TEXT,
    source_lang TEXT, target_lang TEXT, anki_guid TEXT, pos TEXT, synonyms TEXT, antonyms TEXT,
    sources TEXT, nuance TEXT, grammar TEXT, examples TEXT, notes TEXT
  );
  CREATE INDEX cards_by_term ON cards (term_key, wordbook_id) WHERE deleted_at IS NULL;
  -- Covers listing and searching, so neither reads the wide table rows.
  CREATE INDEX cards_by_wordbook ON cards (wordbook_id, created_at DESC, position, search_text, deleted_at)
    WHERE deleted_at IS NULL;
  CREATE INDEX cards_by_deletion ON cards (deleted_at, wordbook_id)
    WHERE deleted_at IS NOT NULL AND term IS NOT NULL;

  CREATE TABLE card_tags (${syncColumns}, card_id TEXT NOT NULL, tag_id TEXT NOT NULL, linked INTEGER NOT NULL);
  CREATE INDEX card_tags_by_card ON card_tags (card_id) WHERE linked = 1;
  CREATE INDEX card_tags_by_tag ON card_tags (tag_id) WHERE linked = 1;

  CREATE TABLE review_logs (${syncColumns},
    card_id TEXT NOT NULL, grade INTEGER NOT NULL, reviewed_at INTEGER NOT NULL, prev_state TEXT NOT NULL,
    prev_interval REAL NOT NULL, new_interval REAL NOT NULL, elapsed_ms INTEGER NOT NULL,
    mode TEXT NOT NULL, imported INTEGER NOT NULL, stability REAL, undone INTEGER NOT NULL
  );
  ${countSchema}
`;
