import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/appServices';
import { fetchListWords } from '../../../services/wordlistClient';
import { Screen } from '../../../ui/Screen';
import { useSettings } from '../../profile/profileContext';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { RequestFallback } from '../RequestFallback';
import { useReviewQueryOptions } from '../review/useReviewQueryOptions';
import { WordReview } from '../review/WordReview';
import { formatListCredit } from './formatListCredit';
import { useCatalogue } from './useCatalogue';

export function ListReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useServices();
  const { nativeLang } = useSettings();
  const catalogueQuery = useCatalogue();
  const wordsQuery = useQuery({
    queryKey: ['listWords', id, nativeLang],
    queryFn: () => fetchListWords(api, id, nativeLang),
    ...useReviewQueryOptions(),
  });
  const list = catalogueQuery.data?.find((candidate) => candidate.id === id);

  if (catalogueQuery.data && !list) return <NotFoundScreen />;
  if (!list || !wordsQuery.data) {
    return (
      <Screen title={list?.name ?? t('start.list')}>
        <RequestFallback query={list ? wordsQuery : catalogueQuery} />
      </Screen>
    );
  }
  return (
    <WordReview
      source="list"
      words={wordsQuery.data}
      form={{ name: list.name, sourceLang: list.language, targetLang: nativeLang, subject: list.subject }}
      note={formatListCredit(list, t)}
    />
  );
}
