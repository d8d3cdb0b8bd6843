import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSnapshot } from 'valtio';
import { Chip } from '../../ui/Chip';
import { spacing } from '../../ui/theme';
import { useTagsWithCounts } from '../tags/useTags';
import type { CardBrowserState } from './useCardBrowser';

export const TagFilter = memo(function TagFilter({ browser }: { browser: CardBrowserState }) {
  const { wordbookId, tagId } = useSnapshot(browser.filter);
  const { t } = useTranslation();
  const tags = useTagsWithCounts(wordbookId).data?.filter((tag) => tag.cardCount > 0) ?? [];
  if (tags.length === 0 && tagId === null) return null;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('search.tagFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.sm }}
      data={[{ id: null, displayName: t('search.allTags') }, ...tags]}
      keyExtractor={(tag) => tag.id ?? 'all'}
      extraData={tagId}
      renderItem={({ item }) => (
        <Chip
          type="radio"
          label={item.displayName}
          isSelected={item.id === tagId}
          onPress={() => browser.updateFilter({ tagId: item.id })}
        />
      )}
    />
  );
});
