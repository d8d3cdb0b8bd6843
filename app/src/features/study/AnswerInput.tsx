import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { TextField } from '../../ui/TextField';
import type { Prompt } from './readStudyStep';

interface AnswerInputProps {
  prompt: Prompt;
  typedText: string;
  onChangeText: (text: string) => void;
  onSubmit: (chosenIndex?: number) => void;
}

export function AnswerInput({
  prompt: { question, targetLang, key },
  typedText,
  onChangeText,
  onSubmit,
}: AnswerInputProps) {
  const { t } = useTranslation();
  if (question.mode === 'choice') {
    return (
      <RowGroup>
        {question.choices.map((choice, index) => (
          <ListRow
            key={index}
            leading={<Badge label={String(index + 1)} />}
            title={choice}
            titleLang={targetLang}
            trailing={null}
            onPress={() => onSubmit(index)}
          />
        ))}
      </RowGroup>
    );
  }
  if (!('expected' in question)) return null;
  // Keyboard suggestions would give the spelling away.
  return (
    <TextField
      key={key}
      label={t('study.yourAnswer')}
      value={typedText}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit()}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
    />
  );
}
