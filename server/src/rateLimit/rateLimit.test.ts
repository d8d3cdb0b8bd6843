import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import {
  createTestServer,
  openTestStores,
  signInGuest,
  signInUser,
  storeKinds,
} from '../../../test/support/server';
import { configSchema } from '../config';

// The addresses are from the ranges reserved for documentation, and `inject` opens no connection.
const PROXY_ADDRESS = '192.0.2.1';
const config = configSchema.parse({ ANONYMOUS_RATE_LIMIT: '2', RATE_LIMIT: '1', TRUST_PROXY: PROXY_ADDRESS });

describe.each(storeKinds)('rate limits on %s stores', (kind) => {
  const clock = createTestClock();
  let stores, server;

  const createInstance = () => createTestServer({ config, stores, getTime: () => clock.time });
  const createGuestRequest = (remoteAddress = '127.0.0.1', headers = {}) => ({
    method: 'POST',
    url: '/auth/guest',
    remoteAddress,
    headers,
  });

  async function sendInOrder(requests) {
    const statusCodes = [];
    for (const request of requests) statusCodes.push((await server.inject(request)).statusCode);
    return statusCodes;
  }

  beforeAll(async () => {
    const opened = await openTestStores(kind);
    stores = opened.stores;
    server = await createInstance();
    return opened.close;
  });

  beforeEach(() => {
    clock.time += MINUTE_MS;
  });

  test('a refusal says when to retry', async () => {
    await sendInOrder([createGuestRequest(), createGuestRequest()]);
    const response = await server.inject(createGuestRequest());
    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': '60' } });
    expect(response.json().code).toBe('rateLimited');
  });

  test('the count restarts each minute', async () => {
    await sendInOrder(Array(3).fill(createGuestRequest()));
    clock.time += MINUTE_MS;
    expect(await sendInOrder(Array(3).fill(createGuestRequest()))).toEqual([200, 200, 429]);
  });

  test('concurrent requests to two instances share one limit', async () => {
    const instances = [server, await createInstance()];
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => instances[index % 2].inject(createGuestRequest())),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(2);
  });

  test('an instance with a slow clock does not reset the count', async () => {
    await stores.rateLimits.countRequest('key', clock.time);
    await stores.rateLimits.countRequest('key', clock.time - MINUTE_MS);
    expect(await stores.rateLimits.countRequest('key', clock.time)).toBe(3);
  });

  test('users who share an address have separate limits', async () => {
    const [ada, ben] = [await signInUser(server, 'ada'), await signInUser(server, 'ben')];
    const requests = [ada, ben, ada].map(({ headers }) => ({ url: '/sync/pull', headers }));
    expect(await sendInOrder(requests)).toEqual([200, 200, 429]);
  });

  test('guests who share an address share a limit', async () => {
    const body = { query: 'kissa', sourceLang: 'fi', targetLang: 'en' };
    const guests = [await signInGuest(server), await signInGuest(server)];
    const requests = guests.map(({ headers }) => ({ method: 'POST', url: '/translate', headers, body }));
    expect(await sendInOrder(requests)).toEqual([200, 429]);
  });

  test('IPv6 addresses are counted by their /64', async () => {
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1'];
    expect(await sendInOrder(addresses.map((address) => createGuestRequest(address)))).toEqual([
      200, 200, 429, 200,
    ]);
  });

  test.each([
    ['used from a trusted proxy', PROXY_ADDRESS, [200, 200, 200]],
    ['ignored from any other peer', '192.0.2.2', [200, 200, 429]],
  ])('X-Forwarded-For is %s', async (_name, peerAddress, expected) => {
    const requests = [1, 2, 3].map((host) =>
      createGuestRequest(peerAddress, { 'x-forwarded-for': `203.0.113.${host}` }),
    );
    expect(await sendInOrder(requests)).toEqual(expected);
  });

  test('/health is not limited', async () => {
    expect(await sendInOrder(Array(3).fill('/health'))).toEqual([200, 200, 200]);
  });
});
