import { markChoice, markTypedAnswer, type TypedMark } from '@flashcard/core/practice/markAnswer';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices, type AppServices } from '../../services/appServices';
import { useSettings } from '../profile/profileContext';
import { useSpeech } from '../speech/useSpeech';
import type { Prompt } from './readStudyStep';

export interface Answer {
  promptKey: string | undefined;
  isRevealed: boolean;
  /** What the learner typed or chose. */
  text: string;
  /** Null for a question that the learner marks alone. */
  mark: TypedMark | null;
}

function createBlankAnswer(promptKey: string | undefined): Answer {
  return { promptKey, isRevealed: false, text: '', mark: null };
}

/** The learner's answer to the current prompt, with the sound and haptics that accompany it. */
export function useAnswer(prompt: Prompt | null) {
  const { playHaptic, preferences } = useServices();
  const { autoSpeak } = useSettings();
  const { speakText } = useSpeech();
  const [storedAnswer, setAnswer] = useState(() => createBlankAnswer(prompt?.key));
  const shownAtRef = useRef(0);
  const answer = storedAnswer.promptKey === prompt?.key ? storedAnswer : createBlankAnswer(prompt?.key);
  const showsTerm = prompt?.question.mode === 'flashcard' || prompt?.question.mode === 'choice';

  const startQuestion = useEffectEvent(() => {
    shownAtRef.current = performance.now();
    const isSpoken = prompt?.question.mode === 'listening' || (autoSpeak && showsTerm);
    if (prompt && isSpoken) void speakText(prompt.utterance, { isAutomatic: true });
  });
  useEffect(() => startQuestion(), [prompt?.key]);

  const playFeedback: AppServices['playHaptic'] = (type) => {
    if (preferences.hasHaptics) playHaptic(type);
  };

  function showResult(text: string, mark: TypedMark | null) {
    Keyboard.dismiss();
    setAnswer({ ...answer, isRevealed: true, text, mark });
    if (mark) playFeedback(mark.verdict === 'correct' ? 'success' : 'error');
    if (prompt && autoSpeak && !showsTerm) void speakText(prompt.utterance, { isAutomatic: true });
  }

  /** `chosenIndex` applies to four choices; without it the learner has given up, which is wrong. */
  function revealAnswer(chosenIndex = -1) {
    const question = prompt?.question;
    if (!question) return;
    if (question.mode === 'choice')
      showResult(question.choices[chosenIndex] ?? '', markChoice(question, chosenIndex));
    else
      showResult(
        answer.text,
        'expected' in question ? markTypedAnswer(question.expected, answer.text) : null,
      );
  }

  return {
    answer,
    revealAnswer,
    playFeedback,
    setTypedText: (text: string) => setAnswer({ ...answer, text }),
    resetAnswer: () => setAnswer(createBlankAnswer(undefined)),
    getElapsedMs: () => performance.now() - shownAtRef.current,
  };
}
