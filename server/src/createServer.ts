import compression from '@fastify/compress';
import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerAuthentication } from './accounts/authentication';
import type { IdTokenVerifier } from './accounts/googleIdToken';
import { registerAccountRoutes } from './accounts/routes';
import { createSessionService } from './accounts/sessions';
import type { Config } from './config';
import { handleError, handleNotFound } from './http/errors';
import { registerHealthRoute } from './http/health';
import { allowEmptyJsonBody } from './http/jsonBody';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerWebApp } from './http/webApp';
import type { Dictionaries } from './lookup/dictionaries/types';
import { registerLookupRoutes } from './lookup/lookupRoutes';
import { createLookupService } from './lookup/lookupService';
import { createLanguageModel } from './lookup/model/languageModel';
import type { ModelConfig } from './lookup/model/modelConfig';
import { registerRateLimit } from './rateLimit/rateLimit';
import type { Stores } from './stores';
import { syncRoutes } from './sync/routes';
import { registerWordlistRoutes } from './wordlists/wordlistRoutes';

/** A route that takes a larger body sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ServerServices {
  config: Config;
  stores: Stores;
  verifyIdToken: IdTokenVerifier;
  dictionaries: Dictionaries;
  modelConfig: ModelConfig | null;
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  logger?: FastifyBaseLogger;
}

async function registerApiRoutes(api: FastifyInstance, services: ServerServices) {
  const { config, stores, verifyIdToken, dictionaries, modelConfig, getTime } = services;
  const sessions = createSessionService(stores.accounts, getTime);
  const model = modelConfig && createLanguageModel({ config: modelConfig, quota: stores.quota, getTime });
  const lookups = createLookupService({ dictionaries, model, entryCache: stores.entryCache });

  allowEmptyJsonBody(api);
  registerAuthentication(api, sessions);
  await registerRateLimit(api, { config, store: stores.rateLimits, getTime });
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await api.register(registerAccountRoutes, { accounts: stores.accounts, sessions, verifyIdToken });
  await api.register(syncRoutes, { store: stores.sync, getTime });
  await api.register(registerLookupRoutes, { lookups });
  await api.register(registerWordlistRoutes, {
    directory: config.WORDLIST_DIR,
    dictionaries,
    lookups,
    model,
  });
}

export async function createServer(services: ServerServices) {
  const { config, stores, logger } = services;
  const server = fastify({
    loggerInstance: logger,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  await registerSecurityHeaders(server, config);
  await server.register(compression, { encodings: ['br', 'gzip'], globalDecompression: false });

  registerHealthRoute(server, stores);
  await server.register(registerApiRoutes, services);
  if (config.WEB_APP_DIR) await registerWebApp(server, config.WEB_APP_DIR);
  else server.setNotFoundHandler(handleNotFound);
  return server;
}
