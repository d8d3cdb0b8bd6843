import { describe, expect, test } from 'vitest';
import { importContent } from '../../../../test/support/importedCards';

async function importPairs(content, choices = {}) {
  const { cards } = await importContent(content, choices);
  return Object.fromEntries(cards.map((card) => [card.term, card.meaning]));
}

describe('separators and quotes', () => {
  test.each([
    [
      'big\tlarge, huge, vast\nsmall\ttiny, little, minor',
      { big: 'large, huge, vast', small: 'tiny, little, minor' },
    ],
    [
      'Haus;house, home, building\nWeg;way, path, route',
      { Haus: 'house, home, building', Weg: 'way, path, route' },
    ],
    ['cat,animal; pet\ndog,animal; friend', { cat: 'animal; pet', dog: 'animal; friend' }],
    ['noon,12:00\nratio,3:1', { noon: '12:00', ratio: '3:1' }],
    ['```csv\nsol,sun\nmar,sea\n```', { sol: 'sun', mar: 'sea' }],
    ['| Word | Meaning |\n| --- | :--- |\n| sol | sun |\n| mar | sea |', { sol: 'sun', mar: 'sea' }],
    ['#separator:tab;\nsol;sun\nmar;sea', { sol: 'sun', mar: 'sea' }],
    ['sol,sun\0\nmar,sea', { sol: 'sun', mar: 'sea' }],
    ['ser,"to be, exist;being, life"', { ser: 'to be, exist;being, life' }],
    ['vt.放弃,abandon\nn.能力,ability', { abandon: 'vt.放弃', ability: 'n.能力' }],
    ['sol|sun\nmar|sea', { sol: 'sun', mar: 'sea' }],
    ['sep=;\nsol, el;sun\nmar, el;sea', { 'sol, el': 'sun', 'mar, el': 'sea' }],
    [
      'well-off - rich, wealthy\nbroke - poor, penniless',
      { 'well-off': 'rich, wealthy', broke: 'poor, penniless' },
    ],
    [
      'bad apple/////a rogue\nidler/////a lazy/slow one',
      { 'bad apple': 'a rogue', idler: 'a lazy/slow one' },
    ],
    [
      'give up v.放弃,停止\nlucky [ˈlʌki] a.幸运的,吉祥的',
      { 'give up': 'v.放弃,停止', lucky: 'a.幸运的,吉祥的' },
    ],
    ['sol,sun;mar,sea;luz,light;', { sol: 'sun', mar: 'sea', luz: 'light' }],
    [
      '"break a leg" (idiom)\tgood luck\ncat\tanimal',
      { '"break a leg" (idiom)': 'good luck', cat: 'animal' },
    ],
    ['"open\tunclosed\ncat\tanimal\nruler\t12"', { '"open': 'unclosed', cat: 'animal', ruler: '12"' }],
    ['"open,unclosed\ncat,"pet, animal"', { '"open': 'unclosed', cat: 'pet, animal' }],
    ['ser\t"soy\neres"\nir\tvoy', { ser: 'soy\neres', ir: 'voy' }],
    ['ser, "soy, eres"\nir, voy', { ser: 'soy, eres', ir: 'voy' }],
    ['sol,sun\rmar,sea\r\nluz,light\n\n,\n', { sol: 'sun', mar: 'sea', luz: 'light' }],
    ['sol;sun\nmar;sea; ocean\nluz;light', { sol: 'sun', mar: 'sea; ocean', luz: 'light' }],
    ['#MeToo,a movement\ncat,animal', { '#MeToo': 'a movement', cat: 'animal' }],
    ['#MeToo\ta movement\ncat\tanimal', { '#MeToo': 'a movement', cat: 'animal' }],
    ['<b>,bold text\na < b,less than', { '<b>': 'bold text', 'a < b': 'less than' }],
    ['give up\nwell, well\nephemeral', { 'give up': '', 'well, well': '', ephemeral: '' }],
  ])('%j', async (content, expectedPairs) => {
    expect(await importPairs(content)).toEqual(expectedPairs);
  });

  test('rows are numbered as in a spreadsheet across parser batches', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => `word ${index} x,"two\nlines"`);
    const { entries } = await importContent(['term,meaning', '', ...rows, ',lost'].join('\n'));
    expect(entries).toEqual([{ row: 2503, reason: 'emptyTerm', text: 'lost' }]);
  });
});

describe('encodings', () => {
  const shiftJisBytes = Uint8Array.of(...Buffer.from('cat,'), 0x94, 0x4c);

  test('bytes that are not UTF-8 are refused', async () => {
    await expect(importContent(shiftJisBytes)).rejects.toMatchObject({ code: 'wrongEncoding' });
  });

  test('the chosen encoding decodes them', async () => {
    expect(await importPairs(shiftJisBytes, { encoding: 'Shift_JIS' })).toEqual({ cat: '猫' });
  });

  test('a byte-order mark selects UTF-16', async () => {
    expect(await importPairs(Buffer.from('\ufeffÜbung;exercice', 'utf16le'))).toEqual({ Übung: 'exercice' });
  });

  test('UTF-16 without a byte-order mark is refused', async () => {
    await expect(importContent(Buffer.from('sol;sun', 'utf16le'))).rejects.toMatchObject({
      code: 'wrongEncoding',
    });
  });
});

describe('other apps', () => {
  test.each([{ format: 'quizlet' }, {}])(
    'a Quizlet definition continues on the next line with %j',
    async (choices) => {
      const pairs = await importPairs('bank\t1. lender\n2. riverside\nbat\tanimal', choices);
      expect(pairs).toEqual({ bank: '1. lender\n2. riverside', bat: 'animal' });
    },
  );

  test('Google Translate rows keep their own direction', async () => {
    const { cards } = await importContent('German,English,Haus,house\nEnglish,Chinese (Simplified),sea,海');
    expect(cards).toMatchObject([
      { term: 'Haus', meaning: 'house', sourceLang: 'de', targetLang: 'en' },
      { term: 'sea', meaning: '海', sourceLang: 'en', targetLang: 'zh-Hans' },
    ]);
  });

  test('a Pleco card gets tone marks, its category and no markup', async () => {
    const link = '\uead1\ueada123\uead8見\uead9jian4\uead0见\uead2';
    const { cards } = await importContent(`// Week 1\n见面[見面]\tjian4//mian4\t"meet"\ueab1See ${link}`);
    expect(cards).toMatchObject([
      { term: '见面', phonetic: 'jiànmiàn', meaning: '"meet"\nSee 见', notes: '見面', tags: ['Week 1'] },
    ]);
  });
});

describe('homographs', () => {
  const content = '辛い,からい,spicy\n辛い,つらい,painful';
  const expectedCards = [{ term: '辛い', phonetic: 'からい / つらい', meaning: 'spicy\npainful' }];

  test('both readings and meanings are kept', async () => {
    expect((await importContent(content)).cards).toMatchObject(expectedCards);
  });

  test('importing them again adds nothing', async () => {
    const { collection } = await importContent(content);
    expect((await importContent(content, { collection })).cards).toMatchObject(expectedCards);
  });
});
