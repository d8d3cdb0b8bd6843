import { lookupResultSchema, type LookupResult } from '@flashcard/core/model/lookup';

/** A complete result for "ephemeral". */
export function createLookupResult(overrides: Partial<LookupResult> = {}): LookupResult {
  return lookupResultSchema.parse({
    headword: 'ephemeral',
    phonetic: '/ɪˈfɛmərəl/',
    pos: ['adjective'],
    meanings: ['lasting only a short time'],
    nuance: 'Formal, and often wistful.',
    synonyms: ['fleeting'],
    antonyms: ['permanent'],
    examples: [{ src: 'Fame is ephemeral.', tgt: 'Fame does not last.' }],
    sourceLang: 'en',
    ...overrides,
  });
}
