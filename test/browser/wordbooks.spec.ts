import {
  chooseMenuAction,
  clickButton,
  createWordbook,
  getButton,
  getField,
  getText,
  openApp,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createWordbook(page, 'GRE');
});

test('a wordbook is still there after a reload', async ({ page }) => {
  await page.goto('/');

  await expect(getButton(page, /^GRE 0 cards/)).toBeVisible();
});

test('a second wordbook cannot take the same name', async ({ page }) => {
  await page.goto('/new');
  await clickButton(page, /^Empty wordbook/);
  await getField(page, 'Name').fill('gre');
  await clickButton(page, 'Create wordbook');

  await expect(getText(page, 'That name is already in use')).toBeVisible();
});

test('deleting a wordbook can be undone', async ({ page }) => {
  await chooseMenuAction(page, 'Delete wordbook');
  await clickButton(page, 'Delete wordbook');
  await expect(getText(page, 'Create your first wordbook')).toBeVisible();

  await clickButton(page, 'Undo');

  await expect(getButton(page, /^GRE 0 cards/)).toBeVisible();
});

test('a second tab takes over the data on request', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');

  await clickButton(secondTab, 'Use it here');

  await expect(getButton(secondTab, /^GRE 0 cards/)).toBeVisible();
  await expect(getText(page, 'Open in another tab')).toBeVisible();
});
