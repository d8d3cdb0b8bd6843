import { expect, test } from 'vitest';
import { parseTermNotation } from './termNotation';

test.each([
  ['爸爸|爸', '爸爸'],
  ['bàba|bà', 'bàba'],
  ['第（第二）', '第'],
  ['dì (dì-èr)', 'dì'],
  ['有（一）些', '有一些'],
  ['yǒu(yī)xiē', 'yǒuyīxiē'],
  ['称2', '称'],
  ['…极了', '极了'],
  ['MP3', 'MP3'],
  ['and/or', 'and/or'],
])('reads %s as %s', (cell, expected) => {
  expect(parseTermNotation(cell)).toBe(expected);
});
