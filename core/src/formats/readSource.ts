import { limits } from '../model/limits';
import { isAnkiPackage, readAnkiPackage } from './anki/ankiPackage';
import { readZipDirectory } from './archive/zipDirectory';
import { BACKUP_MANIFEST_ENTRY } from './backupFile';
import { readWorkbook, WORKBOOK_ENTRY } from './excel/workbook';
import { FormatError } from './formatError';
import { readKindleVocabulary } from './kindle';
import type { ReadContext, Source } from './source';
import { detectContainer, type SourceFile } from './sourceFile';
import { readSqliteFile } from './sqliteFile';
import { readText, type TextOptions } from './text/readText';

function assertFileSize({ size }: SourceFile): void {
  if (size > limits.importFileBytes) {
    throw new FormatError('fileTooLarge', `size ${size} exceeds ${limits.importFileBytes}`);
  }
}

async function readArchive(file: SourceFile, context: ReadContext): Promise<Source> {
  const directory = await readZipDirectory(file);
  if (isAnkiPackage(directory)) return readAnkiPackage(directory, context);
  if (directory.has(BACKUP_MANIFEST_ENTRY)) throw new FormatError('isBackup', 'The archive is a backup');
  if (!directory.has(WORKBOOK_ENTRY))
    throw new FormatError('unknownFormat', 'The archive has no known entry');
  assertFileSize(file);
  return readWorkbook(directory, context.signal);
}

async function readContainer(file: SourceFile, options: TextOptions, context: ReadContext): Promise<Source> {
  const container = await detectContainer(file);
  if (container === 'zip') return readArchive(file, context);
  if (container === 'ole') throw new FormatError('legacyExcel', 'The file is an OLE container');
  if (container === 'binary') throw new FormatError('unknownFormat', 'The file starts with binary data');
  assertFileSize(file);
  const bytes = await file.readRange(0, file.size);
  if (container === 'text') return readText(bytes, options, context.signal);
  return readSqliteFile(bytes, context, (database) => readKindleVocabulary(database, context.signal));
}

/** Recognizes `file` by its content, never its name. The result has at least one table and no empty one. */
export async function readSource(
  file: SourceFile,
  options: TextOptions,
  context: ReadContext,
): Promise<Source> {
  const source = await readContainer(file, options, context);
  const tables = source.tables.filter((table) => table.rows.length > 0);
  if (tables.length === 0) throw new FormatError('empty', 'The file has no rows');
  return { ...source, tables };
}
