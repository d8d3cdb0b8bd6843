// The three card indexes are disjoint, so a card is written to at most one of them.
export const studySchema = `
  CREATE INDEX new_cards ON cards (wordbook_id, created_at, position)
    WHERE state = 'new' AND suspended = 0 AND deleted_at IS NULL;
  CREATE INDEX learning_cards ON cards (wordbook_id, due_at)
    WHERE due_at IS NOT NULL AND suspended = 0 AND deleted_at IS NULL;
  CREATE INDEX review_cards ON cards (wordbook_id, ease, due_day)
    WHERE state = 'review' AND suspended = 0 AND deleted_at IS NULL;

  CREATE INDEX review_logs_by_card ON review_logs (card_id, reviewed_at);
  -- Serves the daily limits. Imported reviews are left out, so an import does not write to it.
  CREATE INDEX answers_by_time ON review_logs (reviewed_at, prev_state, undone)
    WHERE imported = 0 AND mode <> 'triage';

  -- A device-local cache, which readers fill. It detects inserted rows by the highest rowid and updated
  -- rows by the triggers below.
  CREATE TABLE day_plans (
    wordbook_id TEXT NOT NULL, day INTEGER NOT NULL, fingerprint TEXT NOT NULL,
    plan TEXT NOT NULL,
    PRIMARY KEY (wordbook_id, day)
  );
  CREATE TRIGGER clear_plans_after_card_change AFTER UPDATE OF wordbook_id, suspended, deleted_at ON cards
  BEGIN
    DELETE FROM day_plans WHERE wordbook_id = old.wordbook_id;
    DELETE FROM day_plans WHERE wordbook_id = new.wordbook_id;
  END;
  CREATE TRIGGER clear_plans_after_triage_undo AFTER UPDATE OF undone ON review_logs WHEN new.mode = 'triage'
  BEGIN
    DELETE FROM day_plans;
  END;
`;
