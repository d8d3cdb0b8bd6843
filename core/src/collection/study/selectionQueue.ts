import type { CardState } from '../../model/schedule';
import { pickLearnAheadCard, sortDueCards } from '../../schedule/queueOrder';
import { IN_LIVE_WORDBOOK } from '../cardList';
import { getCards } from '../cards';
import type { Reader } from '../storage/database';
import { IS_ACTIVE, IS_LEARNING, IS_REVIEW } from './conditions';
import type { QueueHead } from './dueQueue';

const HARD_CARD_COUNT = 20;

/** A card chosen for study whether or not it is due. It has been answered once its `reps` exceeds this one. */
export interface SelectedCard {
  id: string;
  reps: number;
  state: CardState;
}

/** The 20 studied cards with the lowest ease. `wordbookId` is null for all wordbooks. */
export function selectHardCards(reader: Reader, wordbookId: string | null): Promise<SelectedCard[]> {
  const selectLowestEase = (index: string, condition: string) =>
    `SELECT * FROM (
       SELECT id, reps, state, ease, due_day FROM cards INDEXED BY ${index}
       WHERE ${condition} AND ${wordbookId ? 'wordbook_id = ?' : IN_LIVE_WORDBOOK}
       ORDER BY ease, due_day LIMIT ${HARD_CARD_COUNT})`;
  return reader.query<SelectedCard>(
    `SELECT id, reps, state
     FROM (${selectLowestEase('review_cards', IS_REVIEW)} UNION ALL ${selectLowestEase('learning_cards', IS_LEARNING)})
     ORDER BY ease, due_day LIMIT ${HARD_CARD_COUNT}`,
    wordbookId ? [wordbookId, wordbookId] : [],
  );
}

/** In the order of `cardIds`, without suspended and deleted cards. */
export function selectCardsById(reader: Reader, cardIds: readonly string[]): Promise<SelectedCard[]> {
  return reader.query<SelectedCard>(
    `SELECT cards.id, reps, state FROM json_each(?) AS selection CROSS JOIN cards ON cards.id = selection.value
     WHERE ${IS_ACTIVE} AND ${IN_LIVE_WORDBOOK} ORDER BY selection.key`,
    [JSON.stringify([...new Set(cardIds)])],
  );
}

/** Shows each selected card once, regardless of the daily limits, and again while it is in a learning step. */
export async function getSelectionQueueHead(
  reader: Reader,
  selection: readonly SelectedCard[],
): Promise<QueueHead> {
  const initialReps = new Map(selection.map(({ id, reps }) => [id, reps]));
  const isAnswered = ({ id, reps }: SelectedCard) => reps > (initialReps.get(id) ?? 0);
  const current = await selectCardsById(reader, [...initialReps.keys()]);
  const pending = current.filter((card) => !isAnswered(card) || card.state !== 'review');

  const unansweredId = pending.find((card) => !isAnswered(card))?.id;
  const candidateIds = pending
    .filter((card) => isAnswered(card) || card.id === unansweredId)
    .map(({ id }) => id);
  const candidates = await getCards(reader, candidateIds);
  const learningCards = candidates.filter(({ id }) => id !== unansweredId);
  const card =
    sortDueCards(learningCards, reader.moment)[0] ??
    candidates.find(({ id }) => id === unansweredId) ??
    pickLearnAheadCard(learningCards);

  const newCount = pending.filter(({ state }) => state === 'new').length;
  const reviewCount = pending.filter(({ state }) => state === 'review').length;
  const totalCount = pending.length;
  return {
    card,
    remaining: { newCount, learningCount: totalCount - newCount - reviewCount, reviewCount, totalCount },
  };
}
