import type { FastifyInstance } from 'fastify';
import type { Stores } from '../stores';
import { HttpError } from './errors';

export function registerHealthRoute(server: FastifyInstance, stores: Stores) {
  // `logLevel` keeps a load balancer's probes out of the request log.
  server.get('/health', { logLevel: 'warn' }, async (request) => {
    try {
      await stores.checkHealth();
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new HttpError(503, 'databaseUnavailable', 'The database is unreachable');
    }
    return { status: 'ok' };
  });
}
