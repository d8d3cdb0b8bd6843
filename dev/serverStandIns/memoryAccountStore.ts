import { randomUUID } from 'node:crypto';
import type { AccountStore, StoredToken, User } from '@flashcard/server/accounts/accountStore';

export function createMemoryAccountStore(deleteSyncRows: (userId: string) => void): AccountStore {
  const users = new Map<string, User>();
  const deletedUserIds = new Set<string>();
  const tokens = new Map<string, StoredToken>();

  function saveTokens(newTokens: StoredToken[]) {
    for (const token of newTokens) tokens.set(token.hash, token);
  }

  function deleteTokens(predicate: (token: StoredToken) => boolean) {
    for (const token of tokens.values()) if (predicate(token)) tokens.delete(token.hash);
  }

  return {
    async upsertUser({ subject, email }) {
      const id = [...users.values()].find((user) => user.subject === subject)?.id ?? randomUUID();
      const user = { id, subject, email };
      users.set(id, user);
      return user;
    },
    findUser: async (userId) => users.get(userId),
    async deleteUser(userId) {
      users.delete(userId);
      deletedUserIds.add(userId);
      deleteSyncRows(userId);
    },
    insertTokens: async (newTokens) => saveTokens(newTokens),
    async findToken(hash) {
      const token = tokens.get(hash);
      return token && { ...token, isOwnerDeleted: deletedUserIds.has(token.ownerId) };
    },
    async rotateTokens(usedToken, newTokens) {
      if (!tokens.has(usedToken.hash)) return false;
      deleteTokens(
        ({ sessionId, kind, expiresAt }) =>
          sessionId === usedToken.sessionId && kind === 'refresh' && expiresAt < usedToken.expiresAt,
      );
      saveTokens([usedToken, ...newTokens]);
      return true;
    },
    revokeSession: async (sessionId) => deleteTokens((token) => token.sessionId === sessionId),
    deleteExpiredTokens: async (time) =>
      deleteTokens((token) => token.expiresAt <= time && !deletedUserIds.has(token.ownerId)),
  };
}
