import { sql, type Migration } from 'kysely';

export interface RateLimitTables {
  rate_limit_windows: { key: string; window_end: Date; request_count: number };
}

export const rateLimitMigration: Migration = {
  async up(database) {
    // UNLOGGED spares each request a disk flush. A database crash only resets the current window.
    await sql`
      CREATE UNLOGGED TABLE rate_limit_windows (
        key text PRIMARY KEY,
        window_end timestamptz NOT NULL,
        request_count integer NOT NULL
      )
    `.execute(database);
  },
};
