import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { runAdminQuery } from '../../../test/support/postgres';
import { createCapturingLogger, createTestServer, pushTag, signInUser } from '../../../test/support/server';

const SECRET = 'ephemeral';

async function createLoggingServer() {
  const { logger, readLog } = createCapturingLogger();
  return { server: await createTestServer({ logger }), readLog };
}

async function verifyWithWrongAudience() {
  const key = new Uint8Array(32);
  const token = await new SignJWT({ email: SECRET }).setProtectedHeader({ alg: 'HS256' }).sign(key);
  await jwtVerify(token, key, { audience: 'other' });
}

describe('a failed request', () => {
  test.each([
    ['pg', () => runAdminQuery(sql`SELECT ${SECRET}::integer`), '"code":"22P02"'],
    ['jose', verifyWithWrongAudience, 'ERR_JWT_CLAIM_VALIDATION_FAILED'],
    ['JSON.parse', async () => JSON.parse(SECRET), 'SyntaxError'],
    ['a cause', () => Promise.reject(new Error('Failed', { cause: new RangeError(SECRET) })), 'RangeError'],
    [
      'a message that resembles a stack',
      () => Promise.reject(new Error(`\n    at ${SECRET}`)),
      'logging.test.ts',
    ],
  ])('is logged without the data in an error from %s', async (_name, handler, expectedDetail) => {
    const { server, readLog } = await createLoggingServer();
    await server.get('/failure', handler).inject('/failure');
    expect(readLog()).toContain(expectedDetail);
    expect(readLog()).not.toContain(SECRET);
  });
});

test("an error's message does not become the message of the line", () => {
  const { logger, readLog } = createCapturingLogger();
  const error = new Error(SECRET);
  logger.error(error);
  logger.error({ err: error });
  logger.error({ err: error }, error.message);
  expect(readLog().match(/"msg":".*"/g)).toEqual(Array(3).fill('"msg":"Error"'));
});

test('requests are logged without their URL, body, tokens or address', async () => {
  const { server, readLog } = await createLoggingServer();
  const session = await signInUser(server, SECRET);
  const headers = { ...session.headers, 'content-type': 'application/json' };
  await pushTag(server, session, SECRET);
  await server.inject({ method: 'POST', url: '/translate', headers, body: `{"query": ${SECRET}` });
  await server.inject({ url: `/sync/pull?mark=${SECRET}`, headers });
  await server.inject(`/${SECRET}`);
  await server.inject(`/${SECRET}%zz`);

  expect(readLog()).toContain('"route":"/sync/pull"');
  for (const value of [SECRET, session.token, session.refreshToken, '127.0.0.1']) {
    expect(readLog()).not.toContain(value);
  }
});

test("an account deletion is logged with the user's id", async () => {
  const { server, readLog } = await createLoggingServer();
  const { headers, user } = await signInUser(server, 'ada');
  await server.inject({ method: 'DELETE', url: '/account', headers });
  expect(readLog()).toContain(`"deletedUserId":"${user.id}"`);
});
