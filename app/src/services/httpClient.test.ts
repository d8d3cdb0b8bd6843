import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from './httpClient';

async function createClient(handleResponse) {
  const server = createServer((_request, response) => handleResponse(response)).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${server.address().port}`);
}

test('times out when the response body stalls', async () => {
  const sendRequest = await createClient((response) => response.write('first part'));

  await expect(sendRequest({ path: '', timeoutMs: 200 })).rejects.toMatchObject({ kind: 'timeout' });
});

test('reports a dropped connection as unreachable', async () => {
  const sendRequest = await createClient((response) => response.destroy());

  await expect(sendRequest({ path: '' })).rejects.toMatchObject({ kind: 'unreachable' });
});

test('reports the status of an error whose body is not JSON', async () => {
  const sendRequest = await createClient((response) => response.writeHead(502).end('<html>'));

  await expect(sendRequest({ path: '' })).rejects.toMatchObject({ kind: 'http', status: 502 });
});
