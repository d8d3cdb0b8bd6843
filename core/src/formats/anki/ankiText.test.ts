import { describe, expect, test } from 'vitest';
import { importContent } from '../../../../test/support/importedCards';

describe('headers', () => {
  test.each([
    [
      '#separator:Comma,,\n#tags column:3,,\nperro,dog,es::animals',
      [{ term: 'perro', tags: ['es::animals'] }],
    ],
    ['\ufeff#separator:tab\nsol\tsun', [{ term: 'sol' }]],
    ['#separator:;\n#tags:a1 nouns\nsol;sun', [{ meaning: 'sun', tags: ['a1', 'nouns'] }]],
    ['tags:old\nsol\tsun', [{ term: 'sol', tags: ['old'] }]],
    ['#separator:tab\n#columns:Meaning\tWord\nsun\tsol', [{ term: 'sol', meaning: 'sun' }]],
    ['#html:false\nless\ta <b> &amp; c', [{ meaning: 'a <b> &amp; c' }]],
    [
      '# comment\nsol\tsun\n#another\tcomment\n"#1 fan"\t"top\n#1"',
      [{ term: 'sol' }, { term: '#1 fan', meaning: 'top\n#1' }],
    ],
    ['#html:true\n#tags column:3\nsol\tsun\t<img src="a.jpg">\tsky', [{ tags: ['sky'] }]],
    [
      '#deck column:1\nSpanish\tsol\tsun\nGerman\tSee\tlake',
      [{ wordbook: 'Spanish' }, { wordbook: 'German' }],
    ],
  ])('%j', async (content, expectedCards) => {
    expect((await importContent(content)).cards).toMatchObject(expectedCards);
  });

  test('a guid column updates a renamed note', async () => {
    const { collection } = await importContent('#guid column:1\n"a#1"\tcolour\thue');
    const { cards } = await importContent('#guid column:1\n"a#1"\tcolor\thue', { collection });
    expect(cards).toMatchObject([{ term: 'color' }]);
  });
});

describe('fields', () => {
  test.each([
    ['<ruby>猫<rt>ねこ</rt></ruby>', '猫', 'ねこ'],
    ['お<ruby>見<rp>(</rp><rt>み</rt><rp>)</rp>舞<rt>ま</rt></ruby>い', 'お見舞い', 'おみまい'],
    ['猫[ねこ]', '猫', 'ねこ'],
    ['今日[きょう]は&nbsp;雨[あめ]', '今日は雨', 'きょうはあめ'],
    ['give [sb] a hand', 'give [sb] a hand', ''],
    ['猫[sound:neko.mp3]', '猫', ''],
    ['<div>two</div><div>lines</div>', 'two lines', ''],
    ['бензи&#x301н', 'бензи\u0301н', ''],
    ['{{c1::der {{c2,3::Sturm::hint}}}} tobt', 'der Sturm tobt', ''],
  ])('the front %j gives the term %j and the reading %j', async (front, term, phonetic) => {
    expect((await importContent(`#html:true\n${front}\tmeaning`)).cards).toMatchObject([{ term, phonetic }]);
  });

  test.each([
    ['one<br>two<div>three</div>\n<div>four</div>', 'one\ntwo\nthree\nfour'],
    ['<style>b { color: red }</style><!-- <p> --><script>run()</script><b>bold</b>', 'bold'],
    ['&lt;b&gt; &amp; 1 < 2', '<b> & 1 < 2'],
    ['<ruby>猫<rt>ねこ</rt></ruby>', '猫(ねこ)'],
  ])('the back %j gives the meaning %j', async (back, meaning) => {
    expect((await importContent(`#html:true\nterm\t"${back}"`)).cards).toMatchObject([{ meaning }]);
  });

  test("a cloze hint in the term is kept in the card's notes", async () => {
    const { cards } = await importContent('#html:true\n{{c1::Sturm::starker Wind}}\tstorm');
    expect(cards).toMatchObject([{ term: 'Sturm', notes: 'starker Wind' }]);
  });

  test('image occlusion shapes are not text', async () => {
    const { entries } = await importContent('#html:true\nsol\tsun\n{{c1::image-occlusion:rect:left=.1}}\tx');
    expect(entries).toMatchObject([{ row: 3, reason: 'emptyTerm' }]);
  });
});
