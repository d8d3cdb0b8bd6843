import { findCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { buildQuestion } from '@flashcard/core/collection/practice/buildQuestion';
import type { Reader } from '@flashcard/core/collection/storage/database';
import type { DueCounts } from '@flashcard/core/collection/study/dueCounts';
import {
  getStudyState,
  type Showing,
  type StudySession,
  type StudyState,
} from '@flashcard/core/collection/study/studySession';
import { getWordbook } from '@flashcard/core/collection/wordbooks';
import { getCardLanguages, type Card } from '@flashcard/core/model/card';
import type { LanguagePair } from '@flashcard/core/model/languages';
import type { Wordbook } from '@flashcard/core/model/wordbook';
import type { Question } from '@flashcard/core/practice/question';
import { getOutcomes } from '@flashcard/core/schedule/outcomes';
import type { Utterance } from '../speech/useSpeech';

/** A card together with the way it is being asked. */
export interface Prompt extends Showing, LanguagePair {
  /** Changes when a different question is shown, and so resets the typed and revealed state. */
  key: string;
  wordbook: Wordbook;
  question: Question;
  utterance: Utterance;
}

export interface StudyStep {
  prompt: Prompt | null;
  remaining: DueCounts;
}

/** Keeps `shownCard` in front while it is unanswered, so a sync or an edit does not swap it mid-answer. */
async function getStateKeeping(
  reader: Reader,
  session: StudySession,
  shownCard: Card | null,
): Promise<StudyState> {
  const state = await getStudyState(reader, session);
  if (!shownCard || !state.showing || state.showing.card.id === shownCard.id) return state;
  const card = await findCard(reader, shownCard.id);
  if (!card || card.suspended || card.schedule.reps !== shownCard.schedule.reps) return state;
  const { scheduler, calibration } = state.showing;
  return {
    ...state,
    showing: {
      ...state.showing,
      card,
      outcomes: getOutcomes(card, { moment: reader.moment, scheduler, calibration }),
    },
  };
}

export async function readStudyStep(
  collection: Collection,
  session: StudySession,
  shownCard: Card | null,
  checkVoice: (utterance: Utterance) => Promise<boolean>,
): Promise<StudyStep> {
  const { showing, remaining, wordbook } = await collection.read(async (reader) => {
    const state = await getStateKeeping(reader, session, shownCard);
    return {
      ...state,
      wordbook: state.showing && (await getWordbook(reader, state.showing.card.wordbookId)),
    };
  });
  if (!showing || !wordbook) return { prompt: null, remaining };

  const { card } = showing;
  const { practiceMode } = wordbook;
  const languages = getCardLanguages(card, wordbook);
  const utterance = { text: card.term, phonetic: card.phonetic, lang: languages.sourceLang };
  const hasVoice =
    (practiceMode === 'listening' || practiceMode === 'mixed') && (await checkVoice(utterance));
  const question = await collection.read((reader) =>
    buildQuestion(reader, card, { practiceMode, language: languages.sourceLang, hasVoice }),
  );
  const key = `${card.id}:${card.schedule.reps}:${question.mode}`;
  return { prompt: { ...showing, ...languages, key, wordbook, question, utterance }, remaining };
}
