/** A slot is four integers: the key's fingerprint, the range, and the previous slot of its bucket. */
const SLOT_SIZE = 4;
const PAGE_SIZE = SLOT_SIZE * 4096;
const NO_SLOT = -1;

function hashKey(key: string, multiplier: number): number {
  let hash = multiplier;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return hash;
}

function getFingerprint(key: string): number {
  return hashKey(key, 0xc2b2ae35);
}

/**
 * Maps keys to byte ranges in 16 bytes each, a fraction of what a `Map` of strings takes. Keys are not
 * stored: one hash selects the bucket and another identifies the key, wrongly about once in 10^9 lookups.
 */
export class RangeTable {
  private readonly lastSlots: Int32Array;
  private readonly pages: Int32Array[] = [];
  private nextSlot = 0;

  constructor(bucketCount: number) {
    this.lastSlots = new Int32Array(bucketCount).fill(NO_SLOT);
  }

  add(key: string, start: number, end: number): void {
    const bucketIndex = this.getBucketIndex(key);
    const page = (this.pages[Math.floor(this.nextSlot / PAGE_SIZE)] ??= new Int32Array(PAGE_SIZE));
    page.set(
      [getFingerprint(key), start, end, this.lastSlots[bucketIndex] ?? NO_SLOT],
      this.nextSlot % PAGE_SIZE,
    );
    this.lastSlots[bucketIndex] = this.nextSlot;
    this.nextSlot += SLOT_SIZE;
  }

  /** The ranges of `key`, in the order in which they were added. */
  find(key: string): { start: number; end: number }[] {
    const fingerprint = getFingerprint(key);
    const ranges = [];
    for (
      let slot = this.lastSlots[this.getBucketIndex(key)] ?? NO_SLOT;
      slot !== NO_SLOT;
      slot = this.readInteger(slot + 3)
    )
      if (this.readInteger(slot) === fingerprint)
        ranges.push({ start: this.readInteger(slot + 1), end: this.readInteger(slot + 2) });
    return ranges.reverse();
  }

  private getBucketIndex(key: string): number {
    return (hashKey(key, 0x85ebca6b) >>> 1) % this.lastSlots.length;
  }

  private readInteger(index: number): number {
    return this.pages[Math.floor(index / PAGE_SIZE)]?.[index % PAGE_SIZE] ?? NO_SLOT;
  }
}
