import { outcomesByReason, type ReportEntry } from '@flashcard/core/collection/import/importReport';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { useIsCompact } from '../../ui/useIsCompact';
import { outcomeTones } from './ReportSummary';

export function ReportEntryRow({ entry: { row, reason, text, firstRow } }: { entry: ReportEntry }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const outcome = outcomesByReason[reason];
  const outcomeLabel = outcome ? t(`import.outcomes.${outcome}`) : '';
  return (
    <ListRow
      title={text ? t('import.rowWithText', { row, text }) : t('import.row', { row })}
      subtitle={t(`import.reasons.${reason}`, { firstRow })}
      value={isCompact ? outcomeLabel : undefined}
      trailing={outcome && !isCompact && <Badge label={outcomeLabel} tone={outcomeTones[outcome]} />}
    />
  );
}
