import { openAsBlob } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import {
  createBlobFile,
  type OpenScratchDatabase,
  type SourceFile,
} from '@flashcard/core/formats/sourceFile';
import { DatabaseSync } from '@photostructure/sqlite';

export async function openNodeFile(path: string): Promise<SourceFile> {
  return createBlobFile(basename(path), await openAsBlob(path));
}

/** Stands in for expo-sqlite's `deserializeDatabaseAsync`, which the Node binding lacks, with a temporary file. */
export const openNodeScratchDatabase: OpenScratchDatabase = async (bytes) => {
  const directory = await mkdtemp(join(tmpdir(), 'flashcard-scratch-'));
  const path = join(directory, 'scratch.db');
  if (bytes) await writeFile(path, bytes);
  // Defensive mode, which forbids schema edits, is off in expo-sqlite too.
  const database = new DatabaseSync(path, { defensive: false });
  database.exec('PRAGMA synchronous = OFF');
  return {
    execute: async (sql) => database.exec(sql),
    query: async (sql, parameters = []) => database.prepare(sql).all(...parameters),
    serialize: () => readFile(path),
    async close() {
      database.close();
      await rm(directory, { recursive: true });
    },
  };
};
