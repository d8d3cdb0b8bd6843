import { CollectionError } from '@flashcard/core/collection/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseIcon from 'lucide-react-native/icons/database';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { useServices } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { Page, ScrollArea } from '../../ui/Page';
import { EmptyState, LoadingState } from '../../ui/States';
import { ProfileContext } from './profileContext';
import { startProfileManager, type ProfileState } from './profileManager';

function OpenFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isNewer = error instanceof CollectionError && error.code === 'newerDatabase';
  return (
    <EmptyState
      icon={DatabaseIcon}
      tone="danger"
      title={t('startup.failedTitle')}
      message={t(isNewer ? 'errors.newerDatabase' : 'startup.failedMessage')}
    >
      <Button label={t('common.retry')} onPress={() => reloadAppAsync()} />
    </EmptyState>
  );
}

/** Renders its children once the profile is open. A database that fails to open is left untouched. */
export function ProfileGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const services = useServices();
  const [store] = useState(() => startProfileManager(services));
  const state = useSnapshot(store, { sync: true }).state as ProfileState;

  if (state.status === 'ready') {
    return (
      <ProfileContext value={state.profile}>
        <QueryClientProvider client={state.profile.queryClient}>{children}</QueryClientProvider>
      </ProfileContext>
    );
  }
  return (
    <Page>
      <ScrollArea>
        {state.status === 'opening' && <LoadingState />}
        {state.status === 'failed' && <OpenFailure error={state.error} />}
        {state.status === 'blocked' && (
          <EmptyState
            icon={AppWindow}
            title={t('startup.otherTabTitle')}
            message={t('startup.otherTabMessage')}
          >
            <Button
              label={t('startup.useThisTab')}
              onPress={() => services.databases.instanceLock?.requestHandover()}
            />
          </EmptyState>
        )}
      </ScrollArea>
    </Page>
  );
}
