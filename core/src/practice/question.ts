import type { Card } from '../model/card';

export type PracticeCard = Pick<
  Card,
  'id' | 'term' | 'phonetic' | 'meaning' | 'examples' | 'pos' | 'synonyms' | 'schedule'
>;

export interface ExpectedAnswer {
  /** The answer to display. */
  text: string;
  /** Every accepted spelling. */
  spellings: string[];
  /** Kana, pinyin or jyutping that is accepted in place of Han characters. */
  readings: string[];
  /** The right word in the wrong form, which is a near miss however many letters differ. */
  otherForms: string[];
  /** Determines which leading words of an answer are articles. */
  languageTag: string;
}

export interface SentencePart {
  /** For a gap, the text to reveal after the answer. */
  text: string;
  isGap: boolean;
}

/** In every question, `meaning` and `translation` have the term masked and are safe to show. */
export type Question =
  | { mode: 'flashcard' }
  | { mode: 'reversed'; meaning: string }
  | { mode: 'typing'; meaning: string; expected: ExpectedAnswer }
  | { mode: 'listening'; expected: ExpectedAnswer }
  | { mode: 'cloze'; parts: SentencePart[]; translation: string; meaning: string; expected: ExpectedAnswer }
  | { mode: 'choice'; choices: string[]; correctIndex: number };

export type QuestionOf<Mode extends Question['mode']> = Extract<Question, { mode: Mode }>;
