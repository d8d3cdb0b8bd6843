import { sumAnswers } from '@flashcard/core/collection/progress/activity';
import type { Progress } from '@flashcard/core/collection/progress/getProgress';
import { getBucketEndDays, periods, type Period } from '@flashcard/core/collection/progress/periods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartPanel } from './ChartPanel';
import { TimeChart } from './charts/TimeChart';
import { PeriodChips } from './PeriodChips';

/** Accuracy is usually above this, and a narrower axis shows its changes better. */
const NARROW_AXIS_MINIMUM = 0.5;

export function AccuracyPanel({ progress: { activity, today } }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [period, setPeriod] = useState<Period>('month');
  const { bucketCount, daysPerBucket } = periods[period];
  const values = getBucketEndDays(period, today).map((day) => {
    const { answerCount, correctCount } = sumAnswers(activity, day, daysPerBucket);
    return { day, value: answerCount > 0 ? correctCount / answerCount : null };
  });
  const accuracies = values.flatMap(({ value }) => value ?? []);
  const total = sumAnswers(activity, today, bucketCount * daysPerBucket);
  const texts =
    total.answerCount === 0
      ? { figure: '–', caption: t('progress.noAnswers'), summary: t('progress.noAnswers') }
      : {
          figure: formatPercent(total.correctCount / total.answerCount),
          caption: t('progress.accuracyCaption', { correct: total.correctCount, count: total.answerCount }),
          summary: t('progress.accuracySummary', {
            lowest: formatPercent(Math.min(...accuracies)),
            highest: formatPercent(Math.max(...accuracies)),
          }),
        };
  return (
    <ChartPanel
      title={t('progress.accuracy')}
      {...texts}
      values={[...values].reverse()}
      formatValue={formatPercent}
      controls={<PeriodChips chartTitle={t('progress.accuracy')} value={period} onChange={setPeriod} />}
    >
      <TimeChart
        type="dots"
        tone="success"
        values={values}
        today={today}
        axisMinimum={accuracies.every((value) => value >= NARROW_AXIS_MINIMUM) ? NARROW_AXIS_MINIMUM : 0}
        axisMaximum={1}
        formatValue={formatPercent}
      />
    </ChartPanel>
  );
}
