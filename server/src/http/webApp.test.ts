import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { configSchema } from '../config';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const WASM_PATH = `/assets/__node_modules/expo-sqlite/wa-sqlite.${HASH}.wasm`;
const files = {
  '/index.html': '<!doctype html><title>App</title>',
  '/sw.js': 'self.skipWaiting();',
  [BUNDLE_PATH]: 'console.log(1);'.repeat(200),
  [WASM_PATH]: '\0asm'.repeat(500),
};
const pageHeaders = { accept: 'text/html,*/*;q=0.8' };

const directory = await mkdtemp(join(tmpdir(), 'flashcard-web-'));
afterAll(() => rm(directory, { recursive: true }));
for (const [path, content] of Object.entries(files)) {
  await mkdir(dirname(join(directory, path)), { recursive: true });
  await writeFile(join(directory, path), content);
}
const server = await createTestServer({
  config: configSchema.parse({ WEB_APP_DIR: directory, WEB_CONNECT_ORIGINS: 'https://errors.example.com' }),
});

test.each(['/', '/translate?query=e.g.', '/wordbook/1/edit'])(
  'the page %s is an uncached index.html',
  async (url) => {
    expect(await server.inject({ url, headers: pageHeaders })).toMatchObject({
      statusCode: 200,
      body: files['/index.html'],
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each([
  ['an unknown API route', { url: '/sync/unknown' }],
  ['a missing bundle', { url: '/_expo/static/js/web/old.js', headers: { accept: '*/*' } }],
  ['a POST from a page', { method: 'POST', url: '/unknown', headers: pageHeaders }],
])('%s gets a JSON 404', async (_name, request) => {
  const response = await server.inject(request);
  expect([response.statusCode, response.json().code]).toEqual([404, 'notFound']);
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  [WASM_PATH, 'public, max-age=31536000, immutable'],
  ['/sw.js', 'no-cache'],
])('%s has Cache-Control: %s', async (url, expected) => {
  expect((await server.inject(url)).headers['cache-control']).toBe(expected);
});

test.each([BUNDLE_PATH, WASM_PATH])('%s is compressed', async (url) => {
  const response = await server.inject({ url, headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(response.rawPayload).toString()).toBe(files[url]);
});

test('the content security policy allows WebAssembly and WEB_CONNECT_ORIGINS', async () => {
  const directives = (await server.inject('/')).headers['content-security-policy'].split(';');
  expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
  expect(directives).toContain("connect-src 'self' blob: data: https://errors.example.com");
});

test('a page on plain HTTP is not upgraded to HTTPS', async () => {
  expect((await server.inject('/')).headers['content-security-policy']).not.toContain(
    'upgrade-insecure-requests',
  );
});

test('no opener policy severs the sign-in popup', async () => {
  expect((await server.inject('/')).headers).not.toHaveProperty('cross-origin-opener-policy');
});
