import type { CardText } from './card';
import { limits } from './limits';
import { toTermKey, truncateText } from './text';

const READING_SEPARATOR = ' / ';

function appendMissing<Item>(base: Item[], additions: Item[], getText: (item: Item) => string): Item[] {
  const keys = new Set(base.map((item) => toTermKey(getText(item)))).add('');
  return [...base, ...additions.filter((item) => !keys.has(toTermKey(getText(item))))];
}

function joinParts(base: string, addition: string, separator: string): string {
  if (base === '') return addition;
  return appendMissing(base.split(separator), addition.split(separator), String).join(separator);
}

/** Splits at the last separator within `maxLength`, or at `maxLength` if there is none. */
function splitOverflow(
  text: string,
  maxLength: number,
  separator: string,
): { kept: string; overflow: string } {
  if (text.length <= maxLength) return { kept: text, overflow: '' };
  const index = text.lastIndexOf(separator, maxLength);
  if (index > 0) return { kept: text.slice(0, index), overflow: text.slice(index + separator.length) };
  const kept = truncateText(text, maxLength);
  return { kept, overflow: text.slice(kept.length) };
}

/** Moves whatever exceeds a field's limit into `notes`. The caller checks `term` and `notes`. */
export function moveOverflowToNotes(text: CardText): CardText {
  const meaning = splitOverflow(text.meaning, limits.meaningLength, '\n');
  const phonetic = splitOverflow(text.phonetic, limits.phoneticLength, READING_SEPARATOR);
  const nuance = splitOverflow(text.nuance, limits.usageNoteLength, '\n');
  const grammar = splitOverflow(text.grammar, limits.usageNoteLength, '\n');
  const overflow = [
    ...[meaning, phonetic, nuance, grammar].map((field) => field.overflow),
    ...text.examples.slice(limits.exampleCount).flatMap(({ src, tgt }) => [src, tgt]),
    ...[text.pos, text.synonyms, text.antonyms].flatMap((words) => words.slice(limits.relatedWordCount)),
  ].filter(Boolean);
  if (overflow.length === 0) return text;
  return {
    term: text.term,
    meaning: meaning.kept,
    phonetic: phonetic.kept,
    nuance: nuance.kept,
    grammar: grammar.kept,
    notes: joinParts(text.notes, overflow.join('\n'), '\n'),
    examples: text.examples.slice(0, limits.exampleCount),
    pos: text.pos.slice(0, limits.relatedWordCount),
    synonyms: text.synonyms.slice(0, limits.relatedWordCount),
    antonyms: text.antonyms.slice(0, limits.relatedWordCount),
  };
}

/** Appends to `base` every sense, reading, note and example of `addition` that it lacks. */
export function joinCardText(base: CardText, addition: CardText): CardText {
  return moveOverflowToNotes({
    term: base.term,
    phonetic: joinParts(base.phonetic, addition.phonetic, READING_SEPARATOR),
    meaning: joinParts(base.meaning, addition.meaning, '\n'),
    notes: joinParts(base.notes, addition.notes, '\n'),
    nuance: joinParts(base.nuance, addition.nuance, '\n'),
    grammar: joinParts(base.grammar, addition.grammar, '\n'),
    examples: appendMissing(base.examples, addition.examples, ({ src, tgt }) => src || tgt),
    pos: appendMissing(base.pos, addition.pos, String),
    synonyms: appendMissing(base.synonyms, addition.synonyms, String),
    antonyms: appendMissing(base.antonyms, addition.antonyms, String),
  });
}

export function addsMeaningOrReading(base: CardText, addition: CardText): boolean {
  return (
    joinParts(base.meaning, addition.meaning, '\n') !== base.meaning ||
    joinParts(base.phonetic, addition.phonetic, READING_SEPARATOR) !== base.phonetic
  );
}
