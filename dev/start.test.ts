import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../test/support/serverProcess';

async function occupyPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { port: listener.address().port, release: () => once(listener.close(), 'close') };
}

function startDevCommand(appPort) {
  return startServerProcess(['--import', 'tsx', 'dev/start.ts'], { APP_PORT: String(appPort) });
}

async function isServing(url) {
  const response = await fetch(url).catch(() => undefined);
  return response?.ok === true;
}

test('serves the API and the app until SIGTERM', async () => {
  const { port, release } = await occupyPort();
  await release();
  const { origin, stop } = await startDevCommand(port);
  onTestFinished(() => stop());
  const checkServers = () =>
    Promise.all([`${origin}/health`, `http://localhost:${port}/status`].map(isServing));

  await expect.poll(checkServers, { timeout: 45_000, interval: 250 }).toEqual([true, true]);
  await stop('SIGTERM');
  expect(await checkServers()).toEqual([false, false]);
});

test('exits with one line if APP_PORT is in use', async () => {
  const { port, release } = await occupyPort();
  onTestFinished(release);
  await expect(startDevCommand(port)).rejects.toThrow(/^Exit code 1: APP_PORT: port \d+ is in use.+\n$/);
});
