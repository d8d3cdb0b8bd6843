import { beforeAll, describe, expect, test } from 'vitest';
import { ephemeralRequest } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';
import { openTestStores, storeKinds } from '../../../../test/support/server';
import { createCacheKey } from './entryCache';

describe.each(storeKinds)('%s entry cache', (kind) => {
  let entryCache;
  beforeAll(async () => {
    const { stores, close } = await openTestStores(kind);
    entryCache = stores.entryCache;
    return close;
  });

  test('returns only the keys that have an entry', async () => {
    await entryCache.writeEntry('present', ephemeralEntry);
    expect(await entryCache.readEntries(['absent', 'present'])).toEqual(
      new Map([['present', ephemeralEntry]]),
    );
  });

  test('keeps the first entry of a key', async () => {
    await entryCache.writeEntry('repeated', { meanings: ['first'] });
    await entryCache.writeEntry('repeated', { meanings: ['second'] });
    expect((await entryCache.readEntries(['repeated'])).get('repeated')).toEqual({ meanings: ['first'] });
  });

  test('accepts an empty list of keys', async () => {
    expect(await entryCache.readEntries([])).toEqual(new Map());
  });
});

describe('cache key', () => {
  const baseKey = createCacheKey('model', ephemeralRequest);

  test.each([
    { query: 'Ephemeral' },
    { sourceLang: 'de' },
    { targetLang: 'ko' },
    { subject: 'law' },
    { reading: 'huán' },
  ])('changes with %j', (change) => {
    expect(createCacheKey('model', { ...ephemeralRequest, ...change })).not.toBe(baseKey);
  });

  test('changes with the model', () => {
    expect(createCacheKey('other', ephemeralRequest)).not.toBe(baseKey);
  });
});
