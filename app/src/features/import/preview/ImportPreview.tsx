import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { guessDuplicatePolicy } from '@flashcard/core/formats/guess/guessTarget';
import { countPlanRows, getIncludedTables, type ImportPlan } from '@flashcard/core/formats/importPlan';
import type { Layout } from '@flashcard/core/formats/source';
import type { TextOptions } from '@flashcard/core/formats/text/readText';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { RowGroup } from '../../../ui/Panel';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { EmptyState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { PreviewTable } from './PreviewTable';
import { ReadingFields } from './ReadingFields';
import { TableChooser } from './TableChooser';
import { TargetFields } from './TargetFields';
import { useImportRun } from './useImportRun';
import { useTargetChoice } from './useTargetChoice';

interface ImportPreviewProps {
  guessedPlan: ImportPlan;
  wordbooks: ListedWordbook[];
  options: TextOptions;
  /** Whether the file is being read again with changed `options`. */
  isReading: boolean;
  onChangeOptions: (options: TextOptions) => void;
  onClose: () => void;
}

export function ImportPreview({
  guessedPlan,
  wordbooks,
  options,
  isReading,
  onChangeOptions,
  onClose,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const [editedPlan, setEditedPlan] = useState(guessedPlan);
  // Reading the file again gives other columns, to which earlier edits do not apply.
  const plan = editedPlan.source === guessedPlan.source ? editedPlan : guessedPlan;
  const [shownIndex, setShownIndex] = useState(0);
  const [duplicatePolicy, setDuplicatePolicy] = useState(() => guessDuplicatePolicy(plan));
  const targetChoice = useTargetChoice(plan, wordbooks);
  const { progress, errorMessage, startImport, cancelImport } = useImportRun();

  const includedTables = getIncludedTables(plan);
  const shownTable = includedTables[shownIndex] ?? includedTables[0];
  const rowCount = countPlanRows(plan);
  const hasTermColumn = includedTables.every(({ layout }) => layout.roles.includes('term'));

  function changeLayout(changes: Partial<Layout>) {
    const tables = plan.tables.map((mappedTable) =>
      mappedTable === shownTable
        ? { ...mappedTable, layout: { ...mappedTable.layout, ...changes } }
        : mappedTable,
    );
    setEditedPlan({ ...plan, tables });
  }

  async function confirmImport() {
    const target = await targetChoice.validateTarget();
    if (target) await startImport(plan, { target, duplicatePolicy });
  }

  if (progress !== null) {
    return (
      <Screen
        title={t('import.title')}
        footer={
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={progress === 1}
            onPress={cancelImport}
          />
        }
      >
        <EmptyState icon={FileUp} title={t('import.importing')} message={plan.fileName}>
          <ProgressBar label={t('import.importing')} fraction={progress} />
        </EmptyState>
      </Screen>
    );
  }
  if (!shownTable) return null;
  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          {!hasTermColumn && <Notice tone="warning" message={t('import.needsTerm')} />}
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('import.start', { count: rowCount })}
            isDisabled={!hasTermColumn || rowCount === 0}
            isLoading={isReading}
            onPress={confirmImport}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={FileText}
          title={plan.fileName}
          subtitle={t(`import.formats.${plan.source.format}`)}
          trailing={
            <IconButton icon={X} color="muted" label={t('import.chooseAnotherFile')} onPress={onClose} />
          }
        />
        {plan.tables.length > 1 && (
          <TableChooser
            plan={plan}
            shownTable={shownTable}
            onShowTable={setShownIndex}
            onChangePlan={setEditedPlan}
          />
        )}
      </RowGroup>
      <Section title={t('import.preview')}>
        <PreviewTable mappedTable={shownTable} onChangeRoles={(roles) => changeLayout({ roles })} />
        <Text variant="caption" color="muted">
          {t('import.previewHint')}
        </Text>
      </Section>
      <TargetFields
        choice={targetChoice}
        wordbooks={wordbooks}
        isWorkbook={plan.source.format === 'xlsx'}
        duplicatePolicy={duplicatePolicy}
        onChangePolicy={setDuplicatePolicy}
      />
      <ReadingFields
        source={plan.source}
        layout={shownTable.layout}
        options={options}
        onChangeLayout={changeLayout}
        onChangeOptions={onChangeOptions}
      />
    </Screen>
  );
}
