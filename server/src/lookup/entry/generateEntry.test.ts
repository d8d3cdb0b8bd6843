import { describe, expect, test } from 'vitest';
import { createLookupFixture, createPausedReply } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';

function truncateBefore(text) {
  return JSON.stringify(ephemeralEntry).split(text)[0];
}

describe.each([
  ['prose', { content: 'Sure! Here is the entry.' }],
  ['empty', { content: '' }],
  ['truncated', { content: truncateBefore('名声'), finishReason: 'length' }],
  ['valid JSON at the token limit', { content: ephemeralEntry, finishReason: 'length' }],
  ['in the wrong script', { content: { ...ephemeralEntry, meanings: ['short-lived'] } }],
  ['of the wrong type', { content: { ...ephemeralEntry, synonyms: 'fleeting' } }],
  ['without examples', { content: { ...ephemeralEntry, examples: [] } }],
])('a reply that is %s', (_name, invalidReply) => {
  test('is replaced by a valid retry', async () => {
    const { lookUp } = await createLookupFixture((_request, index) =>
      index === 0 ? invalidReply : { content: ephemeralEntry },
    );
    expect(await lookUp()).toMatchObject({ modelStatus: 'complete', examples: ephemeralEntry.examples });
  });

  test('is retried only once', async () => {
    const { lookUp, modelServer } = await createLookupFixture(() => invalidReply);
    expect((await lookUp()).modelStatus).toBe('invalid');
    expect(modelServer.requests).toHaveLength(2);
  });
});

describe('after two invalid replies', () => {
  const truncatedReply = { content: truncateBefore('名声'), finishReason: 'length' };

  test("a plain lookup gets only the model's meanings", async () => {
    const { lookUp, dictionaryResult } = await createLookupFixture(() => truncatedReply);
    const result = await lookUp();
    expect(result.meanings).toEqual(ephemeralEntry.meanings);
    expect(result.origins).toEqual({ ...dictionaryResult.origins, meanings: 'model' });
  });

  test('a stream keeps the fields that it has received', async () => {
    const { startStream } = await createLookupFixture(() => truncatedReply);
    const { snapshots, result } = startStream();
    expect(await result).toEqual({
      ...snapshots.at(-1),
      nuance: ephemeralEntry.nuance,
      modelStatus: 'invalid',
    });
  });

  test.each([
    ['prose', 'はかない'],
    ['a truncated array', truncateBefore('の間の')],
    ['a Markdown code block', '```json\n{"meanings": ["はかない"]}\n```'],
  ])('the meaning text is taken from %s', async (_name, content) => {
    const { lookUp } = await createLookupFixture(() => ({ content }));
    expect((await lookUp()).meanings).toEqual(['はかない']);
  });

  test('prose does not replace dictionary meanings in the target language', async () => {
    const { lookUp } = await createLookupFixture(() => ({ content: 'I cannot help with that.' }));
    expect((await lookUp({ targetLang: 'en' })).meanings[0]).toContain('lasting a very short time');
  });

  test('text in the wrong script is never sent', async () => {
    const content = { ...ephemeralEntry, meanings: ['мимолётный'] };
    const { startStream } = await createLookupFixture(() => ({ content }));
    const { snapshots, result } = startStream();
    expect(JSON.stringify([await result, snapshots])).not.toContain('мимолётный');
  });
});

test('a retry does not restart the entry on screen', async () => {
  const replies = [{ content: truncateBefore('名声'), finishReason: 'length' }, { content: ephemeralEntry }];
  const { startStream } = await createLookupFixture((_request, index) => replies[index]);
  const { snapshots, result } = startStream();
  await result;
  const nuances = snapshots.map(({ nuance }) => nuance);
  expect(new Set(nuances.slice(nuances.indexOf(ephemeralEntry.nuance)))).toEqual(
    new Set([ephemeralEntry.nuance]),
  );
});

describe("an unavailable model leaves the dictionary's result", () => {
  test('when it refuses connections', async () => {
    const { lookUp, modelServer, dictionaryResult } = await createLookupFixture();
    await modelServer.close();
    expect(await lookUp()).toEqual({ ...dictionaryResult, modelStatus: 'unavailable' });
  });

  test.each([401, 404, 429, 500, 503])('without a retry when it replies with HTTP %i', async (status) => {
    const { lookUp, modelServer, dictionaryResult } = await createLookupFixture(() => ({ status }));
    expect(await lookUp()).toEqual({ ...dictionaryResult, modelStatus: 'unavailable' });
    expect(modelServer.requests).toHaveLength(1);
  });

  test('when it never replies', async () => {
    const { lookUp, dictionaryResult } = await createLookupFixture(() => new Promise(() => {}), {
      timeoutMs: 50,
    });
    expect(await lookUp()).toEqual({ ...dictionaryResult, modelStatus: 'unavailable' });
  });
});

test.each([
  ['disconnects', { content: truncateBefore('"nuance"'), failure: 'disconnect' }],
  ['sends an error event', { content: truncateBefore('"nuance"'), failure: 'errorEvent' }],
  ['stalls', createPausedReply('nuance').reply],
])('a stream keeps its fields when the model %s', async (_name, reply) => {
  const { startStream } = await createLookupFixture(() => reply, { timeoutMs: 2000 });
  const { meanings, grammar } = ephemeralEntry;
  const result = await startStream({ sourceLang: 'sw' }).result;
  expect(result).toMatchObject({ meanings, grammar, modelStatus: 'unavailable' });
});
