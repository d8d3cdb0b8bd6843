import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../services/appServices';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { SyncProgress } from './SyncProgress';
import { useSync } from './SyncProvider';
import { useSyncSummary } from './useSyncSummary';

export function SyncControls() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const { status, requestSync } = useSync();
  const { pendingCount, lastSyncedAt } = useSyncSummary();

  function describeStatus(): { label: string; tone: Tone } | null {
    if (!isOnline) return { label: t('sync.offline'), tone: 'muted' };
    if (status.state === 'syncing') return { label: t('sync.syncing'), tone: 'accent' };
    if (status.state === 'failed') return { label: t('sync.failed'), tone: 'danger' };
    return pendingCount === 0 ? { label: t('sync.upToDate'), tone: 'success' } : null;
  }

  const statusBadge = describeStatus();
  return (
    <>
      <Column gap="xs">
        <Row role="status" gap="sm" wraps>
          {statusBadge && <Badge {...statusBadge} />}
          {pendingCount > 0 && <Badge tone="warning" label={t('sync.pending', { count: pendingCount })} />}
        </Row>
        {!!lastSyncedAt && (
          <Text variant="caption" color="muted">
            {t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })}
          </Text>
        )}
      </Column>
      <SyncProgress />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('sync.now')}
        isDisabled={!isOnline}
        onPress={requestSync}
      />
    </>
  );
}
