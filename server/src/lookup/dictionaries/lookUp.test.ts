import { limits } from '@flashcard/core/model/limits';
import { lookupRequestSchema, lookupResultSchema } from '@flashcard/core/model/lookup';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLookup } from '../../../../test/support/dictionaries';
import { openDictionaries } from './openDictionaries';

const dictionaries = await openDictionaries();
const lookUp = createLookup(dictionaries, 'auto', 'en');

test.each([
  ['ephemeral', 'en'],
  ['a la carte', 'en'],
  ['学校', 'zh-Hans'],
  ['學校', 'zh-Hant'],
])('auto resolves %s to %s', async (query, sourceLang) => {
  expect(await lookUp(query)).toMatchObject({ sourceLang, missReason: null });
});

test('regional tags resolve to their language', async () => {
  expect(await lookUp('cat', { sourceLang: 'en-US', targetLang: 'en-GB' })).toMatchObject({
    sourceLang: 'en',
    meaningLang: null,
    missReason: null,
  });
});

test('meanings that are not in the target language say so', async () => {
  expect((await lookUp('cat', { targetLang: 'ko' })).meaningLang).toBe('en');
});

test.each([
  ['qzxvk', 'auto', 'auto', 'unknownWord'],
  ['привет', 'auto', 'auto', 'unsupportedLanguage'],
  ['안녕', 'auto', 'ko', 'unsupportedLanguage'],
  ['chat', 'fr', 'fr', 'unsupportedLanguage'],
  ['cat', 'tlh', 'tlh', 'unsupportedLanguage'],
])('%s from %s is a miss in %s: %s', async (query, requestedLang, sourceLang, missReason) => {
  expect(await lookUp(query, { sourceLang: requestedLang })).toMatchObject({
    headword: query,
    meanings: [],
    credits: [],
    sourceLang,
    missReason,
  });
});

test('the ranked senses go beyond the meanings shown', async () => {
  const { result, senses } = await dictionaries.lookUp({ query: 'bank', sourceLang: 'en', targetLang: 'en' });
  expect(senses[0]).toEqual({ pos: 'noun', gloss: result.meanings[0] });
  expect(senses.length).toBeGreaterThan(result.meanings.length);
});

test('every valid request gets a valid result', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'constructor',
      '__proto__',
      'toString',
      'give',
      'up',
      'to',
      's',
      'ing',
      "'s",
      '行',
      '儿',
      '%',
      '.',
      '-',
      ' ',
      '\t',
      '(',
      'ﷺ',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const text = fc.array(fragment, { minLength: 1, maxLength: 4 }).map((fragments) => fragments.join(''));
  const language = fc.constantFrom('auto', 'en', 'zh', 'zh-TW', 'de');
  const request = fc
    .record(
      {
        query: text,
        sentence: text,
        subject: text,
        reading: text,
        sourceLang: language,
        targetLang: language,
      },
      { requiredKeys: ['query', 'sourceLang', 'targetLang'] },
    )
    .filter((candidate) => lookupRequestSchema.safeParse(candidate).success);
  await fc.assert(
    fc.asyncProperty(request, async (candidate) => {
      const result = lookupResultSchema.parse((await dictionaries.lookUp(candidate)).result);
      expect(result.meanings.length === 0).toBe(result.missReason !== null);
      expect(result.meanings.join('\n').length).toBeLessThanOrEqual(limits.meaningLength);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
