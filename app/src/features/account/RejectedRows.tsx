import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { useSyncSummary } from './useSyncSummary';

/** Rows that the server refused. Editing one sends it again. */
export function RejectedRows() {
  const { t } = useTranslation();
  const { rejectedRows } = useSyncSummary();
  if (rejectedRows.length === 0) return null;
  return (
    <Section title={t('sync.rejected')}>
      <RowGroup>
        {rejectedRows.map(({ kind, id, title, reason }) => (
          <ListRow
            key={`${kind}:${id}`}
            title={title ?? t('sync.untitledRow')}
            subtitle={t(`sync.reason.${reason}`)}
            onPress={kind === 'card' || kind === 'wordbook' ? () => router.push(`/${kind}/${id}`) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
