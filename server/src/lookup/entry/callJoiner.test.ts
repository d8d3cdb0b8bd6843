import { expect, test } from 'vitest';
import { createLookupFixture, createPausedReply, otherOwner } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';

async function waitForModelMeanings({ snapshots }) {
  await expect.poll(() => snapshots.at(-1)?.meanings).toEqual(ephemeralEntry.meanings);
}

async function startPausedCall(config = {}) {
  const { reply, resume } = createPausedReply('nuance');
  const fixture = await createLookupFixture(() => reply, config);
  const firstStream = fixture.startStream();
  await waitForModelMeanings(firstStream);
  return { ...fixture, firstStream, resume };
}

test('an identical lookup joins the call in flight and receives its earlier fields', async () => {
  const { firstStream, startStream, resume, modelServer } = await startPausedCall();
  const secondStream = startStream({}, { quotaOwner: otherOwner });
  await waitForModelMeanings(secondStream);
  resume();
  expect(await secondStream.result).toEqual(await firstStream.result);
  expect(modelServer.requests).toHaveLength(1);
});

test('lookups with a sentence join no call', async () => {
  const { startStream, modelServer } = await startPausedCall({ concurrency: 3 });
  await waitForModelMeanings(startStream({ sentence: 'Fame is ephemeral.' }));
  await waitForModelMeanings(startStream({ sentence: 'Fame is ephemeral.' }));
  expect(modelServer.requests).toHaveLength(3);
});

test('a call continues while one subscriber remains', async () => {
  const { firstStream, startStream, resume } = await startPausedCall();
  const secondStream = startStream();
  await waitForModelMeanings(secondStream);
  firstStream.abort();
  resume();
  expect((await secondStream.result).modelStatus).toBe('complete');
});

test('a call is aborted with its last subscriber', async () => {
  const { firstStream, startStream, modelServer } = await startPausedCall();
  const secondStream = startStream();
  await waitForModelMeanings(secondStream);
  firstStream.abort();
  secondStream.abort();
  await expect.poll(() => modelServer.requests[0].isAborted).toBe(true);
});

test('a lookup does not join an aborted call', async () => {
  const { firstStream, lookUp, resume } = await startPausedCall();
  firstStream.abort();
  resume();
  expect((await lookUp()).modelStatus).toBe('complete');
});

test("a subscriber is not refused for the first caller's exhausted quota", async () => {
  const { lookUp, consumeQuota } = await createLookupFixture();
  await consumeQuota();
  const results = await Promise.all([lookUp(), lookUp({}, { quotaOwner: otherOwner })]);
  expect(results.map(({ modelStatus }) => modelStatus)).toEqual(['quotaExceeded', 'complete']);
});

test('a foreground subscriber prioritizes a queued background call', async () => {
  const { startStream, resume, modelServer } = await startPausedCall({ concurrency: 1 });
  const streams = [];
  for (const [subject, isBackground] of [
    ['law', true],
    ['art', true],
    ['art', false],
  ]) {
    const stream = startStream({ subject }, { isBackground });
    await expect.poll(() => stream.snapshots).toHaveLength(1);
    streams.push(stream);
  }
  resume();
  await Promise.all(streams.map(({ result }) => result));
  expect(modelServer.requests.map(({ input }) => input.subject)).toEqual([undefined, 'art', 'law']);
});
