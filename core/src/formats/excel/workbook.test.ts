import { expect, test } from 'vitest';
import { importContent } from '../../../../test/support/importedCards';
import { createWorkbook } from '../../../../test/support/workbook';

const sheets = {
  Instructions: [['Write one word on each row']],
  Empty: [],
  Words: [
    ['sol', 'sun'],
    ['mar', 'sea'],
  ],
};

test('the sheet with the most distinct rows is guessed', async () => {
  expect((await importContent(createWorkbook(sheets))).cards).toMatchObject([
    { term: 'sol' },
    { term: 'mar' },
  ]);
});

test('another sheet can be chosen', async () => {
  const { cards } = await importContent(createWorkbook(sheets), { sheet: 'Instructions' });
  expect(cards).toMatchObject([{ term: 'Write one word on each row' }]);
});

test.each([
  ['a shared string', 'salt & <pepper>', 'salt & <pepper>'],
  ['an escaped line break', 'one_x000D_\ntwo', 'one\ntwo'],
  ['an integer', 8, '8'],
  ['a binary fraction', 0.1 + 0.2, '0.3'],
  ['a time', { attributes: 's="1"', xml: '<v>0.5</v>' }, '12:00'],
  ['a formula', { attributes: 't="str"', xml: '<f>LOWER("SUN")</f><v>sun</v>' }, 'sun'],
  ['an error', { attributes: 't="e"', xml: '<v>#N/A</v>' }, ''],
  [
    'rich text with a phonetic run',
    { attributes: 't="inlineStr"', xml: '<is><r><t>子</t></r><r><t>猫</t></r><rPh><t>コネコ</t></rPh></is>' },
    '子猫',
  ],
])('%s is read as displayed', async (_name, cell, meaning) => {
  const { cards } = await importContent(
    createWorkbook({
      Words: [
        ['Word', 'Meaning'],
        ['cell', cell],
      ],
    }),
  );
  expect(cards).toMatchObject([{ meaning }]);
});

test('blank rows and columns keep the numbering of the sheet', async () => {
  const rows = [[], ['', 'Word', 'Meaning'], ['', 'sol', 'sun'], [], ['', '', 'lost']];
  expect((await importContent(createWorkbook({ Words: rows }))).entries).toMatchObject([
    { row: 5, text: 'lost' },
  ]);
});
