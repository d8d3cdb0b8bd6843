import { listReportEntries, undoImport } from '@flashcard/core/collection/import/importJobs';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Divider } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { EmptyState, QueryFallback } from '../../ui/States';
import { useCollectionQuery } from '../profile/useCollectionQuery';
import { useWrite } from '../profile/useWrite';
import { ReportEntryRow } from './ReportEntryRow';
import { ReportSummary } from './ReportSummary';
import { useImportJobs } from './useImportJobs';

export function ImportReportScreen() {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const jobs = useImportJobs();
  const entries = useCollectionQuery(['reportEntries', jobId], [], (reader) =>
    listReportEntries(reader, jobId),
  );
  const runWrite = useWrite();
  const [undoStep, setUndoStep] = useState<'confirming' | 'running' | null>(null);
  const job = jobs.data?.find(({ id }) => id === jobId);

  if (!job || !entries.data) {
    const isMissing = !job && jobs.isSuccess && !jobs.isFetching;
    return (
      <Screen title={t('import.report')}>
        {isMissing ? (
          <EmptyState icon={FileX} title={t('errors.notFound')} />
        ) : (
          <QueryFallback query={job ? entries : jobs} />
        )}
      </Screen>
    );
  }

  const wordbookId = job.wordbookIds.length === 1 && !job.isUndone ? job.wordbookIds[0] : undefined;

  function closeReport() {
    router.dismissTo('/');
    if (wordbookId) router.push(`/wordbook/${wordbookId}`);
  }

  async function undoJob() {
    setUndoStep('running');
    await runWrite((transaction) => undoImport(transaction, jobId));
    setUndoStep(null);
  }

  return (
    <Screen
      title={t('import.report')}
      hasOwnScroll
      footer={
        <>
          {!job.isUndone && job.added + job.updated > 0 && (
            <Button
              variant="plain"
              label={t('import.undo')}
              isLoading={undoStep === 'running'}
              onPress={() => setUndoStep('confirming')}
            />
          )}
          <Button label={t(wordbookId ? 'import.openWordbook' : 'common.done')} onPress={closeReport} />
        </>
      }
    >
      <FlashList
        tabIndex={0}
        data={entries.data}
        ListHeaderComponent={<ReportSummary job={job} onLookupQueued={closeReport} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <ReportEntryRow entry={item} />}
      />
      {undoStep === 'confirming' && (
        <ConfirmSheet
          title={t('import.undo')}
          message={t('import.undoMessage')}
          confirmLabel={t('import.undo')}
          isDestructive
          onConfirm={undoJob}
          onClose={() => setUndoStep(null)}
        />
      )}
    </Screen>
  );
}
