import { updateWordbook } from '@flashcard/core/collection/wordbooks';
import { practiceModes, type Wordbook } from '@flashcard/core/model/wordbook';
import { useTranslation } from 'react-i18next';
import { SelectSheet } from '../../ui/SelectRow';
import { useWrite } from '../profile/useWrite';

export function PracticeModeSheet({ wordbook, onClose }: { wordbook: Wordbook; onClose: () => void }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (
    <SelectSheet
      title={t('practiceMode.title')}
      options={practiceModes.map((mode) => ({
        value: mode,
        label: t(`practiceMode.${mode}`),
        description: t(`practiceMode.${mode}Hint`),
      }))}
      value={wordbook.practiceMode}
      onChange={(practiceMode) =>
        runWrite((transaction) => updateWordbook(transaction, wordbook.id, { practiceMode }))
      }
      onClose={onClose}
    />
  );
}
