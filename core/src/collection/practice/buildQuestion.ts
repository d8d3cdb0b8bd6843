import type { Card } from '../../model/card';
import type { QuestionMode } from '../../model/review';
import type { PracticeMode } from '../../model/wordbook';
import { createChoiceQuestion } from '../../practice/choice';
import { createClozeQuestion } from '../../practice/cloze';
import { getExpectedTerm } from '../../practice/expectedAnswer';
import { getMaskedMeaning } from '../../practice/maskTerm';
import { getModeOrder } from '../../practice/modeOrder';
import type { Question } from '../../practice/question';
import type { Reader } from '../storage/database';
import { listChoiceCandidates } from './choiceCandidates';

interface QuestionOptions {
  practiceMode: PracticeMode;
  /** The language of the card's term, or `auto`. */
  language: string;
  /** Whether the device can speak `language`. */
  hasVoice: boolean;
}

/** Null when the card or the device cannot support `mode`. */
async function buildQuestionInMode(
  reader: Reader,
  card: Card,
  mode: QuestionMode,
  { language, hasVoice }: QuestionOptions,
): Promise<Question | null> {
  switch (mode) {
    case 'flashcard':
      return { mode };
    case 'reversed': {
      const meaning = getMaskedMeaning(card, language);
      return meaning ? { mode, meaning } : null;
    }
    case 'typing': {
      const meaning = getMaskedMeaning(card, language);
      return meaning ? { mode, meaning, expected: getExpectedTerm(card, language) } : null;
    }
    case 'listening':
      return hasVoice ? { mode, expected: getExpectedTerm(card, language) } : null;
    case 'cloze':
      return createClozeQuestion(card, language);
    case 'choice':
      return createChoiceQuestion(card, language, await listChoiceCandidates(reader, card));
  }
}

/** The question for the card's next review, in the nearest mode to `practiceMode` that it supports. */
export async function buildQuestion(reader: Reader, card: Card, options: QuestionOptions): Promise<Question> {
  for (const mode of getModeOrder(card, options.practiceMode)) {
    const question = await buildQuestionInMode(reader, card, mode, options);
    if (question) return question;
  }
  return { mode: 'flashcard' };
}
