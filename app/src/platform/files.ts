import type { SourceFile } from '@flashcard/core/formats/sourceFile';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService, OutputFile } from '../services/files';
import { openScratchDatabase } from './scratchDatabase';

/** The picker copies each file to the cache directory. Only the latest copy is kept. */
let latestCopy: File | undefined;

function readFileRange(file: File, start: number, end: number): Uint8Array {
  if (start >= end) return new Uint8Array(0);
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<SourceFile | null> {
  // A provider's own URI may be a stream that cannot seek.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  if (latestCopy?.exists) latestCopy.delete();
  const file = new File(assets[0].uri);
  latestCopy = file;
  const { size } = file;
  return {
    name: assets[0].name,
    size,
    readRange: async (start, end) => readFileRange(file, start, Math.min(end, size)),
  };
}

/** The receiving app may read the file after the sheet closes, so it is deleted at the next export. */
async function saveFile({ name, mimeType, bytes }: OutputFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const files: FileService = { pickFile, saveFile, openScratchDatabase };
