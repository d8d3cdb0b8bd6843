import { describe, expect, test, vi } from 'vitest';
import { createLookupFixture, createPausedReply } from '../../../test/support/lookup';
import { ephemeralEntry } from '../../../test/support/scriptedModel';

const swahiliEntry = {
  ...ephemeralEntry,
  headword: 'kitabu',
  phonetic: '/kiˈtɑbu/',
  pos: ['noun'],
  meanings: ['本'],
  grammar: '複数形は vitabu',
};

describe('grounding', () => {
  test("sends the dictionary's ranked senses to the model", async () => {
    const { lookUp, modelServer } = await createLookupFixture();
    await lookUp();
    expect(modelServer.requests[0].input.dictionary.senses[0]).toMatch(
      /^\(adjective\) lasting a very short time/,
    );
  });

  test("keeps the dictionary's pronunciation", async () => {
    const { lookUp, dictionaryResult } = await createLookupFixture();
    expect(await lookUp()).toMatchObject({
      phonetic: dictionaryResult.phonetic,
      origins: { phonetic: 'dictionary' },
    });
  });

  test("marks the model's fields", async () => {
    const { lookUp } = await createLookupFixture();
    const { meanings, nuance, examples } = ephemeralEntry;
    expect(await lookUp()).toMatchObject({
      meanings,
      nuance,
      examples,
      meaningLang: null,
      modelStatus: 'complete',
      origins: { meanings: 'model', nuance: 'model', examples: 'model' },
    });
  });

  test("appends the model's antonyms to the dictionary's", async () => {
    const content = { ...ephemeralEntry, antonyms: ['Permanent', 'ephemeral', 'undying'] };
    const { lookUp, dictionaryResult } = await createLookupFixture(() => ({ content }));
    expect((await lookUp()).antonyms).toEqual([...dictionaryResult.antonyms, 'undying']);
  });

  test('the model answers alone for a language without a dictionary', async () => {
    const { lookUp } = await createLookupFixture(() => ({ content: swahiliEntry }));
    expect(await lookUp({ query: 'vitabu', sourceLang: 'sw' })).toMatchObject({
      ...swahiliEntry,
      missReason: null,
      credits: [],
      origins: { headword: 'model', phonetic: 'model', grammar: 'model' },
    });
  });

  test('the model resolves a source language that no dictionary recognises', async () => {
    const { lookUp } = await createLookupFixture(() => ({ content: { sourceLang: 'sw', ...swahiliEntry } }));
    expect((await lookUp({ query: 'kitabu', sourceLang: 'auto' })).sourceLang).toBe('sw');
  });

  test("a word that the model does not know is a miss with the dictionary's suggestions", async () => {
    const { lookUp } = await createLookupFixture(() => ({ content: { ...ephemeralEntry, meanings: [] } }));
    expect(await lookUp({ query: 'ephemerral' })).toMatchObject({
      meanings: [],
      examples: [],
      missReason: 'unknownWord',
      suggestions: expect.arrayContaining(['ephemeral']),
      modelStatus: 'complete',
    });
  });
});

describe('streaming', () => {
  test("sends the dictionary's part before the model replies", async () => {
    const { startStream, dictionaryResult } = await createLookupFixture(
      () => createPausedReply('headword').reply,
    );
    const { snapshots } = startStream();
    await expect.poll(() => snapshots).toEqual([{ ...dictionaryResult, modelStatus: 'streaming' }]);
  });

  test('sends a field before the reply is complete', async () => {
    const { startStream } = await createLookupFixture(() => createPausedReply('nuance').reply);
    const { snapshots } = startStream();
    await expect
      .poll(() => snapshots.at(-1))
      .toMatchObject({ meanings: ephemeralEntry.meanings, modelStatus: 'streaming' });
  });

  test('sends at most one snapshot per field', async () => {
    const { startStream } = await createLookupFixture();
    const { snapshots, result } = startStream();
    await result;
    expect(snapshots.length).toBeLessThanOrEqual(Object.keys(ephemeralEntry).length);
  });
});

describe('store failures', () => {
  test('a failed cache write does not lose the result', async () => {
    const { lookUp, entryCache } = await createLookupFixture();
    vi.spyOn(entryCache, 'writeEntry').mockRejectedValue(new Error('Connection lost'));
    expect((await lookUp()).modelStatus).toBe('complete');
  });

  test("a failed quota check leaves the dictionary's result and is logged", async () => {
    const { lookUp, quota, dictionaryResult, loggedErrors } = await createLookupFixture();
    const error = new Error('Connection lost');
    vi.spyOn(quota, 'consume').mockRejectedValue(error);
    expect(await lookUp()).toEqual({ ...dictionaryResult, modelStatus: 'unavailable' });
    expect(loggedErrors).toEqual([error]);
  });
});
