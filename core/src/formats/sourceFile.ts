import { strFromU8 } from 'fflate';
import type { SqlDatabase } from '../collection/storage/database';

const SIGNATURE_BYTES = 16;

/** Matched against the file's first bytes, read as Latin-1. */
const signatures = [
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['sqlite', /^SQLite format 3\0/],
  ['ole', /^\xd0\xcf\x11\xe0/],
  // PDF, PNG, JPEG, GIF, RIFF, MP3, MP4, gzip, RAR and 7z.
  [
    'binary',
    /^(%PDF-|\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}(WAVE|WEBP)|ID3[\x02-\x04]|\0.{3}ftyp|\x1f\x8b|Rar!\x1a|7z\xbc)/s,
  ],
] as const;

/** A file with random access, so that an archive's unused entries are never loaded. */
export interface SourceFile {
  name: string;
  size: number;
  /** `end` is exclusive. The result is shorter if the file ends first. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

export function createMemoryFile(name: string, bytes: Uint8Array): SourceFile {
  return { name, size: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

/** For browsers and Node. React Native's `Blob` has no `arrayBuffer`. */
export function createBlobFile(name: string, blob: Blob): SourceFile {
  return {
    name,
    size: blob.size,
    readRange: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

export async function detectContainer(file: SourceFile): Promise<(typeof signatures)[number][0] | 'text'> {
  const start = strFromU8(await file.readRange(0, SIGNATURE_BYTES), true);
  return signatures.find(([, pattern]) => pattern.test(start))?.[0] ?? 'text';
}

/** A temporary SQLite database, discarded on `close`. */
export interface ScratchDatabase extends SqlDatabase {
  serialize(): Promise<Uint8Array>;
}

/** Opens a copy of the database file `bytes`, or an empty database. */
export type OpenScratchDatabase = (bytes?: Uint8Array) => Promise<ScratchDatabase>;
