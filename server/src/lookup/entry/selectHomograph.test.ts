import { expect, test } from 'vitest';
import { createLookupFixture } from '../../../../test/support/lookup';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';

const sentence = '我明天还你钱。';
const chineseEntry = {
  headword: '还',
  meanings: ['to pay back'],
  nuance: 'Neutral, and less formal than 归还.',
  examples: [{ src: sentence, tgt: 'I will pay you back tomorrow.' }],
};

test.each([
  ["a sentence lets the model select another of the dictionary's readings", { sentence }, 'huán', 'huán'],
  ['the model cannot add a reading', { sentence }, 'bǎo', 'hái'],
  ['the everyday reading is kept without a context', {}, 'huán', 'hái'],
  ["the learner's reading is kept", { sentence, reading: 'hái' }, 'huán', 'hái'],
])('%s', async (_name, context, phonetic, expected) => {
  const { lookUp } = await createLookupFixture(() => ({ content: { ...chineseEntry, phonetic } }));
  expect(await lookUp({ query: '还', sourceLang: 'zh-Hans', targetLang: 'en', ...context })).toMatchObject({
    phonetic: expected,
    origins: { phonetic: 'dictionary' },
    modelStatus: 'complete',
  });
});

test('the headword and pronunciation follow the lemma that the model explains', async () => {
  const { lookUp } = await createLookupFixture(() => ({ content: { ...ephemeralEntry, headword: 'leave' } }));
  expect(await lookUp({ query: 'left' })).toMatchObject({
    headword: 'leave',
    phonetic: expect.stringMatching(/liː?v/),
  });
});
