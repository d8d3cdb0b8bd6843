import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are inclusive. */
  const nextInt = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    nextInt,
    nextFloat: () => uniformFloat64(generator),
    pickItem<Item>(items: readonly Item[]): Item {
      const item = items[nextInt(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
    fillBytes(bytes: Uint8Array) {
      for (let index = 0; index < bytes.length; index++) bytes[index] = nextInt(0, 255);
    },
  };
}
