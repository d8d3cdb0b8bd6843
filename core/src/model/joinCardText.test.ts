import { expect, test } from 'vitest';
import { emptyCardText } from './card';
import { joinCardText } from './joinCardText';

const spicy = { ...emptyCardText, term: '辛い', phonetic: 'からい', meaning: 'spicy' };
const painful = { ...emptyCardText, term: '辛い', phonetic: 'つらい', meaning: 'painful' };

test('keeps both readings and meanings', () => {
  expect(joinCardText(spicy, painful)).toMatchObject({
    phonetic: 'からい / つらい',
    meaning: 'spicy\npainful',
  });
});

test('adds nothing when joined with the same text again', () => {
  const joined = joinCardText(spicy, painful);

  expect(joinCardText(joined, painful)).toEqual(joined);
});

test('moves a sense that exceeds the meaning limit into the notes', () => {
  const full = { ...spicy, meaning: 'x'.repeat(2000) };

  expect(joinCardText(full, painful)).toMatchObject({ meaning: full.meaning, notes: 'painful' });
});
