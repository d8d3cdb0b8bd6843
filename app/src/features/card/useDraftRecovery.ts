import { pickChangedValues } from '@flashcard/core/model/objects';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams, useRoute } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../ui/Snackbar';
import type { CardFormValues } from './cardForm';

/**
 * A browser's Back button closes the editor without passing the router's guard. In that case this keeps
 * the unsaved changes in memory, offers to return to them, and restores them when the editor reopens.
 */
export function useDraftRecovery(
  form: UseFormReturn<CardFormValues>,
  initialValues: CardFormValues,
  hasChanges: boolean,
): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const href = { pathname: `/${useRoute().name}`, params: useLocalSearchParams() };
  const queryKey = ['cardDraft', href];

  const restoreDraft = useEffectEvent(() => {
    const draft = queryClient.getQueryData<Partial<CardFormValues>>(queryKey);
    queryClient.removeQueries({ queryKey });
    if (draft) form.reset({ ...initialValues, ...draft }, { keepDefaultValues: true });
  });

  const storeDraft = useEffectEvent(() => {
    if (!hasChanges) return;
    queryClient.setQueryData(queryKey, pickChangedValues(initialValues, form.getValues()));
    showSnackbar({
      message: t('card.discardMessage'),
      actionLabel: t('card.keepEditing'),
      onAction: () => router.push(href),
    });
  });

  useEffect(() => {
    restoreDraft();
    return () => storeDraft();
  }, []);
}
