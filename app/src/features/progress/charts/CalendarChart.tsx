import type { Activity } from '@flashcard/core/collection/progress/activity';
import { DAYS_PER_WEEK } from '@flashcard/core/collection/progress/periods';
import { groupBy } from '@flashcard/core/model/arrays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { useFormatters } from '../../../i18n/useFormatters';
import { Column, Row } from '../../../ui/Layout';
import { typography, useTheme } from '../../../ui/theme';
import { AxisLabel, ChartCanvas, type Size } from './ChartCanvas';

const CELL_GAP = 3;
const CELL_RADIUS = 4;
/** From the quietest quarter of the range of daily answers to the busiest. */
const LEVEL_OPACITIES = [0.35, 0.55, 0.78, 1];
const MIN_WEEKS_FOR_MONTH_LABEL = 3;

interface CalendarChartProps {
  /** Consecutive study days, from the first day of a week to today. */
  days: number[];
  activity: Activity;
}

function Legend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={styles.legend}>
      <AxisLabel>{t('progress.fewerAnswers')}</AxisLabel>
      {LEVEL_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.swatch, { backgroundColor: colors.accent, opacity }]} />
      ))}
      <AxisLabel>{t('progress.moreAnswers')}</AxisLabel>
    </Row>
  );
}

/** One column a week and one cell a day. Today's cell is outlined. */
export function CalendarChart({ days, activity }: CalendarChartProps) {
  const { formatStudyDay } = useFormatters();
  const { colors, tints } = useTheme();
  const weekStartDays = days.filter((_, index) => index % DAYS_PER_WEEK === 0);
  const weeksByMonth = groupBy(weekStartDays, (day) => formatStudyDay(day, { month: 'short' }));
  const answerCounts = days.map((day) => activity.get(day)?.answerCount ?? 0);
  const maxCount = Math.max(1, ...answerCounts);

  function renderCells({ width }: Size) {
    const pitch = width / weekStartDays.length;
    return answerCounts.map((count, index) => (
      <Rect
        key={index}
        x={Math.floor(index / DAYS_PER_WEEK) * pitch + CELL_GAP / 2}
        y={(index % DAYS_PER_WEEK) * pitch + CELL_GAP / 2}
        width={pitch - CELL_GAP}
        height={pitch - CELL_GAP}
        rx={CELL_RADIUS}
        fill={count > 0 ? colors.accent : tints.muted}
        fillOpacity={
          count > 0 ? LEVEL_OPACITIES[Math.ceil((count / maxCount) * LEVEL_OPACITIES.length) - 1] : 1
        }
        stroke={index === days.length - 1 ? colors.text : 'none'}
        strokeWidth={1.5}
      />
    ));
  }

  return (
    <Column gap="sm">
      <Row gap="xs" style={styles.calendar}>
        <Column style={styles.weekdays}>
          {days.slice(0, DAYS_PER_WEEK).map((day, index) => (
            <Column key={day} isFlexible style={styles.weekday}>
              {index % 2 === 1 && <AxisLabel>{formatStudyDay(day, { weekday: 'short' })}</AxisLabel>}
            </Column>
          ))}
        </Column>
        <Column isFlexible>
          <Row style={styles.months}>
            {Array.from(weeksByMonth, ([month, weeks]) => (
              <View key={month} style={{ flex: weeks.length }}>
                {weeks.length >= MIN_WEEKS_FOR_MONTH_LABEL && (
                  <AxisLabel numberOfLines={1}>{month}</AxisLabel>
                )}
              </View>
            ))}
          </Row>
          <ChartCanvas style={{ aspectRatio: weekStartDays.length / DAYS_PER_WEEK }}>
            {renderCells}
          </ChartCanvas>
        </Column>
      </Row>
      <Legend />
    </Column>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'stretch' },
  months: { height: typography.caption.lineHeight },
  weekdays: { paddingTop: typography.caption.lineHeight },
  weekday: { justifyContent: 'center' },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 14, height: 14, borderRadius: CELL_RADIUS },
});
