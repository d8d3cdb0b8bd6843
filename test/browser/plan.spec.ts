import { DAY_MS, getStudyDay } from '@flashcard/core/schedule/studyDay';
import type { Page } from '@playwright/test';
import { utcZone } from '../support/clock';
import { addTestWordbook, openTestCollection } from '../support/collection';
import { addScheduledCards, createNewSchedules } from '../support/study';
import { chooseMenuAction, clickButton, getButton, getText, openWordbook } from './support/actions';
import { expect, test } from './support/fixtures';
import { seedApp } from './support/seed';

async function openPlanScreen(page: Page, newCardCount: number) {
  const collection = await openTestCollection();
  await addScheduledCards(collection, await addTestWordbook(collection), createNewSchedules(newCardCount));
  await seedApp(page, collection);
  await openWordbook(page, 'GRE');
  await chooseMenuAction(page, 'Exam plan');
}

function fillExamDate(page: Page, daysLeft: number) {
  const examDay = getStudyDay({ time: Date.now(), zone: utcZone }) + daysLeft;
  return page.getByLabel('Exam date').fill(new Date(examDay * DAY_MS).toISOString().slice(0, 10));
}

async function startPlanAndOpenHome(page: Page) {
  await clickButton(page, 'Start the plan');
  await expect(getButton(page, 'Remove plan')).toBeVisible();
  await page.goto('/');
}

test('a learner without an exam starts studying with one tap', async ({ page }) => {
  await openPlanScreen(page, 30);

  await clickButton(page, 'Start studying');

  await expect(getText(page, '20 left')).toBeVisible();
});

test('a plan without consent keeps the daily limit, and Home says that it falls short', async ({ page }) => {
  await openPlanScreen(page, 400);
  await fillExamDate(page, 15);

  await startPlanAndOpenHome(page);

  await expect(getButton(page, 'Today’s share 20 cards')).toBeVisible();
  await expect(getText(page, 'Your daily limits are too low for this plan.')).toBeVisible();
});

test('a plan with consent shows its days, range and share on Home, and Study agrees', async ({ page }) => {
  await openPlanScreen(page, 400);
  await fillExamDate(page, 15);
  await page.getByRole('switch', { name: 'Go past my daily limits' }).click();

  await startPlanAndOpenHome(page);

  await expect(getText(page, '15 days left')).toBeVisible();
  await expect(getText(page, /^\d\d% to 9\d%$/)).toBeVisible();
  await clickButton(page, 'Today’s share 40 cards');
  await expect(getText(page, '40 left')).toBeVisible();
});

test('the minutes proposed for a plan that falls short are enough', async ({ page }) => {
  const shortfall = getText(page, 'There is not enough time to learn these words well.');
  await openPlanScreen(page, 400);
  await fillExamDate(page, 4);
  await expect(shortfall).toBeVisible();

  await clickButton(page, /^Use \d+ minutes a day$/);

  await expect(shortfall).toBeHidden();
});

test('a past date is refused', async ({ page }) => {
  await openPlanScreen(page, 3);

  await fillExamDate(page, -1);

  await expect(getText(page, /^Choose a date from /)).toBeVisible();
  await expect(getButton(page, 'Start the plan')).toBeDisabled();
});

test('removing a plan can be undone', async ({ page }) => {
  await openPlanScreen(page, 3);
  await fillExamDate(page, 15);
  await clickButton(page, 'Start the plan');
  await clickButton(page, 'Remove plan');
  await expect(page.getByLabel('Exam date')).toHaveValue('');

  await clickButton(page, 'Undo');

  await expect(getButton(page, 'Remove plan')).toBeVisible();
});

test('the quick sort leaves only the words to learn, and a decision can be undone', async ({ page }) => {
  await openPlanScreen(page, 2);
  await clickButton(page, /^Quick sort/);
  await clickButton(page, 'I know this');
  await expect(getText(page, 'word 2')).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(getText(page, 'word 1')).toBeVisible();

  await clickButton(page, 'Learn it');
  await expect(getText(page, 'word 2')).toBeVisible();
  await clickButton(page, 'I know this');
  await expect(getText(page, 'Already known: 1. To learn: 1.')).toBeVisible();
  await clickButton(page, 'Start studying');

  await expect(getText(page, '1 left')).toBeVisible();
  await expect(getText(page, 'word 1')).toBeVisible();
});
