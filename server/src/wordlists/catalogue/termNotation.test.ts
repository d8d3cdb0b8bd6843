import { expect, test } from 'vitest';
import { parseReadingNotation, parseTermNotation } from './termNotation';

test.each([
  ['爸爸|爸', '爸爸'],
  ['第（第二）', '第'],
  ['有（一）些', '有一些'],
  ['称2', '称'],
  ['…极了', '极了'],
  ['MP3', 'MP3'],
  ['and/or', 'and/or'],
])('reads the term %s as %s', (cell, expected) => {
  expect(parseTermNotation(cell)).toBe(expected);
});

test.each([
  ['bàba|bà', 'bàba'],
  ['dì (dì-èr)', 'dì'],
  ['shéi/shuí', 'shéi'],
  ['/kæt/', '/kæt/'],
])('reads the reading %s as %s', (cell, expected) => {
  expect(parseReadingNotation(cell)).toBe(expected);
});
