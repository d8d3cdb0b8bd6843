import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import type { StoredToken, TokenKind } from './accountStore';

const TOKEN_BYTES = 32;

const lifetimesMs: Record<TokenKind, number> = {
  guest: 30 * DAY_MS,
  access: DAY_MS,
  refresh: 365 * DAY_MS,
};

export type TokenOwner = Pick<StoredToken, 'ownerId' | 'sessionId'>;

/** An unsalted, fast hash is sufficient because the input is 256 random bits. */
export function hashToken(token: string) {
  return createHash('sha256').update(token).digest('base64url');
}

/** `secret` is sent to the client; only `stored` is kept. */
export function createToken(kind: TokenKind, { ownerId, sessionId }: TokenOwner, time: number) {
  const secret = randomBytes(TOKEN_BYTES).toString('base64url');
  const stored: StoredToken = {
    hash: hashToken(secret),
    kind,
    ownerId,
    sessionId,
    expiresAt: time + lifetimesMs[kind],
  };
  return { secret, stored };
}
