import type { Kysely } from 'kysely';
import type { LookupTables } from '../lookupTables';
import type { QuotaCounter, QuotaStore } from './quotaStore';

/** Returns the new counts by key. Rows are locked in key order, which prevents deadlocks. */
async function addToCounts(
  database: Kysely<LookupTables>,
  day: number,
  counters: QuotaCounter[],
  delta: number,
) {
  const keys = counters.map(({ key }) => key).sort();
  const rows = await database
    .insertInto('quota_counters')
    .values(keys.map((key) => ({ day, key, call_count: Math.max(delta, 0) })))
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'key'])
        .doUpdateSet((expression) => ({ call_count: expression('quota_counters.call_count', '+', delta) })),
    )
    .returning(['key', 'call_count'])
    .execute();
  return new Map(rows.map((row) => [row.key, row.call_count]));
}

export function createPostgresQuotaStore(database: Kysely<LookupTables>): QuotaStore {
  return {
    consume: (day, counters) =>
      database.transaction().execute(async (transaction) => {
        const counts = await addToCounts(transaction, day, counters, 1);
        const isWithinLimits = counters.every(({ key, limit }) => (counts.get(key) ?? 0) <= limit);
        if (!isWithinLimits) await addToCounts(transaction, day, counters, -1);
        return isWithinLimits;
      }),

    async refund(day, counters) {
      await addToCounts(database, day, counters, -1);
    },

    async deleteBefore(day) {
      await database.deleteFrom('quota_counters').where('day', '<', day).execute();
    },
  };
}
