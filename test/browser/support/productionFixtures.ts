import { cp } from 'node:fs/promises';
import { PRODUCTION_WEB_APP_DIRECTORY, SENTRY_ORIGIN } from './exportWebApp';
import { test as base } from './fixtures';

/** Runs a test against its own copy of the production web build, which has Sentry and a service worker. */
export const test = base.extend<{ webAppDirectory: string }>({
  async webAppDirectory({}, use, testInfo) {
    const directory = testInfo.outputPath('web');
    await cp(PRODUCTION_WEB_APP_DIRECTORY, directory, { recursive: true });
    await use(directory);
  },

  async baseURL({ startServer, webAppDirectory }, use) {
    await use(await startServer({ WEB_APP_DIR: webAppDirectory, WEB_CONNECT_ORIGINS: SENTRY_ORIGIN }));
  },
});
