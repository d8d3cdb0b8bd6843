import type { Session } from '@flashcard/core/model/account';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useServices } from '../../services/appServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Panel, RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { RejectedRows } from './RejectedRows';
import { SignInButton } from './SignInButton';
import { SyncControls } from './SyncControls';
import { useAccountActions } from './useAccountActions';
import { useSyncSummary } from './useSyncSummary';

function AccountActions({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { signOut, deleteAccount } = useAccountActions();
  const { pendingCount, rejectedRows } = useSyncSummary();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const unsentCount = pendingCount + rejectedRows.length;

  function confirmDeletion() {
    deleteAccount(session).then(
      () => showToast(t('account.deleted')),
      () => showToast(t('account.deleteFailed'), 'error'),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={LogOut}
          title={t('account.signOut')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={UserX}
          title={t('account.delete')}
          isDestructive
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={
            unsentCount > 0 ? t('account.signOutUnsent', { count: unsentCount }) : t('account.signOutMessage')
          }
          confirmLabel={t('account.signOut')}
          onConfirm={() => signOut(session)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { sessionState, authProvider } = useServices();
  const { session, isExpired } = useSnapshot(sessionState);
  const guestMessage = t(authProvider.isConfigured ? 'account.guestMessage' : 'account.localOnly');
  return (
    <Section title={t('account.title')}>
      <Panel>
        {session && <Text isBold>{session.user.email}</Text>}
        {session && !isExpired ? (
          <SyncControls />
        ) : (
          <>
            <Text color="muted">{session ? t('account.expired') : guestMessage}</Text>
            <SignInButton />
          </>
        )}
      </Panel>
      {session && <RejectedRows />}
      {session && <AccountActions session={session} />}
    </Section>
  );
}
