import type { Card } from '../../model/card';
import type { Grade } from '../../model/schedule';
import { getOutcomes, type Outcome, type SchedulingContext } from '../../schedule/outcomes';
import type { Reader } from '../storage/database';
import { getDailyAllowance } from './dailyAllowance';
import type { DueCounts } from './dueCounts';
import { getDueQueueHead } from './dueQueue';
import { getSelectionQueueHead, selectCardsById, selectHardCards, type SelectedCard } from './selectionQueue';

/** `wordbookId` is null for all wordbooks. */
export type StudyRequest =
  | { type: 'due'; wordbookId: string | null }
  | { type: 'hard'; wordbookId: string | null }
  | { type: 'cards'; cardIds: readonly string[] };

/** Immutable. Progress is derived from the database, so undo, edits, sync and the day rollover need no handling. */
export type StudySession =
  { type: 'due'; wordbookId: string | null } | { type: 'selection'; cards: SelectedCard[] };

/** One presentation of a card. */
export interface Showing extends Pick<SchedulingContext, 'scheduler' | 'calibration'> {
  card: Card;
  outcomes: Record<Grade, Outcome>;
}

export interface StudyState {
  /** Null when the queue is empty. */
  showing: Showing | null;
  /** Includes the card being shown. */
  remaining: DueCounts;
}

export async function startStudySession(reader: Reader, request: StudyRequest): Promise<StudySession> {
  switch (request.type) {
    case 'due':
      return request;
    case 'hard':
      return { type: 'selection', cards: await selectHardCards(reader, request.wordbookId) };
    case 'cards':
      return { type: 'selection', cards: await selectCardsById(reader, request.cardIds) };
  }
}

export async function getStudyState(reader: Reader, session: StudySession): Promise<StudyState> {
  const allowance = await getDailyAllowance(reader);
  const { card, remaining } =
    session.type === 'due'
      ? await getDueQueueHead(reader, session.wordbookId, allowance)
      : await getSelectionQueueHead(reader, session.cards);
  if (!card) return { showing: null, remaining };
  const { scheduler, calibration } = allowance;
  const outcomes = getOutcomes(card, { moment: reader.moment, scheduler, calibration });
  return { showing: { card, outcomes, scheduler, calibration }, remaining };
}
