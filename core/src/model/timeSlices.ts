const SLICE_MS = 40;
const ITEMS_PER_CLOCK_CHECK = 64;

export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** `AbortSignal.throwIfAborted`, which Hermes lacks. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError('The operation was aborted through its signal');
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Long work on the interface thread awaits the returned function often. It yields to the event loop
 * once per `SLICE_MS`, and rejects if `signal` has been aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
    throwIfAborted(signal);
  };
}

export async function forEachInTimeSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(signal);
  let index = 0;
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfDue();
  }
}
