import type { OpenScratchDatabase } from '@flashcard/core/formats/sourceFile';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { toSqlDatabase } from './sqlite';

/** expo-sqlite otherwise shares one connection among all databases named `:memory:`. */
const OPEN_OPTIONS = { useNewConnection: true };

export const openScratchDatabase: OpenScratchDatabase = async (bytes) => {
  const database = await (bytes
    ? deserializeDatabaseAsync(bytes, OPEN_OPTIONS)
    : openDatabaseAsync(':memory:', OPEN_OPTIONS));
  return { ...toSqlDatabase(database), serialize: () => database.serializeAsync() };
};
