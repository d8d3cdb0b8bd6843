import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

const MAX_REPORTED_ISSUES = 5;

/** Replies with `statusCode` and the body `{ code, message, ...details }`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

function describeIssues(error: ZodError) {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).send({ code: error.code, message: error.message, ...error.details });
  }
  if (error instanceof ZodError) {
    return reply.code(400).send({ code: 'invalidRequest', message: describeIssues(error) });
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalidRequest', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ code: 'internal', message: 'Internal server error' });
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply) {
  return reply.code(404).send({ code: 'notFound', message: 'No route matches the method and path' });
}
