import { expect, test } from 'vitest';
import { openTestCollection } from '../../../../test/support/collection';
import { proposedWordsSchema } from '../../model/wordlist';
import { listCardIds } from '../cardList';
import { getCards } from '../cards';
import { findNextCompletion } from '../lookup/completionQueue';
import { addProposedWords } from './addProposedWords';

const form = { name: 'Law', sourceLang: 'en', targetLang: 'ja', subject: 'law' };
const entry = {
  phonetic: '',
  pos: [],
  meanings: ['a meaning'],
  nuance: '',
  synonyms: [],
  antonyms: [],
  examples: [{ src: 'From the dictionary.', tgt: '' }],
  modelStatus: 'disabled',
};

async function addWords(...overrides: object[]) {
  const collection = await openTestCollection();
  const { words } = proposedWordsSchema.parse({
    words: overrides.map((fields) => ({ ...entry, ...fields })),
  });
  const job = await collection.write((transaction) => addProposedWords(transaction, { words, form }));
  return collection.read(async (reader) => ({
    cards: await getCards(reader, await listCardIds(reader, { wordbookId: job.wordbookIds[0] })),
    completion: await findNextCompletion(reader, true),
  }));
}

test('cards keep the order of the words', async () => {
  const { cards } = await addWords({ headword: 'tort' }, { headword: 'bail' }, { headword: 'lien' });
  expect(cards.sort((a, b) => a.position - b.position).map(({ term }) => term)).toEqual([
    'tort',
    'bail',
    'lien',
  ]);
});

test('the sentence of a word is its first example', async () => {
  const { cards } = await addWords({ headword: 'bail', sentence: 'Bail was refused.' });
  expect(cards[0]?.examples.map(({ src }) => src)).toEqual(['Bail was refused.', 'From the dictionary.']);
});

test('only words that the model has not completed are queued for it', async () => {
  const { completion } = await addWords({ headword: 'tort', modelStatus: 'complete' }, { headword: 'bail' });
  expect(completion).toMatchObject({
    mode: 'replaceUnedited',
    request: { query: 'bail', sourceLang: 'en', targetLang: 'ja', subject: 'law', background: true },
  });
});

test("the model may not replace a list's own meaning", async () => {
  expect((await addWords({ headword: 'bail', keepsMeaning: true })).completion?.mode).toBe('keepMeaning');
});

test('a card that joins two readings keeps both meanings and is not queued', async () => {
  const { cards, completion } = await addWords(
    { headword: '还', phonetic: 'hái', reading: 'hái', meanings: ['still'] },
    { headword: '还', phonetic: 'huán', reading: 'huán', meanings: ['to return'] },
  );
  expect(cards).toMatchObject([{ meaning: expect.stringMatching(/still.*to return/s) }]);
  expect(completion).toBeNull();
});
