import { describe, expect, test } from 'vitest';
import { createImportPlan } from '../importPlan';
import { createMemoryFile } from '../sourceFile';
import { guessWordbookForm } from './guessTarget';

function createPlan(content, nativeLang = null) {
  return createImportPlan(createMemoryFile('My words.csv', Buffer.from(content)), { nativeLang }, {});
}

async function guessContentLayout(content, nativeLang) {
  return (await createPlan(content, nativeLang)).tables[0].layout;
}

describe('header and title', () => {
  test.each([
    ['term,meaning\nsol,sun', 0, true],
    ['単語,意味\ncat,猫', 0, true],
    ['Word\nephemeral\nlucid', 0, true],
    ['Kap,Vokabel,Sinn\n1,sol,Sonne\n2,mar,Meer', 0, true],
    ['My list,,\nMade in May,,\n\nNo.,Word,Meaning\n1,sol,sun', 2, true],
    ['My list\n\nsol,sun\nmar,sea', 1, false],
    ['word,meaning\nword1,meaning1\nword2,meaning2', 0, true],
    ['word1,meaning1\nword2,meaning2', 0, false],
    ['Verb,Meaning\nir,go', 0, true],
    ['Source,Target\nir,go', 0, true],
    ['name,nombre\nsun,sol', 0, false],
    ['word,Wort\nhouse,Haus', 0, false],
    ['back,dos\nhand,main', 0, false],
    ['English,英語\ncat,猫', 0, false],
    ['luz\nsol,sun\nmar,sea', 0, false],
    ['luz\n\nsol\nmar', 0, false],
    ['sol,sun\nquestion,answer\nmar,sea', 0, false],
    ['sol,sun\n\nquestion,answer\nmar,sea', 0, false],
  ])('%j has %i title rows and hasHeader %s', async (content, titleRowCount, hasHeader) => {
    expect(await guessContentLayout(content)).toMatchObject({ titleRowCount, hasHeader });
  });
});

describe('roles from names', () => {
  test.each([
    ['Bedeutung;Wort;Beispiel;Notizen\nsun;sol;Hace sol.;m', 'meaning term example notes'],
    ['序号,单词,音标,中文释义,标签\n1,cat,kat,猫,pet', 'ignored term phonetic meaning tags'],
    ['id,word,wordType,sentenceAudio,wordTranslation\n1,sol,m,a.mp3,sun', 'ignored term pos ignored meaning'],
    ['Word (with article and plural),Meaning\nder Hund,dog', 'term meaning'],
    ['word,meaning 1,meaning 2,definition\nsol,sun,sunshine,a star', 'term meaning meaning notes'],
    ['francais;sens2;allemand\njour;;Tag\ngrand;;groß', 'meaning ignored term'],
    [
      'ru,uz,uz_transcription,ru_sentence,uz_sentence\nдом,uy,[uj],Это дом.,Bu uy.',
      'term meaning ignored example exampleTranslation',
    ],
    ['fr,ja,furigana,romaji\nlivre,本,ほん,hon', 'meaning term phonetic ignored'],
    [
      '日本語,English,例文,English\n締切,n. deadline,締切はいつ？,When is it due?',
      'term meaning example exampleTranslation',
    ],
    ['Spanish Word,English Word\nperro,dog', 'term meaning'],
    ['Vocabulary-Kanji,Vocabulary-English,Expression\n一つ,one,それを一つください。', 'term meaning example'],
    ['hiragana,english\nあう,to meet', 'term meaning'],
    [
      'date,word,level,confusable\n2020-12-12,conform,3,deform\n2020-12-13,weird,3,\n2020-12-14,vow,2,',
      'ignored term ignored ignored',
    ],
  ])('%j', async (content, expectedRoles) => {
    expect((await guessContentLayout(content)).roles.join(' ')).toBe(expectedRoles);
  });

  test.each([
    ['en', ['meaning', 'term']],
    ['es', ['term', 'meaning']],
  ])('the column in the native language %s is the meaning', async (nativeLang, expectedRoles) => {
    expect((await guessContentLayout('English,Spanish\nsun,sol', nativeLang)).roles).toEqual(expectedRoles);
  });
});

describe('roles from content', () => {
  test.each([
    ['1,w-01,sol,sun\n2,w-02,mar,sea', 'ignored ignored term meaning'],
    ['lucid,/ˈluːsɪd/,adj.,clear\nvow,/vaʊ/,n.,promise', 'term phonetic pos meaning'],
    ['ねこ,猫,cat\nいぬ,犬,dog', 'phonetic term meaning'],
    ['朋友,朋友,péngyou,friend\n学习,學習,xuéxí,study', 'term ignored phonetic meaning'],
    [
      'Hund,Der Hund bellt.,The dog barks.,dog\nSee,Der See ist tief.,The lake is deep.,lake',
      'term example exampleTranslation meaning',
    ],
    ['Food,pan,bread\nFood,sal,salt\nFood,miel,honey\nSky,sol,sun\nSky,luna,moon', 'category term meaning'],
    ['sol,sol.mp3,sun\nmar,mar.mp3,sea', 'term ignored meaning'],
  ])('%j', async (content, expectedRoles) => {
    expect((await guessContentLayout(content)).roles.join(' ')).toBe(expectedRoles);
  });
});

describe('wordbook languages', () => {
  test.each([
    ['allemand;francais\nTag;jour', 'de', 'fr'],
    ['猫,ねこ,cat\n犬,いぬ,dog', 'ja', 'en'],
    ['lucky,a.幸运的\nmain,a.主要的', 'auto', 'zh-Hans'],
    ['单词表\nlucky\nluggage', 'auto', 'en'],
    ['고양이,кошка\n개,собака', 'ko', 'ru'],
  ])('%j is %s to %s', async (content, sourceLang, targetLang) => {
    const form = guessWordbookForm(await createPlan(content), {
      nativeLang: 'en',
      defaultSourceLang: 'auto',
    });
    expect(form).toMatchObject({ name: 'My words', sourceLang, targetLang });
  });
});
