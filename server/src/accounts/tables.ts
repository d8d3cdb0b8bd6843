import type { Generated } from 'kysely';
import type { TokenKind } from './accountStore';

export interface AccountTables {
  users: { id: string; subject: string; email: string; created_at: Generated<Date> };
  deleted_users: { id: string };
  tokens: { hash: string; kind: TokenKind; owner_id: string; session_id: string; expires_at: Date };
}
