import { renameTag } from '@flashcard/core/collection/tags';
import { limits } from '@flashcard/core/model/limits';
import { tagFormSchema, type Tag } from '@flashcard/core/model/tag';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { useWrite } from '../profile/useWrite';

export function RenameTagSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: tag.name },
    resolver: zodResolver(tagFormSchema),
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const { isSaved } = await runWrite((transaction) => renameTag(transaction, tag.id, name), {
      onError: (message) => setError('name', { type: 'manual', message }),
    });
    if (isSaved) onClose();
  });

  return (
    <Sheet title={t('tags.rename')} onClose={onClose} ignoresBackdrop={formState.isDirty}>
      <FormTextField
        control={control}
        name="name"
        label={t('wordbook.name')}
        lengthLimit={limits.tagNameLength}
        autoFocus
        autoCapitalize="none"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
