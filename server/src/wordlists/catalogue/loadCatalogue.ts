import { readdir, readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { WordlistSummary } from '@flashcard/core/model/wordlist';
import { BUNDLED_WORDLIST_DIRECTORY } from '../../bundledWordlists';
import type { UnreadableFile } from '../../lookup/dictionaries/types';
import { parseWordlistFile } from './parseWordlistFile';
import type { Wordlist } from './wordlist';

interface Catalogue {
  listsById: Map<string, Wordlist>;
  unreadableFiles: UnreadableFile[];
}

async function loadDirectory(directory: string, origin: WordlistSummary['origin']): Promise<Catalogue> {
  const listsById = new Map<string, Wordlist>();
  const unreadableFiles: UnreadableFile[] = [];
  const fileNames = (await readdir(directory)).filter((name) => extname(name).toLowerCase() === '.csv');
  for (const fileName of fileNames.sort()) {
    try {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(
        await readFile(join(directory, fileName)),
      );
      const lists = parseWordlistFile(fileName, text, origin);
      const ids = [...listsById.keys(), ...lists.map(({ summary }) => summary.id)];
      const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
      if (duplicateId) throw new Error(`Another list has the id "${duplicateId}"; rename the file or level`);
      for (const list of lists) listsById.set(list.summary.id, list);
    } catch (error) {
      unreadableFiles.push({ fileName, reason: error instanceof Error ? error.message : String(error) });
    }
  }
  return { listsById, unreadableFiles };
}

/** The bundled lists and the operator's. An operator's list replaces a bundled one with the same id. */
export async function loadCatalogue(operatorDirectory?: string): Promise<Catalogue> {
  const bundled = await loadDirectory(BUNDLED_WORDLIST_DIRECTORY, 'modelWritten');
  if (!operatorDirectory) return bundled;
  const published = await loadDirectory(operatorDirectory, 'operator');
  return {
    listsById: new Map([...bundled.listsById, ...published.listsById]),
    unreadableFiles: [...bundled.unreadableFiles, ...published.unreadableFiles],
  };
}
