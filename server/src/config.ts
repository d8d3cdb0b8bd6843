import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const directorySchema = z
  .string()
  .transform((path) => resolve(path))
  .refine((path) => existsSync(path) && statSync(path).isDirectory(), 'Expected an existing directory');

const originSchema = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'Expected an origin such as https://app.example.com, with no path',
  );

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

const requestsPerMinuteSchema = z.coerce.number('Expected a number of requests per minute').int().positive();

export const portSchema = z.coerce.number('Expected a port number from 0 to 65535').int().min(0).max(65_535);

export const databaseUrlSchema = z
  .string('Expected a URL such as postgres://user:password@localhost/flashcards')
  .regex(/^postgres(ql)?:\/\//);

/** The MODEL_* variables are declared in lookup/model/modelConfig.ts. */
export const configSchema = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], { error: 'Expected an IP address or a host name' })
    .default('127.0.0.1'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['warn', 'info']).default('info'),
  GOOGLE_CLIENT_IDS: createListSchema(z.string().min(1)),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUST_PROXY: createListSchema(proxyAddressSchema),
  RATE_LIMIT: requestsPerMinuteSchema.default(6000),
  ANONYMOUS_RATE_LIMIT: requestsPerMinuteSchema.default(600),
  WEB_APP_DIR: directorySchema.optional(),
  WEB_CONNECT_ORIGINS: createListSchema(originSchema),
  DICTIONARY_DIR: directorySchema.optional(),
  WORDLIST_DIR: directorySchema.optional(),
});
export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error names each invalid variable but not its value, which may be secret. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.infer<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}
