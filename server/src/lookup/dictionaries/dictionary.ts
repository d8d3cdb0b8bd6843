import type { Credit, Entry, UsageFacts } from '@flashcard/core/model/lookup';
import type { DictionaryRequest, RankedSense } from './types';

export const MAX_MEANING_COUNT = 4;
export const MAX_EXAMPLE_COUNT = 3;
export const MAX_RELATED_WORD_COUNT = 6;

export interface DictionaryEntry extends Omit<Entry, 'nuance'> {
  senses: RankedSense[];
  usageFacts: UsageFacts;
  otherLemmas: string[];
  credits: Credit[];
}

interface EnglishSenseSummary extends RankedSense {
  synonyms: string[];
  isVeryCommon: boolean;
  /** False if the form of the query or its context put this sense before the usual one. */
  isEverydaySense: boolean;
}

export interface EntryRequest extends DictionaryRequest {
  /** For a translation of an English word: the sense that ranks first in English. */
  englishSense?: EnglishSenseSummary;
}

/** One source of meanings for one language pair. */
export interface Dictionary {
  /** Tags of the language table. */
  sourceLang: string;
  meaningLang: string;
  findEntry(request: EntryRequest): Promise<DictionaryEntry | null>;
  /** Headwords to offer when no dictionary has an entry for `query`. */
  suggestHeadwords?(query: string): Promise<string[]>;
}

export interface PronunciationSource {
  sourceLang: string;
  credit: Credit;
  /** Empty for an unknown headword. */
  findPronunciation(headword: string): string;
}

export type SenseLabels = Pick<UsageFacts, 'registers' | 'subjects' | 'regions'>;

export const emptyUsageFacts: UsageFacts = {
  frequency: null,
  registers: [],
  subjects: [],
  regions: [],
  patterns: [],
  commonerWords: [],
  wordFamily: [],
  variants: [],
};

export const emptyEntry: DictionaryEntry = {
  headword: '',
  phonetic: '',
  pos: [],
  meanings: [],
  grammar: '',
  synonyms: [],
  antonyms: [],
  examples: [],
  senses: [],
  usageFacts: emptyUsageFacts,
  otherLemmas: [],
  credits: [],
};

/** Removes repeated and empty texts, keeping the order. */
export function listDistinct(texts: readonly (string | undefined)[]): string[] {
  return texts.filter((text, index): text is string => Boolean(text) && texts.indexOf(text) === index);
}

/** Formats a meaning as "(informal, law) gloss". */
export function prefixLabels(labels: readonly string[], gloss: string): string {
  const distinctLabels = listDistinct(labels);
  return distinctLabels.length > 0 ? `(${distinctLabels.join(', ')}) ${gloss}` : gloss;
}

/** The app is for all ages, so an offensive sense appears only for a word that has no other. */
export function omitOffensiveSenses<Sense extends Pick<SenseLabels, 'registers'>>(senses: Sense[]): Sense[] {
  const ordinarySenses = senses.filter((sense) => !sense.registers.includes('offensive'));
  return ordinarySenses.length > 0 ? ordinarySenses : senses;
}

/** Highest score first. Items with equal scores keep their order. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item, index: number) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, score: getScore(item, index) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** Keeps the first item for each key. */
export function listDistinctBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  const keys = items.map(getKey);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Returns a function that maps a dictionary's abbreviations to words, dropping those that `table` lacks. */
export function createTagTranslator(table: Record<string, string>): (tags: string[]) => string[] {
  const wordsByTag = new Map(Object.entries(table));
  return (tags) => listDistinct(tags.map((tag) => wordsByTag.get(tag)));
}
