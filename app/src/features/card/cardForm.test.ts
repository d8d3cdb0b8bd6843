import { emptyCardText } from '@flashcard/core/model/card';
import { expect, test } from 'vitest';
import { getCardChanges, toFormValues } from './cardForm';

const sources = { origins: { meaning: 'model' }, credits: [] };
const initial = toFormValues({ ...emptyCardText, term: 'cat', meaning: 'a pet', sources }, []);

test('returns only the fields that changed', () => {
  expect(getCardChanges(initial, { ...initial, synonyms: 'feline，puss, ' })).toEqual({
    synonyms: ['feline', 'puss'],
  });
});

test('removes the origin of a field that the learner rewrote', () => {
  expect(getCardChanges(initial, { ...initial, meaning: 'my pet' }).sources.origins).toEqual({});
});

test('keeps the origin of a field that a lookup filled', () => {
  const filledSources = { origins: { meaning: 'model', phonetic: 'dictionary' }, credits: [] };
  const current = {
    ...initial,
    phonetic: '/kæt/',
    lookedUpText: { phonetic: '/kæt/' },
    sources: filledSources,
  };

  expect(getCardChanges(initial, current)).toEqual({ phonetic: '/kæt/', sources: filledSources });
});
