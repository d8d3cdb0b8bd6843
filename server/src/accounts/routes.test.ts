import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import {
  createBearerHeaders,
  createTestServer,
  openTestStores,
  signInGuest,
  signInUser,
  storeKinds,
} from '../../../test/support/server';
import { runMaintenance } from '../maintenance';
import { hashToken } from './tokens';

const userRoutes = [
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
];

describe.each(storeKinds)('accounts on %s stores', (kind) => {
  const clock = createTestClock();
  let stores, server, session;

  const sendRequest = (method, url, token) =>
    server.inject({ method, url, headers: createBearerHeaders(token) });
  const getPullStatus = async (token) => (await sendRequest('GET', '/sync/pull', token)).statusCode;
  const postRefresh = (refreshToken) => server.inject().post('/auth/refresh').body({ refreshToken });
  const signInSecondDevice = () => signInUser(server, session.user.subject);

  beforeAll(async () => {
    const opened = await openTestStores(kind);
    stores = opened.stores;
    server = await createTestServer({ stores, getTime: () => clock.time });
    return opened.close;
  });

  beforeEach(async () => {
    session = await signInUser(server, randomUUID());
  });

  describe('a guest', () => {
    test.each([
      ['no body', {}],
      ['no body and a JSON content type', { headers: { 'content-type': 'application/json' } }],
      ['an empty object', { body: {} }],
    ])('gets a 256-bit token with %s', async (_name, options) => {
      const response = await server.inject({ method: 'POST', url: '/auth/guest', ...options });
      expect(Buffer.from(response.json().token, 'base64url')).toHaveLength(32);
    });

    test.each(userRoutes)('is refused on %s %s', async (method, url) => {
      const { token } = await signInGuest(server);
      expect((await sendRequest(method, url, token)).statusCode).toBe(403);
    });

    test('cannot refresh', async () => {
      const { token } = await signInGuest(server);
      expect((await postRefresh(token)).statusCode).toBe(401);
    });
  });

  describe('sign-in', () => {
    test('gives concurrent first sign-ins of one subject the same user', async () => {
      const subject = randomUUID();
      const [first, second] = await Promise.all([signInUser(server, subject), signInUser(server, subject)]);
      expect(second.user).toEqual(first.user);
    });

    test('keeps the user when the email changes', async () => {
      const user = await stores.accounts.upsertUser({
        subject: session.user.subject,
        email: 'new@example.com',
      });
      expect(user).toEqual({ ...session.user, email: 'new@example.com' });
    });

    test('keeps two subjects with one email apart', async () => {
      const user = await stores.accounts.upsertUser({ subject: randomUUID(), email: session.user.email });
      expect(user.id).not.toBe(session.user.id);
    });
  });

  describe('authentication', () => {
    test.each(userRoutes)('is required on %s %s', async (method, url) => {
      expect((await server.inject({ method, url })).statusCode).toBe(401);
    });

    test('refuses the stored hash as a bearer token', async () => {
      expect(await getPullStatus(hashToken(session.token))).toBe(401);
    });

    test('refuses a refresh token as a bearer token', async () => {
      expect(await getPullStatus(session.refreshToken)).toBe(401);
    });

    test('refuses an access token after a day', async () => {
      clock.time += DAY_MS;
      expect(await getPullStatus(session.token)).toBe(401);
    });
  });

  describe('refresh', () => {
    test('replaces an expired access token', async () => {
      clock.time += 35 * DAY_MS;
      const { token, user } = (await postRefresh(session.refreshToken)).json();
      expect(user).toEqual(session.user);
      expect(await getPullStatus(token)).toBe(200);
    });

    test('refuses an access token', async () => {
      expect((await postRefresh(session.token)).statusCode).toBe(401);
    });

    test('can be repeated for seven days after the first use of a token', async () => {
      await postRefresh(session.refreshToken);
      clock.time += 6 * DAY_MS;
      expect((await postRefresh(session.refreshToken)).statusCode).toBe(200);
      clock.time += DAY_MS;
      expect((await postRefresh(session.refreshToken)).statusCode).toBe(401);
    });

    test('keeps the new token valid when a duplicate request arrives late', async () => {
      const { refreshToken } = (await postRefresh(session.refreshToken)).json();
      clock.time += 1000;
      await postRefresh(session.refreshToken);
      expect((await postRefresh(refreshToken)).statusCode).toBe(200);
    });

    test('refuses a token once its successor has been used', async () => {
      const { refreshToken } = (await postRefresh(session.refreshToken)).json();
      clock.time += DAY_MS;
      await postRefresh(refreshToken);
      expect((await postRefresh(session.refreshToken)).statusCode).toBe(401);
    });
  });

  describe('sign-out', () => {
    test("revokes all of the device's tokens", async () => {
      const refreshed = (await postRefresh(session.refreshToken)).json();
      await sendRequest('POST', '/auth/sign-out', refreshed.token);
      for (const { token, refreshToken } of [session, refreshed]) {
        expect(await getPullStatus(token)).toBe(401);
        expect((await postRefresh(refreshToken)).statusCode).toBe(401);
      }
    });

    test('leaves other devices signed in', async () => {
      const { token } = await signInSecondDevice();
      await sendRequest('POST', '/auth/sign-out', session.token);
      expect(await getPullStatus(token)).toBe(200);
    });

    test('fails a refresh that had already read its token', async () => {
      const usedToken = await stores.accounts.findToken(hashToken(session.refreshToken));
      await sendRequest('POST', '/auth/sign-out', session.token);
      expect(await stores.accounts.rotateTokens(usedToken, [{ ...usedToken, hash: 'new' }])).toBe(false);
    });
  });

  describe('account deletion', () => {
    test.each(userRoutes)("gives another device 410 and the user's id on %s %s", async (method, url) => {
      const { token } = await signInSecondDevice();
      await sendRequest('DELETE', '/account', session.token);
      const response = await sendRequest(method, url, token);
      expect([response.statusCode, response.json().deletedUserId]).toEqual([410, session.user.id]);
    });

    test('is reported to a device that returns after its tokens expired', async () => {
      const { refreshToken } = await signInSecondDevice();
      await sendRequest('DELETE', '/account', session.token);
      clock.time += 400 * DAY_MS;
      await runMaintenance(stores, clock.time);
      expect((await postRefresh(refreshToken)).json().deletedUserId).toBe(session.user.id);
    });

    test('makes the next sign-in a new user', async () => {
      await sendRequest('DELETE', '/account', session.token);
      const { token, user } = await signInSecondDevice();
      expect(user.id).not.toBe(session.user.id);
      expect(await getPullStatus(token)).toBe(200);
    });
  });

  test('maintenance deletes only the expired tokens', async () => {
    await runMaintenance(stores, clock.time + DAY_MS);
    expect(await stores.accounts.findToken(hashToken(session.token))).toBeUndefined();
    expect(await stores.accounts.findToken(hashToken(session.refreshToken))).toBeDefined();
  });
});
