import type { StudyRequest } from '@flashcard/core/collection/study/studySession';
import { GOOD, grades, type Grade } from '@flashcard/core/model/schedule';
import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/goBack';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { QueryFallback } from '../../ui/States';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { AnswerInput } from './AnswerInput';
import { CardBack } from './CardBack';
import { GradeButtons } from './GradeButtons';
import { QuestionView } from './QuestionView';
import type { StudyStep } from './readStudyStep';
import { StudyMenu } from './StudyMenu';
import { StudySummary } from './StudySummary';
import { useAnswer } from './useAnswer';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useShortcuts } from './useShortcuts';
import { useStudySession } from './useStudySession';

function useStudyRequest(): StudyRequest {
  const {
    wordbookId = null,
    hard,
    cardIds,
  } = useLocalSearchParams<{ wordbookId?: string; hard?: string; cardIds?: string }>();
  return cardIds
    ? { type: 'cards', cardIds: cardIds.split(',') }
    : { type: hard ? 'hard' : 'due', wordbookId };
}

function SessionProgress({
  answerCount,
  remaining,
}: {
  answerCount: number;
  remaining: StudyStep['remaining'];
}) {
  const { t } = useTranslation();
  // A new card takes two answers to graduate.
  const expectedAnswerCount = answerCount + remaining.totalCount + remaining.newCount;
  return (
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar label={t('tabs.progress')} fraction={answerCount / expectedAnswerCount} />
      </Column>
      <Text variant="caption" color="muted">
        {t('study.remaining', { count: remaining.totalCount })}
      </Text>
    </Row>
  );
}

export function StudyScreen() {
  const { t } = useTranslation();
  const request = useStudyRequest();
  const { step, answers, submitGrade, undoLastGrade } = useStudySession(request);
  const prompt = step.data?.prompt ?? null;
  const { answer, revealAnswer, setTypedText, resetAnswer, playFeedback, getElapsedMs } = useAnswer(prompt);
  const { recordTap, runUnlessRepeat } = useDoubleTapGuard();

  function gradeAnswer(grade: Grade) {
    if (!prompt) return;
    playFeedback('selection');
    void submitGrade(prompt, grade, getElapsedMs());
  }

  function undoGrade() {
    resetAnswer();
    void undoLastGrade();
  }

  function pressDefaultButton() {
    if (answer.isRevealed) gradeAnswer(answer.mark?.suggestedGrade ?? GOOD);
    else revealAnswer();
  }

  function pressNumberedButton(number: Grade) {
    if (answer.isRevealed) gradeAnswer(number);
    else if (prompt?.question.mode === 'choice') revealAnswer(number - 1);
  }

  useShortcuts({
    ' ': pressDefaultButton,
    enter: pressDefaultButton,
    u: undoGrade,
    ...Object.fromEntries(grades.map((grade) => [grade, () => pressNumberedButton(grade)])),
  });

  const answerControls = prompt && (
    <View onStartShouldSetResponderCapture={recordTap}>
      {answer.isRevealed ? (
        <GradeButtons
          outcomes={prompt.outcomes}
          suggestedGrade={answer.mark?.suggestedGrade}
          onGrade={(grade) => runUnlessRepeat(() => gradeAnswer(grade))}
        />
      ) : (
        <Button
          label={t(answer.text === '' ? 'study.showAnswer' : 'study.check')}
          style={styles.revealButton}
          onPress={() => runUnlessRepeat(revealAnswer)}
        />
      )}
    </View>
  );
  const revealsOnTap =
    !answer.isRevealed && (prompt?.question.mode === 'flashcard' || prompt?.question.mode === 'reversed');

  return (
    <Screen
      title={t('study.title')}
      scrollResetKey={prompt?.key}
      actions={
        <>
          <IconButton
            icon={Undo2}
            label={t('study.undoGrade')}
            isDisabled={answers.length === 0}
            onPress={undoGrade}
          />
          {prompt && <StudyMenu prompt={prompt} />}
        </>
      }
      footer={answerControls ?? (step.data && <Button label={t('common.done')} onPress={goBack} />)}
    >
      {!step.data && <QueryFallback query={step} />}
      {step.data && !prompt && (
        <StudySummary answers={answers} wordbookId={request.type === 'cards' ? null : request.wordbookId} />
      )}
      {step.data && prompt && (
        <>
          <SessionProgress answerCount={answers.length} remaining={step.data.remaining} />
          {/* Tapping the card is a shortcut for "Show answer", which is the accessible control. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => revealsOnTap && revealAnswer()}
            style={styles.card}
          >
            <Panel style={styles.card}>
              <QuestionView prompt={prompt} isRevealed={answer.isRevealed} />
              {!answer.isRevealed && (
                <AnswerInput
                  prompt={prompt}
                  typedText={answer.text}
                  onChangeText={setTypedText}
                  onSubmit={revealAnswer}
                />
              )}
              <Column aria-live="polite" gap="lg">
                {answer.isRevealed && <CardBack prompt={prompt} answer={answer} />}
              </Column>
            </Panel>
          </Pressable>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, cursor: 'auto' },
  revealButton: { minHeight: sizes.gradeButton },
});
