import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@flashcard/core/model/limits';
import { proposedWordsSchema, wordlistSummarySchema } from '@flashcard/core/model/wordlist';
import type { FastifyInstance } from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ephemeralEntry, startScriptedModel } from '../../../test/support/scriptedModel';
import { createCapturingLogger, createTestServer, signInGuest } from '../../../test/support/server';
import { configSchema } from '../config';
import { openDictionaries } from '../lookup/dictionaries/openDictionaries';

async function sendAsGuest(server: FastifyInstance, url: string, body?: object) {
  const { headers } = await signInGuest(server);
  return server.inject({ method: body ? 'POST' : 'GET', url, headers, body });
}

async function fetchWords(server: FastifyInstance, url: string, body?: object) {
  return proposedWordsSchema.parse((await sendAsGuest(server, url, body)).json()).words;
}

async function fetchCatalogue(server: FastifyInstance) {
  return wordlistSummarySchema.array().parse((await server.inject('/wordlists')).json());
}

async function createServerWithFiles(files: Record<string, string | Uint8Array>) {
  const directory = await mkdtemp(join(tmpdir(), 'wordlists-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) await writeFile(join(directory, name), content);
  const { logger, readLog } = createCapturingLogger();
  const server = await createTestServer({ config: configSchema.parse({ WORDLIST_DIR: directory }), logger });
  return { server, readLog };
}

async function createServerWithModel(content: object) {
  const model = await startScriptedModel(() => ({ content }));
  onTestFinished(model.close);
  return { model, server: await createTestServer({ modelConfig: model.config }) };
}

describe('ready lists', () => {
  test('the catalogue needs no token', async () => {
    expect(await fetchCatalogue(await createTestServer())).toContainEqual(
      expect.objectContaining({ id: 'toeic', name: 'TOEIC', language: 'en', level: 'intermediate' }),
    );
  });

  test('a filled list needs a token', async () => {
    const server = await createTestServer();
    expect((await server.inject('/wordlists/toeic')).statusCode).toBe(401);
  });

  test('an unknown list is not found', async () => {
    expect((await sendAsGuest(await createTestServer(), '/wordlists/klingon')).statusCode).toBe(404);
  });

  test('words arrive filled and in the order of the list', async () => {
    const words = await fetchWords(await createTestServer(), '/wordlists/gre');
    expect(words.slice(0, 3).map(({ headword }) => headword)).toEqual(['ephemeral', 'equivocal', 'laconic']);
    expect(words.filter(({ meanings }) => meanings.length === 0)).toEqual([]);
  });

  test.each([
    ['medicine', 'discharge', /patient/],
    ['law', 'consideration', /contract/],
  ])('the %s list gives its own sense of "%s"', async (id, term, expected) => {
    const words = await fetchWords(await createTestServer(), `/wordlists/${id}?targetLang=zh`);
    expect(words.find(({ headword }) => headword === term)?.meanings[0]).toMatch(expected);
  });

  test("a bundled list's own meaning and example are marked as model-written", async () => {
    const words = await fetchWords(await createTestServer(), '/wordlists/information-technology');
    expect(words.find(({ headword }) => headword === 'patch')).toMatchObject({
      examples: [{ src: 'Apply the security patch.' }],
      origins: { meanings: 'model', examples: 'model', phonetic: 'dictionary' },
    });
  });

  test('a word that the model completed for one learner is complete for the next, without a call', async () => {
    const { server, model } = await createServerWithModel(ephemeralEntry);
    await sendAsGuest(server, '/translate', {
      query: 'ephemeral',
      sourceLang: 'en',
      targetLang: 'ja',
      background: true,
    });
    const [first] = await fetchWords(server, '/wordlists/gre?targetLang=ja');
    expect(first).toMatchObject({ modelStatus: 'complete', meanings: ephemeralEntry.meanings });
    expect(model.requests).toHaveLength(1);
  });
});

describe('published lists', () => {
  const PROPERTIES = '# language: zh\n# source: Li\n';

  test('the reading of the list selects the dictionary entry', async () => {
    const { server } = await createServerWithFiles({
      'class.csv': `${PROPERTIES}term,reading\n还,huán\n还,hái`,
    });
    const words = await fetchWords(server, '/wordlists/class');
    expect(words.map(({ meanings }) => meanings[0])).toEqual([
      expect.stringMatching(/pay back/),
      expect.stringMatching(/still/),
    ]);
  });

  test('a word that no dictionary has keeps the reading and meaning of the list', async () => {
    const { server } = await createServerWithFiles({
      'jlpt.csv': '# language: ja\n# source: Sato\nterm,reading,meaning\n会う,あう,to meet',
    });
    expect(await fetchWords(server, '/wordlists/jlpt?targetLang=de')).toMatchObject([
      { headword: '会う', phonetic: 'あう', meanings: ['to meet'], meaningLang: 'en', missReason: null },
    ]);
  });

  test('a file replaces the bundled list of the same name', async () => {
    const { server } = await createServerWithFiles({ 'hsk-3.csv': `${PROPERTIES}term\n爱` });
    expect((await fetchCatalogue(server)).filter(({ id }) => id === 'hsk-3')).toMatchObject([
      { size: 1, origin: 'operator' },
    ]);
  });

  test('a file that is not UTF-8 is named in the log, and the others are served', async () => {
    const { server, readLog } = await createServerWithFiles({
      'latin1.csv': Buffer.from('# language: fr\n# source: Li\nterm\nété', 'latin1'),
      'valid.csv': `\ufeff${PROPERTIES}term\n爱`,
    });
    expect(readLog()).toContain('latin1.csv');
    expect((await fetchCatalogue(server)).filter(({ origin }) => origin === 'operator')).toMatchObject([
      { id: 'valid' },
    ]);
  });
});

describe('words from a text', () => {
  const request = { sourceLang: 'en', targetLang: 'en', level: 'intermediate' };

  test('the text reaches neither the log nor the model', async () => {
    const model = await startScriptedModel(() => ({ status: 503 }));
    onTestFinished(model.close);
    const { logger, readLog } = createCapturingLogger();
    const server = await createTestServer({ logger, modelConfig: model.config });
    const words = await fetchWords(server, '/wordlists/from-text', {
      ...request,
      text: 'It is clandestine.',
    });
    expect(words).toMatchObject([{ headword: 'clandestine' }]);
    expect(readLog()).not.toContain('clandestine');
    expect(model.requests).toEqual([]);
  });

  test('a text is refused while too many others wait', async () => {
    const stalledDictionaries = { ...(await openDictionaries()), lookUp: () => new Promise<never>(() => {}) };
    const server = await createTestServer({ dictionaries: stalledDictionaries });
    const { headers } = await signInGuest(server);
    const responses = Array.from({ length: 60 }, () =>
      server.inject({
        method: 'POST',
        url: '/wordlists/from-text',
        headers,
        body: { ...request, text: 'glacier' },
      }),
    );
    expect((await Promise.race(responses)).statusCode).toBe(503);
  });

  test.each([
    [limits.analyzedTextLength, 200],
    [limits.analyzedTextLength + 1, 400],
  ])('a text of %i characters gets status %i', async (length, expected) => {
    const body = { ...request, text: '語'.repeat(length) };
    expect((await sendAsGuest(await createTestServer(), '/wordlists/from-text', body)).statusCode).toBe(
      expected,
    );
  });
});

describe('words from a topic', () => {
  const URL = '/wordlists/from-topic';
  const request = {
    topic: 'intensive care',
    sourceLang: 'en',
    targetLang: 'ja',
    level: 'intermediate',
    count: 10,
  };

  async function proposeHeadwords(terms: string[], overrides = {}) {
    const { server } = await createServerWithModel({
      proposals: terms.map((term) => ({ term, meaning: '意味' })),
    });
    return (await fetchWords(server, URL, { ...request, ...overrides })).map(({ headword }) => headword);
  }

  test('a word gets the proposed meaning and the facts of the dictionary', async () => {
    const { server } = await createServerWithModel({
      proposals: [{ term: 'ventilator', meaning: '人工呼吸器' }],
    });
    expect(await fetchWords(server, URL, request)).toMatchObject([
      { headword: 'ventilator', pos: ['noun'], meanings: ['人工呼吸器'], origins: { meanings: 'model' } },
    ]);
  });

  test('terms that the dictionary lacks are dropped, except phrases of known words', async () => {
    const terms = ['sedation', 'ventilatrix', 'central line', 'central ventilatrix', '鎮静'];
    expect(await proposeHeadwords(terms)).toEqual(['sedation', 'central line']);
  });

  test('terms of a language without a dictionary are kept', async () => {
    expect(await proposeHeadwords(['Beatmung'], { sourceLang: 'de' })).toEqual(['Beatmung']);
  });

  test('earlier terms are not repeated in any form', async () => {
    const terms = ['Sedation', 'ventilators', 'catheter', 'catheter'];
    expect(await proposeHeadwords(terms, { excludedTerms: ['sedation', 'ventilator'] })).toEqual([
      'catheter',
    ]);
  });

  test('the reply has at most the requested count', async () => {
    expect(await proposeHeadwords(['sedation', 'catheter'], { count: 1 })).toEqual(['sedation']);
  });

  test('a server without a model says what is missing', async () => {
    const response = await sendAsGuest(await createTestServer(), URL, request);
    expect([response.statusCode, response.json().code]).toEqual([501, 'modelNotConfigured']);
  });
});
