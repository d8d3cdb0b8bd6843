import { HARD_CARD_LAPSES, type CardState } from '../model/schedule';
import { toSearchKey } from '../model/text';
import { getStudyDay } from '../schedule/studyDay';
import type { Reader, SqlValue } from './storage/database';

export const CARD_PAGE_SIZE = 50;
const MEANING_PREVIEW_LENGTH = 160;

/** Matches cards in live wordbooks. Sync can deliver a card before its wordbook, and it is hidden until then. */
export const IN_LIVE_WORDBOOK = 'wordbook_id IN (SELECT id FROM wordbooks WHERE deleted_at IS NULL)';

export interface CardFilter {
  /** Null for all wordbooks. */
  wordbookId: string | null;
  tagId?: string | null;
  searchText?: string;
}

export type CardStatus = 'new' | 'learning' | 'due' | 'scheduled' | 'suspended';

export interface CardListItem {
  id: string;
  wordbookId: string;
  term: string;
  phonetic: string;
  meaning: string;
  sourceLang: string | null;
  targetLang: string | null;
  status: CardStatus;
  daysUntilDue: number;
  isHard: boolean;
  isDuplicate: boolean;
  tagIds: string[];
}

type CardRecord = Pick<
  CardListItem,
  'id' | 'wordbookId' | 'term' | 'phonetic' | 'meaning' | 'sourceLang' | 'targetLang'
> & {
  state: CardState;
  dueDay: number | null;
  suspended: number;
  lapses: number;
  sameTermCount: number;
  tagIds: string | null;
};

/** The `FROM`, `WHERE` and `ORDER BY` clauses that select the filter's cards. */
function buildFilterClauses({ wordbookId, tagId, searchText = '' }: CardFilter): {
  sql: string;
  parameters: SqlValue[];
} {
  const conditions = ['deleted_at IS NULL', wordbookId ? 'wordbook_id = ?' : IN_LIVE_WORDBOOK];
  const parameters: SqlValue[] = wordbookId ? [wordbookId] : [];
  const ordering = ['created_at DESC', 'position'];
  if (tagId) {
    conditions.push(`rowid IN (SELECT tagged.rowid FROM card_tags CROSS JOIN cards AS tagged ON tagged.id = card_id
                               WHERE linked = 1 AND tag_id = ?)`);
    parameters.push(tagId);
  }
  const searchKey = toSearchKey(searchText);
  if (searchKey !== '') {
    conditions.push('instr(search_text, ?) > 0');
    // The term is the first line of search_text, so this ranks an exact term, then a prefix, then the rest.
    ordering.unshift('instr(search_text, ?)', 'instr(search_text, char(10))');
    parameters.push(searchKey, searchKey);
  }
  return { sql: `FROM cards WHERE ${conditions.join(' AND ')} ORDER BY ${ordering.join(', ')}`, parameters };
}

function getCardStatus({ state, suspended }: CardRecord, daysUntilDue: number): CardStatus {
  if (suspended) return 'suspended';
  if (state === 'review') return daysUntilDue > 0 ? 'scheduled' : 'due';
  return state === 'new' ? 'new' : 'learning';
}

function toListItem(record: CardRecord, today: number): CardListItem {
  const { id, wordbookId, term, phonetic, meaning, sourceLang, targetLang } = record;
  const daysUntilDue = (record.dueDay ?? today) - today;
  return {
    id,
    wordbookId,
    term,
    phonetic,
    meaning,
    sourceLang,
    targetLang,
    status: getCardStatus(record, daysUntilDue),
    daysUntilDue,
    isHard: record.lapses >= HARD_CARD_LAPSES,
    isDuplicate: record.sameTermCount > 1,
    tagIds: record.tagIds?.split(',') ?? [],
  };
}

/** One page of cards: best match first when searching, otherwise newest first. */
export async function listCards(reader: Reader, filter: CardFilter, offset = 0): Promise<CardListItem[]> {
  const { sql, parameters } = buildFilterClauses(filter);
  const records = await reader.query<CardRecord>(
    `SELECT card.id, wordbook_id AS wordbookId, term, phonetic, substr(meaning, 1, ${MEANING_PREVIEW_LENGTH}) AS meaning,
       source_lang AS sourceLang, target_lang AS targetLang, state, due_day AS dueDay, suspended, lapses,
       (SELECT count(*) FROM cards
        WHERE term_key = card.term_key AND wordbook_id = card.wordbook_id AND deleted_at IS NULL) AS sameTermCount,
       (SELECT group_concat(tag_id) FROM card_tags WHERE card_id = card.id AND linked = 1) AS tagIds
     FROM json_each((SELECT json_group_array(rowid) FROM (SELECT rowid ${sql} LIMIT ? OFFSET ?))) AS page
     CROSS JOIN cards AS card ON card.rowid = page.value ORDER BY page.key`,
    [...parameters, CARD_PAGE_SIZE, offset],
  );
  const today = getStudyDay(reader.moment);
  return records.map((record) => toListItem(record, today));
}

export async function listCardIds(reader: Reader, filter: CardFilter): Promise<string[]> {
  const { sql, parameters } = buildFilterClauses(filter);
  const rows = await reader.query<{ id: string }>(`SELECT id ${sql}`, parameters);
  return rows.map((row) => row.id);
}
