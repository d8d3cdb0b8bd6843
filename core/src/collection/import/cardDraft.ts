import type { CardFields, CardText } from '../../model/card';
import type { Review } from '../../model/review';

export type DraftReview = Omit<Review, 'cardId' | 'imported'>;

type CardProperties = Pick<
  CardFields,
  'sourceLang' | 'targetLang' | 'sources' | 'ankiGuid' | 'suspended' | 'position' | 'schedule'
>;

/** A draft with every property set and every value within the model's limits. */
export interface NormalizedDraft extends CardProperties {
  /** The 1-based row of the source, which the report names. Also the default `position`. */
  row: number;
  text: CardText;
  tags: string[];
  /** The wordbook name to use when the import target is `decks`. */
  deck: string;
  reviews: DraftReview[];
}

/** One source row on its way to becoming a card. Its values may be untrimmed, too long or out of range. */
export interface CardDraft extends Partial<Omit<NormalizedDraft, 'row' | 'text'>> {
  row: number;
  text: Partial<CardText>;
}
