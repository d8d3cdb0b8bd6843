import { test as base, expect, type Page } from '@playwright/test';
import { startAppServer } from './appServer';

interface TestFixtures {
  /** A page of another browser profile, standing for a second device. */
  secondPage: Page;
  /** Starts a server of the test's own, for a model or an account that no other test shares. Returns its origin. */
  startServer: (environment?: Record<string, string>) => Promise<string>;
}

export const test = base.extend<TestFixtures, { sharedOrigin: string }>({
  sharedOrigin: [
    async ({}, use) => {
      const server = await startAppServer();
      await use(server.origin);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ sharedOrigin }, use) => use(sharedOrigin),

  async startServer({}, use) {
    const stopFunctions: (() => Promise<void>)[] = [];
    await use(async (environment) => {
      const server = await startAppServer(environment);
      stopFunctions.push(server.stop);
      return server.origin;
    });
    for (const stopServer of stopFunctions) await stopServer();
  },

  async secondPage({ browser }, use) {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },

  async page({ page }, use) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
