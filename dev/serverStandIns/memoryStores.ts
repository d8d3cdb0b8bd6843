import type { Stores } from '@flashcard/server/stores';
import { createMemoryAccountStore } from './memoryAccountStore';

export function createMemoryStores(): Stores {
  return {
    accounts: createMemoryAccountStore(() => undefined),
    checkHealth: async () => undefined,
  };
}
