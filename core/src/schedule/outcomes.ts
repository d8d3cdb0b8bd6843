import { clamp, roundTo } from 'ts-fsrs';
import {
  AGAIN,
  EASY,
  GOOD,
  HARD,
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  type Grade,
  type Schedule,
} from '../model/schedule';
import type { Settings } from '../model/settings';
import type { Calibration } from './calibration';
import { applyFuzz } from './fuzz';
import { getElapsedDays, getMemoryState, getNextMemoryState, type MemoryState } from './memory';
import { getModelInterval } from './retention';
import { getStudyDay, MINUTE_MS, type Moment } from './studyDay';

const FIRST_STEP_MINUTES = 1;
const SECOND_STEP_MINUTES = 10;
const RELEARNING_STEP_MINUTES = 10;
const GRADUATING_INTERVAL_DAYS = 1;
const EASY_INTERVAL_DAYS = 4;
const LAPSE_FACTOR = 0.5;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const EASE_CHANGES: Record<Grade, number> = { [AGAIN]: -0.2, [HARD]: -0.15, [GOOD]: 0, [EASY]: 0.15 };

export interface ScheduledCard {
  id: string;
  schedule: Schedule;
}

export interface SchedulingContext {
  moment: Moment;
  scheduler: Settings['scheduler'];
  /** Omitted for a learner to whom the memory model has not been fitted. */
  calibration?: Calibration;
  /** Shifts the FSRS scheduler's retention, in log-odds. Simulations use it to compare at equal recall. */
  retentionOffset?: number;
}

/** The wait that a grade button shows. */
export interface Delay {
  unit: 'minute' | 'day';
  count: number;
}

export interface Outcome {
  schedule: Schedule;
  delay: Delay;
}

interface Answer extends SchedulingContext {
  card: ScheduledCard;
  grade: Grade;
  elapsedDays: number;
  /** The memory state after this answer. */
  memory: MemoryState;
}

type Transition =
  | { state: 'learning' | 'relearning'; intervalDays: number; step: number; minutes: number }
  | { state: 'review'; intervalDays: number };

function toLearningStep(step: number, minutes: number): Transition {
  return { state: 'learning', intervalDays: 0, step, minutes };
}

function toRelearningStep(intervalDays: number): Transition {
  return {
    state: 'relearning',
    intervalDays: Math.max(1, intervalDays),
    step: 0,
    minutes: RELEARNING_STEP_MINUTES,
  };
}

function toReview(intervalDays: number): Transition {
  return { state: 'review', intervalDays: roundTo(clamp(intervalDays, 1, MAX_INTERVAL_DAYS), 2) };
}

function answerLearningCard({ card, grade }: Answer): Transition {
  const isFirstStep = card.schedule.step === 0;
  switch (grade) {
    case AGAIN:
      return toLearningStep(0, FIRST_STEP_MINUTES);
    case HARD:
      return isFirstStep
        ? toLearningStep(0, (FIRST_STEP_MINUTES + SECOND_STEP_MINUTES) / 2)
        : toLearningStep(1, SECOND_STEP_MINUTES);
    case GOOD:
      return isFirstStep ? toLearningStep(1, SECOND_STEP_MINUTES) : toReview(GRADUATING_INTERVAL_DAYS);
    case EASY:
      return toReview(EASY_INTERVAL_DAYS);
  }
}

/** Every grade uses the difficulty before the answer, so that a better grade never waits less. */
function getFsrsInterval({ card, memory, retentionOffset }: Answer): number {
  const { difficulty } = getMemoryState(card.schedule);
  return getModelInterval({ stability: memory.stability, difficulty }, retentionOffset);
}

function answerRelearningCard(answer: Answer): Transition {
  const { card, grade, scheduler } = answer;
  const { intervalDays } = card.schedule;
  if (grade === AGAIN || grade === HARD) return toRelearningStep(intervalDays);
  return toReview(scheduler === 'fsrs' ? getFsrsInterval(answer) : intervalDays);
}

function answerReviewCard(answer: Answer): Transition {
  const { card, grade, scheduler, moment, elapsedDays } = answer;
  const { intervalDays, ease, dueDay, reps } = card.schedule;
  if (grade === AGAIN) return toRelearningStep(intervalDays * LAPSE_FACTOR);

  const factor = grade === HARD ? HARD_FACTOR : ease * (grade === EASY ? EASY_BONUS : 1);
  const isEarly = dueDay !== null && dueDay > getStudyDay(moment);
  // An early pass proves only the days that have elapsed, so only those are multiplied.
  const provenDays = isEarly ? Math.min(elapsedDays, intervalDays) : intervalDays;
  const sm2Days = Math.max(intervalDays, applyFuzz(provenDays * factor, card.id, reps));
  if (scheduler === 'sm2') return toReview(sm2Days);
  const modelDays = applyFuzz(getFsrsInterval(answer), card.id, reps);
  return toReview(isEarly ? Math.min(modelDays, sm2Days) : modelDays);
}

const answerHandlers = {
  new: answerLearningCard,
  learning: answerLearningCard,
  relearning: answerRelearningCard,
  review: answerReviewCard,
};

export function getOutcome(
  card: ScheduledCard,
  grade: Grade,
  { moment, scheduler, calibration, retentionOffset }: SchedulingContext,
): Outcome {
  const previous = card.schedule;
  const elapsedDays = getElapsedDays(previous, moment);
  const memory = getNextMemoryState(
    previous.state === 'new' ? null : getMemoryState(previous),
    elapsedDays,
    grade,
    calibration,
  );
  const answer = { card, grade, moment, scheduler, retentionOffset, elapsedDays, memory };
  const next = answerHandlers[previous.state](answer);
  const wasInReview = previous.state === 'review';
  const isInReview = next.state === 'review';
  const delay: Delay = isInReview
    ? { unit: 'day', count: Math.round(next.intervalDays) }
    : { unit: 'minute', count: next.minutes };
  const schedule: Schedule = {
    state: next.state,
    step: isInReview ? 0 : next.step,
    dueAt: isInReview ? null : moment.time + delay.count * MINUTE_MS,
    dueDay: isInReview ? getStudyDay(moment) + delay.count : null,
    intervalDays: next.intervalDays,
    ease: wasInReview
      ? clamp(roundTo(previous.ease + EASE_CHANGES[grade], 2), MIN_EASE, MAX_EASE)
      : previous.ease,
    reps: previous.reps + 1,
    lapses: previous.lapses + (wasInReview && grade === AGAIN ? 1 : 0),
    lastGrade: grade,
    lastReviewedAt: moment.time,
    stability: memory.stability,
    difficulty: memory.difficulty,
  };
  return { schedule, delay };
}

/** The buttons show these four outcomes, and grading saves one of them. */
export function getOutcomes(card: ScheduledCard, context: SchedulingContext): Record<Grade, Outcome> {
  return {
    [AGAIN]: getOutcome(card, AGAIN, context),
    [HARD]: getOutcome(card, HARD, context),
    [GOOD]: getOutcome(card, GOOD, context),
    [EASY]: getOutcome(card, EASY, context),
  };
}
