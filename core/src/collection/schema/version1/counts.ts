const ADD_TO_COUNT = 'ON CONFLICT DO UPDATE SET card_count = card_count + excluded.card_count';

/** Adds `change` to the counts of the trigger's `old` or `new` card, if that card is live. */
function buildCardCountUpdate(card: 'old' | 'new', change: number): string {
  return `
    INSERT INTO card_counts SELECT ${card}.wordbook_id, ${change} WHERE ${card}.deleted_at IS NULL ${ADD_TO_COUNT};
    INSERT INTO tag_counts SELECT ${card}.wordbook_id, tag_id, ${change} FROM card_tags
      WHERE card_id = ${card}.id AND linked = 1 AND ${card}.deleted_at IS NULL ${ADD_TO_COUNT};`;
}

/** Adds the SQL expression `change` to the count of the trigger's link, if its card is live. */
function buildLinkCountUpdate(change: string): string {
  return `
    INSERT INTO tag_counts SELECT wordbook_id, new.tag_id, ${change} FROM cards
      WHERE id = new.card_id AND deleted_at IS NULL ${ADD_TO_COUNT};`;
}

// Counting live cards would read every card and link, so triggers keep the counts. Sync can deliver a link
// before or after its card. There is no DELETE trigger, because a deleted card or link keeps its row.
export const countSchema = `
  CREATE TABLE card_counts (wordbook_id TEXT PRIMARY KEY, card_count INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE tag_counts (
    wordbook_id TEXT, tag_id TEXT, card_count INTEGER NOT NULL, PRIMARY KEY (tag_id, wordbook_id)
  ) WITHOUT ROWID;

  CREATE TRIGGER count_inserted_card AFTER INSERT ON cards
  BEGIN ${buildCardCountUpdate('new', 1)} END;
  CREATE TRIGGER count_updated_card AFTER UPDATE OF wordbook_id, deleted_at ON cards
  BEGIN ${buildCardCountUpdate('old', -1)} ${buildCardCountUpdate('new', 1)} END;
  CREATE TRIGGER count_inserted_link AFTER INSERT ON card_tags
  BEGIN ${buildLinkCountUpdate('new.linked')} END;
  CREATE TRIGGER count_updated_link AFTER UPDATE OF linked ON card_tags
  BEGIN ${buildLinkCountUpdate('new.linked - old.linked')} END;
`;
