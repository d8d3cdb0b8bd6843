import type { Credit, LookupRequest, LookupResult } from '@flashcard/core/model/lookup';

export interface DictionaryRequest extends LookupRequest {
  /**
   * The intended meaning in English, with ";" between senses: "a metal coil; to jump" for "spring".
   * An English entry then has only the related words and examples of senses that match it.
   */
  glossHint?: string;
  /** Saves the search for spelling suggestions where a miss is not shown. */
  skipsSuggestions?: boolean;
}

export interface RankedSense {
  /** A lower-case English word such as `noun`; empty where the dictionary does not record it. */
  pos: string;
  gloss: string;
}

export interface DictionaryAnswer {
  /** Its `modelStatus` is `disabled`. A miss has no `meanings` and has a `missReason`. */
  result: LookupResult;
  /** Best first. May hold more senses than `result.meanings` shows. */
  senses: RankedSense[];
}

/** Synchronous word facts of one language, for analysing texts. */
export interface Lexicon {
  /** The headwords that `form` is or inflects, likeliest first. Empty for an unknown word. */
  findLemmas(form: string): string[];
  hasHeadword(term: string): boolean;
  /** 1 for the commonest word; null for a word without frequency data. */
  getFrequencyRank(term: string): number | null;
}

export interface EnglishLexicon extends Lexicon {
  /** `term` is an uninflected verb and its particles, such as "give up". */
  isPhrasalVerb(term: string): boolean;
  isFunctionWord(term: string): boolean;
}

export interface UnreadableFile {
  fileName: string;
  reason: string;
}

export interface Dictionaries {
  /** Every dictionary that can answer, bundled or from the operator's directory. */
  credits: Credit[];
  /** Files of the operator's directory that were skipped. The entry point logs them. */
  unreadableFiles: UnreadableFile[];
  lookUp(request: DictionaryRequest): Promise<DictionaryAnswer>;
  loadEnglishLexicon(): Promise<EnglishLexicon>;
  loadChineseLexicon(): Promise<Lexicon>;
}
