import type { CardListItem } from '@flashcard/core/collection/cardList';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles } from '../../ui/Layout';
import { spacing } from '../../ui/theme';
import { useTags } from '../tags/useTags';
import { useWordbooks } from '../wordbook/useWordbooks';
import { CardRow } from './CardRow';
import { TagFilter } from './TagFilter';
import type { CardBrowserState } from './useCardBrowser';

/** Every keystroke redraws all rendered rows, so fewer are kept ready off screen during a search. */
const SEARCH_DRAW_DISTANCE = 100;

interface CardListProps {
  ref: Ref<FlashListRef<CardListItem>>;
  browser: CardBrowserState;
  cards: CardListItem[] | undefined;
  header: ReactNode;
  emptyContent: ReactElement | null;
  onEndReached: () => void;
}

export const CardList = memo(function CardList({
  ref,
  browser,
  cards,
  header,
  emptyContent,
  onEndReached,
}: CardListProps) {
  const { filter, selectedIds, setSelectedIds } = browser;
  const { data: tags } = useTags();
  const { data: wordbooks } = useWordbooks();

  const toggleSelection = useCallback(
    (id: string) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
    [setSelectedIds],
  );

  // Rows have no state and are keyed by index, so new search results update them in place.
  return (
    <FlashList
      ref={ref}
      data={cards}
      onEndReached={onEndReached}
      drawDistance={filter.searchText === '' ? undefined : SEARCH_DRAW_DISTANCE}
      onEndReachedThreshold={3}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="sm" style={[layoutStyles.gutter, styles.header]}>
          {header}
          <TagFilter browser={browser} />
        </Column>
      }
      ListEmptyComponent={emptyContent}
      renderItem={({ item }) => (
        <CardRow
          card={item}
          tags={tags}
          wordbook={wordbooks?.find((wordbook) => wordbook.id === item.wordbookId)}
          showsWordbook={filter.wordbookId === null}
          isSelected={selectedIds?.has(item.id) ?? null}
          onToggle={toggleSelection}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
