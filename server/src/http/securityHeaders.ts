import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function registerSecurityHeaders(server: FastifyInstance, config: Config) {
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // expo-sqlite compiles WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // The document picker returns a file as a blob: or data: URL.
        connectSrc: ["'self'", 'blob:', 'data:', ...config.WEB_CONNECT_ORIGINS],
        // react-native-web inserts style elements.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // This directive would break a server on plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    // This header would sever the sign-in popup from the window that opened it.
    crossOriginOpenerPolicy: false,
  });
  await server.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
