import type { Forecast } from '@flashcard/core/schedule/forecast';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** A forecast never promises 100%. */
const MAX_SHOWN_RECALL = 0.99;

export function RecallRange({ recall }: { recall: Forecast['recall'] }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  const high = Math.min(recall.high, MAX_SHOWN_RECALL);
  const low = Math.max(0, Math.min(recall.low, high - 0.01));
  return (
    <Column accessible gap="xs">
      <Text variant="caption" color="muted">
        {t('plan.recallTitle')}
      </Text>
      <Text variant="large" isBold>
        {t('plan.recallRange', { low: formatPercent(low), high: formatPercent(high) })}
      </Text>
      <Row aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ width: `${low * 100}%`, backgroundColor: colors.accent }} />
        <View style={{ width: `${(high - low) * 100}%`, backgroundColor: colors.accent, opacity: 0.4 }} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', alignItems: 'stretch' },
});
