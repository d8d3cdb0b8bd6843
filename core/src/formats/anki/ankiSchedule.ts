import { newSchedule, type CardState, type Schedule } from '../../model/schedule';
import { DAY_MS, getStudyDay, getStudyDayStart, MINUTE_MS, type TimeZone } from '../../schedule/studyDay';
import { cardStatesByType, EASE_SCALE, queues } from './ankiConstants';
import type { AnkiDefinitions } from './ankiDefinitions';

/** A larger `due` is epoch seconds; a smaller one is a day number. */
const MAX_DAY_NUMBER = 1e9;
const REMAINING_STEPS_MODULUS = 1000;

/** Columns of `cards`, with `due` taken from the home deck and the FSRS state from `data`. */
export interface CardRecord {
  type: number;
  queue: number;
  due: number;
  ivl: number;
  factor: number;
  reps: number;
  lapses: number;
  left: number;
  stability: number | null;
  difficulty: number | null;
}

export function usesScheduler1({ config }: AnkiDefinitions): boolean {
  return (config.schedVer ?? 1) === 1;
}

/** The study day that the collection's day number 0 stands for. */
export function getCreationDay(definitions: AnkiDefinitions, zone: TimeZone): number {
  const { createdAt, config } = definitions;
  // Scheduler 1 stores the start of a day in an unknown zone, so the nearest start in `zone` is taken.
  if (usesScheduler1(definitions)) return getStudyDay({ time: createdAt + DAY_MS / 2, zone });
  const { creationOffset } = config;
  const offsetMs =
    typeof creationOffset === 'number' ? -creationOffset * MINUTE_MS : zone.getOffsetMs(createdAt);
  return Math.floor((createdAt + offsetMs) / DAY_MS);
}

/** Scheduler 1 stores a relearning card as a review card in a learning queue. */
function getCardState({ type, queue }: CardRecord): CardState {
  const state = cardStatesByType[type] ?? 'new';
  const isInLearningQueue = queue === queues.learning || queue === queues.dayLearning;
  return state === 'review' && isInLearningQueue ? 'relearning' : state;
}

export function convertAnkiSchedule(card: CardRecord, creationDay: number, zone: TimeZone): Schedule {
  const state = getCardState(card);
  if (state === 'new') return newSchedule;
  const dueTime = card.due > MAX_DAY_NUMBER ? card.due * 1000 : null;
  const dueDay = dueTime === null ? creationDay + card.due : getStudyDay({ time: dueTime, zone });
  return {
    ...newSchedule,
    state,
    step: state === 'learning' && card.left % REMAINING_STEPS_MODULUS === 1 ? 1 : 0,
    dueAt: state === 'review' ? null : (dueTime ?? getStudyDayStart(dueDay, zone)),
    dueDay: state === 'review' ? dueDay : null,
    intervalDays: state === 'learning' ? 0 : Math.max(1, card.ivl),
    ease: card.factor > 0 ? Math.round((card.factor * 100) / EASE_SCALE) / 100 : newSchedule.ease,
    reps: card.reps,
    lapses: card.lapses,
    stability: card.stability,
    difficulty: card.difficulty,
  };
}
