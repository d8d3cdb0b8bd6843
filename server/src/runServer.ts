import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { createServer, type ServerServices } from './createServer';
import { createLogger } from './http/logging';
import { openDictionaries } from './lookup/dictionaries/openDictionaries';
import { readModelConfig } from './lookup/model/modelConfig';
import { scheduleMaintenance } from './maintenance';

/** Longer than the 20 s that a lookup may take. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startListening(server: FastifyInstance, { HOST, PORT }: Config) {
  await server.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `PORT: port ${PORT} is in use; stop the other process or set PORT to a free port`
        : `HOST, PORT: ${error.message}`,
    );
  });
}

/** Starts the server as the main task of this process, which exits on SIGINT or SIGTERM once requests finish. */
export async function runServer(services: Pick<ServerServices, 'config' | 'stores' | 'verifyIdToken'>) {
  const { config, stores } = services;
  const logger = createLogger(config.LOG_LEVEL);
  const modelConfig = readModelConfig(process.env);
  const dictionaries = await openDictionaries({ directory: config.DICTIONARY_DIR });
  for (const file of dictionaries.unreadableFiles) logger.warn(file, 'Skipped a file in DICTIONARY_DIR');

  const server = await createServer({ ...services, dictionaries, modelConfig, logger, getTime: Date.now });
  scheduleMaintenance(server, stores, Date.now);
  await startListening(server, config);
  // Indexing in the background spares the first lookup the wait.
  dictionaries
    .loadEnglishLexicon()
    .catch((error: unknown) => logger.error({ err: error }, 'Indexing English failed'));

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    // `close` ends only the connections that are idle now; the others would stay open after their last reply.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await server.close();
    await stores.close();
  });
  return server;
}

/** Ends a command that could not start, with its reason and no stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
