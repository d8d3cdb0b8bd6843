const SLICE_MS = 40;
const ITEMS_PER_CLOCK_CHECK = 64;

export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** `AbortSignal.throwIfAborted`, which Hermes lacks. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('The operation was aborted through its signal');
}

/** Runs a long loop on the interface thread, yielding to the event loop every `SLICE_MS`. */
export async function forEachInTimeSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStart = performance.now();
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_CLOCK_CHECK !== 0 || performance.now() - sliceStart < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted(signal);
    sliceStart = performance.now();
  }
}
