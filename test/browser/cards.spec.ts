import {
  chooseMenuAction,
  clickButton,
  getButton,
  getCardRow,
  getField,
  getText,
  openWordbook,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createNumberedCards, seedWordbook } from './support/sampleWordbook';

const cards = [
  { term: 'café', meaning: 'coffee house', tags: ['food'] },
  { term: '你好', phonetic: 'nǐ hǎo', meaning: 'hello' },
];

async function openSeededWordbook(page, seededCards = cards) {
  await seedWordbook(page, seededCards);
  await openWordbook(page, 'GRE');
}

async function applyToAllCards(page, action) {
  await chooseMenuAction(page, 'Select cards');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Tag, move, suspend or delete');
  await clickButton(page, action);
}

test('search ignores tone marks', async ({ page }) => {
  await seedWordbook(page, cards);
  await clickButton(page, 'Search all cards');

  await getField(page, 'Search cards').fill('nihao');

  await expect(getCardRow(page, '你好')).toBeVisible();
  await expect(getCardRow(page, 'café')).toBeHidden();
});

test('a tag chip filters the list', async ({ page }) => {
  await openSeededWordbook(page);

  await page.getByRole('radio', { name: 'food' }).click();

  await expect(getCardRow(page, '你好')).toBeHidden();
  await expect(getCardRow(page, 'café')).toBeVisible();
});

test('scrolling loads further pages', async ({ page }) => {
  await openSeededWordbook(page, createNumberedCards(120));
  await getCardRow(page, 'term1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCardRow(page, 'term120')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('leaving the editor with typed text asks first', async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, 'café').click();
  await getField(page, 'Notes').fill('unsaved');

  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');

  await expect(getField(page, 'Notes')).toHaveValue('unsaved');
});

test("typed text can be recovered after the browser's Back button", async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, 'café').click();
  await getField(page, 'Notes').fill('unsaved');

  await page.goBack();
  await clickButton(page, 'Keep editing');

  await expect(getField(page, 'Notes')).toHaveValue('unsaved');
});

test('discarding leaves the card unchanged', async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, 'café').click();
  await getField(page, 'Meaning').fill('unsaved');

  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await getCardRow(page, 'café').click();
  await expect(getField(page, 'Meaning')).toHaveValue('coffee house');
});

test('a refused write shows an error and keeps the typed text', async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, 'café').click();
  await getField(page, 'Term').fill('你好');

  await clickButton(page, 'Save');

  await expect(getText(page, 'This wordbook already has that word')).toBeVisible();
  await expect(getField(page, 'Term')).toHaveValue('你好');
});

test('a tag that is typed but not yet added is saved with the card', async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, '你好').click();
  await getField(page, 'Tags').fill('greeting');

  await clickButton(page, 'Save');

  await expect(getCardRow(page, '你好')).toContainText('#greeting');
});

test('a deleted card can be restored from Recently deleted', async ({ page }) => {
  await openSeededWordbook(page);
  await getCardRow(page, 'café').click();
  await clickButton(page, 'Delete card');
  await clickButton(page, 'Delete');
  await expect(getText(page, 'English → English · 1 card')).toBeVisible();
  await page.goto('/deleted');

  await clickButton(page, 'Restore café');

  await clickButton(page, 'Back');
  await expect(getButton(page, /^GRE 2 cards/)).toBeVisible();
});

test('selected cards can be tagged', async ({ page }) => {
  await openSeededWordbook(page);

  await applyToAllCards(page, 'Add tags');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'food' }).click();
  await clickButton(page, 'Add tags');

  await expect(getCardRow(page, '你好')).toContainText('#food');
});

test('selected cards can be suspended', async ({ page }) => {
  await openSeededWordbook(page);

  await applyToAllCards(page, 'Suspend');

  await expect(getText(page, 'Suspended')).toHaveCount(2);
});

test('selected cards can be moved to a new wordbook', async ({ page }) => {
  await openSeededWordbook(page);

  await applyToAllCards(page, 'Move to wordbook');
  await clickButton(page, 'New wordbook');
  await getField(page, 'Name').fill('Travel');
  await clickButton(page, 'Create wordbook');

  await clickButton(page, 'Back');
  await expect(getButton(page, /^Travel 2 cards/)).toBeVisible();
});

test('deleting selected cards can be undone', async ({ page }) => {
  await openSeededWordbook(page);
  await applyToAllCards(page, 'Delete');
  await expect(getText(page, 'No cards yet')).toBeVisible();

  await clickButton(page, 'Undo');

  await expect(getCardRow(page, 'café')).toBeVisible();
});

test('a tag can be renamed', async ({ page }) => {
  await seedWordbook(page, cards);
  await page.goto('/tags');

  await clickButton(page, 'food 1 card');
  await clickButton(page, 'Rename');
  await getField(page, 'Name').fill('drink');
  await clickButton(page, 'Save');

  await expect(getButton(page, 'drink 1 card')).toBeVisible();
});

test('a tag can be merged into another', async ({ page }) => {
  await seedWordbook(page, [...cards, { term: 'tea', tags: ['drink'] }]);
  await page.goto('/tags');

  await clickButton(page, 'food 1 card');
  await clickButton(page, 'Merge into another tag');
  await page.getByRole('radio', { name: 'drink' }).click();

  await expect(getButton(page, 'drink 2 cards')).toBeVisible();
});
