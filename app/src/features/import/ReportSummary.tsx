import { listBareCardIds, type ImportJob } from '@flashcard/core/collection/import/importJobs';
import type { RowOutcome } from '@flashcard/core/collection/import/importReport';
import { queueCardRefresh } from '@flashcard/core/collection/lookup/completionQueue';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel, RowGroup } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing, type Tone } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import { useWrite } from '../profile/useWrite';

export const outcomeTones: Record<RowOutcome, Tone> = {
  added: 'success',
  updated: 'accent',
  skipped: 'muted',
  failed: 'danger',
};

function OutcomeTile({ outcome, count }: { outcome: RowOutcome; count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Panel role="listitem" accessible style={[styles.tile, useIsCompact() && styles.wideTile]}>
      <Text variant="title" isBold color={count > 0 ? outcomeTones[outcome] : 'muted'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="muted">
        {t(`import.outcomes.${outcome}`)}
      </Text>
    </Panel>
  );
}

export function ReportSummary({ job, onLookupQueued }: { job: ImportJob; onLookupQueued: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const runWrite = useWrite();
  const details = [
    { title: t('import.reviews'), count: job.reviewCount },
    { title: t('import.omittedSchedules'), count: job.omitted.siblingSchedules },
    { title: t('import.omittedMedia'), count: job.omitted.mediaFiles },
  ].filter(({ count }) => count > 0);

  async function queueLookups() {
    const { isSaved } = await runWrite(async (transaction) =>
      queueCardRefresh(transaction, await listBareCardIds(transaction, job.id)),
    );
    if (isSaved) onLookupQueued();
  }

  return (
    <Column gap="lg" style={styles.summary}>
      <Text isBold>{job.fileName}</Text>
      {job.isUndone && <Notice tone="warning" message={t('import.undoneMessage')} />}
      <Row role="list" gap="sm" wraps>
        {(['added', 'updated', 'skipped', 'failed'] as const).map((outcome) => (
          <OutcomeTile key={outcome} outcome={outcome} count={job[outcome]} />
        ))}
      </Row>
      {job.bareWordCount > 0 && !job.isUndone && (
        <Notice
          message={t('import.bareWords', { count: job.bareWordCount })}
          action={{ label: t('import.lookUpMeanings'), onPress: queueLookups }}
        />
      )}
      {details.length > 0 && (
        <RowGroup>
          {details.map(({ title, count }) => (
            <ListRow key={title} title={title} value={formatNumber(count)} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, paddingVertical: spacing.md },
  wideTile: { flexBasis: '100%' },
});
