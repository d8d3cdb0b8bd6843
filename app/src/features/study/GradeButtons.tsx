import { grades, type Grade } from '@flashcard/core/model/schedule';
import { DAY_MS, MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { gradeTones, sizes, spacing, useTheme } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import type { Prompt } from './readStudyStep';

interface GradeButtonsProps {
  outcomes: Prompt['outcomes'];
  suggestedGrade: Grade | undefined;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ outcomes, suggestedGrade, onGrade }: GradeButtonsProps) {
  const { t } = useTranslation();
  const { formatInterval } = useFormatters();
  const { colors, tints } = useTheme();
  const isCompact = useIsCompact();
  return (
    <Row wraps={isCompact} style={styles.row}>
      {grades.map((grade) => {
        const { unit, count } = outcomes[grade].delay;
        const name = t(`grade.${grade}`);
        const interval = formatInterval(count * (unit === 'day' ? DAY_MS : MINUTE_MS));
        const tone = gradeTones[grade];
        const isSuggested = grade === suggestedGrade;
        const color = isSuggested ? 'onAccent' : tone;
        const colorStyle = { backgroundColor: isSuggested ? colors[tone] : tints[tone] };
        return (
          <Pressable
            key={grade}
            role="button"
            aria-label={[name, interval, isSuggested && t('study.suggested')].filter(Boolean).join(' ')}
            onPress={() => onGrade(grade)}
            style={({ pressed }) => [
              styles.button,
              colorStyle,
              isCompact && styles.compactButton,
              pressed && styles.pressed,
            ]}
          >
            <Text isBold color={color} align="center" maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
            <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.5}>
              {interval}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: sizes.gradeButton,
    justifyContent: 'center',
    borderRadius: sizes.radius,
    paddingVertical: spacing.xs,
  },
  compactButton: { flexBasis: '40%' },
  pressed: { opacity: 0.6 },
});
