import { createBackup } from '@flashcard/core/collection/backup/createBackup';
import type { Collection } from '@flashcard/core/collection/collection';
import { expect, type Page } from '@playwright/test';
import { clickButton, getText, openApp } from './actions';

/** Presses the button that opens the system picker, and picks a file with `content` in it. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Uint8Array,
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Opens a fresh install at `origin`, restores a backup of `collection` into it and ends on Home. */
export async function seedApp(page: Page, collection: Collection, origin = '') {
  await openApp(page, `${origin}/`);
  await page.goto(`${origin}/export`);
  await pickFile(page, /^Restore a backup/, 'backup.zip', await collection.read(createBackup));
  await expect(getText(page, 'Backup restored')).toBeVisible({ timeout: 100_000 });
  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
