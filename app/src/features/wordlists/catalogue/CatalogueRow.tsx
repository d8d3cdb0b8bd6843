import { learnerLevels, type WordlistSummary } from '@flashcard/core/model/wordlist';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { getLanguageName } from '../../../ui/LanguagePicker';
import { Column, layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing, useTheme } from '../../../ui/theme';
import { formatListCredit } from './formatListCredit';

export function CatalogueRow({ list }: { list: WordlistSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const learnerLevel = learnerLevels.find((level) => level === list.level);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: '/new/list/[id]', params: { id: list.id } })}
      style={({ pressed }) => [layoutStyles.row, styles.row, pressed && { backgroundColor: colors.pressed }]}
    >
      <Column isFlexible gap="xs">
        <Text isBold>{list.name}</Text>
        <Row gap="sm" wraps>
          {!!list.level && (
            <Badge tone="accent" label={learnerLevel ? t(`wordlists.levels.${learnerLevel}`) : list.level} />
          )}
          <Badge label={t('wordlists.wordCount', { count: list.size })} />
          <Badge label={getLanguageName(list.language, t)} />
        </Row>
        <Text variant="caption" lang={list.language} align="start">
          {list.preview.join(' · ')}
        </Text>
        <Text variant="caption" color="muted">
          {formatListCredit(list, t)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="muted" size={18} isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, outlineOffset: -2 },
});
