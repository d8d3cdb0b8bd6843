import { createRequire } from 'node:module';

/** Resolves a file of an installed package, from the source tree and from the production bundle alike. */
export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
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
