import { CARD_PAGE_SIZE, listCards, type CardListItem } from '@flashcard/core/collection/cardList';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, layoutStyles } from '../../ui/Layout';
import { SearchField } from '../../ui/SearchField';
import { EmptyState, QueryFallback } from '../../ui/States';
import { spacing } from '../../ui/theme';
import { usePagedCollectionQuery } from '../profile/useCollectionQuery';
import { useTags } from '../tags/useTags';
import { useWordbooks } from '../wordbook/useWordbooks';
import { CardRow } from './CardRow';
import { TagFilter } from './TagFilter';
import type { CardBrowserState } from './useCardBrowser';

interface CardBrowserProps {
  browser: CardBrowserState;
  header?: ReactNode;
  /** Shown when there are no cards and no filter. */
  emptyState: ReactElement;
}

/** A search field, tag filter and virtualised list of cards. */
export function CardBrowser({ browser, header, emptyState }: CardBrowserProps) {
  const { t } = useTranslation();
  const { filter, selectedIds, setSelectedIds } = browser;
  const cards = usePagedCollectionQuery(
    ['cards', filter],
    ['card', 'cardTag', 'wordbook'],
    CARD_PAGE_SIZE,
    (reader, offset) => listCards(reader, filter, offset),
  );
  const { data: tags } = useTags();
  const { data: wordbooks } = useWordbooks();
  const listRef = useRef<FlashListRef<CardListItem>>(null);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter.searchText, filter.tagId],
  );

  const toggleSelection = useCallback(
    (id: string) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
    [setSelectedIds],
  );

  const isFiltered = filter.searchText !== '' || filter.tagId !== null;
  const noResults = isFiltered ? (
    <EmptyState icon={SearchX} title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />
  ) : (
    emptyState
  );
  return (
    <>
      <View style={[layoutStyles.gutter, styles.search]}>
        <SearchField
          label={t('search.field')}
          value={filter.searchText}
          onChangeText={browser.setSearchText}
          autoFocus={filter.wordbookId === null && filter.tagId === null}
        />
      </View>
      <FlashList
        ref={listRef}
        data={cards.data}
        keyExtractor={(card) => card.id}
        onEndReached={cards.loadNextPage}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="sm" style={[layoutStyles.gutter, styles.header]}>
            {header}
            <TagFilter wordbookId={filter.wordbookId} tagId={filter.tagId} onChange={browser.setTagId} />
          </Column>
        }
        ListEmptyComponent={
          <View style={layoutStyles.gutter}>{cards.data ? noResults : <QueryFallback query={cards} />}</View>
        }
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
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs },
  header: { paddingVertical: spacing.sm },
});
