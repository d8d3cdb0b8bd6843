import { guestSessionSchema, sessionSchema, type Session } from '@flashcard/core/model/account';
import { ApiError, hasHttpStatus } from './apiError';
import type { HttpClient } from './httpClient';
import type { SessionState } from './sessionState';

export interface TokenSource {
  /** Returns the stored token, or obtains a new one if there is none or it equals `refusedToken`. */
  getToken(refusedToken?: string): Promise<string>;
}

export function createTokenSources(sendRequest: HttpClient, state: SessionState) {
  const requestsInFlight = new Map<string, Promise<unknown>>();

  /** Concurrent callers share one request, because a refresh token can be used once. */
  function postOnce(path: string, json: object): Promise<unknown> {
    const key = path + JSON.stringify(json);
    const request =
      requestsInFlight.get(key) ??
      sendRequest({ path, method: 'post', json })
        .then((body): unknown => JSON.parse(body))
        .finally(() => requestsInFlight.delete(key));
    requestsInFlight.set(key, request);
    return request;
  }

  /** Fails once another account has signed in, so its token can never carry the first one's rows. */
  function getSessionOf(userId: string): Session {
    if (state.session?.user.id !== userId || state.isExpired) throw new ApiError('signInRequired');
    return state.session;
  }

  async function refreshSession({ user, refreshToken }: Session): Promise<void> {
    try {
      const refreshed = sessionSchema.parse(await postOnce('auth/refresh', { refreshToken }));
      if (state.session?.refreshToken === refreshToken) state.session = refreshed;
    } catch (error) {
      if (!hasHttpStatus(error, 401)) throw error;
      if (state.session?.user.id === user.id) state.isExpired = true;
    }
  }

  const guest: TokenSource = {
    async getToken(refusedToken) {
      if (state.guestToken === null || state.guestToken === refusedToken) {
        state.guestToken = guestSessionSchema.parse(await postOnce('auth/guest', {})).token;
      }
      return state.guestToken;
    },
  };

  function createUserSource(userId: string): TokenSource {
    return {
      async getToken(refusedToken) {
        const session = getSessionOf(userId);
        if (session.token === refusedToken) await refreshSession(session);
        return getSessionOf(userId).token;
      },
    };
  }

  return { guest, createUserSource };
}
