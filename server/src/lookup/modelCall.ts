import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ModelCall } from './model/languageModel';
import { ModelError } from './model/modelError';

/** A call that counts against the quota of `request.caller` and is aborted when the client disconnects. */
export function createModelCall(
  request: FastifyRequest,
  reply: FastifyReply,
  isBackground = false,
): ModelCall {
  // `request.signal` follows the request's `close` event, which Node emits once the body has been read.
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  if (reply.raw.destroyed) controller.abort();

  return {
    quotaOwner: { kind: request.caller.kind, id: request.caller.id, address: request.ip },
    isBackground,
    signal: controller.signal,
    logError(error) {
      if (error instanceof ModelError) request.log.warn({ reason: error.message }, 'Model call failed');
      else request.log.error({ err: error }, 'Model call failed');
    },
  };
}
