import { CARD_PAGE_SIZE, listCards, type CardListItem } from '@flashcard/core/collection/cardList';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { layoutStyles } from '../../ui/Layout';
import { SearchField } from '../../ui/SearchField';
import { EmptyState, QueryFallback } from '../../ui/States';
import { spacing } from '../../ui/theme';
import { usePagedCollectionQuery } from '../profile/useCollectionQuery';
import { CardList } from './CardList';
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
  const filter = { ...useSnapshot(browser.filter, { sync: true }) };
  const cards = usePagedCollectionQuery(
    ['cards', filter],
    ['card', 'cardTag', 'wordbook'],
    CARD_PAGE_SIZE,
    (reader, offset) => listCards(reader, filter, offset),
  );
  const listRef = useRef<FlashListRef<CardListItem>>(null);

  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > 0) list.scrollToOffset({ offset: 0, animated: false });
  }, [filter.searchText, filter.tagId]);

  const isFiltered = filter.searchText !== '' || filter.tagId !== null;
  const noResults = isFiltered ? (
    <EmptyState icon={SearchX} title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />
  ) : (
    emptyState
  );
  const emptyContent = (
    <View style={layoutStyles.gutter}>{cards.data ? noResults : <QueryFallback query={cards} />}</View>
  );
  return (
    <>
      <View style={[layoutStyles.gutter, styles.search]}>
        <SearchField
          label={t('search.field')}
          value={filter.searchText}
          onChangeText={(searchText) => browser.updateFilter({ searchText })}
          autoFocus={filter.wordbookId === null && filter.tagId === null}
        />
      </View>
      <CardList
        ref={listRef}
        browser={browser}
        cards={cards.data}
        header={header}
        emptyContent={cards.data?.length ? null : emptyContent}
        onEndReached={cards.loadNextPage}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: spacing.xs } });
