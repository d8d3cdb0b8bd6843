import { PassThrough } from 'node:stream';
import { AUTO_LANGUAGE, findLanguage } from '@flashcard/core/model/languages';
import { LOOKUP_STREAM_TYPE, lookupRequestSchema, type LookupResult } from '@flashcard/core/model/lookup';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { LookupService } from './lookupService';
import { QuotaExceededError } from './model/modelError';
import { createModelCall } from './modelCall';

const bodySchema = lookupRequestSchema
  .refine(({ sourceLang }) => sourceLang === AUTO_LANGUAGE || findLanguage(sourceLang), {
    path: ['sourceLang'],
    error: 'Unknown language',
  })
  .refine(({ targetLang }) => findLanguage(targetLang), { path: ['targetLang'], error: 'Unknown language' });

/** The response starts with the first event, so that an earlier failure still gets an error status. */
function createEventStream(reply: FastifyReply) {
  const stream = new PassThrough();
  let hasStarted = false;
  return {
    send(result: LookupResult): void {
      stream.write(`data: ${JSON.stringify(result)}\n\n`);
      if (hasStarted) return;
      hasStarted = true;
      // Both headers tell proxies not to buffer the events.
      reply.headers({ 'cache-control': 'no-store, no-transform', 'x-accel-buffering': 'no' });
      reply.type(`${LOOKUP_STREAM_TYPE}; charset=utf-8`).send(stream);
    },
    end: () => stream.end(),
  };
}

export async function registerLookupRoutes(server: FastifyInstance, { lookups }: { lookups: LookupService }) {
  server.get('/capabilities', async () => lookups.capabilities);

  server.post('/translate', { onRequest: server.requireCaller }, async (request, reply) => {
    const body = bodySchema.parse(request.body);
    const call = createModelCall(request, reply, body.background);

    if (request.headers.accept?.includes(LOOKUP_STREAM_TYPE)) {
      const events = createEventStream(reply);
      await lookups.lookUp(body, call, events.send).then(events.send).finally(events.end);
      return reply;
    }

    const result = await lookups.lookUp(body, call);
    if (result.modelStatus === 'quotaExceeded') throw new QuotaExceededError();
    return result;
  });
}
