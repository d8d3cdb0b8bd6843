import { reloadAppAsync } from 'expo';
import { router, useIsFocused, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { Page, ScrollArea } from '../../ui/Page';
import { EmptyState } from '../../ui/States';

function useErrorReport(error: Error): void {
  const { reportError } = useServices();
  useEffect(() => reportError(error), [reportError, error]);
}

function CrashPage({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollArea>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('shell.crashTitle')}
          message={t('shell.crashMessage')}
        >
          {children}
        </EmptyState>
      </ScrollArea>
    </Page>
  );
}

/** Replaces one screen that failed to render. The navigator and the database stay open. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useErrorReport(error);

  function goHome() {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  // The web tab navigator keeps inactive tabs in the document, where the Tab key would reach them.
  if (!isFocused) return null;
  return (
    <CrashPage>
      <Button label={t('common.retry')} onPress={retry} />
      <Button variant="secondary" label={t('notFound.goHome')} onPress={goHome} />
    </CrashPage>
  );
}

/** Replaces the root layout. A remount would wait for the database lock that this instance still holds. */
export function RootErrorBoundary({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useErrorReport(error);
  return (
    <CrashPage>
      <Button label={t('shell.restart')} onPress={() => reloadAppAsync()} />
    </CrashPage>
  );
}
