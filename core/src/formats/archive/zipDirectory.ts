import { strFromU8 } from 'fflate';
import { limits } from '../../model/limits';
import { FormatError, rethrowAsCorrupt } from '../formatError';
import type { SourceFile } from '../sourceFile';

// fflate reads an archive only as a whole or from its start, so the directory is located here.
// Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;

export interface ZipEntry {
  file: SourceFile;
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export type ZipDirectory = Map<string, ZipEntry>;

async function readView(file: SourceFile, start: number, length: number): Promise<DataView> {
  const bytes = await file.readRange(start, start + length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(file: SourceFile): Promise<{ offset: number; size: number }> {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let end = tailLength - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0) throw new FormatError('corrupt', 'The ZIP end record is missing');

  const locator = end - ZIP64_LOCATOR_BYTES;
  if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { size: tail.getUint32(end + 12, true), offset: tail.getUint32(end + 16, true) };
  }
  const zip64End = await readView(file, getUint64(tail, locator + 8), ZIP64_END_BYTES);
  return { size: getUint64(zip64End, 40), offset: getUint64(zip64End, 48) };
}

function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_ID) continue;
    const keys = (['size', 'compressedSize', 'headerOffset'] as const).filter(
      (key) => entry[key] === ZIP64_PLACEHOLDER,
    );
    for (const [index, key] of keys.entries()) entry[key] = getUint64(view, offset + 4 + 8 * index);
  }
}

function parseDirectory(file: SourceFile, view: DataView): ZipDirectory {
  const directory: ZipDirectory = new Map();
  for (let offset = 0; offset < view.byteLength;) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
      throw new FormatError('corrupt', `No ZIP directory entry at offset ${offset}`);
    }
    const nameStart = offset + ENTRY_BYTES;
    const nameLength = view.getUint16(offset + 28, true);
    const extraEnd = nameStart + nameLength + view.getUint16(offset + 30, true);
    const entry: ZipEntry = {
      file,
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength), true),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Extra(entry, view, nameStart + nameLength, extraEnd);
    directory.set(entry.name, entry);
    offset = extraEnd + view.getUint16(offset + 32, true);
  }
  return directory;
}

export function readZipDirectory(file: SourceFile): Promise<ZipDirectory> {
  return rethrowAsCorrupt(async () => {
    const { offset, size } = await locateDirectory(file);
    if (offset + size > file.size || size > limits.importFileBytes) {
      throw new FormatError('corrupt', `The ZIP directory has offset ${offset} and size ${size}`);
    }
    return parseDirectory(file, await readView(file, offset, size));
  });
}

export async function findDataOffset({ file, headerOffset }: ZipEntry): Promise<number> {
  const header = await readView(file, headerOffset, LOCAL_HEADER_BYTES);
  return headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
}
