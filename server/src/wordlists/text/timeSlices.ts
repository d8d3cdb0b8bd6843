import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

/** Yields `items`, and lets the event loop serve other requests after every `SLICE_MS` of work on them. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStart = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await setImmediate();
    sliceStart = performance.now();
  }
}
