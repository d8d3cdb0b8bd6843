import { getProgress } from '@flashcard/core/collection/progress/getProgress';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCollection } from '../profile/profileContext';

/** Reads the whole review log, so the result is kept until the collection or the study day changes. */
export function useProgress(wordbookId: string | null) {
  const collection = useCollection();
  return useQuery({
    queryKey: ['progress', wordbookId],
    queryFn: ({ signal }) => getProgress(collection, wordbookId, signal),
    meta: { topics: ['card', 'reviewLog', 'wordbook'] },
    staleTime: Infinity,
    subscribed: useIsFocused(),
  });
}
