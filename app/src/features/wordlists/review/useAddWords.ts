import { undoImport } from '@flashcard/core/collection/import/importJobs';
import {
  addProposedWords,
  type AddWordsRequest,
} from '@flashcard/core/collection/wordlists/addProposedWords';
import { AbortError } from '@flashcard/core/model/timeSlices';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localizeUsageNote } from '../../../i18n/localizeUsageNote';
import { showSnackbar } from '../../../ui/Snackbar';
import { showToast } from '../../../ui/toast';
import { useCollection } from '../../profile/profileContext';
import { useWrite } from '../../profile/useWrite';

/** Saves words with progress and offers Undo. Leaving the screen cancels the save. */
export function useAddWords(onAdded: (wordbookId: string) => void) {
  const { t, i18n } = useTranslation();
  const collection = useCollection();
  const runWrite = useWrite();
  const controllerRef = useRef<AbortController | null>(null);
  /** From 0 to 1 while saving, otherwise null. */
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns to Home, because the open screen may belong to the wordbook that this deletes. */
  async function undoAdding(jobId: string) {
    router.dismissTo('/');
    await runWrite((transaction) => undoImport(transaction, jobId));
  }

  async function addWords(request: AddWordsRequest) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const words = request.words.map((word) => localizeUsageNote(word, i18n));
      const job = await collection.write((transaction) =>
        addProposedWords(transaction, { ...request, words, signal, onProgress: setProgress }),
      );
      showSnackbar({
        message: t('wordlists.added', { count: job.added }),
        actionLabel: t('common.undo'),
        onAction: () => void undoAdding(job.id),
      });
      if (job.wordbookIds[0]) onAdded(job.wordbookIds[0]);
    } catch (error) {
      controllerRef.current = null;
      setProgress(null);
      if (!(error instanceof AbortError)) showToast(t('errors.saveFailed'), 'error');
    }
  }

  return { progress, addWords };
}
