import { expect, test } from 'vitest';
import { deriveTextTitle, guessTextLanguage } from './describeText';

test.each([
  ['Das ist nicht der Zug, mit dem wir fahren.', 'en', 'de'],
  ['The word すし is on the menu of the bar.', 'ja', 'en'],
  ['GitHub の設定画面を開きます。', 'zh-Hans', 'ja'],
  ['我们在 GitHub 上维护这个项目。', 'auto', 'zh-Hans'],
  ['我們在圖書館。', 'zh-Hant', 'zh-Hant'],
  ['', 'fr', 'fr'],
  ['', 'auto', 'en'],
])('"%s" of a learner of %s is in %s', (text, studyLang, expected) => {
  expect(guessTextLanguage(text, studyLang)).toBe(expected);
});

test.each([
  ['\nThe Glacier\nIt moved.', 'The Glacier'],
  ['The glacier moved a little further every single year.', 'The glacier moved a little further…'],
])('the title of %j is "%s"', (text, expected) => {
  expect(deriveTextTitle(text)).toBe(expected);
});
