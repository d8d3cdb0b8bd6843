import { capabilitiesSchema, LOOKUP_STREAM_TYPE, lookupResultSchema } from '@flashcard/core/model/lookup';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryStores } from '../../../dev/serverStandIns/memoryStores';
import { createPausedReply, ephemeralRequest } from '../../../test/support/lookup';
import { ephemeralEntry, startScriptedModel } from '../../../test/support/scriptedModel';
import { createCapturingLogger, createTestServer, signInGuest } from '../../../test/support/server';
import { configSchema } from '../config';

const APP_ORIGIN = 'https://app.example.com';

async function startServer(modelReply) {
  const modelServer = modelReply && (await startScriptedModel(() => modelReply));
  const stores = createMemoryStores();
  const { logger, readLog } = createCapturingLogger();
  const config = configSchema.parse({ CORS_ORIGINS: APP_ORIGIN });
  const server = await createTestServer({ config, stores, logger, modelConfig: modelServer?.config ?? null });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await modelServer?.close();
    server.server.closeAllConnections();
    await server.close();
  });
  const { headers } = await signInGuest(server);

  function postLookup(body = {}, accept = 'application/json') {
    return fetch(`${url}/translate`, {
      method: 'POST',
      headers: { ...headers, accept, origin: APP_ORIGIN, 'content-type': 'application/json' },
      body: JSON.stringify({ ...ephemeralRequest, ...body }),
    });
  }
  return { server, modelServer, stores, readLog, postLookup };
}

async function readEvents(response) {
  const events = (await response.text()).matchAll(/data: ([^\n]*)\n\n/g);
  return Array.from(events, ([, data]) => lookupResultSchema.parse(JSON.parse(data)));
}

/** Disconnects once the body contains `expectedText`. */
async function readUntil(response, expectedText) {
  let text = '';
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (text.includes(expectedText)) break;
  }
  return text;
}

describe('POST /translate', () => {
  test('answers from the dictionary without using quota', async () => {
    const { postLookup, stores } = await startServer();
    const consume = vi.spyOn(stores.quota, 'consume');
    const result = await (await postLookup({ targetLang: 'en' })).json();
    expect(result).toMatchObject({ headword: 'ephemeral', missReason: null, modelStatus: 'disabled' });
    expect(consume).not.toHaveBeenCalled();
  });

  test("returns the model's entry as one JSON object", async () => {
    const { postLookup } = await startServer({ content: ephemeralEntry });
    expect(await (await postLookup()).json()).toMatchObject({
      meanings: ephemeralEntry.meanings,
      modelStatus: 'complete',
    });
  });

  test('returns a miss with status 200', async () => {
    const { postLookup } = await startServer();
    const response = await postLookup({ query: 'zzxqy' });
    expect(response.status).toBe(200);
    expect(await response.json()).toMatchObject({ meanings: [], missReason: 'unknownWord' });
  });

  test.each([
    ['query', 'blank', '  '],
    ['query', 'over-long', 'a'.repeat(201)],
    ['query', 'not a string', 5],
    ['sentence', 'over-long', 'a'.repeat(501)],
    ['sourceLang', 'unknown', 'xx'],
    ['sourceLang', 'missing', undefined],
    ['targetLang', 'auto', 'auto'],
  ])('returns 400 when %s is %s', async (field, _name, value) => {
    const { postLookup } = await startServer();
    const response = await postLookup({ [field]: value });
    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(`${field}: `);
  });

  test('returns 401 without a token', async () => {
    const { server } = await startServer();
    expect((await server.inject().post('/translate').body(ephemeralRequest)).statusCode).toBe(401);
  });

  test('returns 429 over the quota', async () => {
    const { postLookup, stores } = await startServer({ content: ephemeralEntry });
    vi.spyOn(stores.quota, 'consume').mockResolvedValue(false);
    const response = await postLookup();
    expect(response.status).toBe(429);
    expect((await response.json()).code).toBe('quotaExceeded');
  });

  test("applies the background limits of a guest and of the guest's address", async () => {
    const { postLookup, stores } = await startServer({ content: ephemeralEntry });
    const consume = vi.spyOn(stores.quota, 'consume');
    await postLookup({ background: true });
    expect(consume).toHaveBeenCalledWith(expect.any(Number), [
      { key: expect.stringMatching(/^guest:/), limit: 150 },
      { key: 'address:127.0.0.1', limit: 1500 },
    ]);
  });

  test('does not log a sentence that an invalid reply quotes', async () => {
    const sentence = 'My confidential plan is ephemeral.';
    const { postLookup, readLog } = await startServer({ content: sentence });
    await postLookup({ sentence });
    expect(readLog()).toContain('The reply is not JSON');
    expect(readLog()).not.toContain('My conf');
  });
});

describe('POST /translate as an event stream', () => {
  test('marks every event but the last as streaming', async () => {
    const { postLookup } = await startServer({ content: ephemeralEntry });
    const events = await readEvents(await postLookup({}, LOOKUP_STREAM_TYPE));
    expect(events.map(({ modelStatus }) => modelStatus).join()).toMatch(/^(streaming,)+complete$/);
  });

  test('delivers events while the model is still writing', async () => {
    const { postLookup } = await startServer(createPausedReply('nuance').reply);
    const text = await readUntil(await postLookup({}, LOOKUP_STREAM_TYPE), ephemeralEntry.meanings[0]);
    expect(new Set(text.match(/(?<="modelStatus":")\w+(?=")/g))).toEqual(new Set(['streaming']));
  });

  test('has the CORS and security headers', async () => {
    const { postLookup } = await startServer({ content: ephemeralEntry });
    expect(Object.fromEntries((await postLookup({}, LOOKUP_STREAM_TYPE)).headers)).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'access-control-allow-origin': APP_ORIGIN,
      'x-content-type-options': 'nosniff',
    });
  });

  test("is one event with the dictionary's part over the quota", async () => {
    const { postLookup, stores } = await startServer({ content: ephemeralEntry });
    vi.spyOn(stores.quota, 'consume').mockResolvedValue(false);
    const events = await readEvents(await postLookup({}, LOOKUP_STREAM_TYPE));
    expect(events).toMatchObject([{ missReason: null, meaningLang: 'en', modelStatus: 'quotaExceeded' }]);
  });

  test('aborts the model call when the client disconnects', async () => {
    const { postLookup, modelServer, readLog } = await startServer(createPausedReply('nuance').reply);
    await readUntil(await postLookup({}, LOOKUP_STREAM_TYPE), ephemeralEntry.meanings[0]);
    await expect.poll(() => modelServer.requests[0].isAborted).toBe(true);
    // The idle timeout also aborts the request, but logs a failure.
    expect(readLog()).not.toContain('failed');
  });
});

test.each([
  [false, undefined],
  [true, { content: ephemeralEntry }],
])('GET /capabilities reports hasModel as %s without a token', async (hasModel, modelReply) => {
  const { server } = await startServer(modelReply);
  const capabilities = capabilitiesSchema.parse((await server.inject().get('/capabilities')).json());
  expect(capabilities.hasModel).toBe(hasModel);
});
