import { listImportJobs } from '@flashcard/core/collection/import/importJobs';
import { useCollectionQuery } from '../profile/useCollectionQuery';

export function useImportJobs() {
  return useCollectionQuery(['importJobs'], ['importJob'], listImportJobs);
}
