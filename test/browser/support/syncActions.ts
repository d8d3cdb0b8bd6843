import { expect, type Page } from '@playwright/test';
import { clickButton, getText, openTab } from './actions';

/** Starts on any tab and ends on Home. */
export async function signIn(page: Page) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Sign in with Google');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

/** Starts on any tab and ends on Home. */
export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

/** Starts on any tab and ends on Home. */
export async function syncNow(page: Page) {
  await openTab(page, 'Settings');
  await Promise.all([page.waitForResponse(/\/sync\//), clickButton(page, 'Sync now')]);
  await expect(getText(page, 'Up to date')).toBeVisible();
  await openTab(page, 'Home');
}

/** Signs in as the test user from the onboarding screen, and waits for the first sync. */
export async function openSignedInApp(page: Page, origin: string) {
  await page.goto(origin);
  await clickButton(page, 'Sign in with Google');
  await syncNow(page);
}
