import type { DuplicatePolicy } from '@flashcard/core/collection/import/importCards';
import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { limits } from '@flashcard/core/model/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui/FormTextField';
import { LanguageRow } from '../../../ui/LanguagePicker';
import { Column } from '../../../ui/Layout';
import { RowGroup } from '../../../ui/Panel';
import { SelectRow } from '../../../ui/SelectRow';
import { spacing } from '../../../ui/theme';
import type { TargetChoice } from './useTargetChoice';

interface TargetFieldsProps {
  choice: TargetChoice;
  wordbooks: ListedWordbook[];
  isWorkbook: boolean;
  duplicatePolicy: DuplicatePolicy;
  onChangePolicy: (policy: DuplicatePolicy) => void;
}

export function TargetFields({
  choice,
  wordbooks,
  isWorkbook,
  duplicatePolicy,
  onChangePolicy,
}: TargetFieldsProps) {
  const { t } = useTranslation();
  const { key, availableKeys, selectKey, control } = choice;
  const { value: sourceLang, onChange: setSourceLang } = useController({ control, name: 'sourceLang' }).field;
  const { value: targetLang, onChange: setTargetLang } = useController({ control, name: 'targetLang' }).field;
  const createsWordbook = key === 'new' || key === 'decks';

  function getTargetLabel(targetKey: string): string {
    if (targetKey === 'decks') return t(isWorkbook ? 'import.sheetTarget' : 'import.deckTarget');
    return wordbooks.find(({ id }) => id === targetKey)?.displayName ?? t('wordbook.new');
  }

  return (
    <RowGroup>
      <SelectRow
        title={t('import.target')}
        options={availableKeys.map((value) => ({ value, label: getTargetLabel(value) }))}
        value={key}
        onChange={selectKey}
      />
      {key === 'new' && (
        <Column style={{ padding: spacing.lg }}>
          <FormTextField
            control={control}
            name="name"
            label={t('wordbook.name')}
            lengthLimit={limits.wordbookNameLength}
          />
        </Column>
      )}
      {createsWordbook && (
        <LanguageRow
          title={t('wordbook.sourceLanguage')}
          allowsAuto
          value={sourceLang}
          onChange={setSourceLang}
        />
      )}
      {createsWordbook && (
        <LanguageRow title={t('wordbook.targetLanguage')} value={targetLang} onChange={setTargetLang} />
      )}
      <SelectRow
        title={t('import.duplicates')}
        options={(['skip', 'update'] as const).map((policy) => ({
          value: policy,
          label: t(`import.policies.${policy}`),
          description: t(`import.policies.${policy}Hint`),
        }))}
        value={duplicatePolicy}
        onChange={onChangePolicy}
      />
    </RowGroup>
  );
}
