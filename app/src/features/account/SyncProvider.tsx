import { startSyncScheduler, type SyncStatus } from '@flashcard/core/collection/sync/syncScheduler';
import { accountDeletedSchema } from '@flashcard/core/model/account';
import { createContext, useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { proxy, ref, subscribe, useSnapshot } from 'valtio';
import { hasHttpStatus } from '../../services/apiError';
import { useServices } from '../../services/appServices';
import { createHttpSyncBackend } from '../../services/syncBackend';
import { showToast } from '../../ui/toast';
import { useCollection } from '../profile/profileContext';
import { useAccountActions } from './useAccountActions';

interface SyncStore {
  status: SyncStatus;
  requestSync: () => void;
}

const idleStore: SyncStore = { status: { state: 'idle' }, requestSync: () => undefined };
const SyncContext = createContext(proxy({ ...idleStore }));

export function useSync() {
  return useSnapshot(useContext(SyncContext));
}

/** Syncs a signed-in profile after edits, on reconnecting and on returning to the app. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { api, network, sessionState } = useServices();
  const collection = useCollection();
  const { eraseAccountFromDevice } = useAccountActions();
  const { session, isExpired } = useSnapshot(sessionState);
  const [store] = useState(() => proxy({ ...idleStore }));
  const userId = isExpired ? undefined : session?.user.id;

  const handleStatus = useEffectEvent((status: SyncStatus) => {
    Object.assign(store, { status: ref(status) });
    if (!session || status.state !== 'failed' || !hasHttpStatus(status.error, 410)) return;
    if (accountDeletedSchema.safeParse(status.error.body).data?.deletedUserId !== session.user.id) return;
    showToast(t('account.deleted'));
    void eraseAccountFromDevice(session);
  });

  useEffect(() => {
    if (!userId) return undefined;
    const scheduler = startSyncScheduler({
      collection,
      backend: createHttpSyncBackend(api, userId),
      onStatus: (status) => handleStatus(status),
    });
    const requestSync = () => void scheduler.requestSync();
    Object.assign(store, { requestSync });
    const unsubscribeFromNetwork = subscribe(network, () => network.isOnline && requestSync());
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && requestSync(),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      void scheduler.stop();
    };
  }, [api, collection, network, store, userId]);

  return <SyncContext value={store}>{children}</SyncContext>;
}
