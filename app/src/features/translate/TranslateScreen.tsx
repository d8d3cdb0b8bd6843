import { listWordbooks } from '@flashcard/core/collection/wordbooks';
import { resolveSourceLanguage } from '@flashcard/core/model/detectLanguage';
import type { LanguagePair } from '@flashcard/core/model/languages';
import type { LookupRequest } from '@flashcard/core/model/lookup';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../services/appServices';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useCollection, useSettings } from '../profile/profileContext';
import { useWordbooks } from '../wordbook/useWordbooks';
import { LanguageBar } from './LanguageBar';
import { LookupMiss } from './LookupMiss';
import { LookupStatus } from './LookupStatus';
import { QueryForm, queryFormSchema } from './QueryForm';
import { RecentLookups } from './RecentLookups';
import { ResultCard } from './ResultCard';
import { SaveBar } from './SaveBar';
import { SenseList } from './SenseList';
import { useLookup } from './useLookup';

const emptyForm = { query: '', sentence: '' };

export function TranslateScreen() {
  const { t } = useTranslation();
  const { q: linkedQuery } = useLocalSearchParams<{ q?: string }>();
  const { defaultSourceLang, nativeLang } = useSettings();
  const collection = useCollection();
  const isOnline = useIsOnline();
  const wordbook = useWordbooks().data?.[0];
  const { lookup, startLookup, clearLookup } = useLookup();
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: emptyForm,
    resolver: zodResolver(queryFormSchema),
  });
  const [chosenPair, setChosenPair] = useState<LanguagePair | null>(null);
  const [exclusion, setExclusion] = useState<{ request: LookupRequest; meanings: string[] } | null>(null);
  const pair = chosenPair ?? { sourceLang: defaultSourceLang, targetLang: nativeLang };
  const excludedMeanings = exclusion && exclusion.request === lookup?.request ? exclusion.meanings : [];

  async function lookUpText(query: string, sentence: string, { sourceLang, targetLang }: LanguagePair) {
    // Read here, because a link can start a lookup before the wordbook query has loaded.
    const [lastUsed] = await collection.read(listWordbooks);
    const request = {
      query,
      sourceLang: resolveSourceLanguage(query, sourceLang, [
        lastUsed?.sourceLang ?? defaultSourceLang,
        defaultSourceLang,
      ]),
      targetLang,
      subject: lastUsed?.subject.trim() || undefined,
      sentence: sentence.trim() || undefined,
    };
    await startLookup(request, { isSourceGuessed: request.sourceLang !== sourceLang });
  }

  function submitForm(languages = pair) {
    Keyboard.dismiss();
    void handleSubmit(({ query, sentence }) => lookUpText(query, sentence, languages))();
  }

  function lookUpWord(query: string, languages = pair) {
    reset({ query, sentence: '' });
    submitForm(languages);
  }

  function openRecentLookup(request: LookupRequest) {
    reset({ query: request.query, sentence: request.sentence ?? '' });
    void startLookup(request);
  }

  function clearForm() {
    setFocus('query');
    reset(emptyForm, { keepFieldsRef: true });
    clearLookup();
  }

  function changeLanguages(languages: LanguagePair) {
    setChosenPair(languages);
    if (lookup) submitForm(languages);
  }

  const openLinkedQuery = useEffectEvent((query: string) => {
    router.setParams({ q: undefined });
    lookUpWord(query);
  });
  useEffect(() => {
    if (linkedQuery) openLinkedQuery(linkedQuery);
  }, [linkedQuery]);

  const request = lookup?.request;
  const found = lookup?.result?.meanings.length ? lookup.result : null;
  return (
    <Screen
      isTab
      title={t('translate.title')}
      scrollResetKey={request?.query}
      footer={
        request &&
        found && (
          <SaveBar request={request} result={found} excludedMeanings={excludedMeanings} wordbook={wordbook} />
        )
      }
    >
      <LanguageBar pair={pair} onChange={changeLanguages} />
      <QueryForm control={control} hasLookup={lookup !== null} onSubmit={submitForm} onClear={clearForm} />
      {!lookup && !isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={t('lookupFailure.offline')}
          detail={t('translate.offlineRecent')}
        />
      )}
      {lookup ? (
        <LookupStatus lookup={lookup} onRetry={() => startLookup(lookup.request)} />
      ) : (
        <RecentLookups onOpen={openRecentLookup} />
      )}
      {request && found && (
        <ResultCard
          result={found}
          targetLang={request.targetLang}
          senseList={
            <SenseList
              meanings={found.meanings}
              lang={found.meaningLang ?? request.targetLang}
              excludedMeanings={excludedMeanings}
              onChange={(meanings) => setExclusion({ request, meanings })}
            />
          }
          onLookUp={(word) =>
            lookUpWord(word, { sourceLang: found.sourceLang, targetLang: request.targetLang })
          }
        />
      )}
      {lookup?.result && !found && !lookup.isLoading && (
        <LookupMiss query={lookup.request.query} result={lookup.result} onLookUp={lookUpWord} />
      )}
    </Screen>
  );
}
