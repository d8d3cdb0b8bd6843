import { DAY_MS, HOUR_MS } from '@flashcard/core/schedule/studyDay';
import fastify from 'fastify';
import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryStores } from '../../dev/serverStandIns/memoryStores';
import { runMaintenance, scheduleMaintenance } from './maintenance';

async function startScheduledServer(purgeDeletedRows) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stores = createMemoryStores();
  const server = fastify();
  scheduleMaintenance(server, { ...stores, sync: { ...stores.sync, purgeDeletedRows } }, Date.now);
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

afterEach(() => vi.useRealTimers());

test('the purge runs at start, then hourly until the server closes', async () => {
  const purgeDeletedRows = vi.fn();
  const server = await startScheduledServer(purgeDeletedRows);
  await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
  await server.close();
  await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(purgeDeletedRows).toHaveBeenCalledTimes(3);
});

test('a failed run does not prevent the next', async () => {
  const purgeDeletedRows = vi.fn().mockRejectedValue(new Error('Connection lost'));
  const server = await startScheduledServer(purgeDeletedRows);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  await server.close();
  expect(purgeDeletedRows).toHaveBeenCalledTimes(2);
});

test('a quota counter is deleted only after its day', async () => {
  const stores = createMemoryStores();
  const consumeQuota = () => stores.quota.consume(0, [{ key: 'guest', limit: 1 }]);
  await consumeQuota();
  await runMaintenance(stores, DAY_MS - 1);
  expect(await consumeQuota()).toBe(false);
  await runMaintenance(stores, DAY_MS);
  expect(await consumeQuota()).toBe(true);
});
