import { describe, expect, test } from 'vitest';
import { emptyCardText } from '../model/card';
import { AGAIN, GOOD, HARD, newSchedule } from '../model/schedule';
import { getExpectedGap, getExpectedTerm } from './expectedAnswer';
import { markChoice, markTypedAnswer } from './markAnswer';

function createCard(term: string, phonetic = '') {
  return { ...emptyCardText, id: 'card', schedule: newSchedule, term, phonetic };
}

function markTerm(language: string, term: string, phonetic: string, typedText: string) {
  return markTypedAnswer(getExpectedTerm(createCard(term, phonetic), language), typedText);
}

describe('a typed term', () => {
  test.each([
    ['en', 'ephemeral', '', ' EPHEMERAL '],
    ['en', 'ephemeral', '', 'ｅｐｈｅｍｅｒａｌ'],
    ['en', 'to run', '', 'run'],
    ['en', 'colo(u)r', '', 'colour'],
    ['en', 'bank (river)', '', 'bank'],
    ['en', "o'clock", '', 'o’clock'],
    ['es', '¿Qué tal?', '', 'qué tal'],
    ['de', 'der Hund, -e', '', 'der Hund'],
    ['de', 'Hund', '', 'der Hund'],
    ['de', 'Straße', '', 'STRASSE'],
    ['tr', 'ışık', '', 'Işık'],
    ['ru', 'кни́га', '', 'книга'],
    ['ja', '食べる', 'たべる', 'たべる'],
    ['ja', '食べる', 'たべる', 'ﾀﾍﾞﾙ'],
    ['zh-Hans', '你好', 'nǐ hǎo', 'nǐhǎo'],
    ['zh-Hans', '你好', 'nǐ hǎo', 'ni3 hao3'],
    ['zh-Hans', '你好', 'nǐ hǎo', 'nihao'],
    ['zh-Hans', '你好', 'ni3 hao3', 'nǐ hǎo'],
    ['zh-Hans', '妈妈', 'mā ma', 'ma1ma5'],
    ['zh-Hans', '绿', 'lǜ', 'lv4'],
    ['zh-Hans', '还', 'hái / huán', 'huan2'],
  ])('%s: %s %s typed as "%s" is correct', (language, term, phonetic, typedText) => {
    expect(markTerm(language, term, phonetic, typedText)).toEqual({
      verdict: 'correct',
      suggestedGrade: GOOD,
    });
  });

  test.each([
    ['en', 'necessary', '', 'neccesary'],
    ['en', 'weird', '', 'wierd'],
    ['fr', 'été', '', 'ete'],
    ['de', 'der Hund', '', 'das Hund'],
    ['ja', '学校', 'がっこう', 'がこう'],
    ['zh-Hans', '买', 'mǎi', 'mai4'],
  ])('%s: %s %s typed as "%s" is a near miss', (language, term, phonetic, typedText) => {
    expect(markTerm(language, term, phonetic, typedText)).toMatchObject({
      verdict: 'nearMiss',
      suggestedGrade: HARD,
    });
  });

  test.each([
    ['en', 'cat', '', ''],
    ['en', 'cat', '', 'car'],
    ['en', 'ephemeral', '', 'eternal'],
    ['en', 'said', 'sed', 'sed'],
    ['en', '3.5', '', '35'],
    ['ja', '柿', 'かき', 'かぎ'],
    ['zh-Hans', '买', 'mǎi', '卖'],
  ])('%s: %s %s typed as "%s" is wrong', (language, term, phonetic, typedText) => {
    expect(markTerm(language, term, phonetic, typedText)).toEqual({
      verdict: 'wrong',
      suggestedGrade: AGAIN,
    });
  });

  test('a near miss returns the letters that differ', () => {
    expect(markTerm('en', 'separate', '', 'seperate')).toMatchObject({
      typed: [
        { text: 'sep', isDifferent: false },
        { text: 'e', isDifferent: true },
        { text: 'rate', isDifferent: false },
      ],
      expected: [
        { text: 'sep', isDifferent: false },
        { text: 'a', isDifferent: true },
        { text: 'rate', isDifferent: false },
      ],
    });
  });
});

describe('a typed gap', () => {
  test.each([
    ['en', 'go', '', ['went'], 'went', 'correct'],
    ['en', 'go', '', ['went'], 'go', 'nearMiss'],
    ['en', 'turn off', '', ['turned', 'off'], 'turned off', 'correct'],
    ['ja', '食べる', 'たべる', ['食べました'], 'たべました', 'correct'],
    ['ja', '食べる', 'たべる', ['食べました'], '食べる', 'correct'],
    ['ja', '来る', 'くる', ['来ない'], 'こない', 'correct'],
    ['ko', '먹다', '', ['먹었어요'], '먹다', 'correct'],
  ])(
    '%s: %s %s in the form %j typed as "%s" is %s',
    (language, term, phonetic, gapTexts, typedText, verdict) => {
      const expected = getExpectedGap(createCard(term, phonetic), language, gapTexts);
      expect(markTypedAnswer(expected, typedText).verdict).toBe(verdict);
    },
  );
});

test('a choice suggests Good when right and Again when wrong', () => {
  const question = { mode: 'choice' as const, choices: ['a', 'b', 'c', 'd'], correctIndex: 2 };
  expect([2, 0].map((index) => markChoice(question, index).suggestedGrade)).toEqual([GOOD, AGAIN]);
});
