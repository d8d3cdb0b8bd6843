export const lookupSchema = `
  -- The lookup cache and the recent list. A null result is a lookup waiting for a connection.
  CREATE TABLE lookups (
    key TEXT PRIMARY KEY NOT NULL, request TEXT NOT NULL, result TEXT, looked_up_at INTEGER NOT NULL
  );
  CREATE INDEX lookups_by_time ON lookups (looked_up_at);

  -- Cards queued for the model. requested is 1 if the learner asked, 0 for background completion.
  CREATE TABLE card_completions (card_id TEXT PRIMARY KEY, requested INTEGER NOT NULL, replaceable TEXT NOT NULL) WITHOUT ROWID;
`;
