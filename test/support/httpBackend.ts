import { UnknownMarkError, type SyncBackend } from '@flashcard/core/sync/protocol';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sends a POST request if there is a `body`, otherwise a GET request. */
export type Transport = (path: string, body?: string) => Promise<{ statusCode: number; body: string }>;

export function createHttpBackend(transport: Transport): SyncBackend {
  async function sendRequest<Response>(path: string, requestBody?: string): Promise<Response> {
    const { statusCode, body } = await transport(path, requestBody);
    if (statusCode === 409) throw new UnknownMarkError();
    if (statusCode !== 200) throw new Error(`HTTP ${statusCode}: ${body}`);
    return JSON.parse(body) as Response;
  }

  return {
    push: (request) => sendRequest('/sync/push', JSON.stringify(request)),
    pull: ({ since, mark, limit }) => sendRequest(`/sync/pull?since=${since}&mark=${mark}&limit=${limit}`),
  };
}

/** Reaches a server process over the network, with the app's timeout. */
export function createFetchTransport(origin: string, token: string): Transport {
  return async (path, body) => {
    const response = await fetch(origin + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { statusCode: response.status, body: await response.text() };
  };
}
