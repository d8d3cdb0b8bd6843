import fastify from 'fastify';
import { registerAuthentication } from './accounts/authentication';
import type { IdTokenVerifier } from './accounts/googleIdToken';
import { accountRoutes } from './accounts/routes';
import { createSessionService } from './accounts/sessions';
import { handleError } from './http/errors';
import type { Stores } from './stores';

export interface ServerServices {
  stores: Stores;
  verifyIdToken: IdTokenVerifier;
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
}

export async function createServer({ stores, verifyIdToken, getTime }: ServerServices) {
  const server = fastify({ bodyLimit: 16 * 1024 });
  const sessions = createSessionService(stores.accounts, getTime);
  server.setErrorHandler(handleError);
  registerAuthentication(server, sessions);

  server.get('/health', async () => {
    await stores.checkHealth();
    return { status: 'ok' };
  });
  await server.register(accountRoutes, { accounts: stores.accounts, sessions, verifyIdToken });
  return server;
}
