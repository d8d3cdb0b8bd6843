import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createAnkiPackage } from '../support/ankiPackage';
import { createWorkbook } from '../support/workbook';
import { clickButton, createWordbook, getButton, getField, getText, openApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/seed';

async function openImport(page: Page) {
  await openApp(page);
  await clickButton(page, /^Import/);
}

async function previewFile(page: Page, name: string, content: string | Uint8Array) {
  await openImport(page);
  await pickFile(page, 'Choose a file', name, content);
}

async function chooseOption(page: Page, rowName: string | RegExp, optionName: string | RegExp) {
  await clickButton(page, rowName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

function getPreviewRows(page: Page) {
  return page.getByRole('list', { name: 'Preview' }).getByRole('listitem');
}

function expectOutcomes(page: Page, { added = 0, updated = 0, skipped = 0, failed = 0 }) {
  const expectedTexts = [`${added}Added`, `${updated}Updated`, `${skipped}Skipped`, `${failed}Failed`];
  return expect(page.getByRole('listitem')).toHaveText(expectedTexts);
}

function createCsv(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => `word ${index} x,meaning ${index} y`).join('\n');
}

test('acceptance check 6: a CSV with a header and one empty term gives 9 added and 1 failed', async ({
  page,
}) => {
  await previewFile(page, 'words.csv', `term,meaning\n${createCsv(10).replace('word 3 x', '')}`);
  await expect(page.getByRole('switch', { name: 'Skip the header row' })).toBeChecked();
  await clickButton(page, 'Import 10 rows');
  await expectOutcomes(page, { added: 9, failed: 1 });
  await expect(getText(page, 'Row 5: meaning 3 y')).toBeVisible();
  await expect(getText(page, 'The word is empty.')).toBeVisible();
});

test('acceptance check 7: an Anki export ignores # lines and maps the fields as chosen', async ({ page }) => {
  await previewFile(page, 'deck.txt', '#separator:tab\n#html:true\ndog\t<b>perro</b>\n# note\ncat\tgato\n');
  await expect(getPreviewRows(page)).toHaveText(['dogperro', 'catgato']);
  await chooseOption(page, 'Meaning Column 2', 'Word');
  await clickButton(page, 'Import 2 rows');
  await expectOutcomes(page, { added: 2 });
  await clickButton(page, 'Open wordbook');
  await expect(getButton(page, /^perro.*dog/)).toBeVisible();
  await expect(getButton(page, /^gato.*cat/)).toBeVisible();
});

test('the preview shows the first 20 rows', async ({ page }) => {
  await previewFile(page, 'words.csv', createCsv(30));
  await expect(getPreviewRows(page)).toHaveCount(20);
});

test('the preview and the report have no accessibility violations', async ({ page }) => {
  await previewFile(page, 'words.csv', `${createCsv(30)}\n,lost`);
  await expect(getButton(page, 'Import 31 rows')).toBeEnabled();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await clickButton(page, 'Import 31 rows');
  await expectOutcomes(page, { added: 30, failed: 1 });
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('pasted cells update the cards of an existing wordbook', async ({ page }) => {
  await previewFile(page, 'Pets.csv', 'perro,dog');
  await clickButton(page, 'Import 1 row');
  await expectOutcomes(page, { added: 1 });
  await page.goto('/import');
  await clickButton(page, 'Paste cells');
  await getField(page, 'Words to import').fill('perro\thound\ngato\tcat');
  await clickButton(page, 'Preview');
  await chooseOption(page, /^Save to/, 'Pets');
  await chooseOption(page, /^Words you already have/, /^Update/);
  await clickButton(page, 'Import 2 rows');
  await expectOutcomes(page, { added: 1, updated: 1 });
});

test('a new wordbook cannot take a name that is in use', async ({ page }) => {
  await openApp(page);
  await createWordbook(page, 'GRE');
  await page.goto('/import');
  await pickFile(page, 'Choose a file', 'words.csv', 'perro,dog');
  await getField(page, 'Name').fill('gre');
  await clickButton(page, 'Import 1 row');
  await expect(getText(page, 'That name is already in use')).toBeVisible();
});

test('a file that is not UTF-8 is previewed only after its encoding is chosen', async ({ page }) => {
  await previewFile(page, 'words.csv', Buffer.from('Übung;exercice\ngroß;grand', 'latin1'));
  await expect(getText(page, /^This file is not in UTF-8/)).toBeVisible();
  await chooseOption(page, /^Text encoding/, /^Windows-1252/);
  await expect(getPreviewRows(page)).toHaveText(['Übungexercice', 'großgrand']);
});

test('changing the source type reads the file again', async ({ page }) => {
  await previewFile(page, 'words.txt', 'bank\tlender\nriverside\nbat\tanimal');
  await expect(getPreviewRows(page)).toHaveCount(3);
  await chooseOption(page, /^Source type/, 'Quizlet');
  await expect(getPreviewRows(page)).toHaveCount(2);
});

test('another sheet of a workbook can be chosen', async ({ page }) => {
  const sheets = {
    Colours: [['rojo', 'red']],
    Pets: [
      ['perro', 'dog'],
      ['gato', 'cat'],
    ],
  };
  await previewFile(page, 'words.xlsx', createWorkbook(sheets));
  await chooseOption(page, 'Sheet Pets', /^Colours/);
  await expect(getPreviewRows(page)).toHaveText(['rojored']);
});

test('a generation 3 package imports offline with its reviews', async ({ page, context }) => {
  const cards = [{ type: 2, queue: 2, due: 5, ivl: 4, reviews: [{}, {}, {}] }];
  const bytes = await createAnkiPackage({ generation: 3, notes: [{ fields: ['perro', 'dog'], cards }] });
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().includes('fileTools')),
    openImport(page),
  ]);
  await context.setOffline(true);
  await pickFile(page, 'Choose a file', 'deck.apkg', bytes);
  await clickButton(page, 'Import 1 row');
  await expect(getText(page, /^Reviews brought along\s*3$/).first()).toBeVisible();
});

test('a damaged file gets a message that says what to do', async ({ page }) => {
  await previewFile(page, 'words.xlsx', createWorkbook({ Words: [['rojo', 'red']] }).subarray(0, 200));
  await expect(
    getText(page, 'This file is damaged or incomplete. Export or download it again.'),
  ).toBeVisible();
});

test('cancelling a running import leaves no wordbook', async ({ page }) => {
  await previewFile(page, 'words.csv', createCsv(50_000));
  await clickButton(page, 'Import 50,000 rows');
  await expect(page.getByRole('progressbar', { name: 'Importing' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await clickButton(page, 'Cancel');
  await expect(getButton(page, 'Import 50,000 rows')).toBeVisible();
  await page.goto('/');
  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
});

test('a past import can be undone after a reload', async ({ page }) => {
  await previewFile(page, 'words.csv', createCsv(3));
  await clickButton(page, 'Import 3 rows');
  await expectOutcomes(page, { added: 3 });
  await page.goto('/import');
  await clickButton(page, /^words\.csv/);
  await clickButton(page, 'Undo import');
  await clickButton(page.getByRole('dialog'), 'Undo import');
  await expect(getText(page, 'This import was undone.')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(getText(page, 'Create your first wordbook')).toBeVisible();
});

test('the report looks up the meanings of bare words', async ({ page }) => {
  await previewFile(page, 'words.txt', 'ephemeral\nubiquitous');
  await clickButton(page, 'Import 2 rows');
  await clickButton(page, 'Look up meanings');
  await expect(getButton(page, /^ubiquitous.*everywhere/)).toBeVisible();
});
