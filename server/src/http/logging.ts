import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LogFn, type Logger } from 'pino';
import type { Config } from '../config';

/** Properties of Node, pg and HTTP client errors that identify a failure and never hold request data. */
const SAFE_ERROR_PROPERTIES = ['code', 'syscall', 'status', 'table', 'column', 'constraint', 'routine'];

/** Omits the message: those of pg, jose and `JSON.parse` quote their input, which may be a token or a learner's text. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => SAFE_ERROR_PROPERTIES.includes(name))),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern, because the URL may hold a learner's text. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** pino and Fastify copy an error's message into the line's `msg`, where no serializer sees it. */
function logWithoutErrorMessage(this: Logger, parameters: Parameters<LogFn>, log: LogFn) {
  const [first, message]: unknown[] = parameters;
  const fields: { err?: unknown } = first instanceof Error ? { err: first } : Object(first);
  const hasErrorMessage =
    fields.err instanceof Error && (message === undefined || message === fields.err.message);
  if (hasErrorMessage) log.call(this, fields, 'Error');
  else log.apply(this, parameters);
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream) {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: serializeRequest },
      hooks: { logMethod: logWithoutErrorMessage },
    },
    destination,
  );
}
