import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { RateLimitStore } from './rateLimitStore';

export function createPostgresRateLimitStore(database: Database): RateLimitStore {
  return {
    async countRequest(key, windowEnd) {
      const row = await database
        .insertInto('rate_limit_windows')
        .values({ key, window_end: new Date(windowEnd), request_count: 1 })
        .onConflict((conflict) =>
          // The window only moves forward, so an instance with a slow clock cannot reset the count.
          conflict.column('key').doUpdateSet({
            window_end: sql`greatest(rate_limit_windows.window_end, excluded.window_end)`,
            request_count: sql`
              CASE WHEN excluded.window_end > rate_limit_windows.window_end THEN 1
              ELSE rate_limit_windows.request_count + 1 END`,
          }),
        )
        .returning('request_count')
        .executeTakeFirstOrThrow();
      return row.request_count;
    },

    async deleteEndedWindows(time) {
      await database.deleteFrom('rate_limit_windows').where('window_end', '<=', new Date(time)).execute();
    },
  };
}
