import { limits } from '@flashcard/core/model/limits';
import { entrySchema, type LookupResult } from '@flashcard/core/model/lookup';
import { truncateText } from '@flashcard/core/model/text';
import type { DictionaryEntry } from './dictionary';
import type { DictionaryAnswer } from './types';
import { formatUsageNote } from './usageNote';

/** Keeps the meanings of one entry, joined, within a card's `limits.meaningLength`. */
const MAX_MEANING_LENGTH = 300;
const MAX_SENSE_COUNT = 12;
const entryFields = entrySchema.keyof().options;

type Outcome = Pick<LookupResult, 'sourceLang' | 'meaningLang' | 'missReason' | 'suggestions'>;

export function createAnswer(entry: DictionaryEntry, outcome: Outcome): DictionaryAnswer {
  const nuance = formatUsageNote(entry.usageFacts);
  const result: LookupResult = {
    headword: truncateText(entry.headword, limits.termLength),
    phonetic: truncateText(entry.phonetic, limits.phoneticLength),
    pos: entry.pos,
    meanings: entry.meanings.map((meaning) => truncateText(meaning, MAX_MEANING_LENGTH)),
    nuance,
    grammar: entry.grammar,
    synonyms: entry.synonyms,
    antonyms: entry.antonyms,
    examples: entry.examples,
    origins: {},
    credits: entry.credits,
    usageFacts: nuance ? entry.usageFacts : null,
    otherLemmas: entry.otherLemmas,
    modelStatus: 'disabled',
    ...outcome,
  };
  // The headword of a miss is the learner's own query.
  for (const field of outcome.missReason ? (['phonetic'] as const) : entryFields)
    if (result[field].length > 0) result.origins[field] = 'dictionary';
  const senses = entry.senses
    .slice(0, MAX_SENSE_COUNT)
    .map(({ pos, gloss }) => ({ pos, gloss: truncateText(gloss, MAX_MEANING_LENGTH) }));
  return { result, senses };
}
