import AxeBuilder from '@axe-core/playwright';
import { AGAIN, EASY, GOOD } from '@flashcard/core/model/schedule';
import { DAY_MS, MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import type { Page } from '@playwright/test';
import { createTestClock } from '../support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../support/collection';
import { gradeCardById } from '../support/progress';
import { clickButton, getButton, getText, openApp, openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedApp } from './support/seed';

function getPanel(page: Page, name: string) {
  return page.getByRole('region', { name });
}

/** Four answers in GRE two days ago, two of them misses of "obdurate", and one in Spanish yesterday. */
async function openSeededProgress(page: Page) {
  const clock = createTestClock('2026-03-02T12:00:00Z');
  const collection = await openTestCollection({ clock });
  const greId = await addTestWordbook(collection);
  const spanishId = await addTestWordbook(collection, { name: 'Spanish', sourceLang: 'es' });
  const hardId = await addTestCard(collection, { wordbookId: greId, term: 'obdurate', meaning: 'stubborn' });
  await gradeCardById(collection, await addTestCard(collection, { wordbookId: greId, term: 'lucid' }), EASY);
  await gradeCardById(collection, hardId, AGAIN);
  await gradeCardById(collection, hardId, AGAIN);
  clock.time += MINUTE_MS;
  await gradeCardById(collection, hardId, GOOD, 'typing');
  clock.time += DAY_MS;
  await gradeCardById(
    collection,
    await addTestCard(collection, { wordbookId: spanishId, term: 'gato' }),
    EASY,
  );

  await page.clock.setSystemTime(clock.time + DAY_MS);
  await seedApp(page, collection);
  await openTab(page, 'Progress');
  await expect(getPanel(page, 'Accuracy')).toBeVisible();
}

test('before any study, Progress says what to do next', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Progress');

  await expect(getText(page, 'Your progress starts here')).toBeVisible();
  await expect(getButton(page, 'Look up a word')).toBeVisible();
});

test.describe('with a history', () => {
  test.beforeEach(({ page }) => openSeededProgress(page));

  test('every chart has a text alternative', async ({ page }) => {
    for (const name of [
      'Words remembered: 0 on Feb 3, 2026 and 3 today.',
      'You have studied on 2 days since',
      'Cards due: 1 today, 0 tomorrow and 1 on the busiest day.',
      'Your accuracy was between 50% and 100%.',
    ]) {
      await expect(page.getByRole('img', { name }).locator('svg')).toBeVisible();
    }
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });

  test('a chart can be read as a list of numbers', async ({ page }) => {
    await clickButton(page, 'Show the numbers: Study days');

    await expect(page.getByRole('listitem')).toHaveText([
      /^Mar 3, 2026\s*1 answer$/,
      /^Mar 2, 2026\s*4 answers$/,
    ]);
  });

  test('a longer time span groups accuracy by week', async ({ page }) => {
    const panel = getPanel(page, 'Accuracy');
    await panel.getByRole('radio', { name: '1 year' }).click();

    await expect(panel.getByRole('img', { name: 'between 60% and 60%' })).toBeVisible();
  });

  test('choosing a wordbook limits the figures to it', async ({ page }) => {
    await expect(getText(page, '3 of 5 answers right')).toBeVisible();
    await clickButton(page, /^Wordbook/);
    await page.getByRole('radio', { name: 'Spanish' }).click();

    await expect(getText(page, '1 of 1 answer right')).toBeVisible();
    await expect(getButton(page, 'Practise the hardest words')).toBeHidden();
  });

  test('practising the hardest words extends the streak', async ({ page }) => {
    await expect(getPanel(page, 'Study days')).toContainText(/2\s*days in a row/);
    await clickButton(page, 'Practise the hardest words');
    await clickButton(page, 'Show answer');
    await expect(getText(page, 'stubborn')).toBeVisible();
    await clickButton(page, /^Easy/);
    await clickButton(page, 'Done');

    await expect(getPanel(page, 'Study days')).toContainText(/3\s*days in a row/);
  });

  test('a card shows its own history', async ({ page }) => {
    await clickButton(page, 'obdurate 2 misses');

    await expect(getText(page, 'Chance you remember it today')).toBeVisible();
    await expect(getText(page, /^(Type the word|Flashcard)$/)).toHaveText([
      'Type the word',
      'Flashcard',
      'Flashcard',
    ]);
  });
});
