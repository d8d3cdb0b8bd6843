import { expect, test } from 'vitest';
import { createTestServer, signInGuest } from '../../test/support/server';
import { configSchema } from './config';

const APP_ORIGIN = 'https://app.example.com';
const server = await createTestServer({ config: configSchema.parse({ CORS_ORIGINS: APP_ORIGIN }) });
server.get('/failure', () => Promise.reject(new Error('Internal detail')));

function sendPreflight(origin) {
  const headers = {
    origin,
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  };
  return server.inject({ method: 'OPTIONS', url: '/account', headers });
}

test.each([
  ['a field of the wrong type', '{"idToken": 1}', 400, /^idToken: .*expected string/],
  ['no body', '', 400, /expected object/],
  ['malformed JSON', '{"idToken"', 400, /not valid JSON/],
  ['a body over 16 KB', JSON.stringify({ idToken: 'a'.repeat(17_000) }), 413, /too large/],
])('a request with %s gets an error that says why', async (_name, body, statusCode, message) => {
  const response = await server
    .inject()
    .post('/auth/google')
    .headers({ 'content-type': 'application/json' })
    .body(body);
  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ code: 'invalidRequest', message: expect.stringMatching(message) });
});

test('a malformed URL gets an error in the same format', async () => {
  expect((await server.inject('/%zz')).json().code).toBe('invalidRequest');
});

test('an unexpected error is not described to the client', async () => {
  expect((await server.inject('/failure')).json()).toEqual({
    code: 'internal',
    message: 'Internal server error',
  });
});

test('CORS allows a listed origin', async () => {
  expect((await sendPreflight(APP_ORIGIN)).headers).toMatchObject({
    'access-control-allow-origin': APP_ORIGIN,
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization',
  });
});

test('CORS does not allow another origin', async () => {
  expect((await sendPreflight('https://other.example.com')).headers).not.toHaveProperty(
    'access-control-allow-origin',
  );
});

test('a listed origin can read an error reply', async () => {
  expect(await server.inject({ url: '/sync/pull', headers: { origin: APP_ORIGIN } })).toMatchObject({
    statusCode: 401,
    headers: { 'access-control-allow-origin': APP_ORIGIN },
  });
});

test('API replies are neither cached nor sniffed', async () => {
  expect((await server.inject().post('/auth/guest')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('an event stream is not compressed, which would buffer it', async () => {
  const { headers } = await signInGuest(server);
  const response = await server
    .inject()
    .post('/translate')
    .headers({ ...headers, accept: 'text/event-stream', 'accept-encoding': 'br, gzip' })
    .body({ query: 'kissa', sourceLang: 'fi', targetLang: 'en' });
  expect(response.body).toMatch(/^data: /);
});
