import type { Progress } from '@flashcard/core/collection/progress/getProgress';
import { getBucketEndDays, type Period } from '@flashcard/core/collection/progress/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartPanel } from './ChartPanel';
import { getAxisMaximum } from './charts/scale';
import { TimeChart } from './charts/TimeChart';
import { PeriodChips } from './PeriodChips';

export function RememberedPanel({ progress: { remembered, today } }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatNumber, formatStudyDay } = useFormatters();
  const [period, setPeriod] = useState<Period>('month');
  const getWordCount = (day: number) =>
    Math.round(remembered.find((sample) => sample.day === day)?.wordCount ?? 0);
  const days = getBucketEndDays(period, today);
  const [firstDay = today] = days;
  const values = days.map((day) => ({ day, value: getWordCount(day) }));
  return (
    <ChartPanel
      title={t('progress.remembered')}
      figure={formatNumber(getWordCount(today))}
      caption={t('progress.rememberedCaption')}
      summary={t('progress.rememberedSummary', {
        date: formatStudyDay(firstDay),
        first: formatNumber(getWordCount(firstDay)),
        last: formatNumber(getWordCount(today)),
      })}
      values={[...values].reverse()}
      formatValue={formatNumber}
      controls={<PeriodChips chartTitle={t('progress.remembered')} value={period} onChange={setPeriod} />}
    >
      <TimeChart
        type="area"
        tone="accent"
        values={values}
        today={today}
        axisMaximum={getAxisMaximum(Math.max(...values.map(({ value }) => value)))}
        formatValue={formatNumber}
      />
    </ChartPanel>
  );
}
