import { constants, inflateRawSync } from 'node:zlib';

const GZIP_MAGIC = 0x8b1f;
const GZIP_TRAILER_LENGTH = 8;
const flags = { headerChecksum: 2, extra: 4, name: 8, comment: 16 };
/** Byte offsets in the gzip header and its "RA" (random access) extra field. */
const offsets = { flags: 3, extraLength: 10, extra: 12, chunkLength: 18, chunkCount: 20, chunkSizes: 22 };

function findDataOffset(bytes: Buffer): number {
  const headerFlags = bytes.readUInt8(offsets.flags);
  let offset = offsets.extra + bytes.readUInt16LE(offsets.extraLength);
  if (headerFlags & flags.name) offset = bytes.indexOf(0, offset) + 1;
  if (headerFlags & flags.comment) offset = bytes.indexOf(0, offset) + 1;
  return headerFlags & flags.headerChecksum ? offset + 2 : offset;
}

/**
 * Returns a function that reads a range of the uncompressed text. A dictzip file is gzip whose chunks
 * inflate independently, so 100 MB of articles stay compressed in memory.
 */
export function openDictzip(bytes: Buffer): (offset: number, length: number) => string {
  const isDictzip =
    bytes.length > offsets.chunkSizes &&
    bytes.readUInt16LE(0) === GZIP_MAGIC &&
    (bytes.readUInt8(offsets.flags) & flags.extra) !== 0 &&
    bytes.toString('latin1', offsets.extra, offsets.extra + 2) === 'RA';
  if (!isDictzip) throw new Error('The .dict.dz file is not in dictzip format');

  const chunkLength = bytes.readUInt16LE(offsets.chunkLength);
  const chunks: Buffer[] = [];
  let chunkOffset = findDataOffset(bytes);
  for (let index = 0; index < bytes.readUInt16LE(offsets.chunkCount); index++) {
    const size = bytes.readUInt16LE(offsets.chunkSizes + index * 2);
    chunks.push(bytes.subarray(chunkOffset, chunkOffset + size));
    chunkOffset += size;
  }
  if (chunkOffset + GZIP_TRAILER_LENGTH > bytes.length) throw new Error('The .dict.dz file is truncated');

  return (offset, length) => {
    const inflatedChunks = chunks
      .slice(Math.floor(offset / chunkLength), Math.ceil((offset + length) / chunkLength))
      .map((chunk) => inflateRawSync(chunk, { finishFlush: constants.Z_SYNC_FLUSH }));
    const start = offset % chunkLength;
    return Buffer.concat(inflatedChunks).toString('utf8', start, start + length);
  };
}
