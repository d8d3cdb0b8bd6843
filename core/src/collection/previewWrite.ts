import type { Collection } from './collection';
import type { Transaction } from './storage/transaction';

/** Returns what `work` would return, and discards everything that it wrote. */
export function previewWrite<Result>(
  collection: Collection,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    collection
      .write(async (transaction) => {
        resolve(await work(transaction));
        // The promise is already resolved, so this only causes the rollback.
        throw new Error('previewWrite rolls back its transaction');
      })
      .catch(reject);
  });
}
