import { expect, test } from 'vitest';
import { containsScriptOf, findLanguage, isRightToLeftText } from './languages';
import { languages } from './languageTable';

test('the table has at least 100 distinct languages', () => {
  expect(new Set(languages.map((language) => language.tag)).size).toBeGreaterThanOrEqual(100);
});

test('every language is named in its own script', () => {
  expect(languages.filter((language) => !containsScriptOf(language, language.name))).toEqual([]);
});

test.each([
  ['en-GB', 'en'],
  ['zh', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['iw_IL', 'he'],
])('resolves %s to %s', (tag, expectedTag) => {
  expect(findLanguage(tag)?.tag).toBe(expectedTag);
});

test.each([
  ['1. كتاب', true],
  ['שלום!', true],
  ['book كتاب', false],
])('isRightToLeftText(%s) is %s', (text, expected) => {
  expect(isRightToLeftText(text)).toBe(expected);
});
