import { randomUUID } from 'node:crypto';
import type { Session } from '@flashcard/core/model/account';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import type { AccountStore, Identity, TokenKind, User } from './accountStore';
import { AccountDeletedError, UnauthorizedError } from './errors';
import { createToken, hashToken } from './tokens';

/**
 * A used refresh token stays valid this long, or until its successor is used, so that a device that lost the
 * reply can retry the next time the app is opened.
 */
const REFRESH_GRACE_MS = 7 * DAY_MS;

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService(accounts: AccountStore, getTime: () => number) {
  function createSessionTokens(user: User, sessionId: string) {
    const owner = { ownerId: user.id, sessionId };
    const access = createToken('access', owner, getTime());
    const refresh = createToken('refresh', owner, getTime());
    const session: Session = { token: access.secret, refreshToken: refresh.secret, user };
    return { session, storedTokens: [access.stored, refresh.stored] };
  }

  async function verifyToken(secret: string, acceptedKinds: TokenKind[]) {
    const token = await accounts.findToken(hashToken(secret));
    if (!token || !acceptedKinds.includes(token.kind)) throw new UnauthorizedError('The token is not valid');
    if (token.isOwnerDeleted) throw new AccountDeletedError(token.ownerId);
    if (token.expiresAt <= getTime()) throw new UnauthorizedError('The token has expired');
    return token;
  }

  return {
    verifyToken,

    async createGuestSession() {
      const guest = createToken('guest', { ownerId: randomUUID(), sessionId: randomUUID() }, getTime());
      await accounts.insertTokens([guest.stored]);
      return { token: guest.secret };
    },

    async createUserSession(identity: Identity) {
      const { session, storedTokens } = createSessionTokens(
        await accounts.upsertUser(identity),
        randomUUID(),
      );
      await accounts.insertTokens(storedTokens);
      return session;
    },

    async refreshSession(refreshToken: string) {
      const usedToken = await verifyToken(refreshToken, ['refresh']);
      const user = await accounts.findUser(usedToken.ownerId);
      if (!user) throw new UnauthorizedError('The user is unknown');
      const { session, storedTokens } = createSessionTokens(user, usedToken.sessionId);
      const expiresAt = Math.min(usedToken.expiresAt, getTime() + REFRESH_GRACE_MS);
      const isRotated = await accounts.rotateTokens({ ...usedToken, expiresAt }, storedTokens);
      if (!isRotated) throw new UnauthorizedError('The session has been revoked');
      return session;
    },
  };
}
