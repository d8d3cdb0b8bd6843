import { getCardLanguages, type Card } from '../../model/card';
import type { ChoiceCard } from '../../practice/sharedMeaning';
import { getCardSeed } from '../../practice/shuffle';
import type { Reader } from '../storage/database';
import { getWordbook } from '../wordbooks';

/** Bounds the rows read for one question, whatever the size of the wordbook. */
const NEIGHBOUR_COUNT = 300;
const CANDIDATE_COUNT = 60;

type CandidateRecord = Record<keyof ChoiceCard, string>;

/** The cards created together with `card`, just before it and just after it. */
async function listNeighbourRowIds(reader: Reader, card: Card): Promise<number[]> {
  const selectRowIds = (clauses: string, parameters: number[]) =>
    reader.query<{ rowid: number }>(
      `SELECT rowid FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL AND ${clauses} LIMIT ${NEIGHBOUR_COUNT}`,
      [card.wordbookId, ...parameters],
    );
  const firstPosition = card.position - NEIGHBOUR_COUNT / 2;
  return [
    ...(await selectRowIds('created_at = ? AND position >= ? ORDER BY position', [
      card.createdAt,
      firstPosition,
    ])),
    ...(await selectRowIds('created_at < ? ORDER BY created_at DESC', [card.createdAt])),
    ...(await selectRowIds('created_at > ? ORDER BY created_at', [card.createdAt])),
  ].map((row) => row.rowid);
}

/** Other cards of the same wordbook and languages, those with the same part of speech first. */
export async function listChoiceCandidates(reader: Reader, card: Card): Promise<ChoiceCard[]> {
  const wordbook = await getWordbook(reader, card.wordbookId);
  const { sourceLang, targetLang } = getCardLanguages(card, wordbook);
  const rowIds = await listNeighbourRowIds(reader, card);
  // The rotation gives each review different candidates.
  const startIndex = getCardSeed(card, 'neighbour') % Math.max(1, rowIds.length);
  const records = await reader.query<CandidateRecord>(
    `SELECT term, phonetic, meaning, pos, synonyms
     FROM json_each(?) AS neighbour CROSS JOIN cards ON cards.rowid = neighbour.value
     WHERE cards.id != ? AND meaning != '' AND coalesce(source_lang, ?) = ? AND coalesce(target_lang, ?) = ?
     ORDER BY pos ->> 0 IS ? DESC, neighbour.key LIMIT ${CANDIDATE_COUNT}`,
    [
      JSON.stringify([...rowIds.slice(startIndex), ...rowIds.slice(0, startIndex)]),
      card.id,
      wordbook.sourceLang,
      sourceLang,
      wordbook.targetLang,
      targetLang,
      card.pos[0] ?? null,
    ],
  );
  return records.map((record) => ({
    ...record,
    pos: JSON.parse(record.pos) as string[],
    synonyms: JSON.parse(record.synonyms) as string[],
  }));
}
