import type { Card } from '../../model/card';
import type { ChoiceCard } from '../../practice/sharedMeaning';
import { getCardSeed } from '../../practice/shuffle';
import { queryCount, type Reader } from '../storage/database';
import { getWordbook } from '../wordbooks';

/** Bounds the table rows read for one question, whatever the size of the wordbook. */
const WINDOW_SIZE = 500;
const CANDIDATE_COUNT = 60;

type CandidateRecord = Record<keyof ChoiceCard, string>;

/** Other cards of the same wordbook and languages, those with the same part of speech first. */
export async function listChoiceCandidates(reader: Reader, card: Card): Promise<ChoiceCard[]> {
  const wordbook = await getWordbook(reader, card.wordbookId);
  const cardCount = await queryCount(
    reader,
    'SELECT count(*) AS count FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL',
    [wordbook.id],
  );
  const seed = getCardSeed(card, 'window');
  const records = await reader.query<CandidateRecord>(
    `SELECT term, phonetic, meaning, pos, synonyms
     FROM json_each((SELECT json_group_array(rowid) FROM (
       SELECT rowid FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL
       ORDER BY created_at DESC, position LIMIT ${WINDOW_SIZE} OFFSET ?))) AS sample
     CROSS JOIN cards ON cards.rowid = sample.value
     WHERE cards.id != ? AND meaning != '' AND coalesce(source_lang, ?) = ? AND coalesce(target_lang, ?) = ?
     ORDER BY pos ->> 0 IS ? DESC, (sample.key + ?) % ? LIMIT ${CANDIDATE_COUNT}`,
    [
      wordbook.id,
      seed % Math.max(1, cardCount - WINDOW_SIZE + 1),
      card.id,
      wordbook.sourceLang,
      card.sourceLang ?? wordbook.sourceLang,
      wordbook.targetLang,
      card.targetLang ?? wordbook.targetLang,
      card.pos[0] ?? null,
      seed,
      Math.min(cardCount, WINDOW_SIZE),
    ],
  );
  return records.map((record) => ({
    ...record,
    pos: JSON.parse(record.pos) as string[],
    synonyms: JSON.parse(record.synonyms) as string[],
  }));
}
