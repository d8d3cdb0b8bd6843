import { expect, test } from 'vitest';
import { openTestCollection } from '../../../../test/support/collection';
import { createRow } from '../../../../test/support/syncRows';
import { mergeIncomingRows } from './mergeIncomingRows';
import { countPendingRows } from './pendingRows';
import { resetSyncState } from './syncState';

test('a reset flags every row, across several transactions', async () => {
  const collection = await openTestCollection();
  const links = Array.from({ length: 10_001 }, (_, index) =>
    createRow('cardTag', { linked: true }, `${index}:tag`),
  );
  await collection.write((transaction) => mergeIncomingRows(transaction, 'cardTag', links, 'server'));
  await resetSyncState(collection);
  expect(await collection.read(countPendingRows)).toBe(links.length);
});
