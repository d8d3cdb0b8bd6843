import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Receives the navigation that was blocked. */
  onDiscard?: (navigate: () => void) => void;
}

/** Asks before a back button, a swipe or a closing page discards typed text. */
export function UnsavedChangesGuard({
  hasChanges,
  onDiscard = (navigate) => navigate(),
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guardPageUnload } = useServices();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (hasChanges ? guardPageUnload() : undefined), [hasChanges, guardPageUnload]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('card.discardTitle')}
      message={t('card.discardMessage')}
      confirmLabel={t('card.discard')}
      cancelLabel={t('card.keepEditing')}
      isDestructive
      onConfirm={() => onDiscard(() => navigation.dispatch(blockedAction))}
      onClose={() => setBlockedAction(null)}
    />
  );
}
