import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import type { NormalizedDraft } from './cardDraft';
import type { DraftGroup } from './groupDrafts';

interface KeyedCard {
  id: string;
  key: string;
}

/** A card that did not come from Anki is exported with its id as the guid. */
async function matchByGuid(reader: Reader, groups: DraftGroup[]): Promise<Map<NormalizedDraft, string>> {
  const draftsByGuid = new Map<string, NormalizedDraft>();
  for (const group of groups) {
    for (const draft of group.draftsByTermKey.values()) {
      if (draft.ankiGuid && !draftsByGuid.has(draft.ankiGuid)) draftsByGuid.set(draft.ankiGuid, draft);
    }
  }
  const cardIdsByDraft = new Map<NormalizedDraft, string>();
  if (draftsByGuid.size === 0) return cardIdsByDraft;
  const cards = await reader.query<KeyedCard>(
    `SELECT id, coalesce(anki_guid, id) AS key FROM cards
     WHERE deleted_at IS NULL AND coalesce(anki_guid, id) ${IN_JSON_ARRAY}`,
    [JSON.stringify([...draftsByGuid.keys()])],
  );
  for (const { id, key } of cards) {
    const draft = draftsByGuid.get(key);
    if (draft) cardIdsByDraft.set(draft, id);
  }
  return cardIdsByDraft;
}

/**
 * Finds the saved card that each draft duplicates: by Anki guid in any wordbook, since the card may have
 * been moved or renamed, and otherwise by term key in the draft's wordbook. With `canRename`, a card
 * matched by guid is about to take its draft's term, so its present term matches no other draft.
 */
export async function matchDrafts(
  reader: Reader,
  groups: DraftGroup[],
  canRename: boolean,
): Promise<Map<NormalizedDraft, string>> {
  const cardIdsByDraft = await matchByGuid(reader, groups);
  const excludedIds = new Set(canRename ? cardIdsByDraft.values() : []);
  for (const { wordbookId, draftsByTermKey } of groups) {
    if (wordbookId === null) continue;
    const cards = await reader.query<KeyedCard>(
      `SELECT id, term_key AS key FROM cards INDEXED BY cards_by_term
       WHERE term_key ${IN_JSON_ARRAY} AND wordbook_id = ? AND deleted_at IS NULL`,
      [JSON.stringify([...draftsByTermKey.keys()]), wordbookId],
    );
    for (const { id, key } of cards) {
      const draft = draftsByTermKey.get(key);
      if (draft && !cardIdsByDraft.has(draft) && !excludedIds.has(id)) cardIdsByDraft.set(draft, id);
    }
  }
  return cardIdsByDraft;
}
