import type { WordlistSummary } from '@flashcard/core/model/wordlist';

export interface ListedWord {
  term: string;
  /** Empty if the list has none; likewise `meaning` and `example`. */
  reading: string;
  meaning: string;
  example: string;
}

export interface Wordlist {
  summary: WordlistSummary;
  /** The language of each `meaning`. */
  meaningLang: string;
  words: ListedWord[];
}
