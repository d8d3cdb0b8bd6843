/** The fraction of `items` that satisfy `predicate`; 0 if there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** The first item with the highest score. */
export function findMaxBy<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** The most frequent value; the earliest wins a tie. */
export function findMode<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return findMaxBy(counts, ([, count]) => count)?.[0];
}

/** At most `maxCount` items, evenly spaced. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}
