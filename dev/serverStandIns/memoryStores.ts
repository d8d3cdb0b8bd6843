import type { Stores } from '@flashcard/server/stores';
import { createMemoryAccountStore } from './memoryAccountStore';
import { createMemoryRateLimitStore } from './memoryRateLimitStore';

export function createMemoryStores(): Stores {
  return {
    accounts: createMemoryAccountStore(() => undefined),
    rateLimits: createMemoryRateLimitStore(),
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
