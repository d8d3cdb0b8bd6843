import { constants as zlibConstants } from 'node:zlib';
import { initialPosition, MAX_BATCH_ROWS, type PushResponse } from '@flashcard/core/sync/protocol';
import { rowKinds } from '@flashcard/core/sync/row';
import { countWireRows, type WireRow } from '@flashcard/core/sync/wireRow';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { SyncStore } from './syncStore';
import { validateRows } from './validateRows';

/** Holds `MAX_BATCH_LENGTH` code units of three bytes each, followed by the largest valid row. */
const PUSH_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

// The fastest levels make a page about a tenth larger than the defaults do, in a fraction of the time.
const pageCompression = {
  brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
};

const positionSchema = z.object({
  since: z.coerce.number().int().min(0).default(initialPosition.since),
  mark: z
    .string()
    .regex(/^[\w-]{0,64}$/)
    .default(initialPosition.mark),
});

const pullRequestSchema = positionSchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_BATCH_ROWS).default(MAX_BATCH_ROWS),
});

// Only the id is checked here, since a rejection must name it. `validateRows` checks the rest.
const wireRowSchema = z.custom<WireRow>(
  (value) => Array.isArray(value) && typeof value[0] === 'string',
  'Expected an array that starts with an id',
);

const pushRequestSchema = positionSchema.extend({
  rows: z
    .partialRecord(z.enum(rowKinds), z.array(wireRowSchema))
    .refine((rows) => countWireRows(rows) <= MAX_BATCH_ROWS, `Expected at most ${MAX_BATCH_ROWS} rows`),
});

function createUnknownMarkError(): HttpError {
  return new HttpError(409, 'unknownMark', 'since or mark is not in the history of this account');
}

interface SyncRouteOptions {
  store: SyncStore;
  getTime: () => number;
}

export async function syncRoutes(server: FastifyInstance, { store, getTime }: SyncRouteOptions) {
  server.addHook('onRequest', server.requireUser);

  server.post('/sync/push', { bodyLimit: PUSH_BODY_LIMIT_BYTES }, async (request): Promise<PushResponse> => {
    const { rows: wireRows, ...position } = pushRequestSchema.parse(request.body);
    const { rows, rejected } = validateRows(wireRows);
    const cursor = await store.pushRows(request.caller.id, position, rows, getTime());
    if (!cursor) throw createUnknownMarkError();
    return { ...cursor, rejected, serverTime: getTime() };
  });

  server.get('/sync/pull', { compress: pageCompression }, async (request, reply) => {
    const page = await store.pullRows(request.caller.id, pullRequestSchema.parse(request.query));
    if (!page) throw createUnknownMarkError();
    const { next, remaining, rowsJson } = page;
    reply.type('application/json');
    return `{"next":${JSON.stringify(next)},"remaining":${remaining},"rows":${rowsJson},"serverTime":${getTime()}}`;
  });
}
