import { randomFillSync } from 'node:crypto';
import { DatabaseSync } from '@photostructure/sqlite';
import { openCollection, type Collection } from '@flashcard/core/collection/collection';
import type { SqlDatabase, SqlValue } from '@flashcard/core/collection/storage/database';
import { createIdSource } from '@flashcard/core/collection/storage/idSource';
import { getSystemMoment } from '@flashcard/core/schedule/studyDay';

/** Native SQLite in Node, standing in for expo-sqlite in tests, benchmarks and developer commands. */
export function openNodeDatabase(path = ':memory:'): SqlDatabase {
  const database = new DatabaseSync(path);
  const statements = new Map<string, ReturnType<typeof database.prepare>>();
  return {
    execute: async (sql) => database.exec(sql),
    async query<Result>(sql: string, parameters: SqlValue[] = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement.all(...parameters) as Result[];
    },
    async close() {
      // The binding releases the file only once every statement has been garbage-collected.
      statements.clear();
      database.close();
    },
  };
}

/** A collection on the system clock and random ids, as the app opens it. */
export function openNodeCollection(path?: string): Promise<Collection> {
  return openCollection({
    database: openNodeDatabase(path),
    getMoment: getSystemMoment,
    createId: createIdSource(randomFillSync),
  });
}
