import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/States';
import { classifyError } from '../translate/lookupFailure';

export function describeRequestError(error: unknown, isOnline: boolean, t: TFunction): string {
  const failure = classifyError(error, isOnline);
  if (failure === 'offline') return t('wordlists.offline');
  return t(failure === 'quotaExceeded' ? 'lookupFailure.quotaExceeded' : 'errors.loadFailed');
}

interface ServerQuery {
  isFetching: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** Stands in for the content of a server query that has no data. */
export function RequestFallback({ query }: { query: ServerQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.isFetching) return <LoadingState />;
  const title = describeRequestError(query.error, isOnline, t);
  if (!isOnline) return <EmptyState icon={WifiOff} title={title} message={t('wordlists.offlineHint')} />;
  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={title}>
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
