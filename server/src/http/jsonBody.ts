import type { FastifyInstance } from 'fastify';

/** Fastify refuses an empty body that has a JSON content type, which many clients send with every request. */
export function allowEmptyJsonBody(server: FastifyInstance) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else parseJson(request, body, done);
  });
}
