import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createGoogleVerifier } from './accounts/googleIdToken';
import { configSchema, databaseUrlSchema, parseEnvironment } from './config';
import { exitWithError, runServer } from './runServer';
import { openPostgresStores } from './stores';

const webExportDirectory = fileURLToPath(new URL('../../app/dist', import.meta.url));

async function main() {
  const config = parseEnvironment(configSchema.extend({ DATABASE_URL: databaseUrlSchema }), process.env);
  if (existsSync(webExportDirectory)) config.WEB_APP_DIR ??= webExportDirectory;

  const server = await runServer({
    config,
    stores: await openPostgresStores(config.DATABASE_URL),
    verifyIdToken: createGoogleVerifier(config.GOOGLE_CLIENT_IDS),
  });
  if (!config.WEB_APP_DIR) server.log.warn('app/dist does not exist, so only the API is served');
  if (config.GOOGLE_CLIENT_IDS.length === 0)
    server.log.warn('GOOGLE_CLIENT_IDS is unset, so sign-in is refused');
}

main().catch(exitWithError);
