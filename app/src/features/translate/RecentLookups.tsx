import { listRecentLookups } from '@flashcard/core/collection/lookup/lookupHistory';
import type { LookupRequest } from '@flashcard/core/model/lookup';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { EmptyState, QueryFallback } from '../../ui/States';
import { useCollectionQuery } from '../profile/useCollectionQuery';

export function RecentLookups({ onOpen }: { onOpen: (request: LookupRequest) => void }) {
  const { t } = useTranslation();
  const lookups = useCollectionQuery(['recentLookups'], ['lookup'], listRecentLookups);
  if (!lookups.data) return <QueryFallback query={lookups} />;
  if (lookups.data.length === 0)
    return (
      <EmptyState icon={Languages} title={t('translate.emptyTitle')} message={t('translate.emptyMessage')} />
    );
  return (
    <Section title={t('translate.recent')}>
      <RowGroup>
        {lookups.data.map(({ key, request, result }) => (
          <ListRow
            key={key}
            title={request.query}
            titleLang={result?.sourceLang ?? request.sourceLang}
            subtitle={result ? (result.meanings[0] ?? t('notFound.title')) : t('translate.waiting')}
            onPress={() => onOpen(request)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
