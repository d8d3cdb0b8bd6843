import type { CardDraft, DraftHistory, DraftReview } from '../../collection/import/cardDraft';
import type { CardState, Grade, Schedule } from '../../model/schedule';
import { estimateMemoryState, replayHistory } from '../../schedule/memory';
import type { TimeZone } from '../../schedule/studyDay';
import { reviewTypes, SECONDS_PER_DAY } from './ankiConstants';

export interface AnkiCard {
  /** The fields that the card's front shows. */
  questionColumns: number[];
  deck: string;
  suspended: boolean;
  /** The index of a new card in the study order. */
  position: number | undefined;
  schedule: Schedule;
  /** `RevlogRecord[]` in chronological order. JSON takes a fraction of the memory of the parsed arrays. */
  revlogJson: string;
}

type RevlogRecord = [
  id: number,
  ease: Grade,
  ivl: number,
  lastIvl: number,
  factor: number,
  time: number,
  type: number,
];

/** A negative interval counts seconds. */
function toDays(interval: number): number {
  return interval < 0 ? -interval / SECONDS_PER_DAY : interval;
}

function getPreviousState(reviewType: number, index: number): CardState {
  if (reviewType === reviewTypes.learning) return index === 0 ? 'new' : 'learning';
  return reviewType === reviewTypes.relearning ? 'relearning' : 'review';
}

function parseReviews(card: AnkiCard): DraftReview[] {
  const records = JSON.parse(card.revlogJson) as RevlogRecord[];
  return records.map(([id, ease, ivl, lastIvl, factor, time, type], index) => ({
    grade: ease,
    reviewedAt: id,
    prevState: getPreviousState(type, index),
    prevInterval: toDays(lastIvl),
    newInterval: toDays(ivl),
    elapsedMs: time,
    // A preview left the schedule unchanged, as a sibling's review does.
    mode: type === reviewTypes.filtered && factor === 0 ? 'sibling' : 'flashcard',
    stability: null,
  }));
}

/** Completes the card's schedule from its `reviews`, and sets the `stability` of those that affected it. */
function deriveSchedule({ schedule }: AnkiCard, reviews: DraftReview[], zone: TimeZone): Schedule {
  if (schedule.state === 'new') return schedule;
  const answers = reviews.filter((review) => review.mode === 'flashcard');
  const memoryStates = replayHistory(answers, zone);
  answers.forEach((answer, index) => (answer.stability = memoryStates[index]?.stability ?? null));
  // Replaying the tail of a history would treat a well-known card as just learned.
  const isComplete = answers[0]?.prevState === 'new';
  const memory = (isComplete && memoryStates.at(-1)) || estimateMemoryState(schedule);
  return {
    ...schedule,
    lastGrade: answers.at(-1)?.grade ?? null,
    lastReviewedAt: answers.at(-1)?.reviewedAt ?? null,
    stability: schedule.stability ?? memory.stability,
    difficulty: schedule.difficulty ?? memory.difficulty,
  };
}

function isStudied(card: AnkiCard): boolean {
  return card.schedule.state !== 'new';
}

export function countSiblingSchedules(cards: readonly AnkiCard[]): number {
  return Math.max(0, cards.filter(isStudied).length - 1);
}

/**
 * Reduces a note's cards to one history. The schedule is that of the card that asks `termColumn`, or of a
 * sibling if that card was never studied. The reviews of every other card are marked `sibling`.
 */
export function getNoteHistory(
  cards: readonly AnkiCard[],
  termColumn: number,
  zone: TimeZone,
): Partial<CardDraft> {
  const termCards = cards.filter((card) => card.questionColumns.includes(termColumn));
  const termCard = termCards.find(isStudied) ?? termCards[0] ?? cards[0];
  if (!termCard) return {};
  const scheduledCard = isStudied(termCard) ? termCard : (cards.find(isStudied) ?? termCard);
  const { deck, suspended, position } = scheduledCard;
  function loadHistory(): DraftHistory {
    const history: DraftHistory = { schedule: scheduledCard.schedule, reviews: [] };
    for (const card of cards) {
      const reviews = parseReviews(card);
      if (card === scheduledCard) history.schedule = deriveSchedule(card, reviews, zone);
      if (card !== termCard) for (const review of reviews) review.mode = 'sibling';
      history.reviews = history.reviews.concat(reviews);
    }
    return history;
  }
  return { deck, suspended, position, loadHistory };
}
