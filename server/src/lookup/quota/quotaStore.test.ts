import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/postgres';
import { openTestStores, storeKinds } from '../../../../test/support/server';
import { connectDatabase } from '../../database/database';
import { createPostgresQuotaStore } from './postgresQuotaStore';

const DAY = 20_000;

describe.each(storeKinds)('%s quota store', (kind) => {
  let quota;
  beforeAll(async () => {
    const { stores, close } = await openTestStores(kind);
    quota = stores.quota;
    return close;
  });

  test('refuses a counter at its limit', async () => {
    const counters = [{ key: 'limited', limit: 1 }];
    expect([await quota.consume(DAY, counters), await quota.consume(DAY, counters)]).toEqual([true, false]);
  });

  test('increments no counter when one is at its limit', async () => {
    const guest = { key: 'guest', limit: 1 };
    await quota.consume(DAY, [guest, { key: 'address', limit: 0 }]);
    expect(await quota.consume(DAY, [guest])).toBe(true);
  });

  test('a refund frees one call', async () => {
    const counters = [{ key: 'refunded', limit: 1 }];
    await quota.consume(DAY, counters);
    await quota.refund(DAY, counters);
    expect([await quota.consume(DAY, counters), await quota.consume(DAY, counters)]).toEqual([true, false]);
  });

  test('deletes only earlier days', async () => {
    const counters = [{ key: 'purged', limit: 1 }];
    await quota.consume(DAY - 1, counters);
    await quota.consume(DAY, counters);
    await quota.deleteBefore(DAY);
    expect([await quota.consume(DAY - 1, counters), await quota.consume(DAY, counters)]).toEqual([
      true,
      false,
    ]);
  });
});

test('concurrent calls on two server instances never exceed the limit', async () => {
  const { url, database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const otherDatabase = connectDatabase(url);
  onTestFinished(() => otherDatabase.destroy());
  const [first, second] = [database, otherDatabase].map(createPostgresQuotaStore);
  const counters = [
    { key: 'guest', limit: 50 },
    { key: 'address', limit: 500 },
  ];

  const attempts = Array.from({ length: 40 }, () => [
    first.consume(DAY, counters),
    second.consume(DAY, counters.toReversed()),
  ]);
  expect((await Promise.all(attempts.flat())).filter(Boolean)).toHaveLength(50);
});
