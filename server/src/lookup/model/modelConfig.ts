import { z } from 'zod';
import { parseEnvironment } from '../../config';

export interface ModelConfig {
  /** The base URL of an OpenAI-compatible API, ending in `/v1`. */
  url: string;
  name: string;
  apiKey: string | null;
  /** The maximum number of calls in flight from one server instance. */
  concurrency: number;
  /** The longest wait in the queue, and for each chunk of a reply. */
  timeoutMs: number;
}

const environmentSchema = z.object({
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an HTTP URL such as http://127.0.0.1:11434/v1' })
    .regex(/\/v1\/?$/, 'Expected a URL that ends in /v1'),
  MODEL_NAME: z.string('Required when MODEL_URL is set'),
  MODEL_API_KEY: z.string().nullable().default(null),
  MODEL_CONCURRENCY: z.coerce.number().int().min(1).default(2),
  // Below the app's 20 s timeout, so that a stall is reported as a failure and refunded.
  MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(300_000).default(15_000),
});

/** Returns null if `MODEL_URL` is unset. */
export function readModelConfig(environment: Record<string, string | undefined>): ModelConfig | null {
  if (!environment.MODEL_URL) return null;
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    url: variables.MODEL_URL,
    name: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
    concurrency: variables.MODEL_CONCURRENCY,
    timeoutMs: variables.MODEL_TIMEOUT_MS,
  };
}
