import ky from 'ky';
import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  path: string;
  method?: 'get' | 'post' | 'delete';
  json?: unknown;
  searchParams?: Record<string, string | number | undefined>;
  accept?: string;
  token?: string;
  signal?: AbortSignal;
  /** The request fails after this long without receiving anything. */
  timeoutMs?: number;
  /** Receives the body of a successful response piece by piece. */
  onText?: (text: string) => void;
}

/** Resolves to the response body. Every failure is an `ApiError`, unless `signal` was aborted. */
export type HttpClient = (request: HttpRequest) => Promise<string>;

async function readBody(response: Response, onText: (text: string) => void): Promise<string> {
  const reader = response.body?.pipeThrough(new TextDecoderStream()).getReader();
  let body = '';
  for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
    body += chunk.value;
    onText(chunk.value);
  }
  return body;
}

async function toApiError(response: Response): Promise<ApiError> {
  // A proxy in front of the server may answer with HTML.
  const body = (await response.json().catch(() => ({}))) as Record<string, unknown>;
  return new ApiError('http', response.status, body);
}

export function createHttpClient(baseUrl: string): HttpClient {
  // Callers decide on retries, and ky's own timeout would not cover a stalled body.
  const client = ky.create({ prefixUrl: baseUrl, retry: 0, timeout: false, throwHttpErrors: false });

  return async ({
    path,
    accept = 'application/json',
    token,
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    onText,
    ...options
  }) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const headers = { accept, ...(token && { authorization: `Bearer ${token}` }) };
      const response = await client(path, { ...options, headers, signal: controller.signal });
      if (!response.ok) throw await toApiError(response);
      return await readBody(response, (text) => {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, timeoutMs);
        onText?.(text);
      });
    } catch (error) {
      if (error instanceof ApiError || signal?.aborted) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
