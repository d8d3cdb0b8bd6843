import {
  clickButton,
  getButton,
  getField,
  getText,
  lookUpWord,
  openApp,
  openTab,
  saveWord,
  submitLookup,
} from './support/actions';
import { installFakeSpeech } from './support/fakeSpeech';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await installFakeSpeech(page, ['en-US']);
  await openApp(page, '/translate');
});

test('a Chinese word shows tone-marked pinyin', async ({ page }) => {
  await lookUpWord(page, '銀行');

  await expect(getText(page, /^yín ?háng$/)).toBeVisible();
});

test('an English word is found when the last-used wordbook is German', async ({ page }) => {
  await openTab(page, 'Home');
  await clickButton(page, /^Empty wordbook/);
  await getField(page, 'Name').fill('German');
  await clickButton(page, /^Words in/);
  await page.getByRole('radio', { name: /^Deutsch/ }).click();
  await clickButton(page, 'Create wordbook');
  await expect(getText(page, 'No cards yet')).toBeVisible();
  await clickButton(page, 'Look up a word');

  await submitLookup(page, 'kidney');

  await expect(page.getByRole('heading', { name: 'kidney' })).toBeVisible();
});

test('a language without a voice is reported', async ({ page }) => {
  await lookUpWord(page, '银行');

  await clickButton(page, 'Read aloud');

  await expect(getText(page, 'No voice installed for this language')).toBeVisible();
});

test('a spelling suggestion is looked up when tapped', async ({ page }) => {
  await submitLookup(page, 'recieve');

  await clickButton(page, 'receive');

  await expect(page.getByRole('heading', { name: 'receive' })).toBeVisible();
});

test('an unknown word can be added by hand', async ({ page }) => {
  await submitLookup(page, 'zxqvw');

  await clickButton(page, 'Add card manually');
  await clickButton(page, 'Save');

  await expect(getText(page, 'Added to My words')).toBeVisible();
});

test('an over-long query is refused beside the field', async ({ page }) => {
  await submitLookup(page, 'a'.repeat(201));

  await expect(getText(page, 'Too long: the limit is 200 characters')).toBeVisible();
});

test('a save can be undone', async ({ page }) => {
  await saveWord(page, 'ephemeral');

  await clickButton(page, 'Undo');

  await expect(getButton(page, 'Add to wordbook')).toBeVisible();
});

test('an unticked sense is left off the card, which offers it when the word is added again', async ({
  page,
}) => {
  await lookUpWord(page, 'bank');
  const sense = page.getByRole('checkbox').nth(1);
  const senseText = await sense.innerText();
  await sense.click();
  await clickButton(page, 'Add to wordbook');
  await sense.click();
  await clickButton(page, 'Open saved card');
  expect(await getField(page, 'Meaning').inputValue()).not.toContain(senseText);

  await clickButton(page, 'Add to this card');

  await expect.poll(() => getField(page, 'Meaning').inputValue()).toContain(senseText);
});

test("the learner's sentence is saved as the first example", async ({ page }) => {
  await clickButton(page, 'Add its sentence');
  await getField(page, 'The sentence you met it in').fill('We sat on the river bank.');

  await saveWord(page, 'bank');

  await clickButton(page, 'Open saved card');
  await expect(getField(page, 'Example 1')).toHaveValue('We sat on the river bank.');
});

test('a repeated lookup is served without a request', async ({ page }) => {
  await saveWord(page, 'ephemeral');
  await clickButton(page, 'Clear');
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await lookUpWord(page, 'ephemeral');

  expect(requestUrls.filter((url) => url.endsWith('/translate'))).toEqual([]);
});

test('a recent lookup opens offline', async ({ page, context }) => {
  await lookUpWord(page, 'ephemeral');
  await clickButton(page, 'Clear');
  await context.setOffline(true);

  await clickButton(page, /^ephemeral/);

  await expect(page.getByRole('heading', { name: 'ephemeral' })).toBeVisible();
});

test('a lookup submitted offline runs when the connection returns', async ({ page, context }) => {
  await context.setOffline(true);
  await submitLookup(page, 'ephemeral');
  await expect(getText(page, 'This word will be looked up when you are back online.')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'ephemeral' })).toBeVisible();
});

test('a 5xx reply offers Retry', async ({ page }) => {
  await page.route('**/translate', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }), {
    times: 1,
  });
  await submitLookup(page, 'ephemeral');

  await clickButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'ephemeral' })).toBeVisible();
});

test('20 seconds without a reply offers Retry', async ({ page }) => {
  await page.clock.install();
  await page.route('**/translate', () => undefined);
  await Promise.all([page.waitForRequest('**/translate'), submitLookup(page, 'ephemeral')]);

  await page.clock.fastForward(20_000);

  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a 429 reply shows the daily limit', async ({ page }) => {
  await page.route('**/translate', (route) =>
    route.fulfill({ status: 429, json: { code: 'quotaExceeded' } }),
  );

  await submitLookup(page, 'ephemeral');

  await expect(getText(page, 'Daily lookup limit reached')).toBeVisible();
});
