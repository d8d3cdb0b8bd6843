import type { Session } from '@flashcard/core/model/account';

export type User = Session['user'];
export type Identity = Omit<User, 'id'>;
export type TokenKind = 'guest' | 'access' | 'refresh';

export interface StoredToken {
  hash: string;
  kind: TokenKind;
  /** The id of a user or a guest. */
  ownerId: string;
  /** Shared by all tokens that descend from one sign-in on one device. */
  sessionId: string;
  expiresAt: number;
}

export interface AccountStore {
  /** Creates the user with `identity.subject`, or updates the email of the existing one. */
  upsertUser(identity: Identity): Promise<User>;
  findUser(userId: string): Promise<User | undefined>;
  /** Atomically removes the user and their synced rows. Only the id and the token hashes remain. */
  deleteUser(userId: string): Promise<void>;
  insertTokens(tokens: StoredToken[]): Promise<void>;
  /** Also returns an expired token. */
  findToken(hash: string): Promise<(StoredToken & { isOwnerDeleted: boolean }) | undefined>;
  /**
   * Atomically stores `usedToken.expiresAt`, deletes the session's refresh tokens that expire before it, and
   * inserts `newTokens`. Returns false, and changes nothing, if the session has been revoked.
   */
  rotateTokens(usedToken: StoredToken, newTokens: StoredToken[]): Promise<boolean>;
  revokeSession(sessionId: string): Promise<void>;
  /** Keeps the tokens of deleted users, so that their devices learn of the deletion however late they return. */
  deleteExpiredTokens(time: number): Promise<void>;
}
