import type { Operation } from '@flashcard/core/collection/storage/transaction';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import {
  startStudySession,
  type StudyRequest,
  type StudySession,
} from '@flashcard/core/collection/study/studySession';
import { undoOperations } from '@flashcard/core/collection/undo';
import type { Card } from '@flashcard/core/model/card';
import type { Grade } from '@flashcard/core/model/schedule';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { hideSnackbar } from '../../ui/Snackbar';
import { STUDY_TOPICS } from '../home/useHomeCounts';
import { useCollection } from '../profile/profileContext';
import { useWrite } from '../profile/useWrite';
import { useSpeech } from '../speech/useSpeech';
import { readStudyStep, readUpcomingPrompt, type Prompt, type StudyStep } from './readStudyStep';

export interface GradedAnswer {
  card: Card;
  grade: Grade;
  operations: Operation[];
}

export function useStudySession(request: StudyRequest) {
  const collection = useCollection();
  const queryClient = useQueryClient();
  const stepKey = ['study', useId()];
  const runWrite = useWrite();
  const { hasVoice } = useSpeech();
  const [answers, setAnswers] = useState<GradedAnswer[]>([]);
  const sessionRef = useRef<StudySession>(null);
  const pinnedCardRef = useRef<Card>(null);

  // Beside "Undo last answer", an Undo left over from the previous screen would be pressed by mistake.
  useEffect(() => hideSnackbar(), []);

  const step = useQuery({
    queryKey: stepKey,
    meta: { topics: STUDY_TOPICS },
    gcTime: 0,
    async queryFn({ signal }) {
      sessionRef.current ??= await collection.read((reader) => startStudySession(reader, request));
      const nextStep = await readStudyStep(collection, sessionRef.current, pinnedCardRef.current, hasVoice);
      if (!signal.aborted) pinnedCardRef.current = nextStep.prompt?.card ?? null;
      return nextStep;
    },
  });

  // Read while the learner thinks, so that the next card need not wait for the grade's commit.
  const currentStep = step.data;
  const upcomingKey = [...stepKey, 'upcoming', currentStep?.prompt?.key];
  useQuery({
    queryKey: upcomingKey,
    queryFn: currentStep ? () => readUpcomingPrompt(collection, currentStep, hasVoice) : skipToken,
    meta: { topics: STUDY_TOPICS },
    gcTime: 0,
    notifyOnChangeProps: [],
  });

  function showPrompt(prompt: Prompt) {
    pinnedCardRef.current = prompt.card;
    void queryClient.cancelQueries({ queryKey: stepKey, exact: true });
    queryClient.setQueryData<StudyStep>(stepKey, (shownStep) => shownStep && { ...shownStep, prompt });
  }

  async function submitGrade(prompt: Prompt, grade: Grade, elapsedMs: number) {
    const upcomingPrompt = queryClient.getQueryData<Prompt | null>(upcomingKey);
    if (upcomingPrompt) showPrompt(upcomingPrompt);
    const outcome = await runWrite((transaction) =>
      gradeCard(transaction, prompt, { grade, elapsedMs, mode: prompt.question.mode }),
    );
    if (!outcome.isSaved) showPrompt(prompt);
    else if (outcome.result)
      setAnswers((earlier) => [...earlier, { card: prompt.card, grade, operations: outcome.operations }]);
  }

  async function undoLastGrade() {
    const lastAnswer = answers.at(-1);
    if (!lastAnswer) return;
    pinnedCardRef.current = lastAnswer.card;
    const { isSaved } = await runWrite((transaction) => undoOperations(transaction, lastAnswer.operations));
    if (isSaved) setAnswers((earlier) => earlier.filter((answer) => answer !== lastAnswer));
  }

  return { step, answers, submitGrade, undoLastGrade };
}
