import { createWordbook, updateWordbook } from '@flashcard/core/collection/wordbooks';
import { limits } from '@flashcard/core/model/limits';
import { pickChangedValues } from '@flashcard/core/model/objects';
import { wordbookFormSchema, type Wordbook, type WordbookForm } from '@flashcard/core/model/wordbook';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { LanguageRow } from '../../ui/LanguagePicker';
import { RowGroup } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { useSettings } from '../profile/profileContext';
import { useWrite } from '../profile/useWrite';

interface WordbookFormSheetProps {
  /** The wordbook to edit; without it the form creates one. */
  wordbook?: Wordbook;
  onSaved?: (wordbookId: string) => void;
  onClose: () => void;
}

export function WordbookFormSheet({ wordbook, onSaved, onClose }: WordbookFormSheetProps) {
  const { t } = useTranslation();
  const { defaultSourceLang, nativeLang } = useSettings();
  const runWrite = useWrite();
  const [defaultValues] = useState<WordbookForm>(
    wordbook ?? { name: '', sourceLang: defaultSourceLang, targetLang: nativeLang, subject: '' },
  );
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues,
    resolver: zodResolver(wordbookFormSchema),
  });

  const submitForm = handleSubmit(async (values) => {
    const outcome = await runWrite(
      async (transaction) => {
        if (!wordbook) return createWordbook(transaction, values);
        await updateWordbook(transaction, wordbook.id, pickChangedValues(defaultValues, values));
        return wordbook.id;
      },
      { onError: (message) => setError('name', { type: 'manual', message }) },
    );
    if (!outcome.isSaved) return;
    onClose();
    onSaved?.(outcome.result);
  });

  return (
    <Sheet
      title={t(wordbook ? 'wordbook.edit' : 'wordbook.new')}
      onClose={onClose}
      ignoresBackdrop={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('wordbook.name')}
        lengthLimit={limits.wordbookNameLength}
        autoFocus={!wordbook}
        onSubmitEditing={() => submitForm()}
      />
      <RowGroup>
        <Controller
          control={control}
          name="sourceLang"
          render={({ field }) => (
            <LanguageRow
              title={t('wordbook.sourceLanguage')}
              allowsAuto
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="targetLang"
          render={({ field }) => (
            <LanguageRow title={t('wordbook.targetLanguage')} value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="subject"
        label={t('wordbook.subject')}
        hint={t('wordbook.subjectHint')}
        lengthLimit={limits.subjectLength}
      />
      <Button
        label={t(wordbook ? 'common.save' : 'wordbook.create')}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
