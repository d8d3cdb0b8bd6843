import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createCallQueue } from './callQueue';

/** Each task occupies its slot until it is aborted. */
function createFixture({ concurrency = 1, timeoutMs = 60_000 } = {}) {
  const queue = createCallQueue({ concurrency, timeoutMs });
  const startedNames = [];

  function enqueueCall(name, isBackground = false) {
    const controller = new AbortController();
    const call = { isBackground, signal: controller.signal };
    const abortCall = () => controller.abort();
    onTestFinished(abortCall);
    const runTask = () => {
      startedNames.push(name);
      return once(call.signal, 'abort');
    };
    return { abort: abortCall, outcome: queue.run(call, runTask).catch((error) => error) };
  }
  return { startedNames, enqueueCall };
}

test('bounds the calls in flight', () => {
  const { startedNames, enqueueCall } = createFixture({ concurrency: 2 });
  for (const name of ['first', 'second', 'third']) enqueueCall(name);
  expect(startedNames).toEqual(['first', 'second']);
});

test('starts a foreground call before an earlier background call', async () => {
  const { startedNames, enqueueCall } = createFixture();
  const running = enqueueCall('running');
  enqueueCall('background', true);
  enqueueCall('foreground');
  running.abort();
  await expect.poll(() => startedNames).toEqual(['running', 'foreground']);
});

test('never starts a call that was aborted in the queue', async () => {
  const { startedNames, enqueueCall } = createFixture();
  const running = enqueueCall('running');
  enqueueCall('aborted').abort();
  enqueueCall('last');
  running.abort();
  await expect.poll(() => startedNames).toEqual(['running', 'last']);
});

test('fails a call that waits longer than the timeout', async () => {
  const { enqueueCall } = createFixture({ timeoutMs: 10 });
  enqueueCall('running');
  expect(await enqueueCall('waiting').outcome).toMatchObject({ code: 'unavailable' });
});

test.each([
  ['foreground', 64],
  ['background', 32],
])('refuses a %s call when %i calls are waiting', async (kind, waitingCount) => {
  const { enqueueCall } = createFixture();
  enqueueCall('running');
  for (let index = 0; index < waitingCount; index++) enqueueCall('waiting');
  const error = await enqueueCall('refused', kind === 'background').outcome;
  expect(error).toMatchObject({ code: 'unavailable', message: 'The model queue is full' });
});
