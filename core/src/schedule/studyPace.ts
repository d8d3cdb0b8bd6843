/** A learner's answers, summed. */
export interface AnswerTotals {
  newCount: number;
  /** New cards whose first answer was Again. */
  failedNewCount: number;
  /** Time spent on new cards and their learning steps. */
  learningMs: number;
  reviewCount: number;
  /** Time spent on review cards and their relearning steps. */
  reviewMs: number;
}

export interface StudyPace {
  /** Includes the learning steps. */
  msPerNewCard: number;
  /** Includes the relearning steps after a lapse. */
  msPerReview: number;
  /** The fraction of new cards whose first answer is Again. */
  firstFailureRate: number;
}

/** Eight seconds per answer, with 2.6 answers per new card and 1.2 per review. */
export const defaultStudyPace: StudyPace = {
  msPerNewCard: 20_800,
  msPerReview: 9600,
  firstFailureRate: 0.25,
};

/** The number of cards that `prior` counts as. */
const PRIOR_WEIGHT = 20;
/** Bounds a day's share after the learner has tapped through cards without reading them. */
const MIN_MS_PER_CARD = 2000;

function getSmoothedMean(total: number, count: number, priorMean: number): number {
  return (total + priorMean * PRIOR_WEIGHT) / (count + PRIOR_WEIGHT);
}

/** Starts at `prior` and approaches the learner's own means as `totals` grows. */
export function estimateStudyPace(totals: AnswerTotals, prior = defaultStudyPace): StudyPace {
  const msPerNewCard = getSmoothedMean(totals.learningMs, totals.newCount, prior.msPerNewCard);
  const msPerReview = getSmoothedMean(totals.reviewMs, totals.reviewCount, prior.msPerReview);
  return {
    msPerNewCard: Math.max(MIN_MS_PER_CARD, msPerNewCard),
    msPerReview: Math.max(MIN_MS_PER_CARD, msPerReview),
    firstFailureRate: getSmoothedMean(totals.failedNewCount, totals.newCount, prior.firstFailureRate),
  };
}
