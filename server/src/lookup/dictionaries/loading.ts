import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 500;

/** Resolves a file of an installed package, from the source tree and from the production bundle alike. */
export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}

export function readPackageFile(specifier: string): Promise<Buffer> {
  return readFile(resolvePackageFile(specifier));
}

export async function readPackageJson<Content>(specifier: string): Promise<Content> {
  return JSON.parse((await readPackageFile(specifier)).toString()) as Content;
}

/** Returns a function that calls `load` on first use and shares its result. A failed load is retried. */
export function createLazyLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pending: Promise<Value> | undefined;
  return () =>
    (pending ??= load().catch((error: unknown) => {
      pending = undefined;
      throw error;
    }));
}

/** Visits every item, yielding to the event loop between batches so that other requests are served. */
export async function visitInBatches<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let visitedCount = 0;
  for (const item of items) {
    visit(item);
    if (++visitedCount % BATCH_SIZE === 0) await setImmediate();
  }
}
