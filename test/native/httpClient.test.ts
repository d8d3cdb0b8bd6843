// ky detects features when it is imported, so the phone's globals are installed first.
import { takeNativeRequest } from './support/nativeFetch';
import { createHttpClient } from '../../app/src/services/httpClient';

const sendRequest = createHttpClient('https://api.invalid');

test('the method, URL, headers and JSON body reach the native module', async () => {
  const reply = sendRequest({
    path: 'translate',
    method: 'post',
    searchParams: { limit: 5 },
    json: { query: '你好' },
    token: 'abc',
  });
  const request = await takeNativeRequest();
  request.sendResponse(200, []);
  await reply;

  expect(request).toMatchObject({
    url: 'https://api.invalid/translate?limit=5',
    method: 'POST',
    headers: { authorization: 'Bearer abc', 'content-type': 'application/json' },
    body: '{"query":"你好"}',
  });
});

test('a character that is split between two chunks is decoded whole', async () => {
  const bytes = Buffer.from('你好');
  const texts = [];
  const reply = sendRequest({ path: 'translate', onText: (text) => texts.push(text) });

  (await takeNativeRequest()).sendResponse(200, [bytes.subarray(0, 4), bytes.subarray(4)]);

  expect(await reply).toBe('你好');
  expect(texts).toEqual(['你', '好']);
});

test('an error status becomes an ApiError', async () => {
  const reply = sendRequest({ path: 'translate' });
  (await takeNativeRequest()).sendResponse(429, [Buffer.from('{}')]);
  await expect(reply).rejects.toMatchObject({ kind: 'http', status: 429 });
});

test('aborting cancels the native request', async () => {
  const controller = new AbortController();
  const reply = sendRequest({ path: 'translate', signal: controller.signal });
  await takeNativeRequest();

  controller.abort();

  await expect(reply).rejects.toThrow('The native request was cancelled');
});

test('a request without a response times out', async () => {
  await expect(sendRequest({ path: 'translate', timeoutMs: 10 })).rejects.toMatchObject({ kind: 'timeout' });
});
