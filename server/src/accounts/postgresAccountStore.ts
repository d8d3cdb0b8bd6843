import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { deleteSyncRows } from '../sync/deleteRows';
import type { AccountStore, StoredToken } from './accountStore';

const userColumns = ['id', 'subject', 'email'] as const;

async function insertTokens(database: Database, tokens: StoredToken[]) {
  const rows = tokens.map(({ hash, kind, ownerId, sessionId, expiresAt }) => ({
    hash,
    kind,
    owner_id: ownerId,
    session_id: sessionId,
    expires_at: new Date(expiresAt),
  }));
  await database.insertInto('tokens').values(rows).execute();
}

/** Serializes rotation and revocation, so that a concurrent refresh cannot add tokens to a revoked session. */
async function lockSession(transaction: Database, sessionId: string) {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${sessionId}, 0))`.execute(transaction);
}

export function createPostgresAccountStore(database: Database): AccountStore {
  return {
    upsertUser: ({ subject, email }) =>
      database
        .insertInto('users')
        .values({ id: randomUUID(), subject, email })
        .onConflict((conflict) => conflict.column('subject').doUpdateSet({ email }))
        .returning(userColumns)
        .executeTakeFirstOrThrow(),

    findUser: (userId) =>
      database.selectFrom('users').select(userColumns).where('id', '=', userId).executeTakeFirst(),

    deleteUser: (userId) =>
      database.transaction().execute(async (transaction) => {
        // This waits for transactions that hold lockUserAgainstDeletion, so their rows are deleted too.
        await transaction.deleteFrom('users').where('id', '=', userId).execute();
        await deleteSyncRows(transaction, userId);
        await transaction
          .insertInto('deleted_users')
          .values({ id: userId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }),

    insertTokens: (tokens) => insertTokens(database, tokens),

    async findToken(hash) {
      const row = await database
        .selectFrom('tokens')
        .leftJoin('deleted_users', 'deleted_users.id', 'tokens.owner_id')
        .select(['kind', 'owner_id', 'session_id', 'expires_at', 'deleted_users.id as deleted_user_id'])
        .where('hash', '=', hash)
        .executeTakeFirst();
      if (!row) return undefined;
      return {
        hash,
        kind: row.kind,
        ownerId: row.owner_id,
        sessionId: row.session_id,
        expiresAt: row.expires_at.getTime(),
        isOwnerDeleted: row.deleted_user_id !== null,
      };
    },

    rotateTokens: (usedToken, newTokens) =>
      database.transaction().execute(async (transaction) => {
        await lockSession(transaction, usedToken.sessionId);
        const { numUpdatedRows } = await transaction
          .updateTable('tokens')
          .set({ expires_at: new Date(usedToken.expiresAt) })
          .where('hash', '=', usedToken.hash)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) return false;
        await transaction
          .deleteFrom('tokens')
          .where('session_id', '=', usedToken.sessionId)
          .where('kind', '=', 'refresh')
          .where('expires_at', '<', new Date(usedToken.expiresAt))
          .execute();
        await insertTokens(transaction, newTokens);
        return true;
      }),

    revokeSession: (sessionId) =>
      database.transaction().execute(async (transaction) => {
        await lockSession(transaction, sessionId);
        await transaction.deleteFrom('tokens').where('session_id', '=', sessionId).execute();
      }),

    async deleteExpiredTokens(time) {
      await database
        .deleteFrom('tokens')
        .where('expires_at', '<=', new Date(time))
        .where(({ not, exists, selectFrom }) =>
          not(exists(selectFrom('deleted_users').select('id').whereRef('id', '=', 'tokens.owner_id'))),
        )
        .execute();
    },
  };
}
