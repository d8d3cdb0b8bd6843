import { FormatError } from '@flashcard/core/formats/formatError';
import { createImportPlan } from '@flashcard/core/formats/importPlan';
import type { SourceFile } from '@flashcard/core/formats/sourceFile';
import type { TextOptions } from '@flashcard/core/formats/text/readText';
import { systemTimeZone } from '@flashcard/core/schedule/studyDay';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Languages from 'lucide-react-native/icons/languages';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/appServices';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Panel';
import { Screen } from '../../../ui/Screen';
import { EmptyState, QueryFallback } from '../../../ui/States';
import { useSettings } from '../../profile/profileContext';
import { useWordbooks } from '../../wordbook/useWordbooks';
import { describeFileError } from '../describeFileError';
import { EncodingRow } from '../EncodingRow';
import { ImportPreview } from './ImportPreview';

interface FileImportProps {
  file: SourceFile;
  onPickFile: () => void;
  onClose: () => void;
}

/** Reads `file`, again whenever the learner changes how, and shows its preview or why it has none. */
export function FileImport({ file, onPickFile, onClose }: FileImportProps) {
  const { t } = useTranslation();
  const { openScratchDatabase } = useServices().files;
  const { nativeLang } = useSettings();
  const wordbooks = useWordbooks();
  const [options, setOptions] = useState<TextOptions>({});
  const {
    data: plan,
    error,
    isFetching,
  } = useQuery({
    queryKey: ['importPlan', useId(), options],
    queryFn: ({ signal }) =>
      createImportPlan(
        file,
        { ...options, nativeLang },
        { openScratchDatabase, zone: systemTimeZone, signal },
      ),
    placeholderData: keepPreviousData,
    // A plan can hold 50,000 rows, so it is neither compared with the previous one nor cached.
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
  const errorCode = error instanceof FormatError ? error.code : null;

  if (plan && wordbooks.data) {
    return (
      <ImportPreview
        guessedPlan={plan}
        wordbooks={wordbooks.data}
        options={options}
        isReading={isFetching}
        onChangeOptions={setOptions}
        onClose={onClose}
      />
    );
  }
  if (!error) {
    return (
      <Screen
        title={t('import.title')}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
      >
        <QueryFallback query={wordbooks} />
      </Screen>
    );
  }

  const message = describeFileError(error, t) ?? t('import.errors.unreadable');
  const needsEncoding = errorCode === 'wrongEncoding';
  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          variant={needsEncoding ? 'secondary' : 'primary'}
          label={t('import.chooseAnotherFile')}
          onPress={onPickFile}
        />
      }
    >
      {needsEncoding ? (
        <EmptyState icon={Languages} title={t('import.encodingTitle')} message={message}>
          <RowGroup>
            <EncodingRow value={options.encoding} onChange={(encoding) => setOptions({ encoding })} />
          </RowGroup>
        </EmptyState>
      ) : (
        <EmptyState icon={FileX} tone="danger" title={t('import.errorTitle')} message={message}>
          {errorCode === 'isBackup' && (
            <Button
              variant="secondary"
              label={t('export.restore')}
              onPress={() => router.replace('/export')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
