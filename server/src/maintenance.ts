import { HOUR_MS } from '@flashcard/core/schedule/studyDay';
import type { FastifyInstance } from 'fastify';
import { getQuotaDay } from './lookup/quota/quotaStore';
import type { Stores } from './stores';

/** Each step is idempotent, so several instances may run it at once. */
export async function runMaintenance(stores: Stores, time: number) {
  await stores.accounts.deleteExpiredTokens(time);
  await stores.rateLimits.deleteEndedWindows(time);
  await stores.quota.deleteBefore(getQuotaDay(time));
  await stores.sync.purgeDeletedRows(time);
}

/** Runs the maintenance when the server starts listening, then hourly until it closes. */
export function scheduleMaintenance(server: FastifyInstance, stores: Stores, getTime: () => number) {
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();

  function enqueueRun() {
    lastRun = lastRun
      .then(() => runMaintenance(stores, getTime()))
      .catch((error: unknown) => server.log.error({ err: error }, 'Maintenance failed'));
  }

  server.addHook('onListen', async () => {
    enqueueRun();
    timer = setInterval(enqueueRun, HOUR_MS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
