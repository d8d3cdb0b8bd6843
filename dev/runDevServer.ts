import { createGoogleVerifier, type IdTokenVerifier } from '@flashcard/server/accounts/googleIdToken';
import { configSchema, databaseUrlSchema, parseEnvironment, portSchema } from '@flashcard/server/config';
import { runServer } from '@flashcard/server/runServer';
import { openPostgresStores } from '@flashcard/server/stores';
import { z } from 'zod';
import { createMemoryStores } from './serverStandIns/memoryStores';
import { TEST_USER, TEST_USER_ID_TOKEN } from './testUser';

const devConfigSchema = configSchema.extend({
  DATABASE_URL: databaseUrlSchema.optional(),
  LOG_LEVEL: configSchema.shape.LOG_LEVEL.default('warn'),
  APP_PORT: portSchema.min(1).default(8081),
  LAN_ADDRESS: z.ipv4().optional(),
});

export function readDevConfig() {
  return parseEnvironment(devConfigSchema, process.env);
}

function createDevVerifier(clientIds: string[]): IdTokenVerifier {
  const verifyGoogleToken = createGoogleVerifier(clientIds);
  return async (idToken) => (idToken === TEST_USER_ID_TOKEN ? TEST_USER : verifyGoogleToken(idToken));
}

async function openDevStores(databaseUrl: string | undefined) {
  if (databaseUrl) return openPostgresStores(databaseUrl);
  console.log('DATABASE_URL is not set: the API uses an in-memory stand-in, which is lost when it stops.');
  return createMemoryStores();
}

/** Runs the API with the test user, and allows requests from the app on `APP_PORT`. */
export async function runDevServer(config: z.infer<typeof devConfigSchema>) {
  const appOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${config.APP_PORT}`);
  return runServer({
    config: { ...config, CORS_ORIGINS: [...config.CORS_ORIGINS, ...appOrigins] },
    stores: await openDevStores(config.DATABASE_URL),
    verifyIdToken: createDevVerifier(config.GOOGLE_CLIENT_IDS),
  });
}
