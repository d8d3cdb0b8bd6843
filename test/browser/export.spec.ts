import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { importContent } from '../support/importedCards';
import { addTestCard, addTestWordbook, openTestCollection } from '../support/collection';
import { chooseMenuAction, clickButton, getButton, getText, openWordbook } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickFile, seedApp } from './support/seed';

async function downloadFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.beforeEach(async ({ page }) => {
  const collection = await openTestCollection();
  const wordbookId = await addTestWordbook(collection, { name: 'N5/N4' });
  await addTestCard(collection, { wordbookId, term: '猫', meaning: '=cat' });
  await seedApp(page, collection);
  await openWordbook(page, 'N5/N4');
  await chooseMenuAction(page, 'Export');
});

for (const [buttonName, fileName] of [
  [/^Export as CSV/, 'N5_N4.csv'],
  [/^Export for Anki/, 'N5_N4.apkg'],
] as const) {
  test(`the download ${fileName} imports back`, async ({ page }) => {
    const { name, bytes } = await downloadFile(page, buttonName);
    expect(name).toBe(fileName);
    expect((await importContent(bytes)).cards).toMatchObject([{ term: '猫', meaning: '=cat' }]);
  });
}

test('a backup brings back a wordbook that was deleted after it', async ({ page }) => {
  const { name, bytes } = await downloadFile(page, /^Save a backup/);
  await clickButton(page, 'Back');
  await chooseMenuAction(page, 'Delete wordbook');
  await clickButton(page.getByRole('dialog'), /^Delete/);
  await expect(getText(page, 'Create your first wordbook')).toBeVisible();

  await page.goto('/export');
  await pickFile(page, /^Restore a backup/, name, bytes);
  await expect(getText(page, '1 card was brought back.')).toBeVisible();
  await clickButton(page, 'Back');
  await openWordbook(page, 'N5/N4');
  await expect(getButton(page, /^猫/)).toBeVisible();
});
