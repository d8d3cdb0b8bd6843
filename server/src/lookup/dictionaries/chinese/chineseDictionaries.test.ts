import { describe, expect, test } from 'vitest';
import { createLookup } from '../../../../../test/support/dictionaries';
import { openDictionaries } from '../openDictionaries';
import { loadCedict } from './cedict';

const dictionaries = await openDictionaries();

describe('Chinese to English', () => {
  const lookUp = createLookup(dictionaries, 'zh', 'en');

  test.each([
    ['银行', 'yín háng'],
    ['音樂', 'yīn yuè'],
    ['女儿', 'nǚ ér'],
    ['哪儿', 'nǎr'],
    ['休息', 'xiū xi'],
    ['欧洲', 'Ōu zhōu'],
    ['东西', 'dōng xi'],
    ['还', 'hái'],
    ['说', 'shuō'],
    ['都', 'dōu'],
    ['高', 'gāo'],
    ['你好！', 'nǐ hǎo'],
  ])('%s is read %s', async (query, phonetic) => {
    expect((await lookUp(query)).phonetic).toBe(phonetic);
  });

  test('another reading is a labelled last meaning', async () => {
    expect((await lookUp('还')).meanings.at(-1)).toBe('(read huán) to pay back; to return');
  });

  test.each(['huán', 'huan2', 'huan'])('the reading %s selects a homograph', async (reading) => {
    expect(await lookUp('还', { reading })).toMatchObject({
      phonetic: 'huán',
      meanings: ['to pay back', 'to return'],
    });
  });

  test('measure words are in the script of the headword', async () => {
    expect(await lookUp('銀行')).toMatchObject({
      headword: '銀行',
      meanings: ['bank'],
      pos: ['noun'],
      grammar: 'measure word: 家 (jiā), 個 (gè)',
      usageFacts: { variants: ['银行'] },
    });
  });

  test('a variant gets the meanings of the word that it refers to', async () => {
    expect((await lookUp('一点儿')).meanings[0]).toBe('a bit; a little bit');
  });

  test('an ordinary word loses its vulgar sense', async () => {
    const { senses } = await dictionaries.lookUp({ query: '幹', sourceLang: 'zh', targetLang: 'en' });
    expect(senses.map(({ gloss }) => gloss)).toContain('to do');
    expect(JSON.stringify(senses)).not.toContain('vulgar');
  });

  test('no meaning of the 10,000 commonest words has markup', async () => {
    const meanings = [];
    for (const [word, { rank }] of (await loadCedict()).statistics)
      if (rank <= 10_000) meanings.push(...(await lookUp(word)).meanings);
    expect(meanings.length).toBeGreaterThan(10_000);
    expect(meanings.filter((meaning) => /CL:|\||\[\w+\d|\bpr\. /.test(meaning))).toEqual([]);
  });

  test('a phrase suggests its words', async () => {
    expect((await lookUp('我喜欢你')).suggestions).toEqual(['我', '喜欢', '你']);
  });

  test('pinyin suggests its words', async () => {
    expect((await lookUp('péngyou')).suggestions[0]).toBe('朋友');
  });

  test('both scripts have one frequency rank', async () => {
    const { getFrequencyRank } = await dictionaries.loadChineseLexicon();
    expect(getFrequencyRank('學習')).toBe(getFrequencyRank('学习'));
    expect(getFrequencyRank('学习')).toBeLessThan(2000);
  });
});

describe('English to Chinese', () => {
  const lookUp = createLookup(dictionaries, 'en', 'zh-Hans');

  test.each([
    ['eat', '吃'],
    ['friends', '朋友'],
    ['invoice', '发票'],
    ['gave up', '放弃'],
    ['colour', '颜色'],
    ['use', '使用'],
  ])('%s starts with %s', async (query, expected) => {
    const { meanings, meaningLang } = await lookUp(query);
    expect([meanings[0].split('；')[0], meaningLang]).toEqual([expected, null]);
  });

  test.each([
    ['invoice', '發票'],
    ['hair', '頭髮'],
    ['office', '辦公室'],
  ])('%s is %s in Traditional Chinese', async (query, expected) => {
    expect((await lookUp(query, { targetLang: 'zh-TW' })).meanings[0]).toContain(expected);
  });

  test('the other fields stay English', async () => {
    expect(await lookUp('happy')).toMatchObject({ phonetic: '/ˈhæpi/', antonyms: ['unhappy'] });
  });

  test('an approximate translation is followed by the definition', async () => {
    expect((await lookUp('ubiquitous')).meanings.at(-1)).toBe('being present everywhere at once');
  });

  test('a word without a translation says that its meanings are English', async () => {
    expect(await lookUp('fugacious')).toMatchObject({
      meaningLang: 'en',
      meanings: ['lasting a very short time'],
    });
  });
});
