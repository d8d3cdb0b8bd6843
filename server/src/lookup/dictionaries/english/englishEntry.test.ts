import { describe, expect, test } from 'vitest';
import { createLookup } from '../../../../../test/support/dictionaries';
import { openDictionaries } from '../openDictionaries';

const lookUp = createLookup(await openDictionaries(), 'en', 'en');

test('a word gets every field, credited to the dictionary', async () => {
  const result = await lookUp('ephemeral');
  expect(result).toMatchObject({
    phonetic: '/ɪˈfɛmərəl/',
    pos: ['adjective'],
    meanings: ['lasting a very short time'],
    nuance: 'A less common word. A similar everyday word: temporary. Word family: ephemera.',
    antonyms: ['permanent'],
    examples: [{ src: 'the ephemeral joys of childhood', tgt: '' }],
    origins: { meanings: 'dictionary', phonetic: 'dictionary' },
    usageFacts: { frequency: 'lessCommon' },
    missReason: null,
  });
  expect(result.synonyms).toContain('transient');
  expect(result.credits[0].name).toContain('WordNet');
});

describe('the first meaning', () => {
  test.each([
    ['table', 'furniture'],
    ['plant', 'living thing'],
    ['banana', 'yellow fruit'],
    ['invoice', 'money owed'],
    ['gregarious', 'company'],
    ['he', 'the man'],
    ['or', 'another possibility'],
    ['was', 'form of ‘be’'],
    ['don’t', 'do not'],
    ['Turkey', 'republic'],
    ['Apple', 'fruit'],
    ['US', 'United States|North American'],
  ])('of %s is the everyday one', async (query, pattern) => {
    expect((await lookUp(query)).meanings[0]).toMatch(new RegExp(pattern));
  });

  test.each([
    ['bank', { sentence: 'We pulled the canoe out of the water onto the bank.' }, 'sloping land'],
    ['book', { sentence: 'We need to book a table.' }, 'reserve'],
    ['cell', { subject: 'Biology' }, 'organisms'],
    ['mouse', { subject: 'computing' }, 'cursor'],
    ['spring', { glossHint: 'metal coil' }, 'elastic device'],
  ])('of %s follows %j', async (query, context, expected) => {
    expect((await lookUp(query)).meanings[0]).not.toContain(expected);
    expect((await lookUp(query, context)).meanings[0]).toContain(expected);
  });
});

describe('a gloss hint', () => {
  test('limits the entry to the senses that it describes', async () => {
    expect(
      await lookUp('sentence', { glossHint: 'the punishment that a court imposes in a criminal case' }),
    ).toMatchObject({ pos: ['noun'], meanings: [expect.stringContaining('judgment of guilty')] });
  });

  test('that matches no sense leaves no related words or examples', async () => {
    expect(await lookUp('bubble', { glossHint: 'a rise in prices' })).toMatchObject({
      pos: ['noun'],
      phonetic: '/ˈbʌbəl/',
      synonyms: [],
      examples: [],
      missReason: null,
    });
  });
});

test('a register that belongs to a synonym is not shown', async () => {
  expect((await lookUp('frugal')).usageFacts.registers).toEqual([]);
});

test('the usage note gives the word family', async () => {
  expect((await lookUp('decide')).usageFacts.wordFamily).toContain('decision');
});

test('a function word has no meaning of a chemical symbol', async () => {
  expect((await lookUp('He')).meanings).toHaveLength(1);
});

describe('forms', () => {
  test.each([
    ['children', 'child'],
    ['ran', 'run'],
    ['hoped', 'hope'],
    ['hopped', 'hop'],
    ['happiest', 'happy'],
    ['texted', 'text'],
    ['gave up', 'give up'],
    ['turned the light off', 'turn off'],
    ['pick sb up', 'pick up'],
    ['looking forward to', 'look forward to'],
    ['made up her mind', "make up one's mind"],
    ['credit cards', 'credit card'],
    ['to abandon', 'abandon'],
    ['“Naïve,”', 'naive'],
  ])('%s finds %s', async (query, headword) => {
    expect(await lookUp(query)).toMatchObject({ headword, missReason: null });
  });

  test.each(['take an interest in', 'take shelter in'])('%s is no separated phrasal verb', async (query) => {
    expect((await lookUp(query)).missReason).toBe('unknownWord');
  });

  test('a headword that is also an inflected form offers both', async () => {
    const result = await lookUp('left');
    expect(result).toMatchObject({ headword: 'left', otherLemmas: ['leave'] });
    expect(result.meanings).toEqual([
      expect.stringContaining('side of the body'),
      expect.stringContaining('past form of ‘leave’'),
    ]);
  });

  test.each(['news', 'physics', 'owner', 'seed'])('%s is no inflected form', async (query) => {
    expect(await lookUp(query)).toMatchObject({ headword: query, otherLemmas: [] });
  });

  test.each([
    ['go', 'go – went – gone'],
    ['child', 'plural: children'],
    ['work', ''],
    ['camera', ''],
  ])('the grammar of %s is "%s"', async (query, grammar) => {
    expect((await lookUp(query)).grammar).toBe(grammar);
  });
});

describe('spelling', () => {
  test.each([
    ['recieve', 'receive'],
    ['definately', 'definitely'],
    ['neccessary', 'necessary'],
    ['efemeral', 'ephemeral'],
    ['giv up', 'give up'],
  ])('%s suggests %s first', async (query, expected) => {
    const { missReason, suggestions } = await lookUp(query);
    expect([missReason, suggestions[0]]).toEqual(['unknownWord', expected]);
  });

  test('a British spelling lists the American one as a variant, not a synonym', async () => {
    const result = await lookUp('colour');
    expect(result.usageFacts.variants).toEqual(['color']);
    expect(result.synonyms).not.toContain('color');
  });
});

test('the pronunciation of the first part of speech comes first', async () => {
  expect((await lookUp('to record')).phonetic).toMatch(/^\/r.ˈkɔːrd\//);
  expect((await lookUp('a record')).phonetic).toMatch(/^\/ˈrɛkərd\//);
});

test('the usage note gives the patterns of a verb', async () => {
  expect((await lookUp('enjoy')).nuance).toContain('enjoy doing something');
});

describe('for all ages', () => {
  test.each(['know', 'love', 'cat', 'rooster', 'frog', 'tool', 'bottom', 'nonsense', 'dog'])(
    '%s shows nothing explicit or offensive',
    async (query) => {
      const { meanings, synonyms, examples } = await lookUp(query, {
        sentence: 'offensive obscene sexual intercourse',
      });
      expect(JSON.stringify([meanings, synonyms, examples])).not.toMatch(
        /sexual inter|obscene|cock\b|fuck|shit|\bass\b|French descent/,
      );
    },
  );

  test('an obscenity is labelled and gets no synonyms or examples', async () => {
    expect(await lookUp('shit')).toMatchObject({
      usageFacts: { registers: ['offensive'] },
      synonyms: [],
      examples: [],
    });
  });
});
