import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { promisify } from 'node:util';
import { learnerLevels } from '@flashcard/core/model/wordlist';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { TEST_USER_ID_TOKEN } from '../../dev/testUser';
import { createTestDatabase } from '../../test/support/postgres';
import { startServerProcess } from '../../test/support/serverProcess';
import { createPostgresAccountStore } from './accounts/postgresAccountStore';

const runCommand = promisify(execFile);
const jsonHeaders = { 'content-type': 'application/json' };
const { url, database, drop } = await createTestDatabase();
let server;

function startProductionServer(environment = {}) {
  return startServerProcess(['server/dist/main.js'], { DATABASE_URL: url, ...environment });
}

function postJson(path, body, headers = {}) {
  return fetch(server.origin + path, {
    method: 'POST',
    headers: { ...jsonHeaders, ...headers },
    body: JSON.stringify(body),
  });
}

async function postAsGuest(path, body) {
  const { token } = await (await postJson('/auth/guest')).json();
  return (await postJson(path, body, { authorization: `Bearer ${token}` })).json();
}

beforeAll(async () => {
  await runCommand('npm', ['run', 'build', '--workspace', 'server']);
  server = await startProductionServer({ NODE_ENV: 'development', GOOGLE_CLIENT_IDS: 'web-client' });
});

afterAll(async () => {
  await server?.stop();
  await drop();
});

// Language data loads on first use, and plain Node resolves packages more strictly than tsx does.
test.each([
  ['ephemeral', 'en', 'short time'],
  ['猫', 'zh-Hans', 'cat'],
])('the bundle looks up %s', async (query, sourceLang, expected) => {
  const { meanings } = await postAsGuest('/translate', { query, sourceLang, targetLang: 'en' });
  expect(meanings).toContainEqual(expect.stringContaining(expected));
});

test.each([
  ['en', 'Fame is ephemeral.'],
  ['zh-Hans', '我们在图书馆讨论哲学。'],
  ['ja', '図書館で哲学を勉強する。'],
])('the bundle picks words from a text in %s', async (sourceLang, text) => {
  const { words } = await postAsGuest('/wordlists/from-text', {
    text,
    sourceLang,
    targetLang: 'en',
    level: learnerLevels[0],
  });
  expect(words.length).toBeGreaterThan(0);
});

test('the bundle finds the word lists beside it', async () => {
  const wordlists = await (await fetch(`${server.origin}/wordlists`)).json();
  expect(wordlists.length).toBeGreaterThan(0);
});

test('refuses the test user of the dev entry', async () => {
  expect((await postJson('/auth/google', { idToken: TEST_USER_ID_TOKEN })).status).toBe(401);
});

test.each([
  ['unset', ''],
  ['the URL of a missing database', url.replace('flashcard_test_', 'flashcard_missing_')],
])('exits with one line if DATABASE_URL is %s', async (_name, databaseUrl) => {
  await expect(startProductionServer({ DATABASE_URL: databaseUrl })).rejects.toThrow(
    /^Exit code 1: DATABASE_URL: .+\n$/,
  );
});

test('exits with one line if PORT is in use', async () => {
  await expect(startProductionServer({ PORT: new URL(server.origin).port })).rejects.toThrow(
    /^Exit code 1: PORT: port \d+ is in use.+\n$/,
  );
});

test('finishes a request in progress on SIGTERM, then exits with 0', async () => {
  const { origin, stop } = await startProductionServer();
  onTestFinished(() => stop('SIGKILL'));
  const pendingRequest = request(`${origin}/auth/guest`, {
    method: 'POST',
    headers: { ...jsonHeaders, expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const exitCode = stop('SIGTERM');
  const isHealthy = () =>
    fetch(`${origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isHealthy, { timeout: 20_000 }).toBe(false);
  const [response] = await once(pendingRequest.end('{}'), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('deleteAccounts.js deletes the given user', async () => {
  const accounts = createPostgresAccountStore(database);
  const { id } = await accounts.upsertUser({ subject: 'ada', email: 'ada@example.com' });
  await runCommand(process.execPath, ['server/dist/deleteAccounts.js', id], {
    env: { ...process.env, DATABASE_URL: url },
  });
  expect(await accounts.findUser(id)).toBeUndefined();
});
