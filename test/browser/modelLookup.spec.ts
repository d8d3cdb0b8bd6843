import { startScriptedModel } from '../support/scriptedModel';
import {
  chooseMenuAction,
  clickButton,
  getButton,
  getCardRow,
  getField,
  getText,
  lookUpWord,
  openApp,
  openWordbook,
  saveWord,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { seedWordbook } from './support/sampleWordbook';

const content = {
  headword: 'ephemeral',
  phonetic: '',
  pos: ['adjective'],
  meanings: ['gone almost at once'],
  grammar: '',
  nuance: 'More poetic than <b>brief</b>.',
  synonyms: ['fleeting'],
  antonyms: [],
  examples: [{ src: 'Fame is often ephemeral.', tgt: 'Fame rarely lasts.' }],
};

let model;
let reply;
let origin;

test.beforeEach(async ({ startServer }) => {
  reply = { content };
  model = await startScriptedModel(() => reply);
  origin = await startServer({ MODEL_URL: model.url, MODEL_NAME: 'scripted' });
});

test.afterEach(() => model.close());

/** Makes the model stop before its first meaning. Returns the function that resumes it. */
function pauseModel() {
  let resumeModel;
  reply = {
    content,
    pause: { before: '"meanings"', until: new Promise((resolve) => (resumeModel = resolve)) },
  };
  return resumeModel;
}

test("the dictionary's part is shown first and the model's follows as plain text", async ({ page }) => {
  const resumeModel = pauseModel();
  await openApp(page, origin);

  await lookUpWord(page, 'ephemeral');
  await expect(getText(page, 'lasting a very short time')).toBeVisible();
  resumeModel();

  await expect(getText(page, content.nuance)).toBeVisible();
  await expect(getText(page, 'AI-written').first()).toBeVisible();
});

test('a card saved early completes itself without overwriting an edit', async ({ page }) => {
  const resumeModel = pauseModel();
  await openApp(page, origin);
  await saveWord(page, 'ephemeral');
  await clickButton(page, 'Open saved card');
  await getField(page, 'Meaning').fill('my own meaning');
  await clickButton(page, 'Save');
  await clickButton(page, 'Open saved card');

  resumeModel();

  await expect(getField(page, 'Nuance and usage')).toHaveValue(content.nuance);
  await expect(getField(page, 'Meaning')).toHaveValue('my own meaning');
  expect(model.requests).toHaveLength(1);
});

test("a model that is down leaves the dictionary's result and Retry", async ({ page }) => {
  reply = { status: 503 };
  await openApp(page, origin);
  await lookUpWord(page, 'ephemeral');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, 'lasting a very short time')).toBeVisible();
  reply = { content };

  await clickButton(page, 'Retry');

  await expect(getText(page, content.nuance)).toBeVisible();
});

test('Refresh with AI fills only the empty fields of a card', async ({ page }) => {
  await seedWordbook(page, [{ term: 'ephemeral', meaning: 'my own meaning' }], { origin });
  await openWordbook(page, 'GRE');
  await getCardRow(page, 'ephemeral').click();

  await clickButton(page, 'Refresh with AI');

  await expect(getField(page, 'Example 1')).toHaveValue('Fame is often ephemeral.');
  await expect(getField(page, 'Meaning')).toHaveValue('my own meaning');
});

test('refreshing a wordbook resumes when the connection returns', async ({ page, context }) => {
  await seedWordbook(page, [{ term: 'ephemeral' }], { origin });
  await openWordbook(page, 'GRE');
  await context.setOffline(true);
  await chooseMenuAction(page, 'Refresh with AI');
  await expect(getText(page, 'Filling in cards: 1 left')).toBeVisible();

  await context.setOffline(false);

  await expect(getCardRow(page, 'ephemeral')).toContainText('gone almost at once');
});
