import type { Collection } from '@flashcard/core/collection/collection';
import { getProgress } from '@flashcard/core/collection/progress/getProgress';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCollection } from '../profile/profileContext';

const TOPICS = ['card', 'reviewLog', 'wordbook'] as const;
const OUTDATED_REFETCH_DELAY_MS = 1000;

/** A sync can write between two pages, and React Query ignores an invalidation during a first fetch. */
async function readProgress(collection: Collection, wordbookId: string | null, signal: AbortSignal) {
  let isOutdated = false;
  const unsubscribe = collection.subscribe(({ topics }) => {
    isOutdated ||= TOPICS.some((topic) => topics.has(topic));
  });
  const progress = await getProgress(collection, wordbookId, signal).finally(unsubscribe);
  return { ...progress, isOutdated };
}

/** Reads the whole review log, so the result is kept until the collection or the study day changes. */
export function useProgress(wordbookId: string | null) {
  const collection = useCollection();
  return useQuery({
    queryKey: ['progress', wordbookId],
    queryFn: ({ signal }) => readProgress(collection, wordbookId, signal),
    meta: { topics: TOPICS },
    staleTime: Infinity,
    gcTime: Infinity,
    refetchInterval: ({ state }) => (state.data?.isOutdated ? OUTDATED_REFETCH_DELAY_MS : false),
    subscribed: useIsFocused(),
  });
}
