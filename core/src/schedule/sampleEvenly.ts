/** At most `maxCount` of `items`, evenly spaced. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === Math.floor(stride / 2));
}
