import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';
import { useFormatters } from '../../../i18n/useFormatters';
import { Column, Row } from '../../../ui/Layout';
import { typography, useTheme, type Tone } from '../../../ui/theme';
import { AxisLabel, ChartCanvas, type Size } from './ChartCanvas';
import { AreaSeries, BarSeries, DOT_RADIUS, DotSeries } from './Series';

const CHART_HEIGHT = 150;
/** Centres the first and last gridline on their labels. */
const VERTICAL_INSET = typography.caption.lineHeight / 2;
const TICK_FRACTIONS = [1, 0.5, 0];
/** A longer axis starts with a month and year instead of a day and month. */
const MAX_DAYS_WITHOUT_YEAR = 180;

const seriesComponents = { area: AreaSeries, dots: DotSeries, bars: BarSeries };

export interface DayValue {
  day: number;
  /** Null where there is no data. */
  value: number | null;
}

interface TimeChartProps {
  type: keyof typeof seriesComponents;
  tone: Tone;
  /** Evenly spaced, oldest first. */
  values: DayValue[];
  today: number;
  axisMinimum?: number;
  axisMaximum: number;
  formatValue: (value: number) => string;
}

export function TimeChart({
  type,
  tone,
  values,
  today,
  axisMinimum = 0,
  axisMaximum,
  formatValue,
}: TimeChartProps) {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormatters();
  const { colors } = useTheme();
  const Series = seriesComponents[type];
  const axisRange = axisMaximum - axisMinimum;

  function formatAxisDay(day = today): string {
    if (day === today) return t('progress.today');
    const isDistant = today - day > MAX_DAYS_WITHOUT_YEAR;
    return formatStudyDay(
      day,
      isDistant ? { month: 'short', year: 'numeric' } : { month: 'short', day: 'numeric' },
    );
  }

  function renderPlot({ width, height }: Size) {
    const getY = (fraction: number) => VERTICAL_INSET + (1 - fraction) * (height - 2 * VERTICAL_INSET);
    const inset = Math.max(DOT_RADIUS, width / values.length / 2);
    const slotWidth = (width - 2 * inset) / (values.length - 1);
    const points = values.flatMap(({ value }, index) =>
      value === null ? [] : { x: inset + index * slotWidth, y: getY((value - axisMinimum) / axisRange) },
    );
    return (
      <>
        {TICK_FRACTIONS.map(getY).map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Series points={points} baselineY={getY(0)} slotWidth={slotWidth} color={colors[tone]} />
      </>
    );
  }

  return (
    <Row gap="sm" style={styles.chart}>
      <Column isFlexible>
        <ChartCanvas style={styles.plot}>{renderPlot}</ChartCanvas>
        <Row style={styles.labels}>
          <AxisLabel>{formatAxisDay(values[0]?.day)}</AxisLabel>
          <AxisLabel>{formatAxisDay(values.at(-1)?.day)}</AxisLabel>
        </Row>
      </Column>
      <Column style={[styles.plot, styles.labels]}>
        {TICK_FRACTIONS.map((fraction) => (
          <AxisLabel key={fraction}>{formatValue(axisMinimum + fraction * axisRange)}</AxisLabel>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  plot: { height: CHART_HEIGHT },
  labels: { justifyContent: 'space-between' },
});
