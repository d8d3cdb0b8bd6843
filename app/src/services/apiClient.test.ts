import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestServer, signInUser } from '../../../test/support/server';
import { createApiClient } from './apiClient';
import { createHttpClient } from './httpClient';

const pullRequest = { path: 'sync/pull', searchParams: { since: 0 } };
const lookupRequest = {
  path: 'translate',
  method: 'post',
  json: { query: 'cat', sourceLang: 'en', targetLang: 'en' },
};

let server;
let state;
let api;
let userId;

beforeEach(async () => {
  server = await createTestServer();
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  state = { session: await signInUser(server, 'first'), isExpired: false, guestToken: null };
  userId = state.session.user.id;
  api = createApiClient(createHttpClient(origin), state);
});

afterEach(() => server.close());

test('replaces a refused guest token', async () => {
  Object.assign(state, { session: null, guestToken: 'refused' });

  expect(JSON.parse(await api.sendAsLearner(lookupRequest))).toMatchObject({ headword: 'cat' });
});

test('refreshes the session once for concurrent requests that get 401', async () => {
  state.session.token = 'refused';

  await Promise.all([api.sendAsUser(userId, pullRequest), api.sendAsUser(userId, pullRequest)]);

  expect(state.session.token).not.toBe('refused');
  expect(state.isExpired).toBe(false);
});

test('keeps the session but marks it expired when the refresh token is refused', async () => {
  Object.assign(state.session, { token: 'refused', refreshToken: 'refused' });

  await expect(api.sendAsUser(userId, pullRequest)).rejects.toMatchObject({ kind: 'signInRequired' });
  expect(state).toMatchObject({ isExpired: true, session: { user: { id: userId } } });
});

test('looks up as a guest while the session is expired', async () => {
  state.isExpired = true;

  expect(JSON.parse(await api.sendAsLearner(lookupRequest))).toMatchObject({ headword: 'cat' });
});

test("refuses one account's request after another account has signed in", async () => {
  state.session = await signInUser(server, 'second');

  await expect(api.sendAsUser(userId, pullRequest)).rejects.toMatchObject({ kind: 'signInRequired' });
});
