import { createEmptyDatabase } from '../../support/postgres';
import { DEV_SERVER_ARGUMENTS, startServerProcess } from '../../support/serverProcess';
import { DEV_WEB_APP_DIRECTORY } from './exportWebApp';

/** Runs the dev server on a throwaway PostgreSQL database, serving the API and the web build on one origin. */
export async function startAppServer(environment: Record<string, string> = {}) {
  const database = await createEmptyDatabase();
  const server = await startServerProcess(DEV_SERVER_ARGUMENTS, {
    DATABASE_URL: database.url,
    WEB_APP_DIR: DEV_WEB_APP_DIRECTORY,
    ...environment,
  });
  return {
    origin: server.origin,
    async stop() {
      await server.stop('SIGKILL');
      await database.drop();
    },
  };
}
