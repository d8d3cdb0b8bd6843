import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import { limits } from '@flashcard/core/model/limits';
import { MAX_TOPIC_WORD_COUNT, topicRequestSchema, type LearnerLevel } from '@flashcard/core/model/wordlist';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ChipGroup } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/FormTextField';
import { LanguageRow } from '../../../ui/LanguagePicker';
import { RowGroup } from '../../../ui/Panel';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { EmptyState } from '../../../ui/States';
import { useCapabilities } from '../../completion/useCapabilities';
import { useSettings } from '../../profile/profileContext';
import { LevelChips } from '../LevelChips';
import { RequestFallback } from '../RequestFallback';
import { setSubmittedRequest } from '../submittedRequests';

const DEFAULT_WORD_COUNT = 20;
const WORD_COUNTS = [10, DEFAULT_WORD_COUNT, MAX_TOPIC_WORD_COUNT];
const formSchema = topicRequestSchema.pick({ topic: true });

function MissingModelState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Sparkles} title={t('wordlists.needsModel')} message={t('wordlists.needsModelHint')}>
      <Button variant="secondary" label={t('start.list')} onPress={() => router.replace('/new/list')} />
      <Button variant="secondary" label={t('start.text')} onPress={() => router.replace('/new/text')} />
    </EmptyState>
  );
}

export function TopicScreen() {
  const { t } = useTranslation();
  const { defaultSourceLang, nativeLang } = useSettings();
  const capabilities = useCapabilities();
  const { control, handleSubmit } = useForm({
    defaultValues: { topic: '' },
    resolver: zodResolver(formSchema),
  });
  const [sourceLang, setSourceLang] = useState(
    defaultSourceLang === AUTO_LANGUAGE ? 'en' : defaultSourceLang,
  );
  const [level, setLevel] = useState<LearnerLevel>('intermediate');
  const [count, setCount] = useState(DEFAULT_WORD_COUNT);
  const countOptions = WORD_COUNTS.map((value) => ({
    value,
    label: t('wordlists.wordCount', { count: value }),
  }));

  const submitForm = handleSubmit(({ topic }) => {
    setSubmittedRequest('topic', { topic, sourceLang, targetLang: nativeLang, level, count });
    router.navigate('/new/topic/words');
  });

  if (!capabilities.data?.hasModel) {
    return (
      <Screen title={t('start.topic')}>
        {capabilities.data ? <MissingModelState /> : <RequestFallback query={capabilities} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('start.topic')}
      footer={<Button label={t('wordlists.suggestWords')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="topic"
        label={t('wordlists.topic')}
        placeholder={t('wordlists.topicPlaceholder')}
        lengthLimit={limits.queryLength}
        onSubmitEditing={() => submitForm()}
      />
      <RowGroup>
        <LanguageRow title={t('wordbook.sourceLanguage')} value={sourceLang} onChange={setSourceLang} />
      </RowGroup>
      <LevelChips value={level} onChange={setLevel} />
      <Section title={t('wordlists.topicCount')}>
        <ChipGroup
          label={t('wordlists.topicCount')}
          options={countOptions}
          value={count}
          onChange={setCount}
        />
      </Section>
    </Screen>
  );
}
