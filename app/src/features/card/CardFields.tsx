import { limits } from '@flashcard/core/model/limits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { SpeakButton } from '../speech/SpeakButton';
import { TagPicker } from '../tags/TagPicker';
import type { CardFormValues } from './cardForm';
import { ExampleFields } from './ExampleFields';
import { RefreshButton, type LookupContext } from './RefreshButton';

const usageFields = ['nuance', 'grammar'] as const;
const wordListFields = ['pos', 'synonyms', 'antonyms'] as const;

/** Collapsed until one of them has text or the learner asks for them. */
function DetailFields({ control }: Pick<UseFormReturn<CardFormValues>, 'control'>) {
  const { t } = useTranslation();
  const hasText = useWatch({ control, name: [...usageFields, ...wordListFields] }).some(Boolean);
  const [isExpanded, setIsExpanded] = useState(hasText);
  if (hasText && !isExpanded) setIsExpanded(true);
  if (!isExpanded)
    return (
      <Button
        variant="plain"
        icon={ChevronDown}
        label={t('card.moreFields')}
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <>
      {usageFields.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`field.${name}`)}
          multiline
          lengthLimit={limits.usageNoteLength}
        />
      ))}
      {wordListFields.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`field.${name}`)}
          placeholder={t('card.commaSeparated')}
          autoCapitalize="none"
          lengthLimit={limits.termLength}
        />
      ))}
    </>
  );
}

export function CardFields({
  form,
  context,
}: {
  form: UseFormReturn<CardFormValues>;
  context: LookupContext;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const [term, phonetic] = useWatch({ control, name: ['term', 'phonetic'] });
  return (
    <>
      <FormTextField
        control={control}
        name="term"
        label={t('field.term')}
        lengthLimit={limits.termLength}
        autoFocus={term === ''}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          term !== '' && <SpeakButton isInline text={term} phonetic={phonetic} lang={context.sourceLang} />
        }
      />
      <FormTextField
        control={control}
        name="phonetic"
        label={t('field.phonetic')}
        lengthLimit={limits.phoneticLength}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="meaning"
        label={t('field.meaning')}
        multiline
        lengthLimit={limits.meaningLength}
      />
      <RefreshButton form={form} context={context} />
      <ExampleFields control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('field.notes')}
        multiline
        lengthLimit={limits.notesLength}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field }) => <TagPicker value={field.value} onChange={field.onChange} />}
      />
      <DetailFields control={control} />
    </>
  );
}
