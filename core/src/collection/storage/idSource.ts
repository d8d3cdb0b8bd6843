import { v7 as createUuidV7 } from 'uuid';

const UUID_BYTES = 16;
/** expo-crypto's `getRandomValues` is a native call, so random bytes are fetched in bulk. */
const POOL_BYTES = 256 * UUID_BYTES;

/**
 * Creates version 7 UUIDs. They start with the time and a counter that begins at a random value each
 * millisecond, so bulk inserts append to the id indexes.
 */
export function createIdSource(
  fillRandom: (bytes: Uint8Array<ArrayBuffer>) => unknown,
  getTime: () => number = Date.now,
): () => string {
  const pool = new Uint8Array(POOL_BYTES);
  const poolView = new DataView(pool.buffer);
  let offset = POOL_BYTES;
  let lastTime = -1;
  let counter = 0;
  return () => {
    if (offset === POOL_BYTES) {
      fillRandom(pool);
      offset = 0;
    }
    const time = getTime();
    // Starting from 31 bits leaves the 32-bit counter room to grow.
    counter = time === lastTime ? counter + 1 : poolView.getUint32(offset) >>> 1;
    lastTime = time;
    const random = pool.subarray(offset, offset + UUID_BYTES);
    offset += UUID_BYTES;
    return createUuidV7({ random, msecs: time, seq: counter });
  };
}
