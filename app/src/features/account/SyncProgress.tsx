import { MAX_BATCH_ROWS } from '@flashcard/core/sync/protocol';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useSync } from './SyncProvider';

/** Shown only for a sync that takes several requests, such as a device's first. */
export function SyncProgress() {
  const { t } = useTranslation();
  const { status } = useSync();
  const progress = status.state === 'syncing' ? status.progress : null;
  if (!progress || progress.totalCount <= MAX_BATCH_ROWS) return null;
  return (
    <Column gap="xs">
      <ProgressBar label={t('sync.syncing')} fraction={progress.completedCount / progress.totalCount} />
      <Text variant="caption" color="muted">
        {t('sync.progress', { ...progress })}
      </Text>
    </Column>
  );
}
