import { AGAIN } from '../../model/schedule';
import { getStudyDay, type Moment } from '../../schedule/studyDay';
import type { CardWithHistory } from './historyPages';

interface AnswerCounts {
  answerCount: number;
  /** Answers graded Hard, Good or Easy. */
  correctCount: number;
}

/** Keyed by study day. A day without answers has no entry. */
export type Activity = Map<number, AnswerCounts>;

export function addCardAnswers(activity: Activity, card: CardWithHistory, moment: Moment): void {
  const today = getStudyDay(moment);
  for (const [time, grade, , isTriage] of card.reviews) {
    if (isTriage) continue;
    // Another device's clock may be ahead.
    const day = Math.min(today, getStudyDay({ time, zone: moment.zone }));
    const counts = activity.get(day) ?? { answerCount: 0, correctCount: 0 };
    counts.answerCount++;
    if (grade !== AGAIN) counts.correctCount++;
    activity.set(day, counts);
  }
}

/** Totals over the `dayCount` days that end with `lastDay`. */
export function sumAnswers(activity: Activity, lastDay: number, dayCount: number): AnswerCounts {
  const total = { answerCount: 0, correctCount: 0 };
  for (let day = lastDay - dayCount + 1; day <= lastDay; day++) {
    total.answerCount += activity.get(day)?.answerCount ?? 0;
    total.correctCount += activity.get(day)?.correctCount ?? 0;
  }
  return total;
}

function countStreakEndingOn(activity: Activity, lastDay: number): number {
  let dayCount = 0;
  while (activity.has(lastDay - dayCount)) dayCount++;
  return dayCount;
}

/** A streak survives until today ends, so it counts from yesterday if today has no answer yet. */
export function getStreaks(activity: Activity, today: number): { currentDays: number; longestDays: number } {
  const streakEndDays = [...activity.keys()].filter((day) => !activity.has(day + 1));
  return {
    currentDays: countStreakEndingOn(activity, activity.has(today) ? today : today - 1),
    longestDays: Math.max(0, ...streakEndDays.map((day) => countStreakEndingOn(activity, day))),
  };
}
