import { describe, expect, test } from 'vitest';
import {
  createDictdFiles,
  createLookup,
  openDictionariesWith,
} from '../../../../../test/support/dictionaries';

const germanFiles = createDictdFiles('freedict-deu-eng', [
  ['00databaseinfo', 'Available under the GNU General\n  Public License.\n'],
  ['00databaseshort', 'Test German Dictionary\n'],
  ['baum', 'Baum /bˈaʊm/ <masc, n, sg>\n [naut.] boom <n>\n         Note: of a sail\n'],
  [
    'baum',
    'Baum /bˈaʊm/ <masc, n, sg>\ntree <n>\n      "ein alter Baum"  - an old tree\n      "ein Gehölz"  - a grove\n   Synonym: {Gehölz}\n\n see: {Bäume}\n\n',
  ],
  ['bäume', 'Bäume /bˈɔømə/ <pl>\ntrees\n see: {Baum}\n'],
  [
    'etw verstehen',
    'etw. verstehen /ˈɛtf fɛɾʃtˈeːən/ <v, trans>\nunderstand sth. <v>, twig sth. <v> [coll.]\n',
  ],
  ['bekommen', 'bekommen /bəkˈɔmən/\ngot\n      "schon bekommen"  - already got\n'],
  ['bekommen', 'bekommen /bəkˈɔmən/ <v>\nreceive <v>\n'],
  ['gestern', 'gestern /ɡˈ??tɜn/ <adv>\nyesterday <adv>\n'],
  ['lehrer', 'Lehrer /lˈeːrɜ/ <pl>\nteachers\n see: {Lehrer}\n'],
  ['lehrer', 'Lehrer /lˈeːrɜ/ <masc, n, sg>\nteacher <n>\n see: {Lehrer}\n'],
  ['it', 'Italien /iːtˈɑːliən/ (IT) <neut, n, sg>\nItaly <n>\n'],
  ['schon', 'schon /ʃˈoːn/ <adv>\nalready <adv>\n'],
  ['schön', 'schön /ʃˈøːn/ <adj>\n1. beautiful\n2. nice, fine\n'],
]);

describe('FreeDict', async () => {
  const dictionaries = await openDictionariesWith(germanFiles);
  const lookUp = createLookup(dictionaries, 'de', 'en');

  test('a noun has its everyday sense first, its article, its plural and its own examples', async () => {
    expect(await lookUp('baum')).toMatchObject({
      headword: 'Baum',
      phonetic: '/ˈbaʊm/',
      pos: ['noun'],
      meanings: ['tree', '(nautical) boom'],
      grammar: 'der Baum, die Bäume',
      synonyms: ['Gehölz'],
      examples: [{ src: 'ein alter Baum', tgt: 'an old tree' }],
    });
  });

  test('the credit comes from the file', async () => {
    const credit = { name: 'Test German Dictionary', license: 'GPL', url: 'https://freedict.org' };
    expect((await lookUp('Baum')).credits).toEqual([credit]);
    expect(dictionaries.credits).toContainEqual(credit);
  });

  test.each([
    ['bekommen', ['receive']],
    ['it', []],
    ['schon', ['already']],
    ['Schön', ['beautiful', 'nice, fine']],
    ['verstehen', ['understand sth.']],
    ['der Lehrer', ['teacher']],
  ])('%s means %j', async (query, meanings) => {
    expect((await lookUp(query)).meanings).toEqual(meanings);
  });

  test('a plural offers its singular', async () => {
    expect((await lookUp('Bäume')).otherLemmas).toEqual(['Baum']);
  });

  test('a subject selects its sense', async () => {
    expect((await lookUp('Baum', { subject: 'sailing' })).meanings[0]).toBe('(nautical) boom');
  });

  test('a damaged transcription is omitted', async () => {
    expect(await lookUp('gestern')).toMatchObject({ phonetic: '', meanings: ['yesterday'] });
  });

  test.each([
    ['Lerer', 'Lehrer'],
    ['verstehst', 'verstehen'],
  ])('%s suggests %s', async (query, expected) => {
    expect((await lookUp(query)).suggestions).toEqual([expected]);
  });

  test('auto finds the language that has the word', async () => {
    expect((await lookUp('gestern', { sourceLang: 'auto' })).sourceLang).toBe('de');
  });

  test('another target language gets the English meanings and is told so', async () => {
    expect(await lookUp('schon', { targetLang: 'fr' })).toMatchObject({
      meanings: ['already'],
      meaningLang: 'en',
    });
  });
});

