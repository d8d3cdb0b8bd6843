import { createTestClock } from '../support/clock';
import { createReviewSchedule } from '../support/study';
import { answerCard, chooseMenuAction, clickButton, getButton, getField, getText } from './support/actions';
import { getSpokenUtterances, installFakeSpeech } from './support/fakeSpeech';
import { expect, test } from './support/fixtures';
import { sampleCards, seedWordbook } from './support/sampleWordbook';

async function startStudying(page, practiceMode = 'flashcard', settings = {}) {
  await installFakeSpeech(page, ['en-US']);
  await seedWordbook(page, sampleCards, { wordbook: { practiceMode }, settings });
  await clickButton(page, 'Study all due');
  await expect(getText(page, '5 left')).toBeVisible();
}

function getSuggestedGrade(page) {
  return getButton(page, /\(suggested\)$/);
}

test('tapping the card shows its back', async ({ page }) => {
  await startStudying(page);

  await getText(page, 'abate').click();

  await expect(getText(page, 'become less strong')).toBeVisible();
});

test('undo brings the graded card back', async ({ page }) => {
  await startStudying(page);
  await answerCard(page, 'Easy');
  await expect(getText(page, '4 left')).toBeVisible();

  await clickButton(page, 'Undo last answer');

  await expect(getText(page, 'abate')).toBeVisible();
  await expect(getText(page, '5 left')).toBeVisible();
});

test('a double tap grades once and does not reveal the next card', async ({ page }) => {
  await startStudying(page);
  await clickButton(page, 'Show answer');

  await getButton(page, /^Easy/).dblclick();

  await expect(getText(page, '4 left')).toBeVisible();
  await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('Space, a digit and U reveal, grade and undo', async ({ page }) => {
  await startStudying(page);

  await page.keyboard.press('Space');
  await expect(getText(page, 'become less strong')).toBeVisible();
  await page.keyboard.press('4');
  await expect(getText(page, '4 left')).toBeVisible();
  await page.keyboard.press('u');
  await expect(getText(page, '5 left')).toBeVisible();
});

test('a card can be edited while studying', async ({ page }) => {
  await startStudying(page);
  await clickButton(page, 'Show answer');

  await chooseMenuAction(page, 'Edit card');
  await getField(page, 'Meaning').fill('die down');
  await clickButton(page, 'Save');

  await expect(getButton(page, /^Good/)).toBeVisible();
  await expect(getText(page, 'die down')).toBeVisible();
});

test('suspending a card moves on to the next', async ({ page }) => {
  await startStudying(page);

  await chooseMenuAction(page, 'Suspend card');

  await expect(getText(page, 'candid')).toBeVisible();
});

test('with nothing due, hard cards can be studied early', async ({ page }) => {
  const schedule = createReviewSchedule(createTestClock(new Date().toISOString()), { daysUntilDue: 5 });
  await seedWordbook(page, [{ term: 'abate', schedule }]);
  await clickButton(page, 'Study all due');

  await clickButton(page, 'Study hard cards early');

  await expect(getText(page, 'abate')).toBeVisible();
});

test('Home shows a card as due when 04:00 passes while the app is open', async ({ page }) => {
  const clock = createTestClock('2026-03-10T03:50:00Z');
  await page.clock.install({ time: clock.time });
  await seedWordbook(page, [{ term: 'abate', schedule: createReviewSchedule(clock, { daysUntilDue: 1 }) }]);
  await expect(getText(page, 'Done for today')).toBeVisible();

  await page.clock.fastForward('11:00');

  await expect(getText(page, '1 to review')).toBeVisible();
});

test('meaning first speaks the word only after the answer is shown', async ({ page }) => {
  await startStudying(page, 'reversed', { autoSpeak: true });
  await expect(getText(page, 'become less strong')).toBeVisible();
  expect(await getSpokenUtterances(page)).toEqual([]);

  await clickButton(page, 'Show answer');

  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: 'abate' }]);
});

test('typing forgives case and width', async ({ page }) => {
  await startStudying(page, 'typing');

  await getField(page, 'Your answer').fill('ＡＢＡＴＥ');
  await page.keyboard.press('Enter');

  await expect(getSuggestedGrade(page)).toContainText('Good');
});

test('a near miss shows the differing letter', async ({ page }) => {
  await startStudying(page, 'typing');

  await getField(page, 'Your answer').fill('abote');
  await clickButton(page, 'Check');

  await expect(getText(page, 'o')).toHaveCSS('text-decoration-line', 'underline');
});

test('Enter during IME composition does not submit', async ({ page, context }) => {
  await startStudying(page, 'typing');
  const session = await context.newCDPSession(page);
  await getField(page, 'Your answer').focus();
  await session.send('Input.imeSetComposition', { text: 'あ', selectionStart: 1, selectionEnd: 1 });

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Your answer')).toHaveValue('あ');
});

test('listening speaks the word without showing it', async ({ page }) => {
  await startStudying(page, 'listening');

  await expect.poll(() => getSpokenUtterances(page)).toMatchObject([{ text: 'abate' }]);
  await expect(page.getByRole('main')).not.toContainText('abate');
});

test('fill the gap asks for the inflected form', async ({ page }) => {
  await startStudying(page, 'cloze');
  await expect(getText(page, 'The storm _____ overnight.')).toBeVisible();

  await getField(page, 'Your answer').fill('abated');
  await clickButton(page, 'Check');

  await expect(getText(page, 'Correct')).toBeVisible();
});

test('a wrong choice suggests Again, which the learner can overrule', async ({ page }) => {
  await startStudying(page, 'choice');
  await getButton(page, /^\d (?!become)/)
    .first()
    .click();
  await expect(getSuggestedGrade(page)).toContainText('Again');

  await clickButton(page, /^Easy/);

  await expect(getText(page, '4 left')).toBeVisible();
});

test('mixed practice asks for a strong word to be typed', async ({ page }) => {
  const schedule = createReviewSchedule(createTestClock(), { intervalDays: 200 });
  await seedWordbook(page, [{ ...sampleCards[0], schedule }]);
  await clickButton(page, 'Study all due');

  await chooseMenuAction(page, 'Way to practise');
  await page.getByRole('radio', { name: /^Mixed/ }).click();

  await expect(getField(page, 'Your answer')).toBeVisible();
});
