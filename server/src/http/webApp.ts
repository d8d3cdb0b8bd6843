import { basename } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { handleNotFound } from './errors';

/** Expo's export puts an MD5 of the content in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

function getCacheControl(filePath: string) {
  return CONTENT_HASH_PATTERN.test(basename(filePath)) ? 'public, max-age=31536000, immutable' : 'no-cache';
}

function isPageRequest({ method, headers }: FastifyRequest) {
  return (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html');
}

/** Serves Expo's single-page web export. The app routes in the browser, so every page is index.html. */
export async function registerWebApp(server: FastifyInstance, directory: string) {
  await server.register(staticFiles, {
    root: directory,
    // Byte ranges would refer to the file before compression.
    acceptRanges: false,
    cacheControl: false,
    setHeaders: (response, filePath) => response.setHeader('cache-control', getCacheControl(filePath)),
  });
  server.setNotFoundHandler((request, reply) =>
    isPageRequest(request) ? reply.sendFile('index.html') : handleNotFound(request, reply),
  );
}
