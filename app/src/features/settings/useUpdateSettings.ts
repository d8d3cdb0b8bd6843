import { updateSettings } from '@flashcard/core/collection/settings';
import type { Settings } from '@flashcard/core/model/settings';
import { useWrite } from '../profile/useWrite';

/** The returned function resolves to whether the changes were saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const runWrite = useWrite();
  return async (changes) => (await runWrite((transaction) => updateSettings(transaction, changes))).isSaved;
}
