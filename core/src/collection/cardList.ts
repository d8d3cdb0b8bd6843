import { HARD_CARD_LAPSES, type CardState } from '../model/schedule';
import { toSearchKey, truncateText } from '../model/text';
import { getStudyDay } from '../schedule/studyDay';
import { queryCount, type Reader, type SqlValue } from './storage/database';
import { queryValues } from './storage/queryValues';

export const CARD_PAGE_SIZE = 50;
const MEANING_PREVIEW_LENGTH = 160;

/** Matches cards in live wordbooks. Sync can deliver a card before its wordbook, and it is hidden until then. */
export const IN_LIVE_WORDBOOK = 'wordbook_id IN (SELECT id FROM wordbooks WHERE deleted_at IS NULL)';

/** Above this, testing cards until a page is full is faster than collecting every card of the tag. */
const MAX_COLLECTED_CARD_COUNT = 5000;
/** Longer than any searchable field, and within SQLite's limit of 50,000 bytes for a pattern. */
const MAX_KEY_LENGTH = 10_000;
const HIGHEST_CHARACTER = '\u{10ffff}';

/** Takes a JSON array of rowids and keeps its order. */
const LISTED_CARDS =
  'json_each(?) AS list CROSS JOIN cards AS card ON card.rowid = list.value ORDER BY list.rowid';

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

type SqlFragment = [sql: string, ...parameters: SqlValue[]];

async function buildTagCondition(reader: Reader, tagId: string): Promise<SqlFragment> {
  const cardCount = await queryCount(
    reader,
    'SELECT sum(card_count) AS count FROM tag_counts WHERE tag_id = ?',
    [tagId],
  );
  const sql =
    cardCount > MAX_COLLECTED_CARD_COUNT
      ? "(SELECT linked FROM card_tags WHERE id = cards.id || ':' || ?)"
      : `rowid IN (SELECT tagged.rowid FROM card_tags CROSS JOIN cards AS tagged ON tagged.id = card_id
                   WHERE linked = 1 AND tag_id = ?)`;
  return [sql, tagId];
}

/** GLOB scans faster than `instr`. Brackets escape its wildcards. */
function buildSearchCondition(searchKey: string): SqlFragment {
  return ['search_text GLOB ?', `*${searchKey.replace(/[*?[]/g, '[$&]')}*`];
}

/** The term is the first line of search_text, so an exact term ranks first, then a prefix, then the rest. */
function buildOrdering(searchKey: string): SqlFragment {
  if (searchKey === '') return ['created_at DESC, position'];
  return ['instr(search_text, ?), instr(search_text, char(10)), created_at DESC, position', searchKey];
}

/** Counts up to `limit` terms that start with `prefix`, in all wordbooks. */
function countTermsWithPrefix(reader: Reader, prefix: string, limit: number): Promise<number> {
  return queryCount(
    reader,
    `SELECT count(*) AS count
     FROM (SELECT 1 FROM cards WHERE term_key BETWEEN ? AND ? AND deleted_at IS NULL LIMIT ?)`,
    [prefix, prefix + HIGHEST_CHARACTER, limit],
  );
}

/** The rowids of the filter's cards in list order. A negative `limit` selects them all. */
async function findCardRowIds(
  reader: Reader,
  { wordbookId, tagId, searchText = '' }: CardFilter,
  { limit, offset } = { limit: -1, offset: 0 },
): Promise<number[]> {
  const searchKey = truncateText(toSearchKey(searchText), MAX_KEY_LENGTH);
  const scope: SqlFragment[] = [wordbookId ? ['wordbook_id = ?', wordbookId] : [IN_LIVE_WORDBOOK]];
  if (tagId) scope.push(await buildTagCondition(reader, tagId));

  function selectRowIds(conditions: SqlFragment[]): Promise<number[]> {
    const [ordering, ...orderingParameters] = buildOrdering(searchKey);
    return queryValues(
      reader,
      `SELECT rowid AS value FROM cards WHERE deleted_at IS NULL AND ${conditions.map(([sql]) => sql).join(' AND ')}
       ORDER BY ${ordering} LIMIT ? OFFSET ?`,
      [...conditions.flatMap(([, ...parameters]) => parameters), ...orderingParameters, limit, offset],
    );
  }

  if (searchKey === '') return selectRowIds(scope);
  // A short key matches most cards. Prefix matches rank first, so if they fill the page the rest need no ranking.
  if ((await countTermsWithPrefix(reader, searchKey, offset + limit)) === offset + limit) {
    const rowIds = await selectRowIds([
      ...scope,
      ['search_text BETWEEN ? AND ?', searchKey, searchKey + HIGHEST_CHARACTER],
    ]);
    if (rowIds.length === limit) return rowIds;
  }
  return selectRowIds([...scope, buildSearchCondition(searchKey)]);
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
  const rowIds = await findCardRowIds(reader, filter, { limit: CARD_PAGE_SIZE, offset });
  const records = await reader.query<CardRecord>(
    `SELECT card.id, wordbook_id AS wordbookId, term, phonetic, substr(meaning, 1, ${MEANING_PREVIEW_LENGTH}) AS meaning,
       source_lang AS sourceLang, target_lang AS targetLang, state, due_day AS dueDay, suspended, lapses,
       (SELECT count(*) FROM cards
        WHERE term_key = card.term_key AND wordbook_id = card.wordbook_id AND deleted_at IS NULL) AS sameTermCount,
       (SELECT group_concat(tag_id) FROM card_tags WHERE card_id = card.id AND linked = 1) AS tagIds
     FROM ${LISTED_CARDS}`,
    [JSON.stringify(rowIds)],
  );
  const today = getStudyDay(reader.moment);
  return records.map((record) => toListItem(record, today));
}

export async function listCardIds(reader: Reader, filter: CardFilter): Promise<string[]> {
  const rowIds = await findCardRowIds(reader, filter);
  return queryValues(reader, `SELECT card.id AS value FROM ${LISTED_CARDS}`, [JSON.stringify(rowIds)]);
}
