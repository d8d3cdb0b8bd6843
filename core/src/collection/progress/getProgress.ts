import { throwIfAborted, yieldToEventLoop } from '../../model/timeSlices';
import { getStudyDay, MINUTE_MS, type TimeZone } from '../../schedule/studyDay';
import type { Collection } from '../collection';
import { addCardAnswers, type Activity } from './activity';
import { getDueForecast } from './dueForecast';
import { getHardWords, mergeMissedCards, type HardWord, type MissedCard } from './hardestWords';
import { END_ID, readHistoryPage } from './historyPages';
import { addCardRecall, createRememberedSamples, type RememberedSample } from './remembered';

/** Zone offsets change only on a quarter of an hour. */
const OFFSET_CACHE_STEP_MS = 15 * MINUTE_MS;

export interface Progress {
  today: number;
  remembered: RememberedSample[];
  activity: Activity;
  dueForecast: number[];
  hardestWords: HardWord[];
}

/** Asking the system for the offset of every review is slow. */
function createCachedZone(zone: TimeZone): TimeZone {
  const offsets = new Map<number, number>();
  return {
    getOffsetMs(time) {
      const step = Math.floor(time / OFFSET_CACHE_STEP_MS);
      const offset = offsets.get(step) ?? zone.getOffsetMs(time);
      offsets.set(step, offset);
      return offset;
    },
  };
}

/**
 * `wordbookId` is null for all wordbooks. This takes the collection rather than a reader because it reads
 * the whole review log in pages, and releases the queue and the thread between them.
 */
export async function getProgress(
  collection: Collection,
  wordbookId: string | null,
  signal?: AbortSignal,
): Promise<Progress> {
  const { time, zone } = await collection.read(async (reader) => reader.moment);
  const moment = { time, zone: createCachedZone(zone) };
  const today = getStudyDay(moment);
  const remembered = createRememberedSamples(today);
  const activity: Activity = new Map();
  let missedCards: MissedCard[] = [];

  let afterId = '';
  while (afterId !== END_ID) {
    const { cards, endId } = await collection.read((reader) => readHistoryPage(reader, wordbookId, afterId));
    for (const card of cards) {
      addCardRecall(remembered, card, moment);
      addCardAnswers(activity, card, moment);
    }
    missedCards = mergeMissedCards(missedCards, cards);
    afterId = endId;
    await yieldToEventLoop();
    throwIfAborted(signal);
  }

  const dueForecast = await collection.read((reader) => getDueForecast(reader, wordbookId));
  const hardestWords = await collection.read((reader) => getHardWords(reader, missedCards));
  return { today, remembered, activity, dueForecast, hardestWords };
}
