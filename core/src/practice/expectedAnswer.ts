import { findLanguage } from '../model/languages';
import { conjugateReading } from './inflection/japanese';
import type { ExpectedAnswer, PracticeCard } from './question';
import { getReadings, isKanaReading } from './readings';
import { getSpellings, removeCitationPrefix } from './spellings';

const KANA_OR_HANGUL = /[\p{Script=Hiragana}\p{Script=Hangul}]/u;

export function getExpectedTerm(card: PracticeCard, language: string): ExpectedAnswer {
  const spellings = getSpellings(card.term);
  const languageTag = findLanguage(language)?.tag ?? 'en';
  const headwords = spellings.map((spelling) => removeCitationPrefix(spelling, languageTag));
  return {
    text: card.term,
    spellings: [...new Set([...spellings, ...headwords, card.term])],
    readings: getReadings(card),
    otherForms: [],
    languageTag,
  };
}

/** `gapTexts` are the parts of one occurrence of the term, as the sentence inflects them. */
export function getExpectedGap(card: PracticeCard, language: string, gapTexts: string[]): ExpectedAnswer {
  const term = getExpectedTerm(card, language);
  const form = gapTexts.join(' ');
  const conjugatedReadings = term.readings
    .filter(isKanaReading)
    .flatMap((reading) => term.spellings.flatMap((spelling) => conjugateReading(spelling, reading, form)));
  // The rest of a Japanese or Korean sentence rarely determines the verb's tense and politeness.
  const acceptsDictionaryForm = KANA_OR_HANGUL.test(form);
  return {
    text: gapTexts.join(' … '),
    spellings: acceptsDictionaryForm ? [form, ...term.spellings] : [form],
    readings: [...conjugatedReadings, ...term.readings],
    otherForms: term.spellings,
    languageTag: term.languageTag,
  };
}
