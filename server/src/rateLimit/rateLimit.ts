import rateLimitPlugin, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/authentication';
import type { Config } from '../config';
import { HttpError } from '../http/errors';
import { getAddressKey } from '../lookup/quota/addressKey';
import type { RateLimitStore } from './rateLimitStore';

interface RateLimitOptions {
  config: Config;
  store: RateLimitStore;
  getTime: () => number;
}

/** Guests are counted by address, because a new guest token costs nothing. */
function getRateLimitKey({ caller, ip }: { caller?: Caller; ip: string }) {
  if (caller?.kind === 'user') return `user:${caller.id}`;
  return `${caller ? 'guest' : 'anonymous'}:${getAddressKey(ip)}`;
}

/** Limits the routes that are registered after it. Its hook runs after a route's authentication hook. */
export async function registerRateLimit(
  server: FastifyInstance,
  { config, store, getTime }: RateLimitOptions,
) {
  class FixedWindowStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback) => {
      const time = getTime();
      const ttl = MINUTE_MS - (time % MINUTE_MS);
      store.countRequest(key, time + ttl).then((current) => callback(null, { current, ttl }), callback);
    };
    child = () => this;
  }

  await server.register(rateLimitPlugin, {
    store: FixedWindowStore,
    keyGenerator: getRateLimitKey,
    max: (request: FastifyRequest) => (request.caller ? config.RATE_LIMIT : config.ANONYMOUS_RATE_LIMIT),
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'rateLimited', `Too many requests; retry in ${after}`),
  });
}
