import { createBlobFile, type SourceFile } from '@flashcard/core/formats/sourceFile';
import { getDocumentAsync } from 'expo-document-picker';
import type { FileService, OutputFile } from '../services/files';
import { openScratchDatabase } from './scratchDatabase';

/** Safari reads the URL only after the learner has confirmed the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function pickFile(): Promise<SourceFile | null> {
  // With base64, the picker would load the whole file into a string.
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? createBlobFile(file.name, file) : null;
}

async function saveFile({ name, mimeType, bytes }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const files: FileService = { pickFile, saveFile, openScratchDatabase };
