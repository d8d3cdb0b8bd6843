import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { useImportJobs } from './useImportJobs';

export function PastImports() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: jobs } = useImportJobs();
  if (!jobs?.length) return null;
  return (
    <Section title={t('import.pastImports')}>
      <RowGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={job.fileName}
            subtitle={formatDateTime(job.createdAt)}
            value={job.isUndone ? t('import.undone') : t('import.rowCount', { count: job.rowCount })}
            onPress={() => router.push(`/import/${job.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
