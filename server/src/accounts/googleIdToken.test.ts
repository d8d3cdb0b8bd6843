import { HOUR_MS, MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import fastify from 'fastify';
import { exportJWK, exportSPKI, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createCapturingLogger, createTestServer } from '../../../test/support/server';
import { createGoogleVerifier } from './googleIdToken';

const WEB_CLIENT_ID = 'web.apps.googleusercontent.com';
const IOS_CLIENT_ID = 'ios.apps.googleusercontent.com';

async function createSigningKey(kid) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return {
    kid,
    privateKey,
    publicKey,
    jwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' },
  };
}

const currentKey = await createSigningKey('current');
const nextKey = await createSigningKey('next');

function createClaims(overrides = {}) {
  return {
    iss: 'https://accounts.google.com',
    aud: WEB_CLIENT_ID,
    sub: '1001',
    email: 'ada@example.com',
    exp: (Date.now() + HOUR_MS) / 1000,
    ...overrides,
  };
}

function signToken(overrides = {}, { kid, privateKey } = currentKey, alg = 'RS256') {
  return new SignJWT(createClaims(overrides)).setProtectedHeader({ alg, kid }).sign(privateKey);
}

/** Starts a local key set, and an API that verifies ID tokens against it. */
async function startServers(clientIds = [WEB_CLIENT_ID, IOS_CLIENT_ID]) {
  const keySet = { keys: [currentKey.jwk], statusCode: 200, requestCount: 0 };
  const keyServer = fastify({ forceCloseConnections: true }).get('/', (_request, reply) => {
    keySet.requestCount += 1;
    reply.code(keySet.statusCode).send({ keys: keySet.keys });
  });
  const keySetUrl = new URL(await keyServer.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => keyServer.close());

  const { logger, readLog } = createCapturingLogger();
  const server = await createTestServer({
    verifyIdToken: createGoogleVerifier(clientIds, keySetUrl),
    logger,
  });
  const postIdToken = (idToken) => server.inject().post('/auth/google').body({ idToken });
  return { keySet, postIdToken, readLog };
}

afterEach(() => vi.useRealTimers());

test.each([
  ['the usual claims', {}],
  ['an issuer without a scheme', { iss: 'accounts.google.com' }],
  ['the second client id', { aud: IOS_CLIENT_ID }],
])('accepts a token with %s', async (_name, claims) => {
  const { postIdToken } = await startServers();
  const response = await postIdToken(await signToken(claims));
  expect(response.json().user).toMatchObject({ subject: '1001', email: 'ada@example.com' });
});

test.each([
  ['the wrong audience', () => signToken({ aud: 'other.apps.googleusercontent.com' })],
  ['the wrong issuer', () => signToken({ iss: 'https://accounts.example.com' })],
  ['an expiry in the past', () => signToken({ exp: (Date.now() - 2 * MINUTE_MS) / 1000 })],
  ['no expiry', () => signToken({ exp: undefined })],
  ['no subject', () => signToken({ sub: undefined })],
  ['no signature', () => new UnsecuredJWT(createClaims()).encode()],
  ['an unpublished key', () => signToken({}, nextKey)],
  ["another key's signature", () => signToken({}, { ...nextKey, kid: currentKey.kid })],
  [
    'the public key as an HMAC secret',
    async () =>
      signToken(
        {},
        { ...currentKey, privateKey: Buffer.from(await exportSPKI(currentKey.publicKey)) },
        'HS256',
      ),
  ],
  ['no JWT structure', () => 'not-a-token'],
])('refuses a token with %s', async (_name, createIdToken) => {
  const { postIdToken } = await startServers();
  expect((await postIdToken(await createIdToken())).statusCode).toBe(401);
});

test('refuses every token when no client id is configured', async () => {
  const { postIdToken } = await startServers([]);
  expect((await postIdToken(await signToken())).statusCode).toBe(401);
});

test('caches the key set', async () => {
  const { postIdToken, keySet } = await startServers();
  await postIdToken(await signToken());
  await postIdToken(await signToken({ sub: '1002' }));
  expect(keySet.requestCount).toBe(1);
});

test('accepts only the new key after a rotation', async () => {
  const { postIdToken, keySet } = await startServers();
  await postIdToken(await signToken());
  keySet.keys = [nextKey.jwk];
  vi.setSystemTime(Date.now() + MINUTE_MS);

  expect((await postIdToken(await signToken({}, nextKey))).statusCode).toBe(200);
  expect((await postIdToken(await signToken({}, currentKey))).statusCode).toBe(401);
});

test('replies 503, not 401, when the key set is unavailable', async () => {
  const { postIdToken, keySet } = await startServers();
  keySet.statusCode = 500;
  expect((await postIdToken(await signToken())).statusCode).toBe(503);
});

test('logs neither a refused token nor its claims', async () => {
  const { postIdToken, readLog } = await startServers();
  const idToken = await signToken({ aud: 'other' });
  await postIdToken(idToken);

  expect(readLog()).toContain('"statusCode":401');
  expect(readLog()).not.toContain(idToken);
  expect(readLog()).not.toContain('ada@example.com');
});
