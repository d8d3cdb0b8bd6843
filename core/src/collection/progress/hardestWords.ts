import { AGAIN } from '../../model/schedule';
import type { Reader } from '../storage/database';
import type { CardWithHistory } from './historyPages';

const HARDEST_WORD_COUNT = 10;

export interface MissedCard {
  id: string;
  missCount: number;
  difficulty: number;
}

export interface HardWord {
  id: string;
  term: string;
  sourceLang: string;
  missCount: number;
}

function toMissedCard({ id, lapses, difficulty, reviews }: CardWithHistory): MissedCard {
  const againCount = reviews.filter(([, grade]) => grade === AGAIN).length;
  // A card imported without its history has only its lapses.
  return { id, missCount: Math.max(againCount, lapses), difficulty: difficulty ?? 0 };
}

/** The ten most often missed among `ranking` and `cards`. Ties go to the higher FSRS difficulty. */
export function mergeMissedCards(ranking: MissedCard[], cards: CardWithHistory[]): MissedCard[] {
  return [...ranking, ...cards.filter((card) => card.isLive && !card.isSuspended).map(toMissedCard)]
    .filter((card) => card.missCount > 0)
    .sort((a, b) => b.missCount - a.missCount || b.difficulty - a.difficulty)
    .slice(0, HARDEST_WORD_COUNT);
}

export function getHardWords(reader: Reader, ranking: MissedCard[]): Promise<HardWord[]> {
  return reader.query<HardWord>(
    `SELECT cards.id, term, ranking.value ->> 'missCount' AS missCount,
       coalesce(cards.source_lang, wordbooks.source_lang) AS sourceLang
     FROM json_each(?) AS ranking
     CROSS JOIN cards ON cards.id = ranking.value ->> 'id'
     CROSS JOIN wordbooks ON wordbooks.id = wordbook_id
     WHERE cards.deleted_at IS NULL ORDER BY ranking.key`,
    [JSON.stringify(ranking)],
  );
}
