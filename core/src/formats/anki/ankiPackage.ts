import { Decompress } from 'fzstd';
import { concatBytes } from '../archive/concatBytes';
import type { ZipDirectory, ZipEntry } from '../archive/zipDirectory';
import { assertUnpackedSize, getZipEntry, readZipEntry, streamZipEntry } from '../archive/zipEntry';
import { FormatError, rethrowAsCorrupt } from '../formatError';
import type { ReadContext, Source } from '../source';
import { readSqliteFile } from '../sqliteFile';
import { readAnkiCollection } from './ankiCollection';
import { databaseEntryNames } from './ankiConstants';

const MEDIA_ENTRY_NAME = /^\d+$/;

export function isAnkiPackage(directory: ZipDirectory): boolean {
  return Object.values(databaseEntryNames).some((name) => directory.has(name));
}

/** Later generations also hold a generation 1 database with only an upgrade notice, which is never read. */
async function readGeneration(directory: ZipDirectory): Promise<keyof typeof databaseEntryNames> {
  const metaEntry = directory.get('meta');
  if (!metaEntry) return ([3, 2] as const).find((key) => directory.has(databaseEntryNames[key])) ?? 1;
  // The protobuf message starts with the key of field 1, followed by its value.
  const [, generation = 0] = await readZipEntry(metaEntry);
  if (generation === 1 || generation === 2 || generation === 3) return generation;
  throw new FormatError('newerVersion', `Package generation ${generation} is unknown`);
}

async function readZstdEntry(entry: ZipEntry, signal?: AbortSignal): Promise<Uint8Array> {
  assertUnpackedSize(entry.size);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const decompressor = new Decompress((chunk) => {
    byteCount += chunk.length;
    assertUnpackedSize(byteCount);
    chunks.push(chunk);
  });
  await rethrowAsCorrupt(async () => {
    await streamZipEntry(entry, (chunk) => decompressor.push(chunk), signal);
    decompressor.push(new Uint8Array(0), true);
  });
  return concatBytes(chunks);
}

/** Reads an `.apkg` or `.colpkg` of any generation. Media entries are counted but never read. */
export async function readAnkiPackage(directory: ZipDirectory, context: ReadContext): Promise<Source> {
  const generation = await readGeneration(directory);
  const entry = getZipEntry(directory, databaseEntryNames[generation]);
  const bytes = await (generation === 3 ? readZstdEntry : readZipEntry)(entry, context.signal);
  return {
    format: 'ankiPackage',
    tables: await readSqliteFile(bytes, context, (database) => readAnkiCollection(database, context)),
    mediaFileCount: [...directory.keys()].filter((name) => MEDIA_ENTRY_NAME.test(name)).length,
  };
}
