import type { Stores } from '@flashcard/server/stores';
import { createMemoryAccountStore } from './memoryAccountStore';
import { createMemoryEntryCache } from './memoryEntryCache';
import { createMemoryQuotaStore } from './memoryQuotaStore';
import { createMemoryRateLimitStore } from './memoryRateLimitStore';
import { createMemorySyncStore } from './memorySyncStore';

export function createMemoryStores(): Stores {
  const sync = createMemorySyncStore();
  return {
    accounts: createMemoryAccountStore(sync.deleteSyncRows),
    sync,
    rateLimits: createMemoryRateLimitStore(),
    quota: createMemoryQuotaStore(),
    entryCache: createMemoryEntryCache(),
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
