import {
  addCardManually,
  clickButton,
  createWordbook,
  getButton,
  getCardRow,
  getField,
  getText,
  openApp,
  openTab,
  openWordbook,
  saveWord,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openSignedInApp, signIn, signOut, syncNow } from './support/syncActions';

let origin;

test.beforeEach(async ({ startServer }) => {
  origin = await startServer();
});

async function shareOneCard(firstPage, secondPage) {
  await openSignedInApp(firstPage, origin);
  await createWordbook(firstPage, 'GRE');
  await addCardManually(firstPage, 'abate', 'original');
  await clickButton(firstPage, 'Back');
  await syncNow(firstPage);
  await openSignedInApp(secondPage, origin);
}

async function openSharedCard(page) {
  await openWordbook(page, 'GRE');
  await getCardRow(page, 'abate').click();
}

async function editMeaning(page, meaning) {
  await openSharedCard(page);
  await getField(page, 'Meaning').fill(meaning);
  await clickButton(page, 'Save');
  await expect(getCardRow(page, 'abate')).toBeVisible();
  await clickButton(page, 'Back');
}

test("the first sign-in uploads the guest's work", async ({ page, secondPage }) => {
  await openApp(page, origin);
  await saveWord(page, 'ephemeral');

  await signIn(page);
  await syncNow(page);

  await openSignedInApp(secondPage, origin);
  await expect(getButton(secondPage, /^My words 1 card/)).toBeVisible();
});

test('a refused sign-in shows an error', async ({ page }) => {
  await page.route('**/auth/google', (route) => route.continue({ postData: { idToken: 'invalid' } }));
  await page.goto(origin);

  await clickButton(page, 'Sign in with Google');

  await expect(getText(page, 'Sign-in failed, try again')).toBeVisible();
});

test('text that lost a conflict can be restored from the card', async ({ page, context, secondPage }) => {
  await shareOneCard(page, secondPage);
  await context.setOffline(true);
  await editMeaning(page, 'earlier edit');
  await editMeaning(secondPage, 'later edit');
  await syncNow(secondPage);
  await context.setOffline(false);
  await openSharedCard(page);
  await expect(getField(page, 'Meaning')).toHaveValue('later edit');

  await clickButton(page, 'Restore');

  await expect(getField(page, 'Meaning')).toHaveValue('earlier edit');
});

test('a change that arrives during editing survives together with the edit', async ({
  page,
  context,
  secondPage,
}) => {
  await shareOneCard(page, secondPage);
  await context.setOffline(true);
  await openSharedCard(page);
  await getField(page, 'Notes').fill('typed here');
  await editMeaning(secondPage, 'changed elsewhere');
  await syncNow(secondPage);
  await Promise.all([page.waitForResponse(/sync\/pull/), context.setOffline(false)]);

  await clickButton(page, 'Save');

  await getCardRow(page, 'abate').click();
  await expect(getField(page, 'Meaning')).toHaveValue('changed elsewhere');
  await expect(getField(page, 'Notes')).toHaveValue('typed here');
});

test('wordbooks of one name from two devices can be merged', async ({ page, secondPage }) => {
  await openSignedInApp(page, origin);
  await saveWord(page, 'cat');
  await syncNow(page);
  await openApp(secondPage, origin);
  await saveWord(secondPage, 'dog');
  await signIn(secondPage);

  await clickButton(secondPage, /^My words \(2\)/);
  await clickButton(secondPage, 'Merge');

  await expect(getCardRow(secondPage, 'cat')).toBeVisible();
  await expect(getCardRow(secondPage, 'dog')).toBeVisible();
});

test('signing out warns of unsent changes and keeps them', async ({ page, context }) => {
  await openSignedInApp(page, origin);
  await context.setOffline(true);
  await createWordbook(page, 'Unsent');
  await clickButton(page, 'Back');
  await openTab(page, 'Settings');

  await clickButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent yet');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
  await context.setOffline(false);
  await signIn(page);
  await expect(getButton(page, /^Unsent 0 cards/)).toBeVisible();
});

test("after signing out, the account's recent lookups are not shown", async ({ page }) => {
  await openApp(page, origin);
  await saveWord(page, 'private');
  await signIn(page);

  await signOut(page);

  await openTab(page, 'Translate');
  await expect(getText(page, 'Look up any word')).toBeVisible();
});

test("a later sign-in can leave the guest's words out", async ({ page }) => {
  await openSignedInApp(page, origin);
  await signOut(page);
  await saveWord(page, 'guest');
  await openTab(page, 'Settings');

  await clickButton(page, 'Sign in with Google');
  await clickButton(page, 'Leave them out');

  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
  await signOut(page);
  await expect(getButton(page, /^My words 1 card/)).toBeVisible();
});

test('deleting the account erases it from both devices', async ({ page, secondPage }) => {
  await shareOneCard(page, secondPage);
  await openTab(page, 'Settings');

  await clickButton(page, 'Delete account');
  await clickButton(page.getByRole('dialog'), 'Delete account');

  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
  await secondPage.reload();
  await expect(getText(secondPage, 'Create your first wordbook')).toBeVisible();
  await signIn(secondPage);
  await expect(getText(secondPage, 'Create your first wordbook')).toBeVisible();
});
