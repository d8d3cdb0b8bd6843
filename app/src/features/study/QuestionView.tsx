import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useSpeech } from '../speech/useSpeech';
import type { Prompt } from './readStudyStep';
import { Term } from './Term';

/** The same for every word, so that its width gives nothing away. */
const GAP = '_____';

function getQuestionText({ question, card }: Prompt, gapText: string | null): string {
  switch (question.mode) {
    case 'flashcard':
    case 'choice':
      return card.term;
    case 'listening':
      return '';
    case 'cloze':
      return question.parts.map((part) => (part.isGap ? (gapText ?? part.text) : part.text)).join('');
    default:
      return question.meaning;
  }
}

function QuestionBody({ prompt, isRevealed }: { prompt: Prompt; isRevealed: boolean }) {
  const { t } = useTranslation();
  const { speakText } = useSpeech();
  const { question, sourceLang, targetLang } = prompt;
  switch (question.mode) {
    case 'flashcard':
    case 'choice':
      return <Term prompt={prompt} />;
    case 'listening':
      return (
        <Button
          variant="secondary"
          icon={Volume2}
          label={t('study.playAgain')}
          onPress={() => speakText(prompt.utterance)}
        />
      );
    case 'cloze':
      return (
        <>
          <Text variant="large" align="center" lang={sourceLang}>
            {getQuestionText(prompt, isRevealed ? null : GAP)}
          </Text>
          <Text color="muted" align="center" lang={targetLang}>
            {question.translation || question.meaning}
          </Text>
        </>
      );
    default:
      return (
        <Text variant={question.meaning.length > 120 ? 'body' : 'large'} align="center" lang={targetLang}>
          {question.meaning}
        </Text>
      );
  }
}

export function QuestionView({ prompt, isRevealed }: { prompt: Prompt; isRevealed: boolean }) {
  const { t } = useTranslation();
  const instruction = t(`study.instruction.${prompt.question.mode}`);
  useAnnouncement(`${instruction} ${getQuestionText(prompt, GAP)}`);
  return (
    <Column aria-live="polite" gap="lg" style={styles.question}>
      <Text variant="caption" color="muted" align="center">
        {instruction}
      </Text>
      <QuestionBody prompt={prompt} isRevealed={isRevealed} />
    </Column>
  );
}

const styles = StyleSheet.create({ question: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });
