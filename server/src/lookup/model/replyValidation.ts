import type { z } from 'zod';
import { ModelError } from './modelError';

export function parseReplyJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ModelError('invalid', 'The reply is not JSON');
  }
}

export function validateReply<Reply>(schema: z.ZodType<Reply>, value: unknown): Reply {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const path = parsed.error.issues[0]?.path.join('.');
  throw new ModelError('invalid', `The reply does not match the schema at "${path}"`);
}

/** The only retry of a model call: neither the HTTP client nor the queue repeats one. */
export async function retryInvalidReply<Reply>(runAttempt: () => Promise<Reply>): Promise<Reply> {
  try {
    return await runAttempt();
  } catch (error) {
    if (error instanceof ModelError && error.code === 'invalid') return runAttempt();
    throw error;
  }
}
