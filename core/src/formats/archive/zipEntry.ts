import { TextDecoder } from '@exodus/bytes/encoding.js';
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { limits } from '../../model/limits';
import { createTimeSlicer } from '../../model/timeSlices';
import { FormatError, rethrowAsCorrupt } from '../formatError';
import { findDataOffset, type ZipDirectory, type ZipEntry } from './zipDirectory';

const STORED = 0;
const DEFLATED = 8;
/** Deflate expands at most a thousandfold, so this also bounds the output of one step. */
const INFLATE_STEP_BYTES = 32 * 1024;
const READ_BYTES = 32 * INFLATE_STEP_BYTES;

export type ChunkConsumer<Chunk> = (chunk: Chunk) => Promise<void> | void;

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > limits.importUnpackedBytes) {
    throw new FormatError('unpackedTooLarge', `byteCount ${byteCount} exceeds ${limits.importUnpackedBytes}`);
  }
}

export function getZipEntry(directory: ZipDirectory, name: string): ZipEntry {
  const entry = directory.get(name);
  if (!entry) throw new FormatError('corrupt', `The archive has no entry ${name}`);
  return entry;
}

/** Returns a function from the entry's next stored bytes to their unpacked chunks. */
function createUnpacker({ name, method, isEncrypted }: ZipEntry): (bytes: Uint8Array) => Uint8Array[] {
  if (isEncrypted) throw new FormatError('encrypted', `Entry ${name} is encrypted`);
  if (method === STORED) return (bytes) => [bytes];
  if (method !== DEFLATED) throw new FormatError('unknownFormat', `Entry ${name} uses method ${method}`);
  const output: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => output.push(chunk));
  return (bytes) => {
    inflater.push(bytes);
    return output.splice(0);
  };
}

/** Unpacks an entry in time slices. Rejects, at the latest after the last chunk, if it is damaged. */
export async function streamZipEntry(
  entry: ZipEntry,
  consumeChunk: ChunkConsumer<Uint8Array>,
  signal?: AbortSignal,
): Promise<void> {
  const unpackBytes = createUnpacker(entry);
  const yieldIfDue = createTimeSlicer(signal);
  const start = await rethrowAsCorrupt(() => findDataOffset(entry));
  const end = Math.min(start + entry.compressedSize, entry.file.size);
  let size = 0;
  let crc = 0;
  for (let offset = start; offset < end; offset += READ_BYTES) {
    const bytes = await entry.file.readRange(offset, Math.min(offset + READ_BYTES, end));
    for (let index = 0; index < bytes.length; index += INFLATE_STEP_BYTES) {
      const input = bytes.subarray(index, index + INFLATE_STEP_BYTES);
      for (const chunk of await rethrowAsCorrupt(() => unpackBytes(input))) {
        size += chunk.length;
        if (size > entry.size) throw new FormatError('corrupt', `Entry ${entry.name} exceeds its size`);
        crc = CRC32.buf(chunk, crc);
        await consumeChunk(chunk);
      }
      await yieldIfDue();
    }
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) {
    throw new FormatError('corrupt', `Entry ${entry.name} fails its size or CRC check`);
  }
}

export function streamZipText(entry: ZipEntry, consumeText: ChunkConsumer<string>, signal?: AbortSignal) {
  const decoder = new TextDecoder();
  return streamZipEntry(entry, (chunk) => consumeText(decoder.decode(chunk, { stream: true })), signal);
}

export async function readZipEntry(entry: ZipEntry, signal?: AbortSignal): Promise<Uint8Array> {
  assertUnpackedSize(entry.size);
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  function appendChunk(chunk: Uint8Array): void {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  await streamZipEntry(entry, appendChunk, signal);
  return bytes;
}
