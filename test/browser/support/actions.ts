import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

/** Screens lower in the navigation stack stay in the document, so only visible text counts. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function clickButton(scope: Scope, name: string | RegExp) {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await clickButton(page, 'More');
  await clickButton(page.getByRole('dialog'), name);
}

/** Opens a fresh install and passes onboarding with its defaults. */
export async function openApp(page: Page, url = '/') {
  await page.goto(url);
  await clickButton(page, 'Start learning');
  await expect(getButton(page, 'Start learning')).toBeHidden();
}

/** Ends on the new wordbook's screen. */
export async function createWordbook(page: Page, name: string) {
  const emptyWordbookButton = getButton(page, /^Empty wordbook/);
  await openTab(page, 'Home');
  await expect(emptyWordbookButton.or(getButton(page, 'New wordbook'))).toBeVisible();
  if (await emptyWordbookButton.isHidden()) await clickButton(page, 'New wordbook');
  await emptyWordbookButton.click();
  await getField(page, 'Name').fill(name);
  await clickButton(page, 'Create wordbook');
  await expect(getText(page, 'No cards yet')).toBeVisible();
}

/** Starts on Home. */
export function openWordbook(page: Page, name: string) {
  return clickButton(page, new RegExp(`^${name} [\\d,]+ card`));
}

/** Starts on the Translate tab. */
export async function submitLookup(page: Page, query: string) {
  await getField(page, 'Word or expression').fill(query);
  await clickButton(page, 'Look up');
}

export async function lookUpWord(page: Page, query: string) {
  await openTab(page, 'Translate');
  await submitLookup(page, query);
  await expect(page.getByRole('heading', { name: query })).toBeVisible();
}

export async function saveWord(page: Page, query: string) {
  await lookUpWord(page, query);
  await clickButton(page, 'Add to wordbook');
  await expect(getButton(page, 'Open saved card')).toBeVisible();
}

/** Starts and ends on a wordbook's screen. */
export async function addCardManually(page: Page, term: string, meaning: string) {
  await clickButton(page, 'Add card');
  await getField(page, 'Term').fill(term);
  await getField(page, 'Meaning').fill(meaning);
  await clickButton(page, 'Save');
  await expect(getCardRow(page, term)).toBeVisible();
}

export function getCardRow(page: Page, term: string) {
  return getButton(page, new RegExp(`^${term} `));
}

export async function answerCard(page: Page, grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
  await clickButton(page, 'Show answer');
  await clickButton(page, new RegExp(`^${grade} `));
}
