import type { OpenScratchDatabase, SourceFile } from '@flashcard/core/formats/sourceFile';

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Opens the system picker for a file of any type. Resolves with null if the learner cancels. */
  pickFile(): Promise<SourceFile | null>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  saveFile(file: OutputFile): Promise<void>;
  openScratchDatabase: OpenScratchDatabase;
}
