import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createLookup, encodeEucJp, openDictionariesWith } from '../../../../../test/support/dictionaries';

const edict =
  encodeEucJp(`食べる [たべる] /(v1,vt) (1) to eat/(v1,vt) (2) (col) to earn a living/to get by/(P)/
書く [かく] /(v5k,vt) to write/(P)/
高い [たかい] /(adj-i) (1) high/(adj-i) (2) costly/(P)/
勉強 [べんきょう] /(n,vs) study/(P)/
今日 [きょう] /(n-t) today/(P)/
今日 [こんにち] /(n-t) the present age/(P)/
舟 [ふね] /(n) (1) (small) boat/(n) (2) (vulg) a rude sense/
猫 [ねこま] /(n) (arch) an old word for a cat/
猫 [ねこ] /(n) cat/(P)/
輔く [たすく] /(v2k-s) (arch) to give help/
タスク /(n) task/
パン /(n) bread (por: pao)/(P)/
`);
const lookUp = createLookup(await openDictionariesWith({ edict }), 'ja', 'en');

test('an entry has kana, senses, grammar and the credit', async () => {
  expect(await lookUp('食べる')).toMatchObject({
    phonetic: 'たべる',
    pos: ['verb'],
    meanings: ['to eat', '(informal) to earn a living; to get by'],
    grammar: 'ichidan verb, transitive',
    credits: [{ name: expect.stringContaining('EDICT') }],
  });
});

test.each([
  ['食べませんでした', '食べる', 'たべる'],
  ['書いています', '書く', 'かく'],
  ['書ける', '書く', 'かく'],
  ['高かった', '高い', 'たかい'],
  ['勉強しました', '勉強', 'べんきょう'],
])('%s finds %s', async (query, headword, phonetic) => {
  expect(await lookUp(query)).toMatchObject({ headword, phonetic });
});

test('kana finds the word and names its kanji', async () => {
  expect(await lookUp('ネコ')).toMatchObject({ meanings: ['cat'], usageFacts: { variants: ['猫'] } });
});

test('a common reading precedes a rare one', async () => {
  expect(await lookUp('猫')).toMatchObject({ phonetic: 'ねこ', meanings: ['cat'] });
});

test('of two common readings, the everyday one comes first', async () => {
  expect(await lookUp('今日')).toMatchObject({
    phonetic: 'きょう',
    meanings: ['today', '(read こんにち) the present age'],
  });
});

test('a reading selects a homograph', async () => {
  expect((await lookUp('今日', { reading: 'こんにち' })).meanings).toEqual(['the present age']);
});

test.each([
  ['舟', '(small) boat'],
  ['パン', 'bread'],
])('%s shows only its gloss', async (query, gloss) => {
  expect((await lookUp(query)).meanings).toEqual([gloss]);
});

test('a katakana word is its own reading', async () => {
  expect((await lookUp('タスク', { reading: 'たすく' })).meanings).toEqual(['task']);
});

test('a sentence suggests its words', async () => {
  expect((await lookUp('猫がパンを食べた')).suggestions).toEqual(['猫', 'パン', '食べる']);
});

test('compressed EDICT2 is read', async () => {
  const line = '綺麗(P);奇麗 [きれい(P)] /(adj-na) (uk) {art} pretty/(P)/EntL1591900X/\n';
  const dictionaries = await openDictionariesWith({ 'edict2.gz': gzipSync(encodeEucJp(line)) });
  expect(await createLookup(dictionaries, 'ja', 'en')('奇麗')).toMatchObject({
    phonetic: 'きれい',
    meanings: ['pretty'],
  });
});
