import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { QueryFallback } from '../../ui/States';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useWordbooks } from './useWordbooks';

/** Renders `content` once the wordbook named by the route's `id` has loaded. */
export function WordbookGate({ content: Content }: { content: ComponentType<{ wordbook: ListedWordbook }> }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const wordbooks = useWordbooks();
  const wordbook = wordbooks.data?.find((candidate) => candidate.id === id);
  if (wordbook) return <Content key={id} wordbook={wordbook} />;
  if (wordbooks.isSuccess && !wordbooks.isFetching) return <NotFoundScreen />;
  return (
    <Screen title={t('common.loading')}>
      <QueryFallback query={wordbooks} />
    </Screen>
  );
}
