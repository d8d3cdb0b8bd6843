import { getCardLanguages } from '../../model/card';
import { findLanguage } from '../../model/languages';
import type { LookupRequest } from '../../model/lookup';
import { IN_LIVE_WORDBOOK } from '../cardList';
import { findCard } from '../cards';
import { queryCount, type Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { getWordbook } from '../wordbooks';

/**
 * - `fillEmpty`: "Refresh with AI".
 * - `replaceUnedited`: a card saved before the model had answered.
 * - `keepMeaning`: the same, for a card whose senses the learner chose.
 */
export type CompletionMode = 'fillEmpty' | 'replaceUnedited' | 'keepMeaning';

export interface Completion {
  cardId: string;
  mode: CompletionMode;
  request: LookupRequest;
}

const QUEUED_CARDS = `card_completions CROSS JOIN cards ON cards.id = card_id WHERE deleted_at IS NULL AND ${IN_LIVE_WORDBOOK}`;
/** Without a model, only `fillEmpty` has anything to gain: the other cards came from the dictionary. */
const IS_RUNNABLE = "(? OR mode = 'fillEmpty')";

/** Queues cards that were just created from a dictionary's entry, for the model to complete. */
export async function queueNewCards(
  transaction: Transaction,
  completions: readonly Completion[],
): Promise<void> {
  await transaction.query(
    `INSERT OR REPLACE INTO card_completions (card_id, mode, is_background, request)
     SELECT value ->> 'cardId', value ->> 'mode', coalesce(value ->> '$.request.background', 0), value -> 'request'
     FROM json_each(?)`,
    [JSON.stringify(completions)],
  );
  transaction.markChanged('completion');
}

/** Queues those of the cards that lack a reading, meaning, usage note or example. Returns how many. */
export async function queueCardRefresh(
  transaction: Transaction,
  cardIds: readonly string[],
): Promise<number> {
  const queued = await transaction.query(
    `INSERT INTO card_completions (card_id, mode, is_background)
     SELECT id, 'fillEmpty', 0 FROM cards
     WHERE id ${IN_JSON_ARRAY} AND (phonetic = '' OR meaning = '' OR nuance = '' OR examples = '[]')
     ON CONFLICT (card_id) DO UPDATE SET is_background = 0 RETURNING card_id`,
    [JSON.stringify(cardIds)],
  );
  transaction.markChanged('completion');
  return queued.length;
}

export function countQueuedCards(reader: Reader, wordbookId: string, hasModel: boolean): Promise<number> {
  return queryCount(
    reader,
    `SELECT count(*) AS count FROM ${QUEUED_CARDS} AND wordbook_id = ? AND ${IS_RUNNABLE}`,
    [wordbookId, Number(hasModel)],
  );
}

export async function cancelCompletions(transaction: Transaction, wordbookId: string): Promise<void> {
  await transaction.query(
    'DELETE FROM card_completions WHERE (SELECT wordbook_id FROM cards WHERE id = card_id) = ?',
    [wordbookId],
  );
  transaction.markChanged('completion');
}

/** Returns false if the card was not queued, as after a cancellation. */
export async function dequeueCompletion(transaction: Transaction, cardId: string): Promise<boolean> {
  const removed = await transaction.query(
    'DELETE FROM card_completions WHERE card_id = ? RETURNING card_id',
    [cardId],
  );
  transaction.markChanged('completion');
  return removed.length > 0;
}

/** Pinyin and kana tell homographs apart. IPA would only split the shared cache. */
export function toReadingHint(phonetic: string, sourceLang: string): string | undefined {
  return findLanguage(sourceLang)?.phonetic && phonetic !== '' ? phonetic : undefined;
}

async function buildRequest(reader: Reader, cardId: string): Promise<LookupRequest> {
  const card = await findCard(reader, cardId);
  if (!card) throw new Error(`Queued card ${cardId} does not exist`);
  const wordbook = await getWordbook(reader, card.wordbookId);
  const { sourceLang, targetLang } = getCardLanguages(card, wordbook);
  return {
    query: card.term,
    sourceLang,
    targetLang,
    subject: wordbook.subject || undefined,
    reading: toReadingHint(card.phonetic, sourceLang),
    background: true,
  };
}

/** What the learner asked for comes first, then the card that will be studied soonest. */
export async function findNextCompletion(reader: Reader, hasModel: boolean): Promise<Completion | null> {
  const [row] = await reader.query<{ cardId: string; mode: CompletionMode; request: string | null }>(
    `SELECT card_id AS cardId, mode, request FROM ${QUEUED_CARDS} AND ${IS_RUNNABLE}
     ORDER BY is_background, suspended, state = 'new', due_day, created_at, position LIMIT 1`,
    [Number(hasModel)],
  );
  if (!row) return null;
  const request =
    row.request === null
      ? await buildRequest(reader, row.cardId)
      : (JSON.parse(row.request) as LookupRequest);
  return { cardId: row.cardId, mode: row.mode, request };
}
