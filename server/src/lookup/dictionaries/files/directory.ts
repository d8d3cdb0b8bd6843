import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { creditSchema } from '@flashcard/core/model/lookup';
import { z } from 'zod';
import { sortByScore } from '../dictionary';
import { readEdict } from '../japanese/edict';
import type { UnreadableFile } from '../types';
import type { DictionaryFile, DictionaryFileReader } from './dictionaryFile';
import { FREEDICT_FILE_PATTERN, readFreeDict } from './freedict';
import {
  GLOSS_FILE_PATTERN,
  PRONUNCIATION_FILE_PATTERN,
  readGlossFile,
  readPronunciationFile,
} from './twoColumnFiles';

const CREDITS_FILE_NAME = 'credits.json';
const DOCUMENTATION_PATTERN =
  /^(\.|readme|licen[cs]e|copying|copyright|notice|authors|changelog|news|install)|\.(md|html?|pdf)$/i;
const creditsSchema = z.record(z.string(), creditSchema);

/** The first pattern that matches a file name applies. Earlier formats answer first. */
const formats: [fileNamePattern: RegExp, read: DictionaryFileReader][] = [
  [PRONUNCIATION_FILE_PATTERN, readPronunciationFile],
  [GLOSS_FILE_PATTERN, readGlossFile],
  [/^edict2?(\.gz)?$/, readEdict],
  [/^(edict_sub|compdic)(\.gz)?$/, readEdict],
  [FREEDICT_FILE_PATTERN, readFreeDict],
];

function findFormatIndex(fileName: string): number {
  return formats.findIndex(([pattern]) => pattern.test(fileName));
}

/** A file that cannot be read is reported in `unreadableFiles` and does not affect the others. */
export async function readDictionaryDirectory(
  directory: string,
): Promise<{ files: DictionaryFile[]; unreadableFiles: UnreadableFile[] }> {
  const unreadableFiles: UnreadableFile[] = [];
  async function tryRead<Content>(
    fileName: string,
    read: () => Promise<Content>,
  ): Promise<Content | undefined> {
    try {
      return await read();
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
      unreadableFiles.push({ fileName, reason });
      return undefined;
    }
  }

  const fileNames = ((await tryRead(directory, () => readdir(directory))) ?? []).sort();
  const credits = fileNames.includes(CREDITS_FILE_NAME)
    ? await tryRead(CREDITS_FILE_NAME, async () =>
        creditsSchema.parse(JSON.parse(await readFile(join(directory, CREDITS_FILE_NAME), 'utf8'))),
      )
    : undefined;
  const isCompanionFile = (fileName: string) =>
    fileName === CREDITS_FILE_NAME ||
    DOCUMENTATION_PATTERN.test(fileName) ||
    (fileName.endsWith('.dict.dz') && fileNames.includes(fileName.replace(/dict\.dz$/, 'index')));

  const files: DictionaryFile[] = [];
  for (const fileName of sortByScore(fileNames, (name) => -findFormatIndex(name))) {
    if (isCompanionFile(fileName)) continue;
    const file = await tryRead(fileName, () => {
      const read = formats[findFormatIndex(fileName)]?.[1];
      if (!read) throw new Error('The file name matches no format in docs/dictionaries.md');
      return read(join(directory, fileName), credits?.[fileName]);
    });
    if (file) files.push(file);
  }
  return { files, unreadableFiles };
}
