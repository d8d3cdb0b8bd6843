import type { QuotaCounter, QuotaStore } from '@flashcard/server/lookup/quota/quotaStore';

export function createMemoryQuotaStore(): QuotaStore {
  const countsByDay = new Map<number, Map<string, number>>();

  function addToCounts(counts: Map<string, number>, counters: QuotaCounter[], delta: number): void {
    for (const { key } of counters) counts.set(key, (counts.get(key) ?? 0) + delta);
  }

  return {
    async consume(day, counters) {
      const counts = countsByDay.get(day) ?? new Map<string, number>();
      if (counters.some(({ key, limit }) => (counts.get(key) ?? 0) >= limit)) return false;
      addToCounts(counts, counters, 1);
      countsByDay.set(day, counts);
      return true;
    },
    async refund(day, counters) {
      const counts = countsByDay.get(day);
      if (counts) addToCounts(counts, counters, -1);
    },
    async deleteBefore(day) {
      for (const storedDay of countsByDay.keys()) if (storedDay < day) countsByDay.delete(storedDay);
    },
  };
}
