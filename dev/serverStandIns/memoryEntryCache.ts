import type { EntryCache } from '@flashcard/server/lookup/cache/entryCache';
import type { ModelEntry } from '@flashcard/server/lookup/entry/modelEntry';

export function createMemoryEntryCache(): EntryCache {
  const entries = new Map<string, ModelEntry>();
  return {
    async readEntries(keys) {
      const hits = new Map<string, ModelEntry>();
      for (const key of keys) {
        const entry = entries.get(key);
        if (entry) hits.set(key, entry);
      }
      return hits;
    },
    async writeEntry(key, entry) {
      if (!entries.has(key)) entries.set(key, entry);
    },
  };
}
