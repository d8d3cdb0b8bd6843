import { importCards, type ImportRequest } from '@flashcard/core/collection/import/importCards';
import { createImportContent, type ImportPlan } from '@flashcard/core/formats/importPlan';
import { AbortError } from '@flashcard/core/model/timeSlices';
import { systemTimeZone } from '@flashcard/core/schedule/studyDay';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../ui/toast';
import { useCollection } from '../../profile/profileContext';
import { describeFileError } from '../describeFileError';

/** Runs an import and then opens its report. Leaving the screen cancels it. */
export function useImportRun() {
  const { t } = useTranslation();
  const collection = useCollection();
  const controllerRef = useRef<AbortController | null>(null);
  /** From 0 to 1 while the import runs, otherwise null. */
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport(plan: ImportPlan, choices: Pick<ImportRequest, 'target' | 'duplicatePolicy'>) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    setProgress(0);
    try {
      const content = createImportContent(plan, systemTimeZone);
      const job = await collection.write((transaction) =>
        importCards(transaction, { ...content, ...choices, signal, onProgress: setProgress }),
      );
      router.replace(`/import/${job.id}`);
    } catch (error) {
      controllerRef.current = null;
      setProgress(null);
      if (error instanceof AbortError) showToast(t('import.cancelled'));
      else setErrorMessage(describeFileError(error, t) ?? t('errors.saveFailed'));
    }
  }

  return { progress, errorMessage, startImport, cancelImport: () => controllerRef.current?.abort() };
}
