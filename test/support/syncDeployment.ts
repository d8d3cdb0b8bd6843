import { configSchema } from '@flashcard/server/config';
import { createPostgresStores } from '@flashcard/server/stores';
import { createTestDatabase } from './postgres';
import { createTestServer, signInUser } from './server';
import { DEV_SERVER_ARGUMENTS, startServerProcess } from './serverProcess';
import { unlimitedRates } from './syncServer';

export type SyncDeployment = Awaited<ReturnType<typeof openSyncDeployment>>;

/** A throwaway PostgreSQL database on which real server processes can be started. */
export async function openSyncDeployment() {
  const { name, url, database, drop } = await createTestDatabase();
  // A server process accepts only the dev test user, so tokens are issued in-process on the shared database.
  const tokenIssuer = await createTestServer({
    config: configSchema.parse(unlimitedRates),
    stores: createPostgresStores(database),
  });
  const instances: Awaited<ReturnType<typeof startServerProcess>>[] = [];

  return {
    databaseName: name,
    database,
    signIn: (subject: string) => signInUser(tokenIssuer, subject),
    async startInstance() {
      const instance = await startServerProcess(DEV_SERVER_ARGUMENTS, {
        DATABASE_URL: url,
        ...unlimitedRates,
      });
      instances.push(instance);
      return instance;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await drop();
    },
  };
}
