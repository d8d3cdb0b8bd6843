import { findLanguage } from '@flashcard/core/model/languages';
import { languages } from '@flashcard/core/model/languageTable';
import { expect, test } from 'vitest';
import { isPhoneticNotationOf, isWrittenIn } from './scriptCheck';

test("accepts every language's own name", () => {
  expect(languages.filter((language) => !isWrittenIn(language, language.name))).toEqual([]);
});

test.each([
  ['ja', '「ephemeral」は「transient」より文語的'],
  ['ja', '筋萎縮性側索硬化症'],
  ['ja', 'DNA'],
  ['en', 'Unlike 高兴, 快乐 describes a lasting state.'],
  ['zh-Hans', '这个词比 transient 更书面。'],
  ['zh-Hant', '這個詞比 transient 更書面。'],
  ['zh-Hans', '「時間」比「時」更常用。'],
  ['ru', 'Обычно говорят "take off your coat" или "the plane took off".'],
  ['th', 'คำว่า ephemeral เป็นภาษาเขียน'],
  ['sr', 'kratkotrajan'],
])('accepts as %s: %s', (tag, text) => {
  expect(isWrittenIn(findLanguage(tag), text)).toBe(true);
});

test.each([
  ['ja', 'This word is close to 儚い in meaning and is literary.'],
  ['ja', '这个词比较书面，常用来形容美好而短暂的事物。'],
  ['ja', '"short-lived"'],
  ['en', '这个词 ephemeral 常用来形容美好而短暂的事物。'],
  ['zh-Hant', '这个词比较书面。'],
  ['zh-Hans', '這個詞比較書面。'],
  ['zh-Hans', '名声は短命だ。'],
  ['ru', 'mimoletnyy'],
])('rejects as %s: %s', (tag, text) => {
  expect(isWrittenIn(findLanguage(tag), text)).toBe(false);
});

test.each([
  ['en', '/ˈθɜːroʊ/', true],
  ['zh-Hans', 'yín háng', true],
  ['zh-Hans', '银行', false],
  ['ja', 'コーヒー', true],
  ['ja', 'taberu', false],
  ['ja', '食べる', false],
])('the notation check for %s of %s is %s', (tag, text, expected) => {
  expect(isPhoneticNotationOf(findLanguage(tag), text)).toBe(expected);
});
