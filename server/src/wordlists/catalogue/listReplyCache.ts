import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { LRUCache } from 'lru-cache';
import type { LookupService } from '../../lookup/lookupService';
import { fillWordlist } from './fillWordlist';
import type { Wordlist } from './wordlist';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** Returns a function that gives a filled list as JSON. Concurrent requests for one list share the work. */
export function createListReplyCache(lookups: LookupService) {
  const cache = new LRUCache<string, Buffer, { list: Wordlist; targetLang: string }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (reply) => reply.length,
    // Only the model's new entries can change a reply. 0 means no expiry.
    ttl: lookups.capabilities.hasModel ? MINUTE_MS : 0,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleReply, { context: { list, targetLang } }) =>
      Buffer.from(JSON.stringify({ words: await fillWordlist(lookups, list, targetLang) })),
  });
  return (list: Wordlist, targetLang: string) =>
    cache.forceFetch(`${list.summary.id} ${targetLang}`, { context: { list, targetLang } });
}
