import { beforeEach, describe, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import type { CardFields } from '../../model/card';
import { newSchedule } from '../../model/schedule';
import type { PracticeMode } from '../../model/wordbook';
import { createCardFields } from '../cards';
import type { Collection } from '../collection';
import { buildQuestion } from './buildQuestion';

const seekCard = {
  term: 'seek',
  meaning: 'look for',
  pos: ['verb'],
  examples: [{ src: 'They sought shelter.', tgt: '' }],
};

let collection: Collection;
let wordbookId: string;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
});

function buildTestQuestion(practiceMode: PracticeMode, fields: Partial<CardFields> = {}, hasVoice = true) {
  const card = { id: 'card', ...createCardFields({ wordbookId, ...seekCard, ...fields }, 0) };
  return collection.read((reader) => buildQuestion(reader, card, { practiceMode, language: 'en', hasVoice }));
}

/** The questions of 30 successive reviews of a card with the given stability. */
function buildSuccessiveQuestions(
  practiceMode: PracticeMode,
  stability: number,
  fields = {},
  hasVoice = true,
) {
  return Promise.all(
    Array.from({ length: 30 }, (_, reps) => {
      const schedule = { ...newSchedule, state: 'review' as const, stability, reps };
      return buildTestQuestion(practiceMode, { ...fields, schedule }, hasVoice);
    }),
  );
}

async function addCardsWithMeanings(meanings: string[], fields: Partial<CardFields> = {}) {
  for (const meaning of meanings) {
    const term = `term${meaning.replace(/\W/g, '')}`;
    await addTestCard(collection, { wordbookId, term, meaning, pos: ['verb'], ...fields });
  }
}

async function getSortedChoices(fields: Partial<CardFields> = {}) {
  const question = await buildTestQuestion('choice', fields);
  return question.mode === 'choice' ? [...question.choices].sort() : null;
}

describe('cloze', () => {
  test('expects the form that the example uses', async () => {
    expect(await buildTestQuestion('cloze')).toMatchObject({
      parts: [
        { text: 'They ', isGap: false },
        { text: 'sought', isGap: true },
        { text: ' shelter.', isGap: false },
      ],
      expected: { text: 'sought' },
    });
  });

  test('hides a second occurrence', async () => {
    const question = await buildTestQuestion('cloze', { examples: [{ src: 'Seek what he seeks', tgt: '' }] });
    expect(question).toMatchObject({ parts: [{ isGap: true }, { text: ' what he ' }, { isGap: true }] });
  });

  test('omits a reading that follows the gap', async () => {
    const question = await buildTestQuestion('cloze', {
      term: '猫',
      examples: [{ src: '猫（ねこ）がいる。', tgt: '' }],
    });
    expect(question).toMatchObject({ parts: [{ isGap: true }, { text: 'がいる。' }] });
  });

  test('masks the term in the translation', async () => {
    const examples = [{ src: 'They sought shelter.', tgt: 'They were seeking cover.' }];
    expect(await buildTestQuestion('cloze', { examples })).toMatchObject({
      translation: 'They were ____ cover.',
    });
  });

  test('skips an example that lacks the term', async () => {
    const examples = [{ src: 'Unrelated.', tgt: '' }, ...seekCard.examples];
    const questions = await buildSuccessiveQuestions('cloze', 1, { examples });
    expect(new Set(questions.map((question) => question.mode))).toEqual(new Set(['cloze']));
  });
});

