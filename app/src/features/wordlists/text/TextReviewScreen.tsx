import { skipToken, useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/appServices';
import { fetchTextWords } from '../../../services/wordlistClient';
import { Screen } from '../../../ui/Screen';
import { RequestFallback } from '../RequestFallback';
import { useReviewQueryOptions } from '../review/useReviewQueryOptions';
import { WordReview } from '../review/WordReview';
import { getSubmittedRequest } from '../submittedRequests';

export function TextReviewScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const [submission] = useState(() => getSubmittedRequest('text'));
  const query = useQuery({
    // The text itself would be hashed on every render.
    queryKey: ['textWords', useId()],
    queryFn: submission ? ({ signal }) => fetchTextWords(api, submission.body, signal) : skipToken,
    ...useReviewQueryOptions(),
  });

  if (!submission) return <Redirect href="/new/text" />;
  if (!query.data) {
    return (
      <Screen title={t('start.text')}>
        <RequestFallback query={query} />
      </Screen>
    );
  }
  const { sourceLang, targetLang } = submission.body;
  return (
    <WordReview
      source="text"
      words={query.data}
      form={{ name: submission.title, sourceLang, targetLang, subject: '' }}
    />
  );
}
