import type { Stores } from '@flashcard/server/stores';
import { createMemoryAccountStore } from './memoryAccountStore';
import { createMemoryEntryCache } from './memoryEntryCache';
import { createMemoryQuotaStore } from './memoryQuotaStore';
import { createMemoryRateLimitStore } from './memoryRateLimitStore';

export function createMemoryStores(): Stores {
  return {
    accounts: createMemoryAccountStore(() => undefined),
    rateLimits: createMemoryRateLimitStore(),
    quota: createMemoryQuotaStore(),
    entryCache: createMemoryEntryCache(),
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
