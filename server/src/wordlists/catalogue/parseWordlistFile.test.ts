import { expect, test } from 'vitest';
import { parseWordlistFile } from './parseWordlistFile';

const PROPERTIES = '# language: zh\n# source: Li, Wang and Zhou\n';

function parseFile(text: string) {
  return parseWordlistFile('New HSK.csv', text, 'operator');
}

test('needs only a language, a source and a term column', () => {
  expect(parseFile(`${PROPERTIES}term\n爱\n八\n`)).toMatchObject([
    {
      summary: {
        id: 'new-hsk',
        name: 'New HSK',
        language: 'zh-Hans',
        size: 2,
        source: 'Li, Wang and Zhou',
        preview: ['爱', '八'],
      },
    },
  ]);
});

test('splits a file by its level column and keeps the order of the words', () => {
  const lists = parseFile(`${PROPERTIES}term,level\n八,1\n交锋,7-9\n爱,1\n`);
  expect(lists.map(({ summary }) => summary)).toMatchObject([
    { id: 'new-hsk-1', name: 'New HSK · 1', level: '1', preview: ['八', '爱'] },
    { id: 'new-hsk-7-9', name: 'New HSK · 7-9', level: '7-9', preview: ['交锋'] },
  ]);
});

test('reads a file that a spreadsheet saved', () => {
  const [list] = parseFile(
    '# Language: zh,,\r\n"# Source: Li, https://example.com",,\r\n,,\r\nNo.,Term,Reading\r\n1,爸爸|爸,bàba|bà\r\n',
  );
  expect(list?.summary.source).toBe('Li, https://example.com');
  expect(list?.words).toMatchObject([{ term: '爸爸', reading: 'bàba', meaning: '' }]);
});

test.each([
  ['no language', '# source: Li\nterm\n爱', 'language: Required'],
  ['an unknown language', '# language: Chinese\n# source: Li\nterm\n爱', 'language: Expected the tag'],
  ['a misspelled property', `${PROPERTIES}# nmae: HSK\nterm\n爱`, 'nmae'],
  ['no term column', `${PROPERTIES}word\n爱`, 'no "term" column'],
  ['no words', `${PROPERTIES}term\n`, 'found 0'],
  ['an empty term', `${PROPERTIES}term,level\n爱,1\n,1`, 'Row 5: term'],
  ['an unquoted comma', `${PROPERTIES}term,meaning\n爱,love, like`, 'Row 4: More cells'],
  ['an unclosed quote', `${PROPERTIES}term\n"爱\n八`, 'Row 4: Quoted field unterminated'],
])('rejects a file with %s', (_name, text, expectedMessage) => {
  expect(() => parseFile(text)).toThrow(expectedMessage);
});
