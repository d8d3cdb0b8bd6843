import { listTags, listTagsWithCounts } from '@flashcard/core/collection/tags';
import { useCollectionQuery } from '../profile/useCollectionQuery';

export function useTags() {
  return useCollectionQuery(['tags'], ['tag'], listTags);
}

export function useTagsWithCounts(wordbookId: string | null) {
  return useCollectionQuery(['tagCounts', wordbookId], ['tag', 'cardTag', 'card'], (reader) =>
    listTagsWithCounts(reader, wordbookId),
  );
}
