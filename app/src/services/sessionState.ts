import type { Session } from '@flashcard/core/model/account';
import { createPersistedState, type KeyValueStore } from './persistedState';

export interface SessionState {
  session: Session | null;
  /** The server refused the refresh token. The account's database stays open until the learner signs in again. */
  isExpired: boolean;
  guestToken: string | null;
}

export function createSessionState(secureStore: KeyValueStore): SessionState {
  return createPersistedState<SessionState>(secureStore, 'session', {
    session: null,
    isExpired: false,
    guestToken: null,
  });
}
