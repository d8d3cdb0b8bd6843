import { UnknownMarkError, type SyncBackend } from '@flashcard/core/sync/protocol';
import type { ApiClient } from './apiClient';
import { hasHttpStatus } from './apiError';
import type { HttpRequest } from './httpClient';

export function createHttpSyncBackend(api: ApiClient, userId: string): SyncBackend {
  async function sendRequest<Reply>(request: HttpRequest): Promise<Reply> {
    try {
      return JSON.parse(await api.sendAsUser(userId, request)) as Reply;
    } catch (error) {
      throw hasHttpStatus(error, 409) ? new UnknownMarkError() : error;
    }
  }

  return {
    push: (json, signal) => sendRequest({ path: 'sync/push', method: 'post', json, signal }),
    pull: (searchParams, signal) => sendRequest({ path: 'sync/pull', searchParams, signal }),
  };
}
