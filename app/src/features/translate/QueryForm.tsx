import { limits } from '@flashcard/core/model/limits';
import { lookupRequestSchema } from '@flashcard/core/model/lookup';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Quote from 'lucide-react-native/icons/quote';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { spacing, useTheme } from '../../ui/theme';

export const queryFormSchema = lookupRequestSchema.pick({ query: true, sentence: true }).required();

interface QueryFormProps {
  control: Control<z.infer<typeof queryFormSchema>>;
  /** Clear stays available while a lookup is shown, because it leads back to the recent list. */
  hasLookup: boolean;
  onSubmit: () => void;
  onClear: () => void;
}

export function QueryForm({ control, hasLookup, onSubmit, onClear }: QueryFormProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useWatch({ control, name: 'query' });
  const [hasSentence, setHasSentence] = useState(false);

  function clearForm() {
    setHasSentence(false);
    onClear();
  }

  return (
    <Column gap={hasSentence ? 'md' : undefined}>
      <FormTextField
        control={control}
        name="query"
        label={t('translate.query')}
        isLabelHidden
        placeholder={t('translate.query')}
        lengthLimit={limits.queryLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => onSubmit()}
        trailing={
          <>
            {(query !== '' || hasLookup) && (
              <IconButton icon={X} color="muted" label={t('common.clear')} onPress={clearForm} />
            )}
            <IconButton
              icon={ArrowRight}
              isDirectional
              color="onAccent"
              label={t('translate.submit')}
              isDisabled={query.trim() === ''}
              style={{ backgroundColor: colors.accent, borderRadius: spacing.sm, margin: 2 }}
              onPress={onSubmit}
            />
          </>
        }
      />
      {hasSentence ? (
        <FormTextField
          control={control}
          name="sentence"
          label={t('translate.sentence')}
          lengthLimit={limits.sentenceLength}
          autoFocus
          enterKeyHint="search"
          onSubmitEditing={() => onSubmit()}
        />
      ) : (
        <Button
          variant="plain"
          icon={Quote}
          label={t('translate.addSentence')}
          style={{ marginBottom: -spacing.md }}
          onPress={() => setHasSentence(true)}
        />
      )}
    </Column>
  );
}
