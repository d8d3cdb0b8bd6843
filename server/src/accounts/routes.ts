import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { AccountStore } from './accountStore';
import { UnauthorizedError } from './errors';
import type { IdTokenVerifier } from './googleIdToken';
import type { SessionService } from './sessions';

const signInSchema = z.object({ idToken: z.string().min(1) });
const refreshSchema = z.object({ refreshToken: z.string().min(1) });

interface AccountRouteOptions {
  accounts: AccountStore;
  sessions: SessionService;
  verifyIdToken: IdTokenVerifier;
}

export async function registerAccountRoutes(
  server: FastifyInstance,
  { accounts, sessions, verifyIdToken }: AccountRouteOptions,
) {
  server.post('/auth/guest', () => sessions.createGuestSession());

  server.post('/auth/google', async (request) => {
    const identity = await verifyIdToken(signInSchema.parse(request.body).idToken);
    if (!identity) throw new UnauthorizedError('idToken is not a valid Google ID token for this server');
    return sessions.createUserSession(identity);
  });

  server.post('/auth/refresh', (request) =>
    sessions.refreshSession(refreshSchema.parse(request.body).refreshToken),
  );

  server.post('/auth/sign-out', { onRequest: server.requireUser }, async (request, reply) => {
    await accounts.revokeSession(request.caller.sessionId);
    return reply.code(204).send();
  });

  server.delete('/account', { onRequest: server.requireUser }, async (request, reply) => {
    await accounts.deleteUser(request.caller.id);
    // An operator needs this line to repeat the deletion after restoring a backup.
    request.log.warn({ deletedUserId: request.caller.id }, 'Account deleted');
    return reply.code(204).send();
  });
}
