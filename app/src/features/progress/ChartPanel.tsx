import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing, useTheme } from '../../ui/theme';
import type { DayValue } from './charts/TimeChart';

interface ValueListProps {
  values: DayValue[];
  formatValue: (value: number) => string;
}

interface ChartPanelProps extends ValueListProps {
  title: string;
  figure: string;
  caption: string;
  badge?: ReactNode;
  /** What a screen reader says in place of the chart. */
  summary: string;
  controls?: ReactNode;
  children: ReactNode;
}

function ValueList({ values, formatValue }: ValueListProps) {
  const { formatStudyDay } = useFormatters();
  const { colors } = useTheme();
  return (
    <View role="list">
      {values.map(
        ({ day, value }) =>
          value !== null && (
            <Row
              key={day}
              accessible
              role="listitem"
              gap="sm"
              wraps
              style={[styles.item, { borderColor: colors.border }]}
            >
              <Text color="muted">{formatStudyDay(day)}</Text>
              <Text>{formatValue(value)}</Text>
            </Row>
          ),
      )}
    </View>
  );
}

/** A headline figure above a chart, which the learner can swap for its summary and a list of its values. */
export function ChartPanel({
  title,
  figure,
  caption,
  badge,
  summary,
  controls,
  children,
  ...listProps
}: ChartPanelProps) {
  const { t } = useTranslation();
  const [showsNumbers, setShowsNumbers] = useState(false);
  return (
    <Panel role="region" aria-label={title}>
      <Column>
        <Row>
          <Text role="heading" aria-level={2} isBold style={layoutStyles.flexible}>
            {title}
          </Text>
          <IconButton
            icon={showsNumbers ? ChartColumn : List}
            color="muted"
            label={t(showsNumbers ? 'progress.showChart' : 'progress.showNumbers', { chart: title })}
            style={styles.toggle}
            onPress={() => setShowsNumbers(!showsNumbers)}
          />
        </Row>
        <Row wraps style={styles.headline}>
          <Row accessible wraps style={styles.figure}>
            <Text variant="title" isBold>
              {figure}
            </Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </Row>
          {badge}
        </Row>
      </Column>
      {showsNumbers ? (
        <>
          {controls}
          <Text>{summary}</Text>
          <ValueList {...listProps} />
        </>
      ) : (
        <>
          <View accessible role="img" aria-label={summary}>
            {children}
          </View>
          {controls}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -spacing.md, marginEnd: -spacing.md },
  headline: { justifyContent: 'space-between', columnGap: spacing.sm },
  figure: { alignItems: 'baseline', columnGap: spacing.sm, flexShrink: 1 },
  item: { justifyContent: 'space-between', paddingVertical: spacing.sm, borderTopWidth: 1 },
});
