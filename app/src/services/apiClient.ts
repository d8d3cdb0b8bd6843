import { ApiError, hasHttpStatus } from './apiError';
import type { HttpClient, HttpRequest } from './httpClient';
import type { SessionState } from './sessionState';
import { createTokenSources, type TokenSource } from './tokenSources';

/** Each method resolves to the response body as text. */
export interface ApiClient {
  sendAnonymously(request: HttpRequest): Promise<string>;
  /** Uses the account's token if the learner is signed in, otherwise a guest token. */
  sendAsLearner(request: HttpRequest): Promise<string>;
  sendAsUser(userId: string, request: HttpRequest): Promise<string>;
}

export function createApiClient(sendRequest: HttpClient, sessionState: SessionState): ApiClient {
  const tokenSources = createTokenSources(sendRequest, sessionState);

  async function sendWithToken(source: TokenSource, request: HttpRequest): Promise<string> {
    const token = await source.getToken();
    try {
      return await sendRequest({ ...request, token });
    } catch (error) {
      if (!hasHttpStatus(error, 401)) throw error;
      return sendRequest({ ...request, token: await source.getToken(token) });
    }
  }

  function sendAsUser(userId: string, request: HttpRequest): Promise<string> {
    return sendWithToken(tokenSources.createUserSource(userId), request);
  }

  async function sendAsLearner(request: HttpRequest): Promise<string> {
    try {
      if (sessionState.session) return await sendAsUser(sessionState.session.user.id, request);
    } catch (error) {
      const isSessionExpired = error instanceof ApiError && error.kind === 'signInRequired';
      if (!isSessionExpired) throw error;
    }
    return sendWithToken(tokenSources.guest, request);
  }

  return { sendAnonymously: sendRequest, sendAsLearner, sendAsUser };
}
