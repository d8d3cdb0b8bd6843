import { beforeEach, expect, test } from 'vitest';
import { openTestCollection } from '../../../../test/support/collection';
import { createLookupResult } from '../../../../test/support/lookupResult';
import { findStoredLookup, listRecentLookups, recordLookup } from './lookupHistory';

const request = { query: 'ephemeral', sourceLang: 'auto', targetLang: 'ja' };
const result = createLookupResult({ sourceLang: 'en' });

let collection;

beforeEach(async () => {
  collection = await openTestCollection();
  await collection.write((transaction) => recordLookup(transaction, request, result));
});

test('finds a lookup by the source language that the server resolved', async () => {
  expect(
    await collection.read((reader) => findStoredLookup(reader, { ...request, sourceLang: 'en' })),
  ).toMatchObject({ result });
});

test.each([{ sourceLang: 'de' }, { targetLang: 'ko' }, { subject: 'biology' }])(
  'does not serve a request that differs by %o',
  async (difference) => {
    expect(
      await collection.read((reader) => findStoredLookup(reader, { ...request, ...difference })),
    ).toBeNull();
  },
);

test('lists the last 50 lookups, latest first', async () => {
  const queries = Array.from({ length: 50 }, (_, index) => `query ${index}`);
  for (const query of queries)
    await collection.write((transaction) => recordLookup(transaction, { ...request, query }, result));

  const recent = await collection.read(listRecentLookups);

  expect(recent.map((lookup) => lookup.request.query)).toEqual(queries.toReversed());
});
