import { MAX_TOPIC_EXCLUDED_COUNT, toTopicSubject, type ProposedWord } from '@flashcard/core/model/wordlist';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useServices } from '../../../services/appServices';
import { fetchTopicWords } from '../../../services/wordlistClient';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { describeRequestError, RequestFallback } from '../RequestFallback';
import { useReviewQueryOptions } from '../review/useReviewQueryOptions';
import { WordReview } from '../review/WordReview';
import { getSubmittedRequest } from '../submittedRequests';

/** Undefined, which ends the paging, once the model has nothing new or the server's limit is reached. */
function listExcludedTerms(lastPage: ProposedWord[], pages: ProposedWord[][]): string[] | undefined {
  const terms = pages.flat().map((word) => word.headword);
  return lastPage.length > 0 && terms.length < MAX_TOPIC_EXCLUDED_COUNT ? terms : undefined;
}

export function TopicReviewScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [request] = useState(() => getSubmittedRequest('topic'));
  const query = useInfiniteQuery({
    queryKey: ['topicWords', request],
    queryFn: request
      ? ({ pageParam, signal }) => fetchTopicWords(api, { ...request, excludedTerms: pageParam }, signal)
      : skipToken,
    initialPageParam: [] as string[],
    getNextPageParam: listExcludedTerms,
    ...useReviewQueryOptions(),
  });

  async function fetchMoreWords() {
    const { data, error } = await query.fetchNextPage();
    if (error) showToast(describeRequestError(error, isOnline, t), 'error');
    else if (data?.pages.at(-1)?.length === 0) showToast(t('wordlists.noNewWords'));
  }

  if (!request) return <Redirect href="/new/topic" />;
  if (!query.data) {
    return (
      <Screen title={t('start.topic')}>
        {query.isFetching && <Notice icon={Sparkles} message={t('wordlists.suggesting')} />}
        <RequestFallback query={query} />
      </Screen>
    );
  }
  const { topic, sourceLang, targetLang } = request;
  return (
    <WordReview
      source="topic"
      words={query.data.pages.flat()}
      form={{ name: topic, sourceLang, targetLang, subject: toTopicSubject(topic) }}
      note={t('wordlists.topicCaution')}
      secondaryAction={
        query.hasNextPage && (
          <Button
            variant="secondary"
            icon={Sparkles}
            label={t('common.more')}
            isLoading={query.isFetchingNextPage}
            onPress={fetchMoreWords}
          />
        )
      }
    />
  );
}
