import { cuss } from 'cuss';

/** `cuss` rates a word 2 if it is likely to be profane, 1 if it may be, and 0 if that is unlikely. */
const ratings = new Map(Object.entries(cuss));

export function getProfanityRating(word: string): number {
  return ratings.get(word) ?? 0;
}

/** Errs towards true, so use it to withhold optional text and never to label a word. */
export function containsProfanity(text: string, exemptWord?: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return [lowerCaseText, ...lowerCaseText.split(/[^a-z]+/)].some(
    (word) => word !== exemptWord && getProfanityRating(word) > 0,
  );
}
