import type { Page } from '@playwright/test';
import { ephemeralEntry, startScriptedModel } from '../support/scriptedModel';
import { clickButton, getButton, getField, getText, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/seed';

const ARTICLE = 'The glacier moved. Ingrid was reticent about the glacier, so they called off the trip.';

function getWordRow(page: Page, term: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${term} `) });
}

async function findWordsInArticle(page: Page) {
  await getField(page, 'Text').fill(ARTICLE);
  await clickButton(page, 'Find words');
}

async function addArticleWordsExceptReticent(page: Page) {
  await openApp(page, '/new/text');
  await findWordsInArticle(page);
  await getWordRow(page, 'reticent').click();
  await clickButton(page, 'Add 2 words');
  await expect(getText(page, 'Added 2 words')).toBeVisible();
}

test('a new learner studies the first TOEIC card after five taps', async ({ page }) => {
  await page.goto('/');

  for (const name of ['Start learning', /^From a ready list/, /^TOEIC/, /^Add \d+ words/, 'Start studying']) {
    await clickButton(page, name);
  }

  await expect(getText(page, 'invoice')).toBeVisible();
  await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('the model is asked to complete an added list, starting with its first card', async ({
  page,
  startServer,
}) => {
  const model = await startScriptedModel(() => ({ content: ephemeralEntry }));
  try {
    const origin = await startServer({ MODEL_URL: model.url, MODEL_NAME: model.config.name });
    await openApp(page, `${origin}/new/list/law`);
    await clickButton(page, /^Add \d+ words/);

    await expect.poll(() => model.requests[0]?.input).toMatchObject({ query: 'contract', subject: 'law' });
  } finally {
    await model.close();
  }
});

test('the catalogue is searched by name, level and language', async ({ page }) => {
  await openApp(page, '/new/list');
  await getField(page, 'Search lists').fill('chinese beginner');

  await expect(getButton(page, /Unofficial list/)).toHaveText([/^HSK 1–2/]);
});

test('an added list is studied offline', async ({ page, context }) => {
  await openApp(page, '/new/list/law');
  await clickButton(page, /^Add \d+ words/);
  await context.setOffline(true);
  await clickButton(page, 'Start studying');
  await clickButton(page, 'Show answer');

  await expect(getText(page, 'an agreement that the law will enforce')).toBeVisible();
});

test('adding a list can be undone', async ({ page }) => {
  await openApp(page, '/new/list/law');
  await clickButton(page, /^Add \d+ words/);
  await clickButton(page, 'Undo');

  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
});

test('the catalogue loads when the connection returns', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await clickButton(page, /^From a ready list/);
  await expect(getText(page, 'This needs a connection')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /^TOEIC/)).toBeVisible();
});

test('a word from a text is studied with its sentence', async ({ page }) => {
  await addArticleWordsExceptReticent(page);
  await clickButton(page, /^Study this wordbook/);
  await clickButton(page, 'Show answer');

  await expect(getText(page, /Ingrid was reticent about the glacier/)).toBeVisible();
});

test('saved words are left out of a text and unticked in a list', async ({ page }) => {
  await addArticleWordsExceptReticent(page);

  await page.goto('/new/text');
  await findWordsInArticle(page);
  await expect(page.getByRole('checkbox')).toHaveText([/^reticent/]);

  await page.setViewportSize({ width: 390, height: 2400 });
  await page.goto('/new/list/toefl');
  await expect(getWordRow(page, 'sediment')).toBeChecked();
  await expect(getWordRow(page, 'glacier')).toBeChecked({ checked: false });
});

test('a subtitle file in a legacy encoding is read once the learner names it', async ({ page }) => {
  await openApp(page, '/new/text');
  const subtitles = Buffer.from('1\n00:00:01,000 --> 00:00:02,000\n<i>Il est dans la forêt.</i>\n', 'latin1');
  await pickFile(page, 'Choose a text or subtitle file', 'film.srt', subtitles);
  await clickButton(page, /^Text encoding/);
  await page.getByRole('radio', { name: /^Windows-1252/ }).click();

  await expect(getField(page, 'Text')).toHaveValue('Il est dans la forêt.');
  await expect(getButton(page, 'Words in Français')).toBeVisible();
});

test('"More" continues a topic without repeats', async ({ page, startServer }) => {
  const model = await startScriptedModel((_request, index) => {
    const terms = index === 0 ? ['ventilator', 'sedation'] : ['sedation', 'catheter'];
    return { content: { proposals: terms.map((term) => ({ term, meaning: 'used in intensive care' })) } };
  });
  try {
    await openApp(page, await startServer({ MODEL_URL: model.url, MODEL_NAME: model.config.name }));
    await clickButton(page, /^From a topic/);
    await getField(page, 'Topic').fill('Intensive care');
    await clickButton(page, 'Suggest words');
    await clickButton(page, 'More');

    await expect(page.getByRole('checkbox')).toHaveText([/^ventilator/, /^sedation/, /^catheter/]);
    await clickButton(page, 'Add 3 words');
    await expect(page.getByRole('heading', { name: 'Intensive care' })).toBeVisible();
  } finally {
    await model.close();
  }
});

test('without a model, the topic start says what it needs', async ({ page }) => {
  await openApp(page, '/new/topic');

  await expect(getText(page, 'This needs an AI model')).toBeVisible();
});

test('a short shared text opens Translate', async ({ page }) => {
  await openApp(page, '/share?text=ephemeral');

  await expect(getButton(page, 'Add to wordbook')).toBeVisible();
});

test('a long shared text opens the text start unchanged', async ({ page }) => {
  const text = `${ARTICLE} 100% of a%20b & c+d?\n`.repeat(3).trim();
  await openApp(page, `/share?${new URLSearchParams({ text })}`);

  await expect(getField(page, 'Text')).toHaveValue(text);
});
