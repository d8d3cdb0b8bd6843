import { visitInBatches } from './loading';

const BYTES_PER_BUCKET = 64;

interface RecordFormat<Parsed> {
  /** A newline by default. */
  separator?: string;
  /** Parses the bytes from `start` up to `end`. */
  parse(start: number, end: number): Parsed;
  getKeys(record: Parsed): Iterable<string>;
}

export interface RecordIndex<Parsed> {
  has(key: string): boolean;
  /** The first `limit` records that have `key`, in file order. */
  find(key: string, limit?: number): Parsed[];
}

export function* splitRecords(bytes: Buffer, separator = '\n'): Generator<[start: number, end: number]> {
  const separatorBytes = Buffer.from(separator);
  for (let start = 0; start < bytes.length;) {
    const separatorOffset = bytes.indexOf(separatorBytes, start);
    const end = separatorOffset === -1 ? bytes.length : separatorOffset;
    yield [start, end];
    start = end + separatorBytes.length;
  }
}

/** A 53-bit hash: among a million keys, one lookup in nine billion meets a collision. */
function hashKey(key: string): number {
  let low = 0x811c9dc5;
  let high = key.length;
  for (let index = 0; index < key.length; index++) {
    low = Math.imul(low ^ (low >>> 15) ^ key.charCodeAt(index), 0x85ebca6b);
    high = Math.imul(high ^ (high >>> 13) ^ key.charCodeAt(index), 0xc2b2ae35);
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0);
}

/**
 * Indexes the records of a file, which stay in `bytes` and are parsed when they are found.
 * The index is a chained hash table of numbers only: a `Map` of the keys takes several times the memory.
 */
export async function indexRecords<Parsed>(
  bytes: Buffer,
  { separator, parse, getKeys }: RecordFormat<Parsed>,
): Promise<RecordIndex<Parsed>> {
  const buckets = new Int32Array(Math.ceil(bytes.length / BYTES_PER_BUCKET) + 1).fill(-1);
  const getBucketIndex = (hash: number) => (hash >>> 1) % buckets.length;
  const hashes: number[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  const previousSlots: number[] = [];

  await visitInBatches(splitRecords(bytes, separator), ([start, end]) => {
    for (const key of new Set(getKeys(parse(start, end)))) {
      const hash = hashKey(key);
      const bucketIndex = getBucketIndex(hash);
      previousSlots.push(buckets[bucketIndex] ?? -1);
      buckets[bucketIndex] = hashes.length;
      hashes.push(hash);
      starts.push(start);
      ends.push(end);
    }
  });

  function findSlots(key: string): number[] {
    const hash = hashKey(key);
    const slots: number[] = [];
    for (let slot = buckets[getBucketIndex(hash)] ?? -1; slot !== -1; slot = previousSlots[slot] ?? -1)
      if (hashes[slot] === hash) slots.push(slot);
    return slots.reverse();
  }

  return {
    has: (key) => findSlots(key).length > 0,
    find: (key, limit) =>
      findSlots(key)
        .slice(0, limit)
        .map((slot) => parse(starts[slot] ?? 0, ends[slot] ?? 0)),
  };
}
