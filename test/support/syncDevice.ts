import { runSync, type SyncContext } from '@flashcard/core/collection/sync/runSync';
import { MAX_BATCH_ROWS } from '@flashcard/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { openTestCollection } from './collection';
import { createHttpBackend, type Transport } from './httpBackend';
import { signInUser } from './server';
import type { SyncServer } from './syncServer';

/** Calls the routes in-process as the user `subject`, signing in whenever the server answers 401. */
export function createInjectTransport(server: FastifyInstance, subject: string): Transport {
  let authorizationHeaders = {};
  const injectRequest: Transport = (url, body) =>
    server.inject({
      method: body === undefined ? 'GET' : 'POST',
      url,
      headers: { ...authorizationHeaders, 'content-type': 'application/json' },
      body,
    });
  return async (path, body) => {
    const response = await injectRequest(path, body);
    if (response.statusCode !== 401) return response;
    authorizationHeaders = (await signInUser(server, subject)).headers;
    return injectRequest(path, body);
  };
}

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

/** A collection signed in as `subject`. Its clock is the server's plus `clock.skewMs`. */
export async function openSyncDevice(
  syncServer: Pick<SyncServer, 'server' | 'clock'>,
  subject: string,
  seed: number,
) {
  const clock = {
    skewMs: 0,
    zone: syncServer.clock.zone,
    get time() {
      return syncServer.clock.time + this.skewMs;
    },
  };
  const collection = await openTestCollection({ clock, seed });
  const backend = createHttpBackend(createInjectTransport(syncServer.server, subject));
  return {
    ...collection,
    clock,
    backend,
    sync: (overrides: Partial<SyncContext> = {}) =>
      runSync({ collection, backend, rowLimit: MAX_BATCH_ROWS, ...overrides }),
  };
}
