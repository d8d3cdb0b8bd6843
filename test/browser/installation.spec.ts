import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  clickButton,
  createWordbook,
  getButton,
  getField,
  getText,
  openApp,
  saveWord,
} from './support/actions';
import { buildServiceWorker } from './support/exportWebApp';
import { expect } from './support/fixtures';
import { test } from './support/productionFixtures';

const NEW_HASH_SUFFIX = 'ffffffff';

test.use({ serviceWorkers: 'allow' });

async function installApp(page) {
  await openApp(page);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Makes sure that a later response comes from the service worker or the server. */
async function clearHttpCache(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

/** Gives every bundle a new name and deletes the old ones, as a release does. Waits for the download. */
async function deployNewVersion(page, webAppDirectory) {
  const renameBundles = (text) => text.replaceAll(/[0-9a-f]{8}(?=\.js)/g, NEW_HASH_SUFFIX);
  const paths = await readdir(webAppDirectory, { recursive: true });
  for (const path of paths.filter((name) => /\.(js|html)$/.test(name))) {
    const content = await readFile(join(webAppDirectory, path), 'utf8');
    await rm(join(webAppDirectory, path));
    await writeFile(join(webAppDirectory, renameBundles(path)), renameBundles(content));
  }
  await buildServiceWorker(webAppDirectory);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await clearHttpCache(page);
}

/** The backup code is in a lazy chunk. Starts on the export screen. */
async function expectBackupToDownload(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, /^Save a backup/)]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
}

function getNewScripts(page) {
  return page.locator(`script[src*="${NEW_HASH_SUFFIX}"]`);
}

test('the app starts without violating its Content Security Policy', async ({ page }) => {
  const violations = [];
  await page.exposeFunction('recordViolation', (uri) => violations.push(uri));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) => window.recordViolation(event.blockedURI)),
  );
  await installApp(page);
  expect(violations).toEqual([]);
});

test('a route with a lazy chunk opens with no network', async ({ page, context }) => {
  await installApp(page);
  await saveWord(page, 'ephemeral');
  await clearHttpCache(page);
  await context.setOffline(true);

  await page.goto('/export');

  await expectBackupToDownload(page);
});

test('API responses are not cached', async ({ page, context }) => {
  const fetchStatus = () => page.evaluate(async () => (await fetch('/capabilities')).status);
  await installApp(page);
  expect(await fetchStatus()).toBe(200);

  await context.setOffline(true);

  await expect(fetchStatus()).rejects.toThrow('Failed to fetch');
});

test('an update waits for the learner and keeps the card that was being typed', async ({
  page,
  webAppDirectory,
}) => {
  await installApp(page);
  await createWordbook(page, 'GRE');
  await clickButton(page, 'Add card');
  await getField(page, 'Term').fill('abate');

  await deployNewVersion(page, webAppDirectory);
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await clickButton(page, 'Back');
  await expect(getNewScripts(page)).toHaveCount(0);
  await clickButton(page, 'Update');

  await expect(getNewScripts(page).first()).toBeAttached();
  await expect(getButton(page, /^GRE 1 card/)).toBeVisible();
  await expect(getText(page, 'A new version is ready')).toBeHidden();
});

test('an old version still loads its lazy chunks after a release', async ({ page, webAppDirectory }) => {
  await installApp(page);
  await saveWord(page, 'ephemeral');
  await page.goto('/export');
  await expect(getButton(page, /^Save a backup/)).toBeVisible();

  await deployNewVersion(page, webAppDirectory);

  await expectBackupToDownload(page);
  await expect(getNewScripts(page)).toHaveCount(0);
});
