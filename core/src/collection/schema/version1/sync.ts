const pendingIndexes = ['settings', 'wordbooks', 'tags', 'cards', 'card_tags', 'review_logs']
  .map((table) => `CREATE INDEX ${table}_pending ON ${table} (pending_writes) WHERE pending_writes > 0;`)
  .join('\n');

export const syncSchema = `
  ${pendingIndexes}

  -- Rows that the server refused. They are not pending until they change again.
  CREATE TABLE rejected_rows (
    kind TEXT NOT NULL, id TEXT NOT NULL, reason TEXT NOT NULL, PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  -- Card text that lost a conflict. value is JSON.
  CREATE TABLE earlier_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT, card_id TEXT NOT NULL, field TEXT NOT NULL, value TEXT NOT NULL,
    replaced_at INTEGER NOT NULL
  );
  CREATE INDEX earlier_versions_by_card ON earlier_versions (card_id);
`;
