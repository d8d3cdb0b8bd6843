import { expect, test } from 'vitest';
import { resolveSourceLanguage } from './detectLanguage';

test.each([
  ['食べる', 'ja'],
  ['안녕하세요', 'ko'],
  ['καλημέρα', 'el'],
  ['das ist nicht mein Bier', 'de'],
  ['je ne sais pas', 'fr'],
])('detects %s as %s despite an English fallback', (text, expectedTag) => {
  expect(resolveSourceLanguage(text, 'auto', ['en'])).toBe(expectedTag);
});

test('prefers the selected language to detection', () => {
  expect(resolveSourceLanguage('je ne sais pas', 'en', [])).toBe('en');
});

test.each(['ephemeral', 'die hard', 'α particle'])('uses the fallback for the ambiguous text %s', (text) => {
  expect(resolveSourceLanguage(text, 'auto', ['en'])).toBe('en');
});

test('uses the fallback for text in Han characters alone', () => {
  expect(resolveSourceLanguage('学生', 'auto', ['ja'])).toBe('ja');
});

test('skips a fallback whose script does not occur in the text', () => {
  expect(resolveSourceLanguage('学生', 'auto', ['en', 'zh-Hant'])).toBe('zh-Hant');
});

test('returns auto when no fallback matches', () => {
  expect(resolveSourceLanguage('学生', 'auto', ['en', 'auto'])).toBe('auto');
});
