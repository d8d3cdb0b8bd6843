import type { CardText } from '../../model/card';
import { moveOverflowToNotes } from '../../model/joinCardText';
import { limits } from '../../model/limits';
import { collapseWhitespace, removeUnstorableCharacters, truncateText } from '../../model/text';
import type { ReportReason } from './importReport';

/** Shared by all drafts, to save memory. */
const NO_WORDS: string[] = [];

export type NoticeListener = (reason: ReportReason) => void;

export function cleanText(text = ''): string {
  return text === '' ? text : removeUnstorableCharacters(text).trim();
}

export function cleanName(name: string): string {
  return collapseWhitespace(cleanText(name));
}

/** Elides the middle, because nested tags and decks share their start and differ at their end. */
export function shortenName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const prefix = truncateText(name, Math.floor(maxLength / 3));
  return `${prefix}…${removeUnstorableCharacters(name.slice(prefix.length + 1 - maxLength))}`;
}

export function truncateNotes(text: CardText, onNotice: NoticeListener): CardText {
  if (text.notes.length <= limits.notesLength) return text;
  onNotice('notesShortened');
  return { ...text, notes: truncateText(text.notes, limits.notesLength) };
}

/** Every field of the result satisfies `cardTextSchema`, except that `term` may be empty or too long. */
export function normalizeText(input: Partial<CardText>, onNotice: NoticeListener): CardText {
  const oversizedItems: string[] = [];
  function acceptItem(maxLength: number, ...parts: string[]): boolean {
    const isOversized = parts.some((part) => part.length > maxLength);
    if (isOversized) oversizedItems.push(...parts);
    return !isOversized && parts.some(Boolean);
  }
  const cleanWords = (words = NO_WORDS) =>
    words.length === 0
      ? NO_WORDS
      : words.map((word) => cleanText(word)).filter((word) => acceptItem(limits.termLength, word));

  const text: CardText = {
    term: cleanText(input.term),
    phonetic: cleanText(input.phonetic),
    meaning: cleanText(input.meaning),
    notes: cleanText(input.notes),
    examples: (input.examples ?? [])
      .map(({ src, tgt }) => ({ src: cleanText(src), tgt: cleanText(tgt) }))
      .filter(({ src, tgt }) => acceptItem(limits.exampleLength, src, tgt)),
    pos: cleanWords(input.pos),
    nuance: cleanText(input.nuance),
    grammar: cleanText(input.grammar),
    synonyms: cleanWords(input.synonyms),
    antonyms: cleanWords(input.antonyms),
  };
  if (oversizedItems.length > 0) text.notes = [text.notes, ...oversizedItems].filter(Boolean).join('\n');
  const fittedText = moveOverflowToNotes(text);
  if (fittedText !== text || oversizedItems.length > 0) onNotice('movedToNotes');
  return truncateNotes(fittedText, onNotice);
}
