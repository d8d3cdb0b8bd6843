import { expect, test, vi } from 'vitest';
import { createLookupFixture, ephemeralRequest, otherOwner } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';

test("another learner's lookup is served from the cache", async () => {
  const { lookUp, modelServer } = await createLookupFixture();
  const first = await lookUp();
  expect(await lookUp({}, { quotaOwner: otherOwner })).toEqual(first);
  expect(modelServer.requests).toHaveLength(1);
});

test.each([
  [{ sourceLang: 'auto' }, { sourceLang: 'en-GB' }],
  [{ subject: ' Medicine' }, { subject: 'medicine' }],
  [{ subject: '', sentence: ' ' }, {}],
  [{ query: 'give  up' }, { query: 'give up' }],
])('%j and %j share an entry', async (first, second) => {
  const { lookUp, modelServer } = await createLookupFixture();
  await lookUp(first);
  await lookUp(second);
  expect(modelServer.requests).toHaveLength(1);
});

test.each([
  ['an invalid reply', { content: { ...ephemeralEntry, nuance: '' } }],
  ['a failure', { status: 503 }],
  ['a miss', { content: { meanings: [] } }],
])('%s is not cached', async (_name, reply) => {
  const { lookUp, entryCache } = await createLookupFixture(() => reply);
  const writeEntry = vi.spyOn(entryCache, 'writeEntry');
  await lookUp({ sourceLang: 'sw' });
  expect(writeEntry).not.toHaveBeenCalled();
});

test('a lookup with a sentence does not read the cache', async () => {
  const { lookUp, modelServer } = await createLookupFixture();
  await lookUp();
  await lookUp({ sentence: 'Fame is ephemeral.' });
  expect(modelServer.requests[1].input.sentence).toBe('Fame is ephemeral.');
});

test('a lookup with a sentence does not write the cache', async () => {
  const { lookUp, entryCache } = await createLookupFixture();
  const writeEntry = vi.spyOn(entryCache, 'writeEntry');
  await lookUp({ sentence: 'Fame is ephemeral.' });
  expect(writeEntry).not.toHaveBeenCalled();
});

test('a bulk lookup completes cached entries without calling the model', async () => {
  const { lookUp, service, modelServer } = await createLookupFixture();
  const cachedResult = await lookUp();
  const results = await service.lookUpCached([{ ...ephemeralRequest, query: 'river' }, ephemeralRequest]);
  expect(results).toEqual([
    expect.objectContaining({ headword: 'river', modelStatus: 'disabled' }),
    cachedResult,
  ]);
  expect(modelServer.requests).toHaveLength(1);
});
