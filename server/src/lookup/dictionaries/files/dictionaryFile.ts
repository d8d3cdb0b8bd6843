import { findLanguage } from '@flashcard/core/model/languages';
import type { Language } from '@flashcard/core/model/languageTable';
import type { Credit } from '@flashcard/core/model/lookup';
import type { Dictionary, PronunciationSource } from '../dictionary';

/** What one file of the operator's directory provides. */
export interface DictionaryFile {
  credit: Credit;
  dictionary?: Dictionary;
  pronunciations?: PronunciationSource;
}

/** `credit` is the operator's own, and replaces the one that the format implies. */
export type DictionaryFileReader = (path: string, credit: Credit | undefined) => Promise<DictionaryFile>;

/** Resolves a language code of a file name: `de`, `deu` or `en_US`. */
export function parseLanguageCode(code: string): Language {
  const language =
    findLanguage(code) ?? findLanguage(Intl.getCanonicalLocales(code.replace('_', '-'))[0] ?? '');
  if (!language) throw new Error(`Unknown language code "${code}" in the file name`);
  return language;
}
