import { writeBackupFile, type BatchConsumer } from '../../formats/backupFile';
import { rowKinds, type Row, type RowKind } from '../../sync/row';
import type { Reader } from '../storage/database';
import { selectRows } from '../storage/rowStore';

const ROWS_PER_BATCH = 500;

async function writeTable(reader: Reader, kind: RowKind, writeBatch: BatchConsumer): Promise<void> {
  for (let cursor: string | undefined = ''; cursor !== undefined;) {
    const rows: Row[] = await selectRows(reader, kind, 'WHERE id > ? ORDER BY id LIMIT ?', [
      cursor,
      ROWS_PER_BATCH,
    ]);
    if (rows.length > 0) await writeBatch(kind, rows);
    cursor = rows.at(-1)?.id;
  }
}

/** A file with every synced row and its stamps, including the recently deleted ones. */
export function createBackup(reader: Reader): Promise<Uint8Array<ArrayBuffer>> {
  return writeBackupFile(reader.moment.time, async (writeBatch) => {
    for (const kind of rowKinds) await writeTable(reader, kind, writeBatch);
  });
}
