import { chromium } from '@playwright/test';
import { clickButton, getButton, getText, openApp, saveWord } from './support/actions';
import { launchOptions } from './support/browserOptions';
import { expect } from './support/fixtures';
import { test as base } from './support/productionFixtures';

const SQLITE_SIGNATURE = 'SQLite format 3';
const CORRUPT_SIGNATURE = 'Broken format 3';

const test = base.extend({
  /** Runs `visit` in a new Chromium process. All processes of one test share a profile on disk. */
  runBrowser: ({ baseURL }, use, testInfo) =>
    use(async (visit) => {
      const options = { ...launchOptions, baseURL, serviceWorkers: 'allow' };
      const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
      await visit(await context.newPage()).finally(() => context.close());
    }),
});

/** Leaves the app, so that it releases its files, then overwrites `oldText` in them. */
async function replaceInStoredFiles(page, oldText, newText) {
  await page.goto('/health');
  const replaceText = () =>
    page.evaluate(
      async ({ oldText, newText }) => {
        const handles = [await navigator.storage.getDirectory()];
        for (const handle of handles) {
          if (handle.kind === 'directory') handles.push(...(await Array.fromAsync(handle.values())));
        }
        let fileCount = 0;
        for (const handle of handles.filter(({ kind }) => kind === 'file')) {
          const bytes = await (await handle.getFile()).arrayBuffer();
          const position = new TextDecoder('latin1').decode(bytes).indexOf(oldText);
          if (position === -1) continue;
          const writer = await handle.createWritable({ keepExistingData: true });
          await writer.write({ type: 'write', position, data: newText });
          await writer.close();
          fileCount++;
        }
        return fileCount;
      },
      { oldText, newText },
    );
  await expect(async () => expect(await replaceText()).toBeGreaterThan(0)).toPass({ timeout: 15_000 });
}

test('a saved word survives closing and reopening the browser', async ({ runBrowser }) => {
  await runBrowser(async (page) => {
    await openApp(page);
    await saveWord(page, 'ephemeral');
  });

  await runBrowser(async (page) => {
    await page.goto('/');
    await expect(getButton(page, /^My words 1 card/)).toBeVisible();
  });
});

test('Chromium finds the app installable', async ({ runBrowser }) => {
  await runBrowser(async (page) => {
    await openApp(page);
    const session = await page.context().newCDPSession(page);
    expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  });
});

test('persistent storage is requested after onboarding', async ({ page }) => {
  let requestCount = 0;
  await page.exposeFunction('recordRequest', () => ++requestCount);
  await page.addInitScript(() => (navigator.storage.persist = () => window.recordRequest()));

  await openApp(page);

  await expect.poll(() => requestCount).toBe(1);
});

test('a database that will not open is never erased', async ({ page, context }) => {
  const firstTab = await context.newPage();
  await openApp(firstTab);
  await saveWord(firstTab, 'ephemeral');
  // A handover closes the database, which moves its write-ahead log into the main file.
  await page.goto('/');
  await clickButton(page, 'Use it here');
  await expect(getButton(firstTab, 'Use it here')).toBeVisible();
  await firstTab.close();
  await replaceInStoredFiles(page, SQLITE_SIGNATURE, CORRUPT_SIGNATURE);

  await page.goto('/');
  await Promise.all([page.waitForEvent('load'), clickButton(page, 'Retry')]);
  await expect(getText(page, 'Your words could not be opened')).toBeVisible();

  await replaceInStoredFiles(page, CORRUPT_SIGNATURE, SQLITE_SIGNATURE);
  await page.goto('/');
  await expect(getButton(page, /^My words 1 card/)).toBeVisible();
});
