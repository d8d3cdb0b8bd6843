import { textRequestSchema } from '@flashcard/core/model/wordlist';
import { describe, expect, test } from 'vitest';
import { openDictionaries } from '../../lookup/dictionaries/openDictionaries';
import { pickWordsFromText } from './pickWordsFromText';

const dictionaries = await openDictionaries();

function pickWords(text: string, options = {}) {
  const request = { text, sourceLang: 'en', targetLang: 'en', level: 'intermediate', ...options };
  return pickWordsFromText(dictionaries, textRequestSchema.parse(request));
}

async function pickHeadwords(text: string, options = {}) {
  return (await pickWords(text, options)).map(({ headword }) => headword);
}

describe('English', () => {
  test('inflected forms become one dictionary form', async () => {
    expect((await pickHeadwords('The geese waddled, and one goose waddles.')).sort()).toEqual([
      'goose',
      'waddle',
    ]);
  });

  test('names are omitted, also where they start a sentence', async () => {
    expect(await pickHeadwords('Thatcher was reticent. They met Mrs. Thatcher. Lisbon was far.')).toEqual([
      'reticent',
    ]);
  });

  test('numbers and addresses are omitted', async () => {
    expect(
      await pickHeadwords(
        'See https://example.com/quarry or quarry@example.com on the 3rd or the nineteenth for ninety-two.',
      ),
    ).toEqual([]);
  });

  test('a higher level omits more common words', async () => {
    const text = 'The pilot was reticent.';
    expect(await pickHeadwords(text, { level: 'beginner' })).toEqual(['reticent', 'pilot']);
    expect(await pickHeadwords(text, { level: 'advanced' })).toEqual(['reticent']);
  });

  test('a word that the text repeats ranks first', async () => {
    expect(await pickHeadwords('He was reticent. The glacier moved. The glacier is old.')).toEqual([
      'glacier',
      'reticent',
    ]);
  });

  test.each([
    ['They called off the meeting.', 'call off'],
    ['She turned it down.', 'turn down'],
    ['We put the meeting off.', 'put off'],
  ])('"%s" has the phrasal verb "%s"', async (text, expected) => {
    expect(await pickHeadwords(text)).toEqual([expected]);
  });

  test('a verb before a prepositional phrase is not a phrasal verb', async () => {
    expect(await pickHeadwords('They live in the city and work in an office.')).toEqual([]);
  });

  test('a word keeps its sentence', async () => {
    const [word] = await pickWords('It was late. She was reticent\nabout the plan. We left.');
    expect(word?.sentence).toBe('She was reticent about the plan.');
  });

  test.each([
    ['The crane lifted heavy steel beams.', /lifts/],
    ['The crane is a wading bird with a long neck.', /bird/],
  ])('the sense that fits "%s" comes first', async (text, expected) => {
    const words = await pickWords(text, { level: 'beginner' });
    expect(words.find(({ headword }) => headword === 'crane')?.meanings[0]).toMatch(expected);
  });

  test('a sentence that spans subtitle cues is kept whole', async () => {
    const text =
      '1\n00:00:01,000 --> 00:00:02,000\n<i>She was</i>\n\n2\n00:00:02,000 --> 00:00:03,000\nreticent.';
    expect((await pickWords(text)).map(({ sentence }) => sentence)).toEqual(['She was reticent.']);
  });
});

describe('other languages', () => {
  test.each([
    ['zh-Hans', '王小明在哈尔滨的图书馆研究了三十种昆虫。', ['图书馆', '昆虫']],
    ['zh-Hant', '他在哈爾濱的圖書館研究了三十種昆蟲。', ['圖書館', '昆蟲']],
    ['ja', '田中さんは札幌で三つの古墳を眺めました。', ['古墳', '眺める']],
    ['fr', 'Il a vu l’écureuil de Gaspard en 2020.', ['écureuil']],
  ])('%s is segmented into words, without names and numbers', async (sourceLang, text, expected) => {
    expect((await pickHeadwords(text, { sourceLang })).sort()).toEqual(expected);
  });

  test('everyday French words with diacritics are below the intermediate level', async () => {
    expect(await pickHeadwords('Sa mère a déjà un problème de fougère.', { sourceLang: 'fr' })).toEqual([
      'fougère',
    ]);
  });
});
