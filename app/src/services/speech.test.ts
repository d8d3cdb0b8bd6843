import { expect, test } from 'vitest';
import { findVoice, getKanaReading } from './speech';

function createVoices(languages) {
  return languages.map((language) => ({ identifier: language, language }));
}

test.each([
  ['en', ['de-DE', 'en-GB', 'en-US'], 'en-US'],
  ['en', ['en_AU'], 'en_AU'],
  ['zh-Hans', ['yue', 'cmn'], 'cmn'],
  ['zh-Hant', ['zh-HK', 'zh-CN', 'zh-TW'], 'zh-TW'],
])('for %s among %j, chooses %s', (languageTag, languages, expected) => {
  expect(findVoice(createVoices(languages), languageTag).language).toBe(expected);
});

test.each([
  ['zh-Hant', 'zh-HK'],
  ['fi', 'fil-PH'],
  ['auto', 'en-US'],
])('never speaks %s with a %s voice', (languageTag, voiceLanguage) => {
  expect(findVoice(createVoices([voiceLanguage]), languageTag)).toBeUndefined();
});

test.each([
  ['からい / つらい', 'からい'],
  ['nǐ hǎo', null],
  ['/kæt/', null],
])('the kana reading of %s is %s', (phonetic, expected) => {
  expect(getKanaReading(phonetic)).toBe(expected);
});
