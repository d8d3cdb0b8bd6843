import type { Database } from '../database/database';
import { AccountDeletedError, UnauthorizedError } from './errors';

/**
 * Blocks the deletion of the user until `transaction` ends. Call it before writing rows of the user, so that
 * none can outlive the account.
 */
export async function lockUserAgainstDeletion(transaction: Database, userId: string) {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirst();
  if (user) return;
  // A device erases its data on AccountDeletedError, so a user that is merely absent must not cause it.
  const deletedUser = await transaction
    .selectFrom('deleted_users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  throw deletedUser ? new AccountDeletedError(userId) : new UnauthorizedError('The user is unknown');
}
