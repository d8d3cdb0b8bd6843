import { periods, type Period } from '@flashcard/core/collection/progress/periods';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/Chip';

interface PeriodChipsProps {
  chartTitle: string;
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodChips({ chartTitle, value, onChange }: PeriodChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup<Period>
      label={t('progress.period', { chart: chartTitle })}
      options={[
        { value: 'month', label: t('interval.days', { count: periods.month.bucketCount }) },
        { value: 'quarter', label: t('interval.months', { count: 3 }) },
        { value: 'year', label: t('interval.years', { count: 1 }) },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
