import { expect, test } from 'vitest';
import { emptyCardText } from '../model/card';
import { getMaskedMeaning } from './maskTerm';

test.each([
  ['the term', 'en', { term: 'run', meaning: 'a long run' }, 'a long ____'],
  ['a symbol', 'en', { term: '%', meaning: 'per cent, as in 5%' }, 'per cent, as in 5____'],
  ['an inflection', 'en', { term: 'run', meaning: 'the act of running' }, 'the act of ____'],
  ['a term next to kana', 'en', { term: 'run', meaning: 'runの意味' }, '____の意味'],
  ['a kana reading', 'ja', { term: '猫', phonetic: 'ねこ', meaning: 'ねこ: cat' }, '____: cat'],
  ['pinyin', 'zh-Hans', { term: '你好', phonetic: 'nǐ hǎo', meaning: 'hello [ni3 hao3]' }, 'hello [____]'],
])('masks %s in a meaning', (_, language, card, expected) => {
  expect(getMaskedMeaning({ ...emptyCardText, ...card }, language)).toBe(expected);
});

test('leaves a longer word that contains the term', () => {
  expect(getMaskedMeaning({ ...emptyCardText, term: 'cat', meaning: 'a category of pet' }, 'en')).toBe(
    'a category of pet',
  );
});

test('omits a sense that consists of the term', () => {
  expect(getMaskedMeaning({ ...emptyCardText, term: 'hotel', meaning: '1. hotel\n2. inn' }, 'es')).toBe(
    '2. inn',
  );
});
