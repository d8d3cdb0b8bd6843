import { findByName } from '@flashcard/core/collection/displayNames';
import type { ImportTarget } from '@flashcard/core/collection/import/groupDrafts';
import { guessTarget, guessWordbookForm } from '@flashcard/core/formats/guess/guessTarget';
import { listDeckNames, type ImportPlan } from '@flashcard/core/formats/importPlan';
import { wordbookFormSchema, type Wordbook } from '@flashcard/core/model/wordbook';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../profile/profileContext';

export type TargetChoice = ReturnType<typeof useTargetChoice>;

/** The wordbook to import into. Whatever the learner has not changed follows the guess for `plan`. */
export function useTargetChoice(plan: ImportPlan, wordbooks: Wordbook[]) {
  const { t } = useTranslation();
  const settings = useSettings();
  const parameters = useLocalSearchParams<{ wordbookId?: string }>();
  const guess = useMemo(() => {
    const form = guessWordbookForm(plan, settings);
    return { form, target: guessTarget(plan, form, wordbooks), hasDecks: listDeckNames(plan).length > 1 };
  }, [plan, settings, wordbooks]);
  const { control, trigger, getValues, setError } = useForm({
    values: guess.form,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(wordbookFormSchema),
    mode: 'onChange',
  });

  /** `new`, `decks` or a wordbook's id. */
  const [selectedKey, selectKey] = useState(parameters.wordbookId);
  const availableKeys = ['new', ...(guess.hasDecks ? ['decks'] : []), ...wordbooks.map(({ id }) => id)];
  const guessedKey = guess.target.type === 'existing' ? guess.target.wordbookId : guess.target.type;
  const key = availableKeys.find((availableKey) => availableKey === selectedKey) ?? guessedKey;

  /** Resolves with null, and shows the error beside its field, if the new wordbook's form is invalid. */
  async function validateTarget(): Promise<ImportTarget | null> {
    if (key === 'decks') return { type: 'decks', form: { ...getValues(), name: guess.form.name } };
    if (key !== 'new') return { type: 'existing', wordbookId: key };
    if (!(await trigger(undefined, { shouldFocus: true }))) return null;
    if (!findByName(wordbooks, getValues('name'))) return { type: 'new', form: getValues() };
    setError('name', { type: 'manual', message: t('errors.duplicateName') }, { shouldFocus: true });
    return null;
  }

  return { key, availableKeys, selectKey, control, validateTarget };
}
