import { expect, test } from 'vitest';
import { addToneMarks } from './pinyin';

test.each([
  ['wai4tao4', 'wàitào'],
  ['gou3 liu2 gui4', 'gǒu liú guì'],
  ['lu:3xing2', 'lǚxíng'],
  ['Xi1an1', "Xī'ān"],
  ['pai2zi5', 'páizi'],
  ['hǎo', 'hǎo'],
])('%s becomes %s', (numbered, expected) => {
  expect(addToneMarks(numbered)).toBe(expected);
});
