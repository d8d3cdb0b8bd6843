import { groupBy, splitIntoChunks } from '../../model/arrays';
import { getCardLanguages, type Card, type CardFields } from '../../model/card';
import type { Review } from '../../model/review';
import type { Wordbook } from '../../model/wordbook';
import { getHighestStamp, getStampTime } from '../../sync/stamp';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY, selectEntities, selectRows } from '../storage/rowStore';
import { listTags } from '../tags';

const CARDS_PER_BATCH = 500;
const STUDY_ORDER = 'ORDER BY created_at, position, id';

export interface ExportedCard extends Card {
  /** The card's own languages, or else its wordbook's. */
  sourceLang: string;
  targetLang: string;
  tags: string[];
  /** The time of the last change to the card or its tags. */
  updatedAt: number;
}

/** Passes the wordbook's cards to `consumeBatch` in the order in which new cards are studied. */
export async function forEachCardBatch(
  reader: Reader,
  wordbook: Wordbook,
  consumeBatch: (cards: ExportedCard[]) => Promise<void> | void,
): Promise<void> {
  const tagNames = new Map((await listTags(reader)).map((tag) => [tag.id, tag.name]));
  const records = await reader.query<{ id: string }>(
    `SELECT id FROM cards WHERE wordbook_id = ? AND deleted_at IS NULL ${STUDY_ORDER}`,
    [wordbook.id],
  );
  for (const batch of splitIntoChunks(records, CARDS_PER_BATCH)) {
    const ids = [JSON.stringify(batch.map((record) => record.id))];
    const rows = await selectRows(reader, 'card', `WHERE id ${IN_JSON_ARRAY} ${STUDY_ORDER}`, ids);
    // A link's id is the card's id, a colon and the tag's id. The range includes removed links.
    const links = await reader.query<{ cardId: string; tagId: string; linked: number; stamp: string }>(
      `SELECT card_id AS cardId, tag_id AS tagId, linked, stamps AS stamp
       FROM json_each(?) CROSS JOIN card_tags ON card_tags.id BETWEEN value || ':' AND value || ';'`,
      ids,
    );
    const linksByCard = groupBy(links, (link) => link.cardId);
    const cards = rows.map((row) => {
      const fields = row.fields as CardFields;
      const ownLinks = linksByCard.get(row.id) ?? [];
      return {
        ...fields,
        id: row.id,
        ...getCardLanguages(fields, wordbook),
        tags: ownLinks.flatMap(({ tagId, linked }) => (linked ? (tagNames.get(tagId) ?? []) : [])),
        updatedAt: Math.max(
          ...[getHighestStamp(row), ...ownLinks.map((link) => link.stamp)].map(getStampTime),
        ),
      };
    });
    await consumeBatch(cards);
  }
}

/** Each card's reviews in chronological order. */
export async function getReviewsByCard(reader: Reader, cardIds: string[]): Promise<Map<string, Review[]>> {
  const clauses = `WHERE card_id ${IN_JSON_ARRAY} AND undone = 0 ORDER BY card_id, reviewed_at`;
  const logs = await selectEntities(reader, 'reviewLog', clauses, [JSON.stringify(cardIds)]);
  const reviews = logs.map((log) => log.review);
  return groupBy(reviews, (review) => review.cardId);
}