describe('two-column files', async () => {
  const credit = { name: 'Test glosses', license: 'CC0', url: 'https://example.com' };
  const dictionaries = await openDictionariesWith({
    'en-ja.tsv': '\ufeffdog\t見張る / 『犬』\r\ngray, grey\t灰色\r\nhound\t=dog\r\nzorp\t造語',
    'en_UK.txt': 'dog\t/dɒɡ/\n',
    'fi-ipa.tsv': 'kissa\t/ˈkisːɑ/\n',
    'credits.json': JSON.stringify({ 'en-ja.tsv': credit }),
  });
  const lookUp = createLookup(dictionaries, 'en', 'ja');

  test.each([
    ['dogs', ['犬', '見張る']],
    ['grey', ['灰色']],
    ['hound', ['犬', '見張る']],
    ['zorp', ['造語']],
  ])('%s means %j', async (query, meanings) => {
    expect(await lookUp(query)).toMatchObject({ meanings, meaningLang: null });
  });

  test('a pronunciation file overrides the bundled pronunciation', async () => {
    expect((await lookUp('dog')).phonetic).toBe('/dɒɡ/');
  });

  test('a file is credited as credits.json says, or by its name', async () => {
    expect((await lookUp('dog')).credits).toEqual(
      expect.arrayContaining([credit, { name: 'en_UK.txt', license: '', url: '' }]),
    );
  });

  test('a language without meanings still gets its pronunciation', async () => {
    expect(await lookUp('kissa', { sourceLang: 'fi' })).toMatchObject({
      phonetic: '/ˈkisːɑ/',
      origins: { phonetic: 'dictionary' },
      missReason: 'unsupportedLanguage',
    });
  });
});

describe('unreadable files', () => {
  const { 'freedict-deu-eng.index': index, 'freedict-deu-eng.dict.dz': dictzip } = germanFiles;

  test.each([
    [{ 'words.xlsx': '' }, 'matches no format'],
    [{ 'xx-en.tsv': 'a\tb' }, 'Unknown language code "xx"'],
    [{ 'fr-en.tsv': Buffer.from('été\tsummer', 'latin1') }, 'not UTF-8'],
    [{ 'fr-en.tsv': 'chat,cat' }, 'two tab-separated columns'],
    [{ edict: '食べる [たべる] /to eat/' }, 'euc-jp'],
    [{ edict: '' }, 'No line is an EDICT entry'],
    [{ 'deu-eng.index': index }, 'deu-eng.dict.dz'],
    [{ 'deu-eng.index': index, 'deu-eng.dict.dz': 'text' }, 'not in dictzip format'],
    [{ 'deu-eng.index': index, 'deu-eng.dict.dz': dictzip.subarray(0, -100) }, 'truncated'],
    [{ 'deu-eng.index': 'text\n', 'deu-eng.dict.dz': dictzip }, 'not a dictd index'],
    [{ 'credits.json': '{"a":{}}' }, 'name'],
  ])('case %# is reported and leaves the other files working', async (files, reason) => {
    const dictionaries = await openDictionariesWith({ ...files, 'it-en.tsv': 'gatto\tcat' });
    expect(dictionaries.unreadableFiles).toEqual([
      { fileName: Object.keys(files)[0], reason: expect.stringContaining(reason) },
    ]);
    expect((await createLookup(dictionaries, 'it', 'en')('gatto')).meanings).toEqual(['cat']);
  });

  test('documentation is not reported', async () => {
    const dictionaries = await openDictionariesWith({
      README: '',
      'LICENSE-en-ipa.txt': '',
      'SOURCES.md': '',
      '.keep': '',
    });
    expect(dictionaries.unreadableFiles).toEqual([]);
  });
});
