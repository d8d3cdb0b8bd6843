import { randomUUID } from 'node:crypto';
import { guestSessionSchema, sessionSchema, type Session } from '@flashcard/core/model/account';
import { createStamp } from '@flashcard/core/sync/stamp';
import { encodeWireRow } from '@flashcard/core/sync/wireRow';
import { configSchema } from '@flashcard/server/config';
import { createServer, type ServerServices } from '@flashcard/server/createServer';
import { createLogger } from '@flashcard/server/http/logging';
import { openDictionaries } from '@flashcard/server/lookup/dictionaries/openDictionaries';
import { createPostgresStores } from '@flashcard/server/stores';
import type { FastifyInstance } from 'fastify';
import { createMemoryStores } from '../../dev/serverStandIns/memoryStores';
import { createTestDatabase } from './postgres';

/** For `describe.each`, so that both implementations pass the same contract tests. */
export const storeKinds = ['postgres', 'memory'] as const;

export async function openTestStores(kind: (typeof storeKinds)[number]) {
  if (kind === 'memory') return { stores: createMemoryStores(), close: async () => undefined };
  const { database, drop } = await createTestDatabase();
  return { stores: createPostgresStores(database), close: drop };
}

/** Defaults to in-memory stores and a verifier that accepts any ID token as the subject of a user. */
export async function createTestServer(overrides: Partial<ServerServices> = {}) {
  return createServer({
    config: configSchema.parse({}),
    stores: createMemoryStores(),
    verifyIdToken: async (subject) => ({ subject, email: `${subject}@example.com` }),
    dictionaries: overrides.dictionaries ?? (await openDictionaries()),
    modelConfig: null,
    getTime: Date.now,
    ...overrides,
  });
}

/** The production logger, writing to memory. */
export function createCapturingLogger() {
  const lines: string[] = [];
  return {
    logger: createLogger('info', { write: (line) => lines.push(line) }),
    readLog: () => lines.join(''),
  };
}

export function createBearerHeaders(token: string) {
  return { authorization: `Bearer ${token}` };
}

export async function signInGuest(server: FastifyInstance) {
  const { token } = guestSessionSchema.parse((await server.inject().post('/auth/guest')).json());
  return { token, headers: createBearerHeaders(token) };
}

export async function signInUser(server: FastifyInstance, subject: string) {
  const session = sessionSchema.parse(
    (await server.inject().post('/auth/google').body({ idToken: subject })).json(),
  );
  return { ...session, headers: createBearerHeaders(session.token) };
}

/** Gives a user one synced row. */
export async function pushTag(server: FastifyInstance, { token }: Session, name: string) {
  const stamp = createStamp(Date.now(), '00000000');
  const wireRow = encodeWireRow({
    kind: 'tag',
    id: randomUUID(),
    fields: { name, color: 'blue', restored: false },
    stamps: { name: stamp, color: stamp, restored: stamp },
    deletedStamps: null,
  });
  return server
    .inject()
    .post('/sync/push')
    .headers(createBearerHeaders(token))
    .body({ rows: { tag: [wireRow] } });
}
