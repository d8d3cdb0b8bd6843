import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { parseWireRow } from '../sync/parseWireRow';
import { rowKinds, type Row, type RowKind } from '../sync/row';
import { encodeWireRow, type WireRow } from '../sync/wireRow';
import { readZipDirectory } from './archive/zipDirectory';
import { assertUnpackedSize, getZipEntry, readZipEntry, streamZipText } from './archive/zipEntry';
import { createZipArchive } from './archive/zipWriter';
import { FormatError, rethrowAsCorrupt } from './formatError';
import { detectContainer, type SourceFile } from './sourceFile';

export const BACKUP_MANIFEST_ENTRY = 'flashcard-backup.json';
const ROWS_ENTRY = 'rows.jsonl';
/** Rows are stored as wire rows, so a change to the columns in `tables` needs a new version. */
const BACKUP_VERSION = 1;

const manifestSchema = z.object({ version: z.int().positive() });
const batchSchema = z.object({ kind: z.enum(rowKinds), rows: z.array(z.custom<WireRow>(Array.isArray)) });

export type BatchConsumer = (kind: RowKind, rows: Row[]) => Promise<void>;

/** `produceBatches` passes every row to `writeBatch`, parents first. */
export function writeBackupFile(
  createdAt: number,
  produceBatches: (writeBatch: BatchConsumer) => Promise<void>,
): Promise<Uint8Array<ArrayBuffer>> {
  return createZipArchive({
    [BACKUP_MANIFEST_ENTRY]: strToU8(JSON.stringify({ version: BACKUP_VERSION, createdAt })),
    [ROWS_ENTRY]: (writeChunk) =>
      produceBatches((kind, rows) =>
        writeChunk(strToU8(`${JSON.stringify({ kind, rows: rows.map(encodeWireRow) })}\n`)),
      ),
  });
}

function parseBatch(line: string): [RowKind, Row[]] {
  const { kind, rows } = batchSchema.parse(JSON.parse(line));
  return [kind, rows.map((wireRow) => parseWireRow(kind, wireRow))];
}

/** Streams validated rows to `consumeBatch`. Damage can surface after earlier batches were consumed. */
export async function readBackupFile(file: SourceFile, consumeBatch: BatchConsumer): Promise<void> {
  const directory = (await detectContainer(file)) === 'zip' ? await readZipDirectory(file) : undefined;
  if (!directory?.has(BACKUP_MANIFEST_ENTRY)) {
    throw new FormatError('notBackup', `The file has no ${BACKUP_MANIFEST_ENTRY}`);
  }
  const manifest = await readZipEntry(getZipEntry(directory, BACKUP_MANIFEST_ENTRY));
  const { version } = await rethrowAsCorrupt(() => manifestSchema.parse(JSON.parse(strFromU8(manifest))));
  if (version > BACKUP_VERSION) {
    throw new FormatError('newerVersion', `Backup version ${version} exceeds ${BACKUP_VERSION}`);
  }

  let partialLine = '';
  await streamZipText(getZipEntry(directory, ROWS_ENTRY), async (text) => {
    const [lineEnd = '', ...nextLines] = text.split('\n');
    partialLine += lineEnd;
    assertUnpackedSize(partialLine.length);
    for (const nextLine of nextLines) {
      const line = partialLine;
      await consumeBatch(...(await rethrowAsCorrupt(() => parseBatch(line))));
      partialLine = nextLine;
    }
  });
  if (partialLine !== '') throw new FormatError('corrupt', `${ROWS_ENTRY} ends within a line`);
}
