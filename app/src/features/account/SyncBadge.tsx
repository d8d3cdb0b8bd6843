import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSnapshot } from 'valtio';
import { useServices } from '../../services/appServices';
import { Badge } from '../../ui/Badge';
import { sizes } from '../../ui/theme';
import { useSyncSummary } from './useSyncSummary';

function AccountSyncBadge({ isExpired }: { isExpired: boolean }) {
  const { t } = useTranslation();
  const { pendingCount, rejectedRows } = useSyncSummary();
  const count = pendingCount + rejectedRows.length;
  if (count === 0 && !isExpired) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/settings')}
      style={({ pressed }) => ({
        minHeight: sizes.touchTarget,
        maxWidth: '55%',
        justifyContent: 'center',
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <Badge
        icon={CloudUpload}
        tone={isExpired ? 'danger' : 'warning'}
        label={isExpired ? t('account.signInAgain') : t('sync.pending', { count })}
      />
    </Pressable>
  );
}

/** The count of unsent changes. A guest has nowhere to send them, so sees no badge. */
export function SyncBadge() {
  const { session, isExpired } = useSnapshot(useServices().sessionState);
  return session && <AccountSyncBadge isExpired={isExpired} />;
}
