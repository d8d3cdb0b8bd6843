import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        subject text NOT NULL UNIQUE,
        email text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE deleted_users (id uuid PRIMARY KEY);

      -- owner_id has no foreign key: it identifies a user, a deleted user or a guest.
      CREATE TABLE tokens (
        hash text PRIMARY KEY,
        kind text NOT NULL CHECK (kind IN ('guest', 'access', 'refresh')),
        owner_id uuid NOT NULL,
        session_id uuid NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX tokens_session_id ON tokens (session_id);
      CREATE INDEX tokens_expires_at ON tokens (expires_at);
    `.execute(database);
  },
};
