import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollArea } from './Page';
import { QueryFallback } from './States';
import { useTheme } from './theme';

interface RowListProps<Item> {
  query: { data: Item[] | undefined; isError: boolean; refetch: () => unknown; loadNextPage?: () => void };
  header?: ReactElement;
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list of a query's rows, with its loading, error and empty states. */
export function RowList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderRow,
}: RowListProps<Item>) {
  const { colors } = useTheme();
  if (!query.data?.length)
    return <ScrollArea>{query.data ? emptyState : <QueryFallback query={query} />}</ScrollArea>;
  const rowStyle = { backgroundColor: colors.panel, borderColor: colors.border, borderTopWidth: 1 };
  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      renderItem={({ item }) => <View style={rowStyle}>{renderRow(item)}</View>}
    />
  );
}
