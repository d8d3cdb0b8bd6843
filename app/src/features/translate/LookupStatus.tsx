import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { LoadingState } from '../../ui/States';
import type { Lookup } from './useLookup';

export function LookupStatus({
  lookup: { isLoading, result, failure },
  onRetry,
}: {
  lookup: Lookup;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  if (isLoading)
    return result ? (
      <Notice tone="purple" icon={Sparkles} message={t('translate.aiWriting')} />
    ) : (
      <LoadingState />
    );
  switch (failure) {
    case null:
      return null;
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={t('lookupFailure.offline')}
          detail={t('translate.offlineDetail')}
        />
      );
    case 'quotaExceeded':
      return (
        <Notice
          tone="warning"
          message={t('lookupFailure.quotaExceeded')}
          detail={t('translate.quotaDetail')}
        />
      );
    default:
      return (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t(`lookupFailure.${failure}`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
  }
}
