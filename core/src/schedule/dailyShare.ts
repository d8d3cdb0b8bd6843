import type { Settings } from '../model/settings';
import type { ExamPlan } from '../model/wordbook';
import { MINUTE_MS } from './studyDay';
import type { StudyPace } from './studyPace';

/** The part of a plan during which new cards are introduced. The rest is for reviews. */
const INTRODUCTION_FRACTION = 2 / 3;
/** Keeps a short list with a distant exam from arriving one card at a time. */
const MIN_NEW_PER_DAY = 5;
/** The part of a day that new cards cannot take from waiting reviews. */
const REVIEW_RESERVE_FRACTION = 0.25;

export type DailyLimits = Pick<Settings, 'newPerDay' | 'reviewsPerDay'>;

/** The cards that an exam plan assigns to one day. */
export interface DailyShare {
  newCount: number;
  reviewCount: number;
}

export interface ShareInputs {
  plan: ExamPlan;
  day: number;
  /** The new cards, and the cards worth reviewing, at the start of `day`. */
  available: DailyShare;
  pace: StudyPace;
  limits: DailyLimits;
}

/** A plan applies up to and including the exam day. */
export function getActivePlan(plan: ExamPlan | null, today: number): ExamPlan | null {
  return plan && today <= plan.examDay ? plan : null;
}

/** Depends only on what is left, so the work of a missed day is spread over the remaining days. */
export function getDailyShare({ plan, day, available, pace, limits }: ShareInputs): DailyShare {
  const { newPerDay, reviewsPerDay } = plan.isExemptFromLimits
    ? { newPerDay: Infinity, reviewsPerDay: Infinity }
    : limits;
  const budgetMs = plan.minutesPerDay * MINUTE_MS;
  const maxReviewCount = Math.min(available.reviewCount, reviewsPerDay);
  const reservedMs = Math.min(maxReviewCount * pace.msPerReview, budgetMs * REVIEW_RESERVE_FRACTION);

  const introductionEndDay =
    plan.startDay + Math.ceil((plan.examDay - plan.startDay) * INTRODUCTION_FRACTION);
  const pacedNewCount = Math.ceil(available.newCount / Math.max(1, introductionEndDay - day));
  const newCount = Math.min(
    Math.max(pacedNewCount, MIN_NEW_PER_DAY),
    available.newCount,
    newPerDay,
    Math.floor((budgetMs - reservedMs) / pace.msPerNewCard),
  );
  const affordableReviewCount = Math.round((budgetMs - newCount * pace.msPerNewCard) / pace.msPerReview);
  return { newCount, reviewCount: Math.min(maxReviewCount, affordableReviewCount) };
}
