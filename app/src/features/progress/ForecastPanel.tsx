import type { Progress } from '@flashcard/core/collection/progress/getProgress';
import { sumBy } from '@flashcard/core/model/arrays';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartPanel } from './ChartPanel';
import { getAxisMaximum } from './charts/scale';
import { TimeChart } from './charts/TimeChart';

export function ForecastPanel({ progress: { dueForecast, today } }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const values = dueForecast.map((value, index) => ({ day: today + index, value }));
  const totalCount = sumBy(values, ({ value }) => value);
  const maxCount = Math.max(...dueForecast);
  const [todayCount = 0, tomorrowCount = 0] = dueForecast;
  return (
    <ChartPanel
      title={t('progress.forecast')}
      figure={formatNumber(totalCount)}
      caption={t('progress.forecastCaption', { count: totalCount })}
      summary={t('progress.forecastSummary', {
        today: formatNumber(todayCount),
        tomorrow: formatNumber(tomorrowCount),
        most: formatNumber(maxCount),
      })}
      values={values}
      formatValue={(count) => t('common.cardCount', { count })}
    >
      <TimeChart
        type="bars"
        tone="accent"
        values={values}
        today={today}
        axisMaximum={getAxisMaximum(maxCount)}
        formatValue={formatNumber}
      />
    </ChartPanel>
  );
}
