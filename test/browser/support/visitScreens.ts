import { readFile } from 'node:fs/promises';
import { findLanguage } from '@flashcard/core/model/languages';
import { escapeRegExp } from '@flashcard/core/model/text';
import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { clickButton, getButton, getCardRow, getField, getText, openTab } from './actions';
import { sampleCards, seedWordbook } from './sampleWordbook';
import { pickFile } from './seed';

type Translate = (key: string, values?: { count: number }) => string;

interface VisitContext {
  page: Page;
  t: Translate;
  /** Presses the button whose name starts with the message. */
  pressButton(key: string, values?: { count: number }): Promise<void>;
  /** Waits for `content`, then inspects the screen. */
  inspectScreen(name: string, content: Locator): Promise<void>;
}

async function loadMessages(language: string): Promise<Translate> {
  const path = new URL(`../../../app/src/i18n/locales/${language}.json`, import.meta.url);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(await readFile(path, 'utf8')) } },
  });
}

async function visitLookupScreens({ page, t, pressButton, inspectScreen }: VisitContext) {
  await openTab(page, t('translate.title'));
  await inspectScreen('empty Translate', getText(page, t('translate.emptyTitle')));
  await getField(page, t('translate.query')).fill('bank');
  await pressButton('translate.submit');
  await pressButton('translate.add');
  await inspectScreen('lookup result', getButton(page, t('common.undo')));
  await pressButton('common.dismiss');
  await pressButton('translate.sourceLang');
  await inspectScreen('language picker', page.getByRole('radio'));
  await pressButton('common.close');
}

async function visitStudyScreens({ page, t, pressButton, inspectScreen }: VisitContext) {
  await openTab(page, t('home.title'));
  await pressButton('home.studyAll');
  await pressButton('study.showAnswer');
  await inspectScreen('flashcard', getText(page, t('grade.3')));
  await pressButton('grade.1');
  await pressButton('common.more');
  await pressButton('practiceMode.title');
  await page.getByRole('radio', { name: t('practiceMode.choice') }).click();
  await inspectScreen('four choices', getText(page, t('study.instruction.choice')));
  await pressButton('common.back');
  await openTab(page, t('tabs.progress'));
  await inspectScreen('Progress', getButton(page, t('progress.practiseHardest')));
}

async function visitWordbookScreens({ page, t, pressButton, inspectScreen }: VisitContext) {
  await openTab(page, t('home.title'));
  await clickButton(page, /^GRE /);
  await inspectScreen('wordbook', getCardRow(page, 'abate'));
  await getCardRow(page, 'abate').click();
  await inspectScreen('card editor', getText(page, t('progress.nextReview')));
  await pressButton('common.back');
  await pressButton('common.more');
  await inspectScreen('wordbook menu', page.getByRole('dialog'));
  await pressButton('wordbook.edit');
  await inspectScreen('wordbook form', getField(page, t('wordbook.name')));
  await pressButton('common.close');
  await pressButton('common.more');
  await pressButton('wordbook.quickSort');
  await inspectScreen('quick sort', getButton(page, t('quickSort.know')));
  await pressButton('common.back');
  await pressButton('common.more');
  await pressButton('wordbook.examPlan');
  await page
    .getByLabel(t('plan.examDate'))
    .fill(new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10));
  await inspectScreen('exam plan', getText(page, t('plan.estimate')));
  await pressButton('plan.start');
  await expect(getText(page, t('plan.saved'))).toBeVisible();
  await page.goto('/');
  await inspectScreen('Home', getText(page, t('plan.todayShare')));
}

async function visitImportScreens({ page, t, pressButton, inspectScreen }: VisitContext) {
  await page.goto('/import');
  await inspectScreen('Import', getText(page, t('import.introTitle')));
  await pickFile(page, t('import.chooseFile'), 'words.csv', 'term,meaning\nكتاب,book\n,missing');
  await inspectScreen('import preview', getText(page, 'book'));
  await pressButton('import.start', { count: 2 });
  await inspectScreen('import report', getButton(page, t('import.openWordbook')));
  await pressButton('import.undo');
  await clickButton(page.getByRole('dialog'), t('import.undo'));
  await expect(getText(page, t('import.undoneMessage'))).toBeVisible();
}

async function visitLinkedScreens({ page, t, inspectScreen }: VisitContext) {
  const contentByPath = {
    '/settings': getText(page, t('settings.theme')),
    '/study?cardIds=none': getText(page, t('study.caughtUp')),
    '/search': getCardRow(page, 'abate'),
    '/tags': getText(page, 'verbs'),
    '/deleted': getText(page, 'words'),
    '/export': getText(page, t('export.csv')),
    '/credits': getText(page, t('credits.dictionaries')),
    '/unknown': getButton(page, t('notFound.goHome')),
    '/new': getText(page, t('start.list')),
    '/new/text': getField(page, t('wordlists.text')),
    '/new/topic': getText(page, t('wordlists.needsModel')),
    '/new/list': getButton(page, /^TOEIC/),
  };
  for (const [path, content] of Object.entries(contentByPath)) {
    await page.goto(path);
    await inspectScreen(path, content);
  }
  await clickButton(page, /^TOEIC/);
  await inspectScreen('word review', page.getByRole('checkbox'));
}

/** Opens every screen in `language` at the text size `textScale`, and calls `inspect` on each. */
export async function visitScreens(
  page: Page,
  { language = 'en', textScale = 1 },
  inspect: (screenName: string) => Promise<void>,
) {
  const t = await loadMessages(language);
  const context: VisitContext = {
    page,
    t,
    pressButton: (key, values) => clickButton(page, new RegExp(`^${escapeRegExp(t(key, values))}($|[ :])`)),
    async inspectScreen(name, content) {
      await expect(content.first(), name).toBeVisible();
      await inspect(name);
    },
  };
  const savePreferences = (changes: object) =>
    page.evaluate(
      (values) =>
        localStorage.setItem(
          'preferences',
          JSON.stringify({ ...JSON.parse(localStorage.preferences), ...values }),
        ),
      changes,
    );

  await seedWordbook(
    page,
    sampleCards.map((card) => ({ ...card, tags: ['verbs'] })),
  );
  await savePreferences({ textScale });
  await page.goto('/settings');
  await clickButton(page, /^I speak/);
  await getField(page, 'Search languages').fill(findLanguage(language)?.name ?? '');
  await page.getByRole('radio').first().click();

  for (const visit of [
    visitLookupScreens,
    visitStudyScreens,
    visitWordbookScreens,
    visitImportScreens,
    visitLinkedScreens,
  ])
    await visit(context);
  await savePreferences({ hasOnboarded: false });
  await page.goto('/');
  await context.inspectScreen('Onboarding', getButton(page, t('onboarding.start')));
}
