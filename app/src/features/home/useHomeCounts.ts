import { getHomeCounts } from '@flashcard/core/collection/study/dueCounts';
import { useCollectionQuery } from '../profile/useCollectionQuery';

/** Everything that can change what is due. */
export const STUDY_TOPICS = ['card', 'reviewLog', 'wordbook', 'settings'] as const;

export function useHomeCounts() {
  return useCollectionQuery(['homeCounts'], STUDY_TOPICS, getHomeCounts);
}
