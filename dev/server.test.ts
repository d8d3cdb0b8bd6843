import { afterAll, expect, test } from 'vitest';
import { DEV_SERVER_ARGUMENTS, startServerProcess } from '../test/support/serverProcess';
import { TEST_USER, TEST_USER_ID_TOKEN } from './testUser';

const server = await startServerProcess(DEV_SERVER_ARGUMENTS);
afterAll(() => server.stop());

function postIdToken(idToken) {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${server.origin}/auth/google`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ idToken }),
  });
}

test('says that it uses the stand-in when DATABASE_URL is unset', () => {
  expect(server.output.stdout).toContain('in-memory stand-in');
});

test('signs the test user in', async () => {
  const response = await postIdToken(TEST_USER_ID_TOKEN);
  expect((await response.json()).user).toMatchObject(TEST_USER);
});

test('refuses any other ID token', async () => {
  expect((await postIdToken('other')).status).toBe(401);
});

test.each(['http://localhost:8081', 'http://127.0.0.1:8081'])(
  'allows requests from the app at %s',
  async (origin) => {
    const response = await fetch(`${server.origin}/health`, { headers: { origin } });
    expect(response.headers.get('access-control-allow-origin')).toBe(origin);
  },
);
