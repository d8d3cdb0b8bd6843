import { limits } from '@flashcard/core/model/limits';
import { textRequestSchema, type LearnerLevel } from '@flashcard/core/model/wordlist';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { LanguageRow } from '../../../ui/LanguagePicker';
import { Notice } from '../../../ui/Notice';
import { RowGroup } from '../../../ui/Panel';
import { Screen } from '../../../ui/Screen';
import { UnsavedChangesGuard } from '../../card/UnsavedChangesGuard';
import { EncodingRow } from '../../import/EncodingRow';
import { useSettings } from '../../profile/profileContext';
import { LevelChips } from '../LevelChips';
import { setSubmittedRequest } from '../submittedRequests';
import { deriveTextTitle, guessTextLanguage } from './describeText';
import { useTextFile } from './useTextFile';

const TEXT_FIELD_MIN_HEIGHT = 160;
const formSchema = textRequestSchema.pick({ text: true });

export function TextScreen() {
  const { t } = useTranslation();
  const { text: sharedText = '' } = useLocalSearchParams<{ text?: string }>();
  const { defaultSourceLang, nativeLang } = useSettings();
  const isFocused = useIsFocused();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { text: String(sharedText) },
    resolver: zodResolver(formSchema),
  });
  const text = useWatch({ control, name: 'text' });
  const [level, setLevel] = useState<LearnerLevel>('intermediate');
  const [chosenLang, setChosenLang] = useState<string>();
  const [fileTitle, setFileTitle] = useState('');
  const sourceLang = chosenLang ?? guessTextLanguage(text, defaultSourceLang);
  const file = useTextFile((fileText, fileName) => {
    setValue('text', fileText, { shouldValidate: true });
    setFileTitle(fileName.replace(/\.\w+$/, '').trim());
  });

  const submitForm = handleSubmit((values) => {
    const title = fileTitle || deriveTextTitle(values.text);
    setSubmittedRequest('text', { title, body: { ...values, sourceLang, targetLang: nativeLang, level } });
    router.navigate('/new/text/words');
  });

  return (
    <Screen title={t('start.text')} footer={<Button label={t('wordlists.findWords')} onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="text"
        label={t('wordlists.text')}
        placeholder={t('wordlists.textPlaceholder')}
        hint={t('wordlists.textPrivacy')}
        lengthLimit={limits.analyzedTextLength}
        multiline
        autoCorrect={false}
        style={{ minHeight: TEXT_FIELD_MIN_HEIGHT }}
      />
      <Button variant="secondary" icon={FileText} label={t('wordlists.chooseFile')} onPress={file.pickFile} />
      {!!file.errorMessage && <Notice tone="danger" message={file.errorMessage} />}
      <RowGroup>
        {file.needsEncoding && <EncodingRow value={file.encoding} onChange={file.changeEncoding} />}
        <LanguageRow title={t('wordbook.sourceLanguage')} value={sourceLang} onChange={setChosenLang} />
      </RowGroup>
      <LevelChips value={level} onChange={setLevel} />
      <UnsavedChangesGuard hasChanges={isFocused && text !== sharedText} />
    </Screen>
  );
}
