import { getElapsedDays, getMemoryState, getRecallProbability } from '../../schedule/memory';
import { getStudyDay, type Moment } from '../../schedule/studyDay';
import type { CardWithHistory } from './historyPages';
import { getBucketEndDays, periodNames } from './periods';

export interface RememberedSample {
  day: number;
  /** The sum of every card's recall probability on `day`. */
  wordCount: number;
}

interface MemoryUpdate {
  day: number;
  stability: number;
}

/** One zero sample for each day that any period plots, oldest first. */
export function createRememberedSamples(today: number): RememberedSample[] {
  const days = new Set(periodNames.flatMap((period) => getBucketEndDays(period, today)));
  return [...days].sort((a, b) => a - b).map((day) => ({ day, wordCount: 0 }));
}

/** The schedule supplies the last update, because a card can be imported without its history. */
function getMemoryUpdates(card: CardWithHistory, moment: Moment): MemoryUpdate[] {
  const lastDay = getStudyDay(moment) - getElapsedDays(card, moment);
  const updates: MemoryUpdate[] = [];
  for (const [time, , stability] of card.reviews) {
    const day = getStudyDay({ time, zone: moment.zone });
    if (stability !== null && day < lastDay) updates.push({ day, stability });
  }
  return [...updates, { day: lastDay, stability: getMemoryState(card).stability }];
}

export function addCardRecall(samples: RememberedSample[], card: CardWithHistory, moment: Moment): void {
  if (!card.isLive || card.state === 'new') return;
  const updates = getMemoryUpdates(card, moment);
  let latest: MemoryUpdate | undefined;
  let nextIndex = 0;
  for (const sample of samples) {
    while ((updates[nextIndex]?.day ?? Infinity) <= sample.day) latest = updates[nextIndex++];
    if (latest) sample.wordCount += getRecallProbability(latest.stability, sample.day - latest.day);
  }
}
