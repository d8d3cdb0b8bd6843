import { listWordbooks } from '@flashcard/core/collection/wordbooks';
import { useCollectionQuery } from '../profile/useCollectionQuery';

/** Most recently used first. */
export function useWordbooks() {
  return useCollectionQuery(['wordbooks'], ['wordbook'], listWordbooks);
}
