import { createGoogleVerifier } from './accounts/googleIdToken';
import { configSchema, parseEnvironment } from './config';
import { createServer } from './createServer';
import { connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createPostgresStores } from './stores';

const config = parseEnvironment(configSchema, process.env);
const database = connectDatabase(config.DATABASE_URL);
await migrateDatabase(database);
const server = await createServer({
  stores: createPostgresStores(database),
  verifyIdToken: createGoogleVerifier(config.GOOGLE_CLIENT_IDS),
  getTime: Date.now,
});
await server.listen({ host: config.HOST, port: config.PORT });