describe('choice', () => {
  test('takes wrong choices of the same part of speech', async () => {
    await addCardsWithMeanings(['table', 'chair', 'lamp'], { pos: ['noun'] });
    await addCardsWithMeanings(['eat', 'drink', 'sleep'], { pos: ['v.'] });
    expect(await getSortedChoices()).toEqual(['drink', 'eat', 'look for', 'sleep']);
  });

  test('reads the part of speech from the meaning when the card has none', async () => {
    await addCardsWithMeanings(['n. table', 'vt. eat', 'n. lamp', 'vi. sleep', 'adj. red', 'v. drink'], {
      pos: [],
    });
    expect(await getSortedChoices({ pos: [], meaning: 'vt. look for' })).toEqual([
      'v. drink',
      'vi. sleep',
      'vt. eat',
      'vt. look for',
    ]);
  });

  test('never offers the meaning of a synonym', async () => {
    await addCardsWithMeanings(['eat', 'drink']);
    await addCardsWithMeanings(['hunt'], { synonyms: ['seek'] });
    await addCardsWithMeanings(['table'], { pos: ['noun'] });
    expect(await getSortedChoices()).toEqual(['drink', 'eat', 'look for', 'table']);
  });

  test('ignores cards of another wordbook or language', async () => {
    await addCardsWithMeanings(['eat', 'drink']);
    await addCardsWithMeanings(['sleep'], {
      wordbookId: await addTestWordbook(collection, { name: 'Other' }),
    });
    await addCardsWithMeanings(['walk'], { sourceLang: 'fr' });
    await addCardsWithMeanings(['dormir'], { targetLang: 'fr' });
    expect(await getSortedChoices()).toBeNull();
  });

  test('omits a gloss that contains the term', async () => {
    await addCardsWithMeanings(['eat', 'drink', 'sleep']);
    expect(await getSortedChoices({ meaning: 'go seeking; search' })).toEqual([
      'drink',
      'eat',
      'search',
      'sleep',
    ]);
  });

  test('puts the right choice at every index over successive reviews', async () => {
    await addCardsWithMeanings(['eat', 'drink', 'sleep']);
    const questions = (await buildSuccessiveQuestions('choice', 1)).filter(
      (question) => question.mode === 'choice',
    );
    expect(
      new Set(questions.map(({ choices, correctIndex }) => `${correctIndex} ${choices[correctIndex]}`)),
    ).toEqual(new Set(['0 look for', '1 look for', '2 look for', '3 look for']));
  });

  test('is the same for the same card and number of reviews', async () => {
    await addCardsWithMeanings(['eat', 'drink', 'sleep', 'walk', 'sing', 'read']);
    expect(await buildSuccessiveQuestions('choice', 1)).toEqual(await buildSuccessiveQuestions('choice', 1));
  });
});

describe('fallback', () => {
  test.each([
    ['cloze', { examples: [] }, 'typing'],
    ['cloze', { examples: [{ src: 'Seek!', tgt: '' }] }, 'typing'],
    ['typing', { meaning: '' }, 'flashcard'],
    ['reversed', { meaning: 'seeking' }, 'flashcard'],
    ['choice', {}, 'flashcard'],
  ] satisfies [PracticeMode, Partial<CardFields>, string][])(
    '%s with %j becomes %s',
    async (mode, fields, expected) => {
      expect((await buildTestQuestion(mode, fields)).mode).toBe(expected);
    },
  );

  test('listening without a voice becomes typing', async () => {
    expect((await buildTestQuestion('listening', {}, false)).mode).toBe('typing');
  });
});

describe('mixed', () => {
  beforeEach(() => addCardsWithMeanings(['eat', 'drink', 'sleep']));

  test('introduces a new card as a flashcard', async () => {
    expect(await buildTestQuestion('mixed')).toEqual({ mode: 'flashcard' });
  });

  test.each([
    [2, ['choice']],
    [10, ['reversed']],
    [40, ['typing', 'cloze', 'listening']],
  ])('at a stability of %d days asks %j', async (stability, expected) => {
    const questions = await buildSuccessiveQuestions('mixed', stability);
    expect(new Set(questions.map((question) => question.mode))).toEqual(new Set(expected));
  });

  test('skips the modes that the card and device cannot support', async () => {
    const questions = await buildSuccessiveQuestions('mixed', 40, { examples: [] }, false);
    expect(new Set(questions.map((question) => question.mode))).toEqual(new Set(['typing']));
  });
});
