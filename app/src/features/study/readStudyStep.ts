import { findCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { buildQuestion } from '@flashcard/core/collection/practice/buildQuestion';
import { previewWrite } from '@flashcard/core/collection/previewWrite';
import type { Reader } from '@flashcard/core/collection/storage/database';
import type { DueCounts } from '@flashcard/core/collection/study/dueCounts';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import {
  getStudyState,
  type Showing,
  type StudySession,
  type StudyState,
} from '@flashcard/core/collection/study/studySession';
import { getWordbook } from '@flashcard/core/collection/wordbooks';
import { getCardLanguages, type Card } from '@flashcard/core/model/card';
import type { LanguagePair } from '@flashcard/core/model/languages';
import { EASY } from '@flashcard/core/model/schedule';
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
  session: StudySession;
  prompt: Prompt | null;
  remaining: DueCounts;
}

type VoiceCheck = (utterance: Utterance) => Promise<boolean>;

async function buildPrompt(
  collection: Collection,
  showing: Showing,
  checkVoice: VoiceCheck,
): Promise<Prompt> {
  const { card } = showing;
  const wordbook = await collection.read((reader) => getWordbook(reader, card.wordbookId));
  const { practiceMode } = wordbook;
  const languages = getCardLanguages(card, wordbook);
  const utterance = { text: card.term, phonetic: card.phonetic, lang: languages.sourceLang };
  const hasVoice =
    (practiceMode === 'listening' || practiceMode === 'mixed') && (await checkVoice(utterance));
  const question = await collection.read((reader) =>
    buildQuestion(reader, card, { practiceMode, language: languages.sourceLang, hasVoice }),
  );
  const key = `${card.id}:${card.schedule.reps}:${question.mode}`;
  return { ...showing, ...languages, key, wordbook, question, utterance };
}

/** Keeps `pinnedCard` in front while it is unanswered, so a sync or an edit does not swap it mid-answer. */
async function getPinnedStudyState(
  reader: Reader,
  session: StudySession,
  pinnedCard: Card | null,
): Promise<StudyState> {
  const state = await getStudyState(reader, session);
  if (!pinnedCard || !state.showing || state.showing.card.id === pinnedCard.id) return state;
  const card = await findCard(reader, pinnedCard.id);
  if (!card || card.suspended || card.schedule.reps !== pinnedCard.schedule.reps) return state;
  const { scheduler, calibration } = state.showing;
  const outcomes = getOutcomes(card, { moment: reader.moment, scheduler, calibration });
  return { ...state, showing: { ...state.showing, card, outcomes } };
}

export async function readStudyStep(
  collection: Collection,
  session: StudySession,
  pinnedCard: Card | null,
  checkVoice: VoiceCheck,
): Promise<StudyStep> {
  const { showing, remaining } = await collection.read((reader) =>
    getPinnedStudyState(reader, session, pinnedCard),
  );
  return { session, remaining, prompt: showing && (await buildPrompt(collection, showing, checkVoice)) };
}

/** The prompt that follows the current one, or null if no other card is left. */
export async function readUpcomingPrompt(
  collection: Collection,
  { session, prompt }: StudyStep,
  checkVoice: VoiceCheck,
): Promise<Prompt | null> {
  if (!prompt) return null;
  const { showing } = await previewWrite(collection, async (transaction) => {
    // Easy removes a card from the queue whatever its state.
    await gradeCard(transaction, prompt, { grade: EASY, mode: prompt.question.mode, elapsedMs: 0 });
    return getStudyState(transaction, session);
  });
  return showing && buildPrompt(collection, showing, checkVoice);
}
