import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { CardFields } from './CardFields';
import { cardFormSchema, type CardFormValues } from './cardForm';
import type { LookupContext } from './RefreshButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useDraftRecovery } from './useDraftRecovery';
import type { EditorExit } from './useEditorExit';

interface CardEditorProps {
  title: string;
  /** The stored values. The form follows them until the learner starts editing. */
  values: CardFormValues;
  context: LookupContext;
  exit: EditorExit;
  onSave: (initial: CardFormValues, current: CardFormValues) => Promise<void>;
  actions?: ReactNode;
  notices?: ReactNode;
  children?: ReactNode;
}

export function CardEditor({
  title,
  values,
  context,
  exit: { isExiting, exitEditor },
  onSave,
  actions,
  notices,
  children,
}: CardEditorProps) {
  const { t } = useTranslation();
  const [initialValues, setInitialValues] = useState(values);
  const form = useForm({ values: initialValues, resolver: zodResolver(cardFormSchema) });
  const { isDirty, isSubmitting } = form.formState;
  if (!isDirty && values !== initialValues) setInitialValues(values);

  const hasChanges = isDirty && !isExiting;
  useDraftRecovery(form, initialValues, hasChanges);

  const submitForm = form.handleSubmit((current) => onSave(initialValues, current));
  return (
    <Screen
      title={title}
      actions={actions}
      footer={<Button label={t('common.save')} isLoading={isSubmitting || isExiting} onPress={submitForm} />}
    >
      {notices}
      <CardFields form={form} context={context} />
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges} onDiscard={exitEditor} />
    </Screen>
  );
}
