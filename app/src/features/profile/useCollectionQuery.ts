import type { Reader } from '@flashcard/core/collection/storage/database';
import type { Topic } from '@flashcard/core/collection/storage/transaction';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useCollection } from './profileContext';

/**
 * Reads from the collection, and again whenever one of `topics` changes. A screen that is covered by
 * another waits until it is focused, so studying does not refresh Home after every grade.
 */
export function useCollectionQuery<Data>(
  queryKey: QueryKey,
  topics: readonly Topic[],
  read: (reader: Reader) => Promise<Data>,
) {
  const collection = useCollection();
  return useQuery({
    queryKey,
    queryFn: () => collection.read(read),
    meta: { topics },
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>(data: InfiniteData<Item[], number>): Item[] {
  return data.pages.flat();
}

/** The same for a list that is read page by page. It keeps its rows while a new key loads. */
export function usePagedCollectionQuery<Item>(
  queryKey: QueryKey,
  topics: readonly Topic[],
  pageSize: number,
  readPage: (reader: Reader, offset: number) => Promise<Item[]>,
) {
  const collection = useCollection();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    // A search that a later keystroke has replaced is skipped when its turn in the queue comes.
    queryFn: ({ pageParam, signal }) =>
      collection.read(async (reader) => (signal.aborted ? [] : readPage(reader, pageParam))),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === pageSize ? pages.length * pageSize : undefined,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    // Returning to a cached key would read all of its pages again.
    gcTime: 0,
    meta: { topics },
    subscribed: useIsFocused(),
  });
  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { data, isError, refetch, loadNextPage };
}
