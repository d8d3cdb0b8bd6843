export const lookupSchema = `
  -- The lookup cache and the recent list. A null result is a lookup waiting for a connection.
  CREATE TABLE lookups (
    key TEXT PRIMARY KEY NOT NULL, request TEXT NOT NULL, result TEXT, looked_up_at INTEGER NOT NULL
  );
  CREATE INDEX lookups_by_time ON lookups (looked_up_at);

  -- Cards waiting to be completed by a lookup. A null request is built from the card.
  CREATE TABLE card_completions (
    card_id TEXT PRIMARY KEY NOT NULL, mode TEXT NOT NULL, is_background INTEGER NOT NULL, request TEXT
  );
`;
