import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createLookupFixture, createPausedReply, otherOwner } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';

describe('quota', () => {
  test('allows the 200th call and refuses the 201st', async () => {
    const { lookUp, consumeQuota, modelServer, dictionaryResult } = await createLookupFixture();
    await consumeQuota(199);
    expect((await lookUp({ subject: 'art' })).modelStatus).toBe('complete');
    expect(await lookUp()).toEqual({ ...dictionaryResult, modelStatus: 'quotaExceeded' });
    expect(modelServer.requests).toHaveLength(1);
  });

  test('resets at midnight UTC', async () => {
    const { lookUp, consumeQuota, clock } = await createLookupFixture();
    clock.time = Date.parse('2026-03-02T23:59:59Z');
    await consumeQuota();
    clock.time += 1000;
    expect((await lookUp()).modelStatus).toBe('complete');
  });

  test('serves a cache hit over the limit', async () => {
    const { lookUp, consumeQuota } = await createLookupFixture();
    await lookUp({}, { quotaOwner: otherOwner });
    await consumeQuota();
    expect((await lookUp()).modelStatus).toBe('complete');
  });

  test('counts a retried call once', async () => {
    const { lookUp, consumeQuota } = await createLookupFixture((_request, index) => ({
      content: index === 0 ? '' : ephemeralEntry,
    }));
    await lookUp();
    expect(await consumeQuota()).toBe(199);
  });

  test.each([{ status: 503 }, { content: 'Not JSON' }])('refunds the failure %j', async (reply) => {
    const { lookUp, consumeQuota } = await createLookupFixture(() => reply);
    await lookUp();
    expect(await consumeQuota()).toBe(200);
  });

  test('refunds a call that is aborted before any output', async () => {
    const { startStream, consumeQuota, modelServer } = await createLookupFixture(() => new Promise(() => {}));
    const stream = startStream();
    await expect.poll(() => modelServer.requests).toHaveLength(1);
    stream.abort();
    await stream.result;
    expect(await consumeQuota()).toBe(200);
  });

  test('counts a call that is aborted after output', async () => {
    const { startStream, consumeQuota } = await createLookupFixture(
      () => createPausedReply('examples').reply,
    );
    const stream = startStream();
    await expect.poll(() => stream.snapshots.at(-1)?.nuance).toBe(ephemeralEntry.nuance);
    stream.abort();
    await stream.result;
    expect(await consumeQuota()).toBe(199);
  });

  test('reserves the last 50 calls for foreground lookups', async () => {
    const { lookUp, consumeQuota } = await createLookupFixture();
    await consumeQuota(149);
    expect((await lookUp({ subject: 'art' }, { isBackground: true })).modelStatus).toBe('complete');
    expect((await lookUp({}, { isBackground: true })).modelStatus).toBe('quotaExceeded');
    expect(await consumeQuota()).toBe(50);
  });

  test.each([
    ['192.0.2.7', 'guest', '::ffff:192.0.2.7', 'quotaExceeded'],
    ['192.0.2.7', 'guest', '192.0.2.8', 'complete'],
    ['192.0.2.7', 'user', '192.0.2.7', 'complete'],
    ['2001:db8::1', 'guest', '2001:DB8:0:0:ffff::2', 'quotaExceeded'],
    ['2001:db8::1', 'guest', '2001:db8:0:1::1', 'complete'],
  ])(
    'after 2,000 guest calls from %s, a new %s at %s gets %s',
    async (usedAddress, kind, address, expected) => {
      const { lookUp, consumeQuota } = await createLookupFixture();
      for (let index = 0; index < 10; index++) {
        await consumeQuota(200, { kind: 'guest', id: `guest-${index}`, address: usedAddress });
      }
      expect((await lookUp({}, { quotaOwner: { kind, id: 'new', address } })).modelStatus).toBe(expected);
    },
  );
});

describe('generateJson', () => {
  const prompt = {
    instructions: 'List terms.',
    input: {},
    schemaName: 'terms',
    replySchema: z.object({ terms: z.array(z.string()) }),
    maxTokens: 100,
  };

  test('retries a reply that does not match the schema', async () => {
    const replies = [{ terms: 'pulse' }, { terms: ['pulse'] }];
    const { model, createCall } = await createLookupFixture((_request, index) => ({
      content: replies[index],
    }));
    expect(await model.generateJson(prompt, createCall())).toEqual({ terms: ['pulse'] });
  });

  test('rejects after the second invalid reply', async () => {
    const { model, createCall, modelServer } = await createLookupFixture(() => ({ content: 'pulse' }));
    await expect(model.generateJson(prompt, createCall())).rejects.toMatchObject({ code: 'invalid' });
    expect(modelServer.requests).toHaveLength(2);
  });
});
