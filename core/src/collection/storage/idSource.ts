import { v7 as createUuidV7 } from 'uuid';

const UUID_BYTES = 16;
/** expo-crypto's `getRandomValues` is a native call, so random bytes are fetched in bulk. */
const POOL_BYTES = 256 * UUID_BYTES;

/** Version 7 UUIDs start with the time, so bulk inserts append to the id indexes. */
export function createIdSource(
  fillRandom: (bytes: Uint8Array<ArrayBuffer>) => unknown,
  getTime: () => number = Date.now,
): () => string {
  const pool = new Uint8Array(POOL_BYTES);
  let offset = POOL_BYTES;
  return () => {
    if (offset === POOL_BYTES) {
      fillRandom(pool);
      offset = 0;
    }
    const random = pool.subarray(offset, offset + UUID_BYTES);
    offset += UUID_BYTES;
    return createUuidV7({ random, msecs: getTime() });
  };
}
