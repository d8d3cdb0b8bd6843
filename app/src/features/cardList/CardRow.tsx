import type { CardListItem, CardStatus } from '@flashcard/core/collection/cardList';
import type { ListedTag } from '@flashcard/core/collection/tags';
import type { ListedWordbook } from '@flashcard/core/collection/wordbooks';
import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableStateCallbackType } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { CheckMark } from '../../ui/CheckMark';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing, type Tone } from '../../ui/theme';
import { createThemedStyles } from '../../ui/themedStyles';
import { Toggle } from '../../ui/Toggle';
import { TagBadge } from '../tags/TagBadge';

const statusTones: Record<Exclude<CardStatus, 'scheduled'>, Tone> = {
  new: 'accent',
  learning: 'warning',
  due: 'success',
  suspended: 'muted',
};

interface CardRowProps {
  card: CardListItem;
  tags: ListedTag[] | undefined;
  wordbook: ListedWordbook | undefined;
  showsWordbook: boolean;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onToggle: (cardId: string) => void;
}

export const CardRow = memo(function CardRow({
  card,
  tags = [],
  wordbook,
  showsWordbook,
  isSelected,
  onToggle,
}: CardRowProps) {
  const { t } = useTranslation();
  const { formatInterval } = useFormatters();
  const styles = useStyles();
  const cardTags = tags.filter((tag) => card.tagIds.includes(tag.id));
  const getStyle = ({ pressed }: PressableStateCallbackType) => [styles.row, pressed && styles.pressed];

  const content = (
    <Column isFlexible gap="xs">
      <Row gap="sm" wraps>
        <Text
          isBold
          lang={card.sourceLang ?? wordbook?.sourceLang}
          align="start"
          numberOfLines={2}
          style={styles.term}
        >
          {card.term}
        </Text>
        {card.status === 'scheduled' ? (
          <Text variant="caption" color="muted">
            {t('cardStatus.dueIn', { interval: formatInterval(card.daysUntilDue * DAY_MS) })}
          </Text>
        ) : (
          <Badge label={t(`cardStatus.${card.status}`)} tone={statusTones[card.status]} />
        )}
      </Row>
      {card.meaning !== '' && (
        <Text
          variant="caption"
          color="muted"
          lang={card.targetLang ?? wordbook?.targetLang}
          align="start"
          numberOfLines={1}
        >
          {card.meaning.replaceAll('\n', '; ')}
        </Text>
      )}
      {(showsWordbook || card.isHard || card.isDuplicate || cardTags.length > 0) && (
        <Row gap="xs" wraps>
          {showsWordbook && wordbook && <Badge label={wordbook.displayName} />}
          {card.isHard && <Badge label={t('cardStatus.hard')} tone="danger" />}
          {card.isDuplicate && <Badge label={t('cardStatus.duplicate')} tone="warning" />}
          {/* Index keys let the list recycle this row without remounting its badges. */}
          {cardTags.map((tag, index) => (
            <TagBadge key={index} tag={tag} />
          ))}
        </Row>
      )}
    </Column>
  );

  if (isSelected === null) {
    return (
      <Pressable
        role="button"
        testID="card-row"
        onPress={() => router.push(`/card/${card.id}`)}
        onLongPress={() => onToggle(card.id)}
        style={getStyle}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <Toggle role="checkbox" isChecked={isSelected} onPress={() => onToggle(card.id)} style={getStyle}>
      <CheckMark isChecked={isSelected} />
      {content}
    </Toggle>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderColor: colors.border,
    backgroundColor: colors.panel,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.pressed },
  term: { flexGrow: 1 },
}));
