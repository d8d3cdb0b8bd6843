import { toReadingHint } from '@flashcard/core/collection/lookup/completionQueue';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/Badge';
import { CheckRow } from '../../../ui/CheckRow';
import type { ReviewRow } from './useWordSelection';

interface WordRowProps {
  row: ReviewRow;
  targetLang: string;
  isChecked: boolean;
  onPress: () => void;
}

export function WordRow({ row, targetLang, isChecked, onPress }: WordRowProps) {
  const { t } = useTranslation();
  const [word] = row.words;
  if (!word) return null;
  const reading = toReadingHint(word.phonetic, word.sourceLang);
  return (
    <CheckRow
      title={reading && reading !== word.headword ? `${word.headword}  ${reading}` : word.headword}
      titleLang={word.sourceLang}
      subtitle={word.meanings[0] ?? word.sentence}
      subtitleLang={word.meanings[0] ? (word.meaningLang ?? targetLang) : word.sourceLang}
      trailing={row.isSaved ? <Badge label={t('wordlists.alreadySaved')} /> : null}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
