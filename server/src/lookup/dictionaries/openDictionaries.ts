import { chineseDictionaries, loadChineseLexicon } from './chinese/chineseDictionaries';
import { bundledCredits } from './credits';
import { loadEnglishLexicon } from './english/lexicon';
import { readDictionaryDirectory } from './files/directory';
import { lookUp } from './lookUp';
import type { Dictionaries } from './types';

/** Reads the operator's files in `directory` now. The bundled data loads on first use, once per process. */
export async function openDictionaries({ directory }: { directory?: string } = {}): Promise<Dictionaries> {
  const { files, unreadableFiles } = directory
    ? await readDictionaryDirectory(directory)
    : { files: [], unreadableFiles: [] };
  const sources = {
    dictionaries: [...files.flatMap(({ dictionary }) => dictionary ?? []), ...chineseDictionaries],
    pronunciations: files.flatMap(({ pronunciations }) => pronunciations ?? []),
  };
  const credits = [...Object.values(bundledCredits), ...files.map(({ credit }) => credit)];
  return {
    credits: [...new Map(credits.map((credit) => [credit.name, credit])).values()],
    unreadableFiles,
    lookUp: (request) => lookUp(sources, request),
    loadEnglishLexicon,
    loadChineseLexicon,
  };
}
