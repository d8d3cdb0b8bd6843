import type { CardFields, CardText } from '../../model/card';
import type { Review } from '../../model/review';
import type { Schedule } from '../../model/schedule';

export type DraftReview = Omit<Review, 'cardId' | 'imported'>;

export interface DraftHistory {
  schedule: Schedule;
  reviews: DraftReview[];
}

type CardProperties = Pick<
  CardFields,
  'sourceLang' | 'targetLang' | 'sources' | 'ankiGuid' | 'suspended' | 'position'
>;

/** A draft with every property set and its text within the model's limits. */
export interface NormalizedDraft extends CardProperties {
  /** The 1-based row of the source, which the report names. Also the default `position`. */
  row: number;
  text: CardText;
  tags: string[];
  /** The wordbook name to use when the import target is `decks`. */
  deck: string;
  /** Deferred until the card is written, so that a large file's reviews are never all in memory. */
  loadHistory: () => DraftHistory;
}

/** One source row on its way to becoming a card. Its values may be untrimmed, too long or out of range. */
export interface CardDraft extends Partial<Omit<NormalizedDraft, 'row' | 'text'>> {
  row: number;
  text: Partial<CardText>;
}
