import { createTestClock } from '../support/clock';
import { createReviewSchedule } from '../support/study';
import {
  addCardManually,
  answerCard,
  clickButton,
  createWordbook,
  getButton,
  getCardRow,
  getField,
  getText,
  lookUpWord,
  openApp,
  openTab,
  openWordbook,
  saveWord,
  submitLookup,
} from './support/actions';
import { getSpokenUtterances, installFakeSpeech } from './support/fakeSpeech';
import { expect, test } from './support/fixtures';
import { createNumberedCards, readStoredCards, sampleCards, seedWordbook } from './support/sampleWordbook';
import { openSignedInApp, syncNow } from './support/syncActions';

// Checks 6 and 7 are in import.spec.ts.

test('acceptance check 1: translating "ephemeral" shows a full entry and plays audio', async ({ page }) => {
  await installFakeSpeech(page, ['de-DE', 'en-US']);
  await openApp(page);

  await lookUpWord(page, 'ephemeral');
  await clickButton(page, 'Read aloud');

  await expect(getText(page, '/ɪˈfɛmərəl/')).toBeVisible();
  await expect(getText(page, 'lasting a very short time')).toBeVisible();
  await expect(getText(page, 'Nuance and usage')).toBeVisible();
  await expect(getButton(page, 'transient')).toBeVisible();
  await expect(getButton(page, 'permanent')).toBeVisible();
  await expect(getText(page, /ephemeral joys of childhood/)).toBeVisible();
  await expect
    .poll(() => getSpokenUtterances(page))
    .toEqual([{ text: 'ephemeral', voice: 'en-US', rate: 1 }]);
});

test('acceptance check 2: Add saves a new card to the last-used wordbook and offers Undo', async ({
  page,
}) => {
  await openApp(page);
  for (const name of ['Travel', 'GRE']) {
    await createWordbook(page, name);
    await clickButton(page, 'Back');
  }

  await saveWord(page, 'ephemeral');

  await expect(getButton(page, 'Undo')).toBeVisible();
  await openTab(page, 'Home');
  await openWordbook(page, 'GRE');
  await expect(getCardRow(page, 'ephemeral')).toContainText('New');
});

test('acceptance check 3: adding a word again opens the existing card', async ({ page }) => {
  await seedWordbook(page, [{ term: 'Ephemeral', meaning: 'my own meaning' }]);
  await lookUpWord(page, 'ephemeral');
  await expect(getText(page, 'Saved in GRE')).toBeVisible();

  await clickButton(page, 'Choose a wordbook');
  await page.getByRole('radio', { name: /^GRE/ }).click();

  await expect(getField(page, 'Meaning')).toHaveValue('my own meaning');
  expect(await readStoredCards(page)).toHaveLength(1);
});

for (const scheduler of ['sm2', 'fsrs']) {
  test(`acceptance check 4 (${scheduler}): Good twice graduates three new cards to tomorrow`, async ({
    page,
  }) => {
    await seedWordbook(page, createNumberedCards(3), { settings: { scheduler } });
    await clickButton(page, 'Study all due');

    for (let index = 0; index < 6; index++) await answerCard(page, 'Good');

    await expect(page.getByRole('main')).toContainText('Cards reviewed3Accuracy100%Due tomorrow3');
    expect(await readStoredCards(page)).toMatchObject(
      Array(3).fill({ schedule: { state: 'review', intervalDays: 1 } }),
    );
  });

  test(`acceptance check 5 (${scheduler}): Again on a review card starts relearning`, async ({ page }) => {
    const schedule = createReviewSchedule(createTestClock(), { intervalDays: 10, ease: 2.5 });
    await seedWordbook(page, [{ term: 'abate', schedule }], { settings: { scheduler } });
    await clickButton(page, 'Study all due');

    await answerCard(page, 'Again');

    await expect(getButton(page, 'Show answer')).toBeVisible();
    expect(await readStoredCards(page)).toMatchObject([
      { schedule: { state: 'relearning', ease: 2.3, lapses: 1 } },
    ]);
  });

  test(`acceptance check 11 (${scheduler}): a limit of 5 shows exactly 5 of 20 new cards`, async ({
    page,
  }) => {
    await seedWordbook(page, createNumberedCards(20), { settings: { scheduler } });
    await openTab(page, 'Settings');
    await clickButton(page, /^New cards per day/);
    await getField(page, 'New cards per day').fill('5');
    await clickButton(page, 'Save');
    await openTab(page, 'Home');
    await clickButton(page, 'Study all due');

    for (let index = 0; index < 5; index++) await answerCard(page, 'Easy');

    await expect(page.getByRole('main')).toContainText('Cards reviewed5');
    await page.reload();
    await expect(getText(page, 'All caught up')).toBeVisible();
  });
}

test('acceptance check 8: work done offline reaches a device that synced meanwhile', async ({
  page,
  context,
  secondPage,
  startServer,
}) => {
  const origin = await startServer();
  await openSignedInApp(page, origin);
  await context.setOffline(true);
  await createWordbook(page, 'Offline');
  await addCardManually(page, 'aloft', 'in the air');
  await clickButton(page, 'Back');
  await expect(getButton(page, '2 pending')).toBeVisible();
  await openSignedInApp(secondPage, origin);
  await saveWord(secondPage, 'ground');
  await syncNow(secondPage);

  await context.setOffline(false);

  await expect(getButton(page, /pending$/)).toBeHidden();
  await expect(getButton(page, /^My words 1 card/)).toBeVisible();
  await syncNow(secondPage);
  await openWordbook(secondPage, 'Offline');
  await expect(getCardRow(secondPage, 'aloft')).toBeVisible();
});

test('acceptance check 9: translating offline shows the connection message', async ({ page, context }) => {
  await openApp(page, '/translate');
  await context.setOffline(true);

  await submitLookup(page, 'ephemeral');

  await expect(getText(page, 'This word will be looked up when you are back online.')).toBeVisible();
  await expect(getText(page, 'Translation needs a connection')).toBeVisible();
  await expect(getField(page, 'Word or expression')).toBeEditable();
});

test('acceptance check 10: deleting a tag leaves its 5 cards without it', async ({ page }) => {
  await seedWordbook(
    page,
    sampleCards.map((card) => ({ ...card, tags: ['medical'] })),
  );
  await page.goto('/tags');

  await clickButton(page, 'medical 5 cards');
  await clickButton(page, 'Delete tag');

  await clickButton(page, 'Back');
  await openWordbook(page, 'GRE');
  for (const { term, meaning } of sampleCards)
    await expect(getButton(page, `${term} New ${meaning}`)).toBeVisible();
});
