import type { RateLimitStore } from '@flashcard/server/rateLimit/rateLimitStore';

export function createMemoryRateLimitStore(): RateLimitStore {
  const counters = new Map<string, { windowEnd: number; requestCount: number }>();
  return {
    async countRequest(key, windowEnd) {
      const stored = counters.get(key);
      const counter = stored && stored.windowEnd >= windowEnd ? stored : { windowEnd, requestCount: 0 };
      counter.requestCount += 1;
      counters.set(key, counter);
      return counter.requestCount;
    },
    async deleteEndedWindows(time) {
      for (const [key, { windowEnd }] of counters) if (windowEnd <= time) counters.delete(key);
    },
  };
}
