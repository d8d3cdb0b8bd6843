import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback server that accepts Sentry envelopes and records everything that it is sent. */
export async function startSentryReceiver() {
  const requests: { url?: string; headers: object; body: string }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    /** An envelope has three lines: its header, the item's header and the event. */
    getEvents: () => requests.map(({ body }): unknown => JSON.parse(body.split('\n')[2] ?? '')),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
