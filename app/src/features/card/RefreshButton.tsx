import { pickLookedUpFields } from '@flashcard/core/collection/lookup/completeCard';
import { toReadingHint } from '@flashcard/core/collection/lookup/completionQueue';
import { cardTextFields } from '@flashcard/core/model/card';
import { toLookedUpCard, type LookedUpCard } from '@flashcard/core/model/cardFromLookup';
import { resolveSourceLanguage } from '@flashcard/core/model/detectLanguage';
import type { LookupRequest } from '@flashcard/core/model/lookup';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useSettings } from '../profile/profileContext';
import { classifyError, classifyResult } from '../translate/lookupFailure';
import { useTranslate } from '../translate/useTranslate';
import { toCardText, toFormText, type CardFormValues } from './cardForm';

export type LookupContext = Pick<LookupRequest, 'sourceLang' | 'targetLang' | 'subject'>;

/** Returns whether any field was filled. */
function fillEmptyFields(
  { getValues, setValue }: UseFormReturn<CardFormValues>,
  lookedUp: LookedUpCard,
): boolean {
  const values = getValues();
  const currentText = toCardText(values);
  const filled = pickLookedUpFields(lookedUp, values, (field) => currentText[field].length === 0);
  if (!filled) return false;
  const formText = toFormText(lookedUp);
  for (const field of cardTextFields.filter((name) => name in filled)) {
    setValue(field, formText[field], { shouldDirty: true });
    setValue(`lookedUpText.${field}`, formText[field]);
  }
  setValue('sources', filled.sources);
  return true;
}

export function RefreshButton({
  form,
  context,
}: {
  form: UseFormReturn<CardFormValues>;
  context: LookupContext;
}) {
  const { t } = useTranslation();
  const { network } = useServices();
  const { defaultSourceLang } = useSettings();
  const translate = useTranslate();

  const refresh = useMutation({
    async mutationFn() {
      if (!(await form.trigger('term'))) return;
      const { term, phonetic } = form.getValues();
      const sourceLang = resolveSourceLanguage(term, context.sourceLang, [defaultSourceLang]);
      const request = { ...context, query: term, sourceLang, reading: toReadingHint(phonetic, sourceLang) };
      const result = await translate(request);
      if (form.getValues('term') !== term) return;
      const isFound = result.meanings.length > 0;
      const hasFilled = isFound && fillEmptyFields(form, toLookedUpCard(result, request));
      const failure = classifyResult(result);
      if (failure) showToast(t(`lookupFailure.${failure}`), 'error');
      else if (!isFound)
        showToast(t(`translate.${result.missReason ?? 'unknownWord'}`, { query: term }), 'error');
      else if (!hasFilled) showToast(t('completion.nothingToFill'));
    },
    onError: (error) => showToast(t(`lookupFailure.${classifyError(error, network.isOnline)}`), 'error'),
  });

  return (
    <Button
      variant="secondary"
      icon={Sparkles}
      label={t('completion.refresh')}
      isLoading={refresh.isPending}
      onPress={refresh.mutate}
    />
  );
}
