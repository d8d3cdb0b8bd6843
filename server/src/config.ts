import { statSync } from 'node:fs';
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
  .refine(
    (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory(),
    'Expected an existing directory',
  );

const originSchema = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'Expected an origin such as https://app.example.com, with no path',
  );

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected an IP address or a CIDR range',
});

export const portSchema = z.coerce.number('Expected a port number').int().min(0).max(65_535);

export const configSchema = z.object({
  DATABASE_URL: z
    .string('Required, for example postgres://user:password@localhost/flashcards')
    .regex(/^postgres(ql)?:\/\//, 'Expected a URL such as postgres://user:password@localhost/flashcards'),
  HOST: z
    .union([z.ipv6(), z.hostname()], { error: 'Expected an IP address or a host name' })
    .default('localhost'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  GOOGLE_CLIENT_IDS: createListSchema(z.string().endsWith('.apps.googleusercontent.com')),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUST_PROXY: createListSchema(proxyAddressSchema),
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' }).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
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
