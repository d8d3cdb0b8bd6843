import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from '../http/errors';
import { UnauthorizedError } from './errors';
import type { SessionService } from './sessions';

export interface Caller {
  kind: 'guest' | 'user';
  /** A UUID: the user's id, or the random id behind a guest token. */
  id: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that accepts a guest's or a user's bearer token and sets `request.caller`. */
    requireCaller: (request: FastifyRequest) => Promise<void>;
    /** Like `requireCaller`, but refuses a guest with 403. */
    requireUser: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    /** Set only in routes that use `requireCaller` or `requireUser`. */
    caller: Caller;
  }
}

function readBearerToken(request: FastifyRequest) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new UnauthorizedError('Expected an Authorization header with a bearer token');
  return token;
}

export function registerAuthentication(server: FastifyInstance, sessions: SessionService) {
  async function requireCaller(request: FastifyRequest) {
    const { kind, ownerId, sessionId } = await sessions.verifyToken(readBearerToken(request), [
      'guest',
      'access',
    ]);
    request.caller = { kind: kind === 'guest' ? 'guest' : 'user', id: ownerId, sessionId };
  }

  async function requireUser(request: FastifyRequest) {
    await requireCaller(request);
    if (request.caller.kind === 'guest') {
      throw new HttpError(403, 'signInRequired', 'This route does not accept a guest token');
    }
  }

  server.decorateRequest('caller');
  server.decorate('requireCaller', requireCaller);
  server.decorate('requireUser', requireUser);
}
